import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LearnerOverview } from '../../api/generated/endpoints.schemas';
import { SkillRow } from '../../components/SkillRow';
import { Text } from '../../components/Text';
import { useInstantFormatter } from '../../lib/useInstantFormatter';
import { useSkillsById } from '../../state/skills';

import { EmptySection } from './EmptySection';

export function QuizSection({ overview }: { overview: LearnerOverview }): ReactNode {
  const { t } = useTranslation(['learnerOverview', 'quiz']);
  const skillsById = useSkillsById();
  const formatInstant = useInstantFormatter();
  if (overview.quizAttempts.length === 0) return <EmptySection section="quizzes" />;
  return overview.quizAttempts.map(({ id, skillId, score, total, takenAt }) => {
    const skill = skillsById.get(skillId);
    if (!skill) return null;
    return (
      <SkillRow
        key={id}
        skill={skill}
        subtitle={formatInstant(takenAt)}
        trailing={
          <Text variant="number" role="img" aria-label={t('quiz:score', { score, total })}>
            {t('score', { score, total })}
          </Text>
        }
      />
    );
  });
}
