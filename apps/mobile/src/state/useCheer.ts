import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createComment, deleteComment } from '../api/generated/endpoints';

import { useAccount } from './account';

interface StoredCheers {
  cheerCount: number;
  ownCheerId: string | null;
}

interface Cheer {
  count: number;
  isCheered: boolean;
  error: Error | null;
  toggleCheer: () => void;
}

/** The user's cheer on a record. A tap is shown at once, and undone if the request fails. */
export function useCheer(recordId: string, { cheerCount, ownCheerId }: StoredCheers): Cheer {
  const { api, queryClient } = useAccount();
  const mutation = useMutation({
    async mutationFn(removedCheerId: string | null) {
      if (removedCheerId) await deleteComment(removedCheerId, api);
      else await createComment({ id: randomUUID(), recordId, kind: 'cheer' }, api);
    },
    // Awaited, so that the button does not show its old state while the counts are refetched.
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: ['feed'] }),
        queryClient.invalidateQueries({ queryKey: ['comments', recordId] }),
      ]),
    meta: { invalidates: ['home', 'points'] },
  });

  const isStored = ownCheerId !== null;
  const isCheered = mutation.isPending ? mutation.variables === null : isStored;
  return {
    count: cheerCount - Number(isStored) + Number(isCheered),
    isCheered,
    error: mutation.error,
    toggleCheer() {
      if (!mutation.isPending) mutation.mutate(ownCheerId);
    },
  };
}
