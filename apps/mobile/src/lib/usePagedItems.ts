import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type PagedQueryState, replaceQueryData } from './queryState';

/** The `useInfiniteQuery` options for a list of the API. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};

/** Flattens the pages of `query` into the state that `PagedList` takes. */
export function usePagedItems<Item>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>,
): PagedQueryState<Item> {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    ...replaceQueryData(query, items),
    hasNextPage: query.hasNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
