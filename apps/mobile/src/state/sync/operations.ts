import type { QueryClient } from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';
import { deleteRecord, saveRecord } from '../../api/generated/endpoints';
import type { EntryInput, SaveRecordRequest } from '../../api/generated/endpoints.schemas';
import { addHeaders } from '../../api/sendRequest';
import { sendConditionLog } from '../conditions/conditionLog';
import type { LocalEntry } from '../records/localEntry';
import { cacheDeletedRecord, cacheSavedRecord } from '../records/recordCache';

import { listOperationClips, type SaveRecordOperation, type SyncItem } from './syncItem';
import { uploadClips, type UploadContext } from './uploadClips';

interface SyncContext extends UploadContext {
  queryClient: QueryClient;
}

/** A synced clip is omitted: it cannot change, and another device may have removed it. */
function buildEntryInputs(entries: LocalEntry[]): EntryInput[] {
  return entries.flatMap((entry): EntryInput[] => {
    if (entry.kind === 'text') return [entry];
    const { id, phase, kind, mediaId, localFile } = entry;
    return localFile ? [{ id, phase, kind, mediaId }] : [];
  });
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
    entries: buildEntryInputs(entries),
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

async function sendDelete(recordId: string, { api, queryClient }: SyncContext): Promise<void> {
  // Only 204 confirms the deletion. A captive portal answers 200.
  await deleteRecord(recordId, (config) =>
    api({ ...config, validateStatus: (status) => status === 204 }),
  );
  await cacheDeletedRecord(queryClient, recordId);
}

/** Sends the operation of `item` and applies the result to the query cache. */
export async function sendOperation(item: SyncItem, context: SyncContext): Promise<void> {
  switch (item.operation.type) {
    case 'saveRecord':
      await uploadClips(listOperationClips(item), context);
      return sendSave(item.id, item.operation, context);
    case 'saveConditionLog':
      return sendConditionLog(item.operation, context);
    case 'deleteRecord':
      return sendDelete(item.id, context);
  }
}
