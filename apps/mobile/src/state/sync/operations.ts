import type { QueryClient } from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';
import { deleteRecord, saveRecord } from '../../api/generated/endpoints';
import type { SaveRecordRequest } from '../../api/generated/endpoints.schemas';
import { addHeaders, type ApiClient } from '../../api/sendRequest';
import { cacheDeletedRecord, cacheSavedRecord } from '../records/recordCache';

import type { SaveRecordOperation, SyncItem } from './syncItem';

interface SyncContext {
  api: ApiClient;
  queryClient: QueryClient;
}

function buildSaveRequest({ record, removedEntryIds }: SaveRecordOperation): SaveRecordRequest {
  const { skillId, taskType, practicedAt, selfRating, visibility, groupIds, entries } = record;
  return {
    skillId,
    taskType,
    practicedAt,
    selfRating,
    visibility,
    groupIds,
    entries,
    removedEntryIds,
  };
}

async function sendSave(
  recordId: string,
  operation: SaveRecordOperation,
  { api, queryClient }: SyncContext,
): Promise<void> {
  try {
    const zonedApi = addHeaders(api, { 'Time-Zone': operation.timeZone });
    const savedRecord = await saveRecord(recordId, buildSaveRequest(operation), zonedApi);
    // A captive portal answers 200 too, and must not cause the item to leave the queue.
    if (savedRecord.id !== recordId) throw new Error(`The response is not record ${recordId}`);
    await cacheSavedRecord(queryClient, savedRecord);
  } catch (error) {
    if (getFailureCode(error) !== 'record_deleted') throw error;
    await cacheDeletedRecord(queryClient, recordId);
  }
}

/** Sends the operation of `item` and applies the result to the query cache. */
export async function sendOperation(item: SyncItem, context: SyncContext): Promise<void> {
  switch (item.operation.type) {
    case 'saveRecord':
      return sendSave(item.id, item.operation, context);
    case 'deleteRecord':
      await deleteRecord(item.id, context.api);
      return cacheDeletedRecord(context.queryClient, item.id);
  }
}
