import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listEvaluations } from '../../api/generated/endpoints';
import type { EvaluationResponse } from '../../api/generated/endpoints.schemas';
import { useAccount } from '../../state/account';

const RECEIVED_EVALUATIONS_KEY = ['evaluations', 'received'] as const;
/** The count of a learner's evaluations that stay readable offline. */
const RECEIVED_EVALUATION_COUNT = 50;
const MAX_PAGE_SIZE = 200;

/** The learner's latest evaluations, newest first. */
export function useReceivedEvaluations(): UseQueryResult<EvaluationResponse[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: RECEIVED_EVALUATIONS_KEY,
    queryFn: async () => (await listEvaluations({ limit: RECEIVED_EVALUATION_COUNT }, api)).items,
    meta: { persist: 'account' },
  });
}

/** For the record's owner, recent evaluations are available at once and offline. */
export function useRecordEvaluations(recordId: string): UseQueryResult<EvaluationResponse[]> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: ['evaluations', 'record', recordId],
    queryFn: async () => (await listEvaluations({ recordId, limit: MAX_PAGE_SIZE }, api)).items,
    staleTime: 0,
    initialData() {
      const cachedEvaluations = queryClient
        .getQueryData<EvaluationResponse[]>(RECEIVED_EVALUATIONS_KEY)
        ?.filter((evaluation) => evaluation.recordId === recordId);
      return cachedEvaluations?.length ? cachedEvaluations : undefined;
    },
  });
}
