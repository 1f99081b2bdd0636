import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getLearnerOverview, listLearnerRecords } from '../../api/generated/endpoints';
import type { LearnerOverview } from '../../api/generated/endpoints.schemas';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';
import { convertServerRecord, type LocalRecord } from '../../state/records/localRecord';
import type { RecordFilters } from '../../state/records/recordFilters';

export function useLearnerOverview(learnerId: string): UseQueryResult<LearnerOverview> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['dashboard', 'overview', learnerId],
    queryFn: () => getLearnerOverview(learnerId, api),
    subscribed: useIsFocused(),
  });
}

export function useLearnerRecords(
  learnerId: string,
  filters: RecordFilters,
): PagedQueryState<LocalRecord> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: ['dashboard', 'records', learnerId, filters],
    async queryFn({ pageParam }) {
      const page = await listLearnerRecords(learnerId, { ...filters, cursor: pageParam }, api);
      return { ...page, items: page.items.map(convertServerRecord) };
    },
    subscribed: useIsFocused(),
  });
  return usePagedItems(query);
}
