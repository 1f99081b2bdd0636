import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';

import { GoalRow } from './GoalRow';
import { selectGoals } from './goalRules';

const MAX_GOAL_COUNT = 3;

interface CurrentGoalsProps {
  goals: GoalResponse[];
  onOpenGoals: () => void;
  onCreateGoal: () => void;
}

/** The most urgent open goals, as a section of Home. */
export function CurrentGoals({ goals, onOpenGoals, onCreateGoal }: CurrentGoalsProps): ReactNode {
  const { t } = useTranslation('goals');
  const openGoals = selectGoals(goals, 'open');
  return (
    <>
      <SectionHeading title={t('currentGoals')} />
      {openGoals.slice(0, MAX_GOAL_COUNT).map((goal) => (
        <GoalRow key={goal.id} goal={goal} onPress={onOpenGoals} />
      ))}
      {openGoals.length > MAX_GOAL_COUNT && (
        <Button
          isCompact
          variant="container"
          label={t('showAll', { count: openGoals.length })}
          onPress={onOpenGoals}
        />
      )}
      {openGoals.length === 0 && (
        <NavigationRow
          icon="flag-outline"
          title={t('setFirstGoal')}
          subtitle={t('setFirstGoalHint')}
          onPress={onCreateGoal}
        />
      )}
    </>
  );
}
