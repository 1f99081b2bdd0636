import { createStore, type StoreApi } from 'zustand';

import type { TaskType, Visibility } from '../api/generated/endpoints.schemas';
import { omitKey } from '../lib/collections';
import { createAccountStorage } from '../lib/jsonStorage';

import type { LocalEntry } from './records/localEntry';

/** A stored format: an incompatible change needs a new `formatVersion` and a migration. */
export interface RecordDraft {
  formatVersion: 1;
  recordId: string;
  skillId: string | null;
  taskType: TaskType;
  /** May contain blank text entries, which are dropped on save. */
  entries: LocalEntry[];
  selfRating: number | null;
  visibility: Visibility;
  /** The saved record that this draft edits, or null for a new record. */
  original: {
    practicedAt: string;
    localDate: string;
    entryIds: string[];
    /** Null if the record is private. */
    sharedGroupIds: string[] | null;
  } | null;
  updatedAt: number;
}

interface DraftState {
  draftsByRecordId: Record<string, RecordDraft>;
  /** Rejects if the device is full; the draft then stays in memory. */
  saveDraft: (draft: RecordDraft) => Promise<void>;
  removeDraft: (recordId: string) => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

export async function loadDraftStore(userId: string): Promise<DraftStore> {
  const storage = createAccountStorage<RecordDraft>(userId, 'drafts');
  const storedDrafts = await storage.getAllItems();
  return createStore<DraftState>((set, get) => ({
    draftsByRecordId: storedDrafts,
    saveDraft(draft) {
      set({ draftsByRecordId: { ...get().draftsByRecordId, [draft.recordId]: draft } });
      return storage.setItem(draft.recordId, draft);
    },
    removeDraft(recordId) {
      set({ draftsByRecordId: omitKey(get().draftsByRecordId, recordId) });
      return storage.removeItem(recordId);
    },
  }));
}
