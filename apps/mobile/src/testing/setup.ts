/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import 'react-native-gesture-handler/jestSetup';
// Its mock replaces `requestAnimationFrame`, so it must load before the wrapper below is installed.
import 'react-native-worklets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { installFakeWebSocket } from './fakeWebSocket';
import { mockServer } from './mockServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-audio', () => require('./mockExpoAudio'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));
jest.mock('expo-video', () => require('./mockExpoVideo'));
// FlashList's own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

configure({ asyncUtilTimeout: 20_000 });
// TanStack Query and FlashList update state from timers, which React expects inside `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
const requestFrame = global.requestAnimationFrame;
global.requestAnimationFrame = (callback) => requestFrame((timeMs) => act(() => callback(timeMs)));

beforeEach(async () => {
  await AsyncStorage.clear();
  mockServer.reset();
  installFakeWebSocket();
  onlineManager.setOnline(true);
});
