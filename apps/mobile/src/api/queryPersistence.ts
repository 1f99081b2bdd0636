/**
 * Stores the queries marked with `meta.persist`, one storage key each and without expiry.
 *
 * TanStack's own persisters have no size limit. Android's AsyncStorage holds 6 MB in total and
 * about 2 MB a key, and the cache must leave room for unsent records.
 */
import { dehydrate, type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query';

import type { JsonStorage } from '../lib/jsonStorage';

import type { PersistenceScope } from './queryClient';

/** Increment when a persisted response changes incompatibly. Older entries are refetched. */
const CACHE_VERSION = 1;
export const MAX_CACHE_SIZE_BYTES = 1_500_000;

export interface CacheEntry {
  cacheVersion: number;
  sizeBytes: number;
  updatedAt: number;
  state: DehydratedState;
}

/** Restores the queries of `scope` and stores their updates. Returns a function that stops. */
export async function persistQueries(
  queryClient: QueryClient,
  scope: PersistenceScope,
  storage: JsonStorage<CacheEntry>,
): Promise<() => void> {
  // In order of the last update, oldest first.
  const sizesByQueryHash = new Map<string, number>();

  function removeEntry(queryHash: string): void {
    sizesByQueryHash.delete(queryHash);
    void storage.removeItem(queryHash);
  }

  function evictOldestEntries(): void {
    let totalBytes = [...sizesByQueryHash.values()].reduce((sum, size) => sum + size, 0);
    for (const [queryHash, sizeBytes] of sizesByQueryHash) {
      if (totalBytes <= MAX_CACHE_SIZE_BYTES) return;
      totalBytes -= sizeBytes;
      removeEntry(queryHash);
    }
  }

  function storeEntry(queryHash: string): void {
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) => query.queryHash === queryHash,
    });
    const sizeBytes = new TextEncoder().encode(JSON.stringify(state)).length;
    if (sizeBytes > MAX_CACHE_SIZE_BYTES) return removeEntry(queryHash);

    sizesByQueryHash.delete(queryHash);
    sizesByQueryHash.set(queryHash, sizeBytes);
    evictOldestEntries();
    storage
      .setItem(queryHash, { cacheVersion: CACHE_VERSION, sizeBytes, updatedAt: Date.now(), state })
      .catch(() => removeEntry(queryHash));
  }

  const entries = Object.entries(await storage.getAllItems());
  entries.sort(([, first], [, second]) => first.updatedAt - second.updatedAt);
  for (const [queryHash, entry] of entries) {
    if (entry.cacheVersion === CACHE_VERSION) {
      sizesByQueryHash.set(queryHash, entry.sizeBytes);
      hydrate(queryClient, entry.state);
    } else {
      removeEntry(queryHash);
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.meta?.persist === scope) storeEntry(event.query.queryHash);
  });
}
