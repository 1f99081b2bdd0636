import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listRecords } from '../../api/generated/endpoints';
import { type PagedQueryState, replaceQueryData } from '../../lib/queryState';
import { useAccount } from '../account';
import { useSkillsById } from '../skills';

import { applySyncQueue, type LocalRecord } from './localRecord';
import { OLDER_RECORDS_KEY } from './recordCache';
import { hasActiveFilter, matchesFilters, type RecordFilters } from './recordFilters';
import { useRecentRecordPage, useSyncItems } from './useRecords';

const OLDER_PAGE_SIZE = 50;
const NO_FILTERS: RecordFilters = {};

/**
 * The learner's records, newest first. Recent and unsent records are filtered on the device, so
 * they need no connection; older ones are filtered by the server and loaded on demand.
 * `filters` must be referentially stable.
 */
export function useOwnRecords(filters = NO_FILTERS): PagedQueryState<LocalRecord> {
  const { api } = useAccount();
  const skillsById = useSkillsById();
  const syncItems = useSyncItems();
  const recent = useRecentRecordPage();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  const olderCursor = recent.data?.nextCursor ?? undefined;
  const older = useInfiniteQuery({
    queryKey: [...OLDER_RECORDS_KEY, olderCursor, filters],
    queryFn: ({ pageParam }) =>
      listRecords({ ...filters, cursor: pageParam, limit: OLDER_PAGE_SIZE }, api),
    initialPageParam: olderCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: olderCursor !== undefined && (hasReachedEnd || hasActiveFilter(filters)),
  });

  const records = useMemo(() => {
    const olderRecords = older.data?.pages.flatMap((page) => page.items) ?? [];
    const allRecords = applySyncQueue([...olderRecords, ...(recent.data?.items ?? [])], syncItems);
    if (!recent.data && allRecords.length === 0) return undefined;
    return allRecords.filter((record) =>
      matchesFilters(record, skillsById.get(record.skillId)?.apparatus, filters),
    );
  }, [recent.data, older.data, syncItems, skillsById, filters]);

  const hasNextPage = olderCursor !== undefined && (!older.data || older.hasNextPage);
  return {
    ...replaceQueryData(recent, records),
    hasNextPage,
    nextPageError: older.error,
    loadNextPage() {
      setHasReachedEnd(true);
      if (hasNextPage && !older.isFetching) void older.fetchNextPage();
    },
  };
}
