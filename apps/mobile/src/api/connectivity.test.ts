import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { API_URL } from '../testing/mockServer';

import { monitorConnectivity } from './connectivity';

it('points the reachability check at our own server', () => {
  monitorConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      useNativeReachability: false,
      reachabilityMethod: 'GET',
      reachabilityUrl: 'http://localhost/health',
    }),
  );
});

it('is offline on Wi-Fi that does not reach the server', () => {
  monitorConnectivity(API_URL);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(false);
});
