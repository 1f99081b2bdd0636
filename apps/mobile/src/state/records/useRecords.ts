import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getFailureCode } from '../../api/errors';
import { getRecord, listRecords } from '../../api/generated/endpoints';
import type { RecordPage } from '../../api/generated/endpoints.schemas';
import { type QueryState, replaceQueryData } from '../../lib/queryState';
import { useAccount } from '../account';
import type { SyncItem } from '../sync/syncItem';

import { applySyncQueue, type LocalRecord } from './localRecord';
import { RECENT_RECORDS_KEY, RECORD_DETAIL_KEY } from './recordCache';

/** The count of own records that stay readable offline. */
const RECENT_RECORD_COUNT = 200;

export function useSyncItems(): SyncItem[] {
  const itemsById = useStore(useAccount().syncQueue, (state) => state.itemsById);
  return useMemo(() => Object.values(itemsById), [itemsById]);
}

/** The records with an unsent save. */
export function useQueuedRecords(): LocalRecord[] {
  const items = useSyncItems();
  return useMemo(() => applySyncQueue([], items), [items]);
}

export function useRecentRecordPage(): UseQueryResult<RecordPage> {
  const { api } = useAccount();
  return useQuery({
    queryKey: RECENT_RECORDS_KEY,
    queryFn: () => listRecords({ limit: RECENT_RECORD_COUNT }, api),
    meta: { persist: 'account' },
  });
}

/** Any readable record. An own record is available at once, from the cached list or the queue. */
export function useRecord(recordId: string): QueryState<LocalRecord> {
  const { api, queryClient, syncQueue } = useAccount();
  const item = useStore(syncQueue, (state) => state.itemsById[recordId]);
  const query = useQuery({
    queryKey: [...RECORD_DETAIL_KEY, recordId],
    queryFn: () => getRecord(recordId, api),
    enabled: item === undefined,
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueryData<RecordPage>(RECENT_RECORDS_KEY)
        ?.items.find((record) => record.id === recordId),
  });

  const isUnreadable = query.isError && getFailureCode(query.error) === 'not_found';
  const serverCopy = isUnreadable ? undefined : query.data;
  const record = useMemo(
    () => applySyncQueue(serverCopy ? [serverCopy] : [], item ? [item] : [])[0],
    [serverCopy, item],
  );
  return replaceQueryData(query, record);
}
