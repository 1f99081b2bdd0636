import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDashboard } from '../../api/generated/endpoints';
import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';
import { REVIEW_QUEUE_KEY } from '../../state/instructor/queryKeys';

/** The learners with their pain flags. Unlike the dashboard, it is not refetched after each save. */
export function useQueueLearners(groupId: string): UseQueryResult<DashboardLearner[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...REVIEW_QUEUE_KEY, groupId, 'learners'],
    queryFn: async () => (await getDashboard(groupId, api)).items,
  });
}
