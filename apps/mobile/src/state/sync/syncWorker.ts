import { focusManager, onlineManager } from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';

import { classifyFailure, getBackoffMs, MAX_ATTEMPT_COUNT, PAUSE_DURATION_MS } from './retryPolicy';
import type { SyncItem, SyncOperation } from './syncItem';
import type { SyncQueue } from './syncQueue';

interface SyncWorkerOptions {
  queue: SyncQueue;
  sendItem: (item: SyncItem) => Promise<void>;
  isServerReachable: () => Promise<boolean>;
}

export interface SyncWorker {
  /** Ends a pause and every backoff. */
  resume: () => void;
  stop: () => void;
}

/** Sends pending items one at a time, oldest first. An item in backoff blocks no other. */
export function startSyncWorker(options: SyncWorkerOptions): SyncWorker {
  const { queue, sendItem, isServerReachable } = options;
  let retryTimesMs = new WeakMap<SyncOperation, number>();
  let pauseEndMs = 0;
  let isSending = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getDelayMs(item: SyncItem): number {
    const dueTimeMs = Math.max(pauseEndMs, retryTimesMs.get(item.operation) ?? 0);
    return Math.max(0, dueTimeMs - Date.now());
  }

  async function handleFailure(item: SyncItem, error: unknown): Promise<void> {
    const kind = await classifyFailure(error, isServerReachable);
    if (kind === 'pause') {
      pauseEndMs = Date.now() + PAUSE_DURATION_MS;
      return;
    }
    const attemptCount = item.attemptCount + 1;
    const hasFailed = kind === 'permanent' || attemptCount >= MAX_ATTEMPT_COUNT;
    if (!hasFailed) retryTimesMs.set(item.operation, Date.now() + getBackoffMs(attemptCount));
    await queue.getState().updateStatus(item, {
      syncState: hasFailed ? 'failed' : 'pending',
      attemptCount,
      failureCode: getFailureCode(error),
    });
  }

  async function processItem(item: SyncItem): Promise<void> {
    isSending = true;
    try {
      await sendItem(item);
      await queue.getState().removeItem(item);
    } catch (error) {
      if (!isStopped) await handleFailure(item, error);
    } finally {
      isSending = false;
      scheduleNextItem();
    }
  }

  function scheduleNextItem(): void {
    clearTimeout(timer);
    if (isSending || isStopped || !onlineManager.isOnline()) return;
    const pendingItems = Object.values(queue.getState().itemsById)
      .filter((item) => item.syncState === 'pending')
      .sort((first, second) => first.enqueuedAt - second.enqueuedAt);
    const dueItem = pendingItems.find((item) => getDelayMs(item) === 0);
    if (dueItem) {
      void processItem(dueItem);
    } else if (pendingItems.length > 0) {
      timer = setTimeout(scheduleNextItem, Math.min(...pendingItems.map(getDelayMs)));
    }
  }

  function resume(): void {
    pauseEndMs = 0;
    retryTimesMs = new WeakMap();
    scheduleNextItem();
  }

  const unsubscribeFunctions = [
    queue.subscribe(scheduleNextItem),
    onlineManager.subscribe((isOnline) => isOnline && resume()),
    focusManager.subscribe((isFocused) => isFocused && resume()),
  ];
  scheduleNextItem();

  return {
    resume,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
