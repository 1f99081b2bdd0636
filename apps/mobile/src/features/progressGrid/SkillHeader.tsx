import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { LearnerProgress, SkillResponse } from '../../api/generated/endpoints.schemas';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

import type { CellSelection } from './selection';

/** In a shorter window, the fixed header would leave too few rows visible. */
const MIN_HEIGHT_FOR_THUMBNAIL = 700;

interface SkillHeaderProps {
  skill: SkillResponse;
  learners: LearnerProgress[];
  selection: CellSelection;
}

/** Names a column. A press selects every learner who has not achieved the skill. */
export function SkillHeader({ skill, learners, selection }: SkillHeaderProps): ReactNode {
  const { t } = useTranslation('progressGrid');
  const hasThumbnail = useWindowDimensions().height >= MIN_HEIGHT_FOR_THUMBNAIL;
  const selectableCells = learners
    .filter((learner) => !learner.achievedSkillIds.includes(skill.id))
    .map((learner) => ({ learnerId: learner.id, skillId: skill.id }));
  const learnerCount = learners.length;
  const achievedCount = learnerCount - selectableCells.length;
  return (
    <Touchable
      accessibilityHint={t('selectColumn')}
      onPress={() => selection.getState().toggleCells(selectableCells)}
      style={styles.header}
    >
      <Stack gap="xs" align="center">
        {hasThumbnail && <Thumbnail source={skill.clip.thumbnailUrl} />}
        <Text variant="tabLabel" align="center" numberOfLines={4} maxFontSizeMultiplier={1.1}>
          {skill.name}
        </Text>
      </Stack>
      <Text variant="smallNumber" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {t('achievedCount', { achievedCount, learnerCount })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: spacing.xs },
});
