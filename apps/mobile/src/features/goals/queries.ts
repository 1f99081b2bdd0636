import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { listGoals, saveGoal, setGoalState } from '../../api/generated/endpoints';
import type {
  GoalPage,
  GoalResponse,
  GoalState,
  SaveGoalRequest,
} from '../../api/generated/endpoints.schemas';
import { invalidateResources } from '../../api/queryClient';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

const OWN_GOALS_KEY = ['goals', 'own'] as const;
const PAGE_SIZE = 200;

/** The learner's goals of every state, newest first. */
export function useGoals(): PagedQueryState<GoalResponse> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: OWN_GOALS_KEY,
    queryFn: ({ pageParam }) => listGoals({ cursor: pageParam, limit: PAGE_SIZE }, api),
    ...CURSOR_PAGING_OPTIONS,
    meta: { persist: 'account' },
  });
  return usePagedItems(query);
}

/** Makes `savedGoal` visible before the refetch. */
function cacheGoal(queryClient: QueryClient, savedGoal: GoalResponse): void {
  queryClient.setQueryData<InfiniteData<GoalPage>>(OWN_GOALS_KEY, (data) => {
    if (!data) return undefined;
    const isNew = !data.pages.some((page) => page.items.some(({ id }) => id === savedGoal.id));
    const pages = data.pages.map((page, pageIndex) => {
      const items = page.items.map((goal) => (goal.id === savedGoal.id ? savedGoal : goal));
      return { ...page, items: isNew && pageIndex === 0 ? [savedGoal, ...items] : items };
    });
    return { ...data, pages };
  });
  invalidateResources(queryClient, ['goals']);
}

export function useSaveGoal(
  goalId: string,
): UseMutationResult<GoalResponse, Error, SaveGoalRequest> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (request) => saveGoal(goalId, request, api),
    onSuccess: (goal) => cacheGoal(queryClient, goal),
  });
}

export function useSetGoalState(
  goalId: string,
  onSuccess: (state: GoalState) => void,
): UseMutationResult<GoalResponse, Error, GoalState> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (state) => setGoalState(goalId, { state }, api),
    meta: { invalidates: ['home', 'points'] },
    onSuccess(goal) {
      cacheGoal(queryClient, goal);
      onSuccess(goal.state);
    },
  });
}
