import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext } from 'react';

import {
  type AuthenticatedClient,
  createAuthenticatedClient,
  createHttpClient,
  type SignOutReason,
} from '../api/client';
import { isServerReachable, recheckConnectivity } from '../api/connectivity';
import { getFailureCode } from '../api/errors';
import type { TokenPair } from '../api/generated/endpoints.schemas';
import { createQueryClient, invalidateResources } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import type { FileStore } from '../device/FileStore';
import { createAccountStorage, createDeviceStorage } from '../lib/jsonStorage';
import { useRequiredContext } from '../lib/useRequiredContext';

import { type DraftStore, loadDraftStore } from './drafts';
import { startClipCleanup } from './media/clipFiles';
import { loadMediaFiles, type MediaFiles } from './media/mediaFiles';
import { startThumbnailPrefetch } from './media/thumbnailPrefetch';
import { loadServerClock, type ServerClock } from './serverClock';
import { sendOperation } from './sync/operations';
import { loadSyncQueue, type SyncQueue } from './sync/syncQueue';
import { startSyncWorker } from './sync/syncWorker';

const CACHE_NAMESPACE = 'queries';

/** Everything that belongs to one signed-in user. Nothing here is shared between accounts. */
export interface Account extends AuthenticatedClient {
  userId: string;
  apiUrl: string;
  queryClient: QueryClient;
  syncQueue: SyncQueue;
  drafts: DraftStore;
  mediaFiles: MediaFiles;
  clock: ServerClock;
  /** Sends the pending items now, without waiting for their backoff. */
  resumeSync: () => void;
  /** Aborts requests in flight, and stops syncing and caching. Stored data is kept. */
  close: () => void;
}

interface AccountOptions {
  userId: string;
  apiUrl: string;
  files: FileStore;
  tokens: TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onSessionRejected: (reason: SignOutReason) => void;
}

function observeResponses(http: AxiosInstance, clock: ServerClock, queryClient: QueryClient): void {
  http.interceptors.response.use(
    (response) => {
      clock.observeDateHeader(response.headers.date);
      return response;
    },
    (error: unknown) => {
      const code = getFailureCode(error);
      if (code === 'network_error') recheckConnectivity();
      if (code === 'consent_required' || code === 'password_change_required') {
        invalidateResources(queryClient, ['profile']);
      }
      throw error;
    },
  );
}

/** Loads an account from storage. It awaits no request, so it also works offline. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const { userId, apiUrl } = options;
  const queryClient = createQueryClient();
  const [clock, drafts, syncQueue, mediaFiles, stopAccountCache, stopDeviceCache] =
    await Promise.all([
      loadServerClock(),
      loadDraftStore(userId),
      loadSyncQueue(userId),
      loadMediaFiles(options.files, userId),
      persistQueries(queryClient, 'account', createAccountStorage(userId, CACHE_NAMESPACE)),
      persistQueries(queryClient, 'device', createDeviceStorage(CACHE_NAMESPACE)),
    ]);
  // Restored data is shown at once and refetched on first use.
  void queryClient.invalidateQueries({ refetchType: 'none' });

  const abortController = new AbortController();
  const http = createHttpClient(apiUrl, abortController.signal);
  observeResponses(http, clock, queryClient);
  const client = createAuthenticatedClient({ ...options, http });

  const stopThumbnailPrefetch = startThumbnailPrefetch(queryClient);
  const clipFiles = mediaFiles.clips;
  const stopClipCleanup = startClipCleanup(clipFiles, drafts, syncQueue);
  const syncWorker = startSyncWorker({
    queue: syncQueue,
    sendItem: (item, reportProgress) =>
      sendOperation(item, { api: client.api, queryClient, clipFiles, reportProgress }),
    isServerReachable: () => isServerReachable(http),
  });

  function close(): void {
    syncWorker.stop();
    stopClipCleanup();
    stopThumbnailPrefetch();
    stopAccountCache();
    stopDeviceCache();
    abortController.abort();
    queryClient.clear();
  }

  const resumeSync = syncWorker.resume;
  return {
    ...client,
    userId,
    apiUrl,
    queryClient,
    syncQueue,
    drafts,
    mediaFiles,
    clock,
    resumeSync,
    close,
  };
}

/** Removes the cached server data of `account`. Drafts and unsent records are kept. */
export async function clearAccountCache(account: Account): Promise<void> {
  await createAccountStorage(account.userId, CACHE_NAMESPACE).removeAllItems();
  await account.mediaFiles.posters.getState().deleteFiles(() => true);
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
