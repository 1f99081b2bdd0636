import type { GoalResponse, GoalState } from '../../api/generated/endpoints.schemas';

const NO_TARGET_DATE = '9999-12-31';

/** Open goals are ordered by target date, earliest first. Other states keep their order. */
export function selectGoals(goals: GoalResponse[], state: GoalState): GoalResponse[] {
  const selectedGoals = goals.filter((goal) => goal.state === state);
  if (state !== 'open') return selectedGoals;
  return selectedGoals.sort((first, second) =>
    (first.targetDate ?? NO_TARGET_DATE).localeCompare(second.targetDate ?? NO_TARGET_DATE),
  );
}
