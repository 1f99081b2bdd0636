/** Stored formats: an incompatible change needs a new `formatVersion` and a migration. */
import type { FailureCode } from '../../api/errors';
import type { SaveConditionLogOperation } from '../conditions/conditionLog';
import { listLocalClips, type LocalClip } from '../records/localEntry';
import type { RecordContent } from '../records/localRecord';

export interface SaveRecordOperation {
  type: 'saveRecord';
  record: RecordContent;
  removedEntryIds: string[];
  /** The time zone at the time of saving, from which the server computes the local date. */
  timeZone: string;
}

export type SyncOperation =
  SaveRecordOperation | { type: 'deleteRecord' } | SaveConditionLogOperation;

export interface SyncItem {
  formatVersion: 1;
  /** A record id or `condition-<date>`. The queue holds the latest operation of each id. */
  id: string;
  operation: SyncOperation;
  enqueuedAt: number;
  syncState: 'pending' | 'failed';
  attemptCount: number;
  failureCode?: FailureCode;
  /** The clip that the learner must remove before the record can be sent. */
  refusedMediaId?: string;
}

/** The clips that must be uploaded before the operation of `item` is sent. */
export function listOperationClips(item: SyncItem): LocalClip[] {
  return item.operation.type === 'saveRecord' ? listLocalClips(item.operation.record) : [];
}
