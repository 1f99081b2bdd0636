import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReviewItem } from '../../api/generated/endpoints.schemas';
import { Checkbox } from '../../components/Checkbox';
import { ProgressBadge } from '../../components/ProgressBadge';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { formatShortDate } from '../../lib/dates';
import { joinCaption } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { useDayFormatter } from '../../lib/useToday';
import { useSkillsById } from '../../state/skills';
import { spacing } from '../../theme/tokens';

import type { EvaluationEditor } from './useEvaluationEditor';

/** The record's skill, which opens its model, and the checkbox that marks it as achieved. */
export function EvaluatedSkill(props: ReviewItem & { editor: EvaluationEditor }): ReactNode {
  const { record, isSkillAchieved, editor } = props;
  const { skillId, localDate, taskType, selfRating } = record;
  const { t } = useTranslation(['evaluations', 'common', 'records']);
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const formatDay = useDayFormatter(formatShortDate);
  const skill = useSkillsById().get(skillId);
  const skillName = skill?.name ?? t('records:skill');
  return (
    <Row gap="sm">
      <Touchable
        accessibilityHint={t('records:openSkill')}
        onPress={() => navigation.navigate('SkillDetail', { skillId })}
        style={styles.skill}
      >
        {!isLargeText && <Thumbnail source={skill?.clip.thumbnailUrl} />}
        <Stack grow gap="none">
          <Row wrap gap="xs">
            <Text variant="bodyStrong">{skillName}</Text>
            {isSkillAchieved && <ProgressBadge state="achieved" />}
          </Row>
          <Text variant="caption" tone="secondary">
            {joinCaption(
              formatDay(localDate),
              taskType !== 'mainSkill' && t(`common:taskType.${taskType}`),
              selfRating !== null && t('selfRating', { rating: selfRating }),
            )}
          </Text>
        </Stack>
      </Touchable>
      {!isSkillAchieved && (
        <Stack gap="none" align="center">
          <Checkbox
            isLabelHidden
            label={t('markAchieved', { skillName })}
            isChecked={editor.draft.shouldMarkAchieved}
            onChange={(shouldMarkAchieved) => editor.updateDraft({ shouldMarkAchieved })}
          />
          <Text
            aria-hidden
            variant="tabLabel"
            tone="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.checkboxLabel}
          >
            {t('common:progress.achieved')}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  skill: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Overlaps the checkbox's touch target, and lets a press through to it.
  checkboxLabel: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
