import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type GoalResponse, GoalState } from '../api/generated/endpoints.schemas';
import { ChipTabs } from '../components/ChipTabs';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/PagedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { Row, Stack } from '../components/Stack';
import { StatusMessage } from '../components/StatusMessage';
import { TitleHeader } from '../components/TitleHeader';
import { GoalCard } from '../features/goals/GoalCard';
import { selectGoals } from '../features/goals/goalRules';
import { useGoals } from '../features/goals/queries';
import { useLayout } from '../lib/useLayout';

function splitIntoRows(goals: GoalResponse[], columnCount: number): GoalResponse[][] {
  return Array.from({ length: Math.ceil(goals.length / columnCount) }, (_, rowIndex) =>
    goals.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const goals = useGoals();
  const columnCount = useLayout().isWide ? 2 : 1;
  const [state, setState] = useState<GoalState>('open');
  // Home and the editor both lead to an open goal.
  useFocusEffect(useCallback(() => setState('open'), []));
  const createAction = { label: t('setGoal'), onPress: () => navigation.navigate('EditGoal', {}) };

  return (
    <ScreenFrame>
      <PagedList
        query={goals}
        rows={splitIntoRows(selectGoals(goals.data ?? [], state), columnCount)}
        keyExtractor={(row) => row.map((goal) => goal.id).join()}
        renderRow={(row) => (
          <Row align="flex-start">
            {row.map((goal) => (
              <Stack grow key={goal.id}>
                <GoalCard
                  goal={goal}
                  onOpenSkill={() => navigation.navigate('SkillDetail', { skillId: goal.skillId })}
                  onEdit={() => navigation.navigate('EditGoal', { goalId: goal.id })}
                />
              </Stack>
            ))}
            {row.length < columnCount && <Stack grow />}
          </Row>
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
