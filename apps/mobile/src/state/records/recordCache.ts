/** Applies a synced change to the cached records, so that it is visible before the refetch. */
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { RecordPage, RecordResponse } from '../../api/generated/endpoints.schemas';
import { invalidateResources } from '../../api/queryClient';

import { compareNewestFirst } from './localRecord';

export const RECENT_RECORDS_KEY = ['records', 'recent'] as const;
export const OLDER_RECORDS_KEY = ['records', 'older'] as const;
export const RECORD_DETAIL_KEY = ['records', 'detail'] as const;

async function replaceCachedRecord(
  queryClient: QueryClient,
  recordId: string,
  replacements: RecordResponse[],
): Promise<void> {
  // A response in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: ['records'] });

  queryClient.setQueryData<RecordPage>(RECENT_RECORDS_KEY, (page) => {
    if (!page) return undefined;
    const otherRecords = page.items.filter((record) => record.id !== recordId);
    return { ...page, items: [...replacements, ...otherRecords].sort(compareNewestFirst) };
  });
  queryClient.setQueriesData<InfiniteData<RecordPage>>({ queryKey: OLDER_RECORDS_KEY }, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((record) => (record.id === recordId ? replacements : [record])),
    }));
    return { ...data, pages };
  });
  for (const record of replacements) {
    queryClient.setQueryData([...RECORD_DETAIL_KEY, recordId], record);
  }
  invalidateResources(queryClient, ['records', 'home', 'progress', 'points', 'feed']);
}

export function cacheSavedRecord(queryClient: QueryClient, record: RecordResponse): Promise<void> {
  return replaceCachedRecord(queryClient, record.id, [record]);
}

export function cacheDeletedRecord(queryClient: QueryClient, recordId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [...RECORD_DETAIL_KEY, recordId] });
  return replaceCachedRecord(queryClient, recordId, []);
}
