import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Apparatus, SkillResponse } from '../../api/generated/endpoints.schemas';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { groupBy } from '../../lib/collections';
import { useProfile } from '../../state/profile';
import { useSkillProgress } from '../../state/skills';
import { spacing } from '../../theme/tokens';

import { type AchievementCount, ApparatusSummary } from './ApparatusSummary';
import { SkillList } from './SkillList';

interface ApparatusSkillsProps {
  apparatus: Apparatus;
  skills: SkillResponse[];
  onOpenSkill: (skillId: string) => void;
}

/** The task groups of one apparatus, in curriculum order. */
export function ApparatusSkills({
  apparatus,
  skills,
  onOpenSkill,
}: ApparatusSkillsProps): ReactNode {
  const { t } = useTranslation('skills');
  const isLearner = useProfile().role === 'learner';
  const getProgressState = useSkillProgress();

  function countAchieved(countedSkills: SkillResponse[]): AchievementCount {
    const achievedSkills = countedSkills.filter(
      (skill) => getProgressState(skill.id) === 'achieved',
    );
    return { achievedCount: achievedSkills.length, totalCount: countedSkills.length };
  }

  if (skills.length === 0) {
    return (
      <StatusMessage illustration="roll" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }

  const achievement = countAchieved(skills.filter((skill) => skill.kind === 'skill'));
  const sections = [...groupBy(skills, (skill) => skill.taskGroup)].map(
    ([taskGroup, groupSkills]) => {
      const safetyNote = groupSkills[0]?.taskGroupSafetyNote;
      return (
        <Stack key={taskGroup} style={styles.section}>
          <Row>
            <Text grow variant="cardTitle" role="heading">
              {taskGroup}
            </Text>
            {isLearner && (
              <Text variant="overline" tone="secondary">
                {t('achievedCount', { ...countAchieved(groupSkills) })}
              </Text>
            )}
          </Row>
          {safetyNote ? (
            <Notice tone="warning" icon="shield-checkmark-outline" message={safetyNote} />
          ) : null}
          <SkillList skills={groupSkills} onOpenSkill={onOpenSkill} />
        </Stack>
      );
    },
  );

  return (
    <Columns
      startRatio={0.7}
      start={
        <ApparatusSummary apparatus={apparatus} achievement={isLearner ? achievement : undefined} />
      }
      end={sections}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
});
