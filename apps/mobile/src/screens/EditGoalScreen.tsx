import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ToastProvider';
import { GoalEditor } from '../features/goals/GoalEditor';
import { useGoals } from '../features/goals/queries';
import { useSkills } from '../state/skills';

import { StackLoadingScreen } from './StackLoadingScreen';

type EditGoalScreenProps = StaticScreenProps<{ goalId?: string; skillId?: string }>;

/** Edits the listed goal `goalId`, or creates a goal, optionally for `skillId`. */
export function EditGoalScreen({ route }: EditGoalScreenProps): ReactNode {
  const { goalId, skillId } = route.params;
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const showToast = useToast();
  const curriculum = useSkills();
  const goal = useGoals().data?.find(({ id }) => id === goalId);

  function handleSaved(): void {
    showToast(t('saved'));
    navigation.goBack();
  }

  if (!curriculum.data) return <StackLoadingScreen title={t('setGoal')} query={curriculum} />;
  return <GoalEditor goal={goal ?? { skillId }} skills={curriculum.data} onSaved={handleSaved} />;
}
