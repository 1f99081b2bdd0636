import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getHomeSummary } from '../../api/generated/endpoints';
import type { HomeSummary } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['home'],
    queryFn: () => getHomeSummary(api),
    meta: { persist: 'account' },
  });
}
