/** "Online" means that our server answers, not that the device has a network. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { REQUEST_TIMEOUT_MS } from './client';
import { getHealth } from './generated/endpoints';
import type { ApiClient } from './sendRequest';

/** Feeds TanStack Query's online and focus state. Returns a function that stops monitoring. */
export function monitorConnectivity(apiUrl: string): () => void {
  // Must precede the first listener; otherwise NetInfo polls a third-party URL.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckConnectivity();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}

export async function isServerReachable(api: ApiClient): Promise<boolean> {
  try {
    // The body is checked because a captive portal also answers 200.
    return (await getHealth(api)).status === 'ok';
  } catch {
    return false;
  }
}
