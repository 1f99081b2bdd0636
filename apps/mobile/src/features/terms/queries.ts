import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createConsent, listTerms } from '../../api/generated/endpoints';
import type { TermsDocumentResponse } from '../../api/generated/endpoints.schemas';
import { invalidateResources } from '../../api/queryClient';
import { useAccount } from '../../state/account';

export function useTermsDocuments(): UseQueryResult<TermsDocumentResponse[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['terms'],
    queryFn: async () => (await listTerms(api)).items,
    staleTime: 0,
    meta: { persist: 'account' },
  });
}

export function useCreateConsent(): UseMutationResult<void, Error, TermsDocumentResponse> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ kind, version }) => createConsent({ docKind: kind, version }, api),
    // Awaited, so that the button stays busy until the next document is shown.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['terms'] }),
    // The document may have been replaced while the user was reading it.
    onError: () => invalidateResources(queryClient, ['terms']),
  });
}
