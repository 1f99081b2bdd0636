import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDashboard } from '../../api/generated/endpoints';
import type { DashboardLearner } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';

export function useDashboard(groupId: string): UseQueryResult<DashboardLearner[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['dashboard', 'learners', groupId],
    queryFn: async () => (await getDashboard(groupId, api)).items,
    // A covered screen refetches once when it is shown again, not after every evaluation.
    subscribed: useIsFocused(),
    meta: { persist: 'account' },
  });
}
