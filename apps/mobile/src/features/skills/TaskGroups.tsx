import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

import { SkillGrid } from './SkillGrid';
import type { SkillListProps } from './SkillList';
import { useAchievementCount } from './achievementCount';

interface TaskGroupProps extends SkillListProps {
  name: string;
}

/** Collapsed at first, so that the skills below it stay easy to reach. */
export function DrillGroup({ name, skills, onOpenSkill }: TaskGroupProps): ReactNode {
  const { t } = useTranslation('skills');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.drillHeader}
      >
        <Text grow variant="bodyStrong">
          {name}
        </Text>
        <Text variant="overline" tone="secondary">
          {t('drillCount', { count: skills.length })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isExpanded && <SkillGrid skills={skills} onOpenSkill={onOpenSkill} />}
    </>
  );
}

export function SkillGroup({ name, skills, onOpenSkill }: TaskGroupProps): ReactNode {
  const { t } = useTranslation('skills');
  const achievement = useAchievementCount(skills);
  const safetyNote = skills[0]?.taskGroupSafetyNote;
  return (
    <Stack style={styles.skillGroup}>
      <Row>
        <Text grow variant="cardTitle" role="heading">
          {name}
        </Text>
        {achievement && (
          <Text variant="overline" tone="secondary">
            {t('achievedCount', { ...achievement })}
          </Text>
        )}
      </Row>
      {safetyNote ? (
        <Notice tone="warning" icon="shield-checkmark-outline" message={safetyNote} />
      ) : null}
      <SkillGrid skills={skills} onOpenSkill={onOpenSkill} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  drillHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.containerHigh,
  },
  skillGroup: { paddingTop: spacing.sm },
});
