/** A record as the user sees it: the server's copy, overlaid with the sync queue. */
import type { FailureCode } from '../../api/errors';
import type { RecordResponse } from '../../api/generated/endpoints.schemas';
import type { SyncItem } from '../sync/syncItem';

import {
  convertServerEntry,
  findLastTextEntry,
  type LocalEntry,
  type MediaEntry,
} from './localEntry';

export interface RecordContent extends Pick<
  RecordResponse,
  | 'id'
  | 'userId'
  | 'skillId'
  | 'taskType'
  | 'practicedAt'
  | 'localDate'
  | 'selfRating'
  | 'visibility'
  | 'groupIds'
> {
  entries: LocalEntry[];
}

export interface LocalRecord extends RecordContent {
  syncState: SyncItem['syncState'] | 'synced';
  failureCode?: FailureCode;
  /** Holds the fields that only the server knows. Undefined until the first sync. */
  serverCopy?: RecordResponse;
}

export function convertServerRecord(serverCopy: RecordResponse): LocalRecord {
  const entries = serverCopy.entries.map(convertServerEntry);
  return { ...serverCopy, entries, syncState: 'synced', serverCopy };
}

export function compareNewestFirst(
  first: { practicedAt: string },
  second: { practicedAt: string },
): number {
  return Date.parse(second.practicedAt) - Date.parse(first.practicedAt);
}

/** Applies queued saves and deletes to `serverRecords`. The result is sorted newest first. */
export function applySyncQueue(serverRecords: RecordResponse[], items: SyncItem[]): LocalRecord[] {
  const recordsById = new Map(
    serverRecords.map((record) => [record.id, convertServerRecord(record)]),
  );
  for (const { id, operation, syncState, failureCode } of items) {
    if (operation.type === 'saveRecord') {
      const serverCopy = recordsById.get(id)?.serverCopy;
      recordsById.set(id, { ...operation.record, syncState, failureCode, serverCopy });
    } else if (operation.type === 'deleteRecord') {
      // A record whose deletion failed reappears, so that the user can retry.
      const record = recordsById.get(id);
      if (record && syncState === 'failed') {
        recordsById.set(id, { ...record, syncState, failureCode });
      } else {
        recordsById.delete(id);
      }
    }
  }
  return [...recordsById.values()].sort(compareNewestFirst);
}

/** The last text that the learner wrote in `phase`. */
export function findLastText(
  record: Pick<RecordContent, 'entries'>,
  phase: LocalEntry['phase'],
): string | undefined {
  return findLastTextEntry(record.entries, phase)?.text;
}

/** The video that represents a record: the first of its attempt, or else the first of any phase. */
export function findVideoEntry(record: Pick<RecordContent, 'entries'>): MediaEntry | undefined {
  const videos = record.entries.filter((entry): entry is MediaEntry => entry.kind === 'video');
  return videos.find((entry) => entry.phase === 'attempt') ?? videos[0];
}
