import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listReviewQueue } from '../../api/generated/endpoints';
import type { ReviewItem } from '../../api/generated/endpoints.schemas';
import type { PagedQueryState } from '../../lib/queryState';
import { CURSOR_PAGING_OPTIONS, usePagedItems } from '../../lib/usePagedItems';
import { useToday } from '../../lib/useToday';
import { useAccount } from '../../state/account';
import { REVIEW_QUEUE_KEY } from '../../state/instructor/queryKeys';

import { buildQueueParams, DEFAULT_QUEUE_FILTERS, type QueueFilters } from './queueFilters';

const PAGE_SIZE = 50;
/** The next page is requested while this many records are still to come. */
const PREFETCH_THRESHOLD = 5;

export interface ReviewQueue {
  query: PagedQueryState<ReviewItem>;
  filters: QueueFilters;
  /** The loaded items that are not saved yet, skipped ones included. */
  items: ReviewItem[];
  currentItem: ReviewItem | undefined;
  nextItem: ReviewItem | undefined;
  skippedIds: string[];
  savedCount: number;
  /** Covers all pages, and excludes skipped records. */
  remainingCount: number;
  changeFilters: (filters: QueueFilters) => void;
  selectItem: (item: ReviewItem) => void;
  markSaved: (recordId: string) => void;
  markSkipped: (recordId: string) => void;
  restoreSkipped: () => void;
}

export function useReviewQueue(groupId: string): ReviewQueue {
  const { api } = useAccount();
  const [filters, setFilters] = useState(DEFAULT_QUEUE_FILTERS);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [currentItem, setCurrentItem] = useState<ReviewItem>();

  const params = { ...buildQueueParams(filters, useToday()), limit: PAGE_SIZE };
  const pages = useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...REVIEW_QUEUE_KEY, groupId, params],
    queryFn: ({ pageParam }) => listReviewQueue(groupId, { ...params, cursor: pageParam }, api),
    // A cached queue would start the next review with records that are already evaluated.
    gcTime: 0,
  });
  const query = usePagedItems(pages);

  const loadedItems = query.data ?? [];
  const items = loadedItems.filter(({ record }) => !savedIds.includes(record.id));
  const pendingItems = items.filter(({ record }) => !skippedIds.includes(record.id));
  const unloadedCount = query.hasNextPage
    ? Math.max(0, (pages.data?.pages[0]?.totalCount ?? 0) - loadedItems.length)
    : 0;

  // The review continues below the open item, then wraps around to the items above it.
  const currentIndex = loadedItems.findIndex(({ record }) => record.id === currentItem?.record.id);
  const otherItems = pendingItems.filter((item) => item !== loadedItems[currentIndex]);
  const nextItem =
    otherItems.find((item) => loadedItems.indexOf(item) > currentIndex) ?? otherItems[0];

  // The open item is stored, so that a record that arrives does not replace it.
  const hasOpenItem = currentItem !== undefined && !savedIds.includes(currentItem.record.id);
  if (!hasOpenItem && currentItem !== nextItem) setCurrentItem(nextItem);

  const { fetchNextPage } = pages;
  const shouldPrefetch =
    pages.hasNextPage &&
    pages.fetchStatus === 'idle' &&
    !pages.isError &&
    pendingItems.length <= PREFETCH_THRESHOLD;
  useEffect(() => {
    if (shouldPrefetch) void fetchNextPage();
  }, [shouldPrefetch, fetchNextPage]);

  return {
    query,
    filters,
    items,
    currentItem,
    nextItem,
    skippedIds: items.map(({ record }) => record.id).filter((id) => skippedIds.includes(id)),
    savedCount: savedIds.length,
    remainingCount: pendingItems.length + unloadedCount,
    changeFilters(changedFilters) {
      setFilters(changedFilters);
      setCurrentItem(undefined);
    },
    selectItem: setCurrentItem,
    markSaved: (recordId) => setSavedIds((ids) => [...ids, recordId]),
    markSkipped(recordId) {
      setSkippedIds((ids) => [...ids, recordId]);
      setCurrentItem(nextItem);
    },
    restoreSkipped: () => setSkippedIds([]),
  };
}
