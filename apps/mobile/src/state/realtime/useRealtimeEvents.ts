import { useEffect } from 'react';

import { startRealtimeClient } from '../../api/realtimeClient';
import { useAccount } from '../account';

import { ALL_EVENT_QUERY_KEYS, listOutdatedQueryKeys } from './eventQueryKeys';
import { createThrottledInvalidator } from './throttledInvalidator';

/** Refetches the queries that server events outdate. `realtimeUrl` defaults to the API's URL. */
export function useRealtimeEvents(realtimeUrl: string | undefined): void {
  const { apiUrl, queryClient, getTokens, renewAccessToken } = useAccount();
  const serverUrl = realtimeUrl ?? apiUrl;

  useEffect(() => {
    const invalidator = createThrottledInvalidator(queryClient);
    const stopClient = startRealtimeClient({
      serverUrl,
      getTokens,
      renewAccessToken,
      onConnected: () => invalidator.invalidateKeys(ALL_EVENT_QUERY_KEYS),
      onEvent: (event) => invalidator.invalidateKeys(listOutdatedQueryKeys(event)),
      onForbidden: () => invalidator.invalidateKeys([['profile']]),
    });
    return () => {
      stopClient();
      invalidator.stop();
    };
  }, [serverUrl, queryClient, getTokens, renewAccessToken]);
}
