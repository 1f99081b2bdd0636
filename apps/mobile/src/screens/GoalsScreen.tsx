import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalState } from '../api/generated/endpoints.schemas';
import { ChipTabs } from '../components/ChipTabs';
import { GridRow } from '../components/GridRow';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/PagedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { GoalCard } from '../features/goals/GoalCard';
import { selectGoals } from '../features/goals/goalRules';
import { useGoals } from '../features/goals/queries';
import { splitIntoChunks } from '../lib/collections';
import { useLayout } from '../lib/useLayout';

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const goals = useGoals();
  const { isWide, isShort } = useLayout();
  const columnCount = isWide ? 2 : 1;
  const [state, setState] = useState<GoalState>('open');
  // Home and the editor both lead to an open goal.
  useFocusEffect(useCallback(() => setState('open'), []));
  const createAction = { label: t('setGoal'), onPress: () => navigation.navigate('EditGoal', {}) };

  return (
    <ScreenFrame>
      <PagedList
        query={goals}
        rows={splitIntoChunks(selectGoals(goals.data ?? [], state), columnCount)}
        keyExtractor={(row) => row.map((goal) => goal.id).join()}
        renderRow={(row) => (
          <GridRow columnCount={columnCount}>
            {row.map((goal) => (
              <GoalCard
                key={goal.id}
                goal={goal}
                onOpenSkill={() => navigation.navigate('SkillDetail', { skillId: goal.skillId })}
                onEdit={() => navigation.navigate('EditGoal', { goalId: goal.id })}
              />
            ))}
          </GridRow>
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
        skeleton={isWide && !isShort ? ['pictureCard', 'pictureCard'] : ['card', 'card', 'card']}
      />
    </ScreenFrame>
  );
}
