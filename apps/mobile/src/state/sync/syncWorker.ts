import { focusManager, onlineManager } from '@tanstack/react-query';

import { getFailureCode } from '../../api/errors';

import { classifyFailure, getBackoffMs, MAX_ATTEMPT_COUNT, PAUSE_DURATION_MS } from './retryPolicy';
import { listOperationClips, type SyncItem, type SyncOperation } from './syncItem';
import { INITIAL_STATUS, type SyncQueue } from './syncQueue';
import { ClipUploadError, type ReportProgress } from './uploadClips';

interface SyncWorkerOptions {
  queue: SyncQueue;
  sendItem: (item: SyncItem, reportProgress: ReportProgress) => Promise<void>;
  isServerReachable: () => Promise<boolean>;
}

export interface SyncWorker {
  /** Ends a pause and every backoff. */
  resume: () => void;
  stop: () => void;
}

function hasUpload(item: SyncItem): boolean {
  return listOperationClips(item).length > 0;
}

/**
 * Sends pending items oldest first, at most one with an upload and one without at a time, so that
 * text never waits behind a video. An item in backoff blocks no other.
 */
export function startSyncWorker(options: SyncWorkerOptions): SyncWorker {
  const { queue, sendItem, isServerReachable } = options;
  const itemsInFlight = new Set<SyncItem>();
  const highestProgress = new WeakMap<SyncOperation, number>();
  let retryTimesMs = new WeakMap<SyncOperation, number>();
  let pauseEndMs = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getDelayMs(item: SyncItem): number {
    const dueTimeMs = Math.max(pauseEndMs, retryTimesMs.get(item.operation) ?? 0);
    return Math.max(0, dueTimeMs - Date.now());
  }

  function canStart(item: SyncItem): boolean {
    return [...itemsInFlight].every(
      (other) => other.id !== item.id && hasUpload(other) !== hasUpload(item),
    );
  }

  async function handleProgress(sentItem: SyncItem, fraction: number): Promise<void> {
    const item = queue.getState().findCurrentItem(sentItem);
    if (!item) throw new Error(`A newer operation replaced the upload of record ${sentItem.id}`);
    queue.setState({ activeUpload: { itemId: item.id, fraction } });
    if (fraction <= (highestProgress.get(item.operation) ?? 0)) return;
    highestProgress.set(item.operation, fraction);
    if (item.attemptCount > 0) await queue.getState().updateStatus(item, INITIAL_STATUS);
  }

  async function handleFailure(item: SyncItem, error: unknown): Promise<void> {
    const { cause, mediaId } =
      error instanceof ClipUploadError ? error : { cause: error, mediaId: undefined };
    const kind = await classifyFailure(cause, isServerReachable);
    if (kind === 'pause') {
      pauseEndMs = Date.now() + PAUSE_DURATION_MS;
      return;
    }
    if (kind === 'outage') {
      retryTimesMs.set(item.operation, Date.now() + PAUSE_DURATION_MS);
      return;
    }
    const attemptCount = item.attemptCount + 1;
    const hasFailed = kind === 'permanent' || attemptCount >= MAX_ATTEMPT_COUNT;
    if (!hasFailed) retryTimesMs.set(item.operation, Date.now() + getBackoffMs(attemptCount));
    await queue.getState().updateStatus(item, {
      syncState: hasFailed ? 'failed' : 'pending',
      attemptCount,
      failureCode: getFailureCode(cause),
      refusedMediaId: kind === 'permanent' ? mediaId : undefined,
    });
  }

  async function processItem(item: SyncItem): Promise<void> {
    itemsInFlight.add(item);
    try {
      await sendItem(item, (fraction) => handleProgress(item, fraction));
      await queue.getState().removeItem(item);
    } catch (error) {
      const currentItem = queue.getState().findCurrentItem(item);
      if (currentItem && !isStopped) await handleFailure(currentItem, error);
    } finally {
      if (hasUpload(item)) queue.setState({ activeUpload: undefined });
      itemsInFlight.delete(item);
      scheduleItems();
    }
  }

  function scheduleItems(): void {
    clearTimeout(timer);
    if (isStopped || !onlineManager.isOnline()) return;
    const pendingItems = Object.values(queue.getState().itemsById)
      .filter((item) => item.syncState === 'pending')
      .sort((first, second) => first.enqueuedAt - second.enqueuedAt);
    for (const item of pendingItems) {
      if (canStart(item) && getDelayMs(item) === 0) void processItem(item);
    }
    const delaysMs = pendingItems.filter(canStart).map(getDelayMs);
    if (delaysMs.length > 0) timer = setTimeout(scheduleItems, Math.min(...delaysMs));
  }

  function resume(): void {
    pauseEndMs = 0;
    retryTimesMs = new WeakMap();
    scheduleItems();
  }

  const unsubscribeFunctions = [
    queue.subscribe(scheduleItems),
    onlineManager.subscribe((isOnline) => isOnline && resume()),
    focusManager.subscribe((isFocused) => isFocused && resume()),
  ];
  scheduleItems();

  return {
    resume,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
