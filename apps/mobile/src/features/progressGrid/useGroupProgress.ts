import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listGroupProgress } from '../../api/generated/endpoints';
import type { LearnerProgress } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';

export function useGroupProgress(groupId: string): UseQueryResult<LearnerProgress[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['dashboard', 'progress', groupId],
    queryFn: async () => (await listGroupProgress(groupId, api)).items,
    subscribed: useIsFocused(),
    meta: { persist: 'account' },
  });
}
