import { createStore, type StoreApi } from 'zustand';

import { omitKey } from '../../lib/collections';
import { createAccountStorage } from '../../lib/jsonStorage';
import { createMutex } from '../../lib/mutex';

import type { SyncItem, SyncOperation } from './syncItem';

type SyncStatus = Pick<SyncItem, 'syncState' | 'attemptCount' | 'failureCode' | 'refusedMediaId'>;

export const INITIAL_STATUS: SyncStatus = {
  syncState: 'pending',
  attemptCount: 0,
  failureCode: undefined,
  refusedMediaId: undefined,
};

interface SyncQueueState {
  itemsById: Record<string, SyncItem>;
  /** The upload in progress, with the fraction of its bytes that the server has. */
  activeUpload?: { itemId: string; fraction: number };
  /** `item` with its latest status. Undefined if a newer operation has replaced that of `item`. */
  findCurrentItem: (item: SyncItem) => SyncItem | undefined;
  /** Replaces the operation queued for `id`. Resolves once stored; rejects if the device is full. */
  enqueueOperation: (id: string, operation: SyncOperation) => Promise<void>;
  retryItem: (id: string) => Promise<void>;
  /** Has no effect if a newer operation has replaced that of `item`. */
  updateStatus: (item: SyncItem, status: SyncStatus) => Promise<void>;
  /** Has no effect if a newer operation has replaced that of `item`. */
  removeItem: (item: SyncItem) => Promise<void>;
}

export type SyncQueue = StoreApi<SyncQueueState>;

/** Carries over the entry removals of a replaced save, which the server may not have received. */
function mergeOperations(previous: SyncOperation | undefined, next: SyncOperation): SyncOperation {
  if (previous?.type !== 'saveRecord' || next.type !== 'saveRecord') return next;
  const removedEntryIds = new Set([...previous.removedEntryIds, ...next.removedEntryIds]);
  return { ...next, removedEntryIds: [...removedEntryIds] };
}

export async function loadSyncQueue(userId: string): Promise<SyncQueue> {
  const storage = createAccountStorage<SyncItem>(userId, 'syncQueue');
  const storedItems = await storage.getAllItems();
  // Without the mutex, a finished request could delete the key of an edit being written.
  const runExclusive = createMutex();

  return createStore<SyncQueueState>((set, get) => {
    function isCurrent(item: SyncItem): boolean {
      return get().itemsById[item.id]?.operation === item.operation;
    }

    function publishItem(item: SyncItem): void {
      set({ itemsById: { ...get().itemsById, [item.id]: item } });
    }

    return {
      itemsById: storedItems,

      findCurrentItem: (item) => (isCurrent(item) ? get().itemsById[item.id] : undefined),

      enqueueOperation: (id, operation) =>
        runExclusive(async () => {
          const item: SyncItem = {
            formatVersion: 1,
            id,
            operation: mergeOperations(get().itemsById[id]?.operation, operation),
            enqueuedAt: Date.now(),
            ...INITIAL_STATUS,
          };
          await storage.setItem(id, item);
          publishItem(item);
        }),

      async retryItem(id) {
        const item = get().itemsById[id];
        if (item) await get().updateStatus(item, INITIAL_STATUS);
      },

      updateStatus: (item, status) =>
        runExclusive(async () => {
          if (!isCurrent(item)) return;
          const updatedItem = { ...item, ...status };
          // On a full device only the status is lost at a restart; the operation stays stored.
          await storage.setItem(item.id, updatedItem).catch(() => undefined);
          publishItem(updatedItem);
        }),

      removeItem: (item) =>
        runExclusive(async () => {
          if (!isCurrent(item)) return;
          await storage.removeItem(item.id);
          set({ itemsById: omitKey(get().itemsById, item.id) });
        }),
    };
  });
}
