import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deleteComment, listComments } from '../../api/generated/endpoints';
import type { CommentPage, CommentResponse } from '../../api/generated/endpoints.schemas';
import type { Resource } from '../../api/queryClient';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

/** The largest page. Each reader cheers at most once, so it holds every cheer of a class. */
const CHEER_PAGE_SIZE = 200;

export const RESOURCES_AFFECTED_BY_COMMENT: Resource[] = [
  'comments',
  'feed',
  'home',
  'notifications',
  'points',
];

/** A record's comments, newest first. */
export function useComments(recordId: string): PagedQueryState<CommentResponse> {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: ['comments', recordId, 'comment'],
    queryFn: ({ pageParam }) => listComments({ recordId, kind: 'comment', cursor: pageParam }, api),
    staleTime: 0,
  });
  return usePagedItems(query);
}

export function useCheers(recordId: string): UseQueryResult<CommentPage> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['comments', recordId, 'cheer'],
    queryFn: () => listComments({ recordId, kind: 'cheer', limit: CHEER_PAGE_SIZE }, api),
    staleTime: 0,
  });
}

export function useDeleteComment(commentId: string): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () => deleteComment(commentId, api),
    meta: { invalidates: RESOURCES_AFFECTED_BY_COMMENT },
  });
}
