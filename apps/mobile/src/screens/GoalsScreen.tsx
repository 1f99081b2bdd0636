import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalState } from '../api/generated/endpoints.schemas';
import { ChipTabs } from '../components/ChipTabs';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/PagedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { GoalCard } from '../features/goals/GoalCard';
import { selectGoals } from '../features/goals/goalRules';
import { useGoals } from '../features/goals/queries';
import { sizes } from '../theme/tokens';

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const goals = useGoals();
  const [state, setState] = useState<GoalState>('open');
  // Home and the editor both lead to an open goal.
  useFocusEffect(useCallback(() => setState('open'), []));
  const createAction = { label: t('setGoal'), onPress: () => navigation.navigate('EditGoal', {}) };

  return (
    <ScreenFrame maxWidth={sizes.readingWidth}>
      <PagedList
        query={goals}
        rows={selectGoals(goals.data ?? [], state)}
        keyExtractor={(goal) => goal.id}
        renderRow={(goal) => (
          // The key stops a recycled cell from showing another goal's error.
          <GoalCard
            key={goal.id}
            goal={goal}
            onOpenSkill={() => navigation.navigate('SkillDetail', { skillId: goal.skillId })}
            onEdit={() => navigation.navigate('EditGoal', { goalId: goal.id })}
          />
        )}
        header={
          <>
            <TitleHeader
              overline={t('overline')}
              title={t('title')}
              actions={<IconButton variant="primary" icon="add" {...createAction} />}
            />
            <ChipTabs
              options={Object.values(GoalState)}
              value={state}
              getOptionLabel={(option) => t(`state.${option}`)}
              onSelect={setState}
            />
          </>
        }
        emptyState={
          <StatusMessage
            illustration="vault"
            title={t(`emptyTitle.${state}`)}
            message={t(`emptyMessage.${state}`)}
            action={state === 'open' ? { ...createAction, label: t('setFirstGoal') } : undefined}
          />
        }
        skeleton={['card', 'card', 'card']}
      />
    </ScreenFrame>
  );
}
