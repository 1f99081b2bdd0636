import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';
import { listFeed } from '../../api/generated/endpoints';
import type { FeedItem, FeedPage } from '../../api/generated/endpoints.schemas';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useAccount } from '../../state/account';

type FeedData = InfiniteData<FeedPage, string | undefined>;

export interface Feed extends PagedQueryState<FeedItem> {
  /** Records were shared after the first item. `refetch` shows them. */
  hasNewerItems: boolean;
  refreshError: Error | null;
}

/**
 * A group's feed. Background refetches update the loaded items but add no newer ones, so the list
 * never moves under the reader's finger.
 */
export function useFeed(groupId: string, search: string): Feed {
  const { api, queryClient } = useAccount();
  const queryKey = ['feed', groupId, search] as const;

  const query = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey,
    queryFn({ pageParam }): Promise<FeedPage> {
      const firstItem = queryClient.getQueryData<FeedData>(queryKey)?.pages[0]?.items[0];
      const sharedUntil = firstItem?.sharedAt;
      return listFeed(groupId, { search, sharedUntil, cursor: pageParam }, api);
    },
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[1] === groupId ? data : undefined,
    // Events cause no request while another screen is shown.
    subscribed: useIsFocused(),
  });

  const refresh = useMutation({
    async mutationFn() {
      const page = await listFeed(groupId, { search }, api);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<FeedData>(queryKey, { pages: [page], pageParams: [undefined] });
    },
  });

  const feed = usePagedItems(query);
  const hasLeftGroup = query.isError && getFailureCode(query.error) === 'not_found';
  const isSearchWaiting = query.isPlaceholderData && query.isPaused;
  const items = hasLeftGroup || isSearchWaiting ? undefined : feed.data;
  return {
    ...feed,
    data: items,
    hasNextPage: items !== undefined && feed.hasNextPage,
    // A failure is reported through `refreshError`.
    refetch: items ? () => refresh.mutateAsync().catch(() => undefined) : query.refetch,
    hasNewerItems: items !== undefined && query.data?.pages[0]?.hasNewerItems === true,
    refreshError: refresh.error,
  };
}
