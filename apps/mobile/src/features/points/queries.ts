import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPointEvents, listPointRules } from '../../api/generated/endpoints';
import type { PointEventResponse, PointRule } from '../../api/generated/endpoints.schemas';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

const PAGE_SIZE = 50;

export function usePointEvents(): PagedQueryState<PointEventResponse> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['points', 'events'],
    queryFn: ({ pageParam }) => listPointEvents({ cursor: pageParam, limit: PAGE_SIZE }, api),
    ...CURSOR_PAGING_OPTIONS,
    meta: { persist: 'account' },
  });
  return usePagedItems(query);
}

export function usePointRules(): UseQueryResult<PointRule[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['points', 'rules'],
    queryFn: async () => (await listPointRules(api)).items,
    meta: { persist: 'device' },
  });
}
