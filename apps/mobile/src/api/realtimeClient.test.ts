import { focusManager } from '@tanstack/react-query';

import { TOKENS } from '../testing/builders';
import { FakeWebSocket, getLatestSocket } from '../testing/fakeWebSocket';
import { API_URL, buildErrorReply, listRequests, mockServer } from '../testing/mockServer';

import { createAuthenticatedClient, createHttpClient } from './client';
import { getProfile } from './generated/endpoints';
import { startRealtimeClient } from './realtimeClient';

const callbacks = { onConnected: jest.fn(), onEvent: jest.fn(), onForbidden: jest.fn() };
let client;
let stopClient;

beforeEach(() => {
  jest.useFakeTimers();
  client = createAuthenticatedClient({
    http: createHttpClient(API_URL),
    tokens: TOKENS,
    saveTokens: async () => undefined,
    onSessionRejected: jest.fn(),
  });
  stopClient = startRealtimeClient({ ...client, ...callbacks, serverUrl: API_URL });
});

afterEach(() => {
  stopClient();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

it('shares one refresh between five requests and a reconnect', async () => {
  mockServer.onPost('/auth/refresh').reply(200, { accessToken: 'new', refreshToken: 'refresh-2' });
  mockServer
    .onGet('/me')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new' ? [200, 'ok'] : buildErrorReply(401, 'invalid_token'),
    );

  const responses = Promise.all(Array.from({ length: 5 }, () => getProfile(client.api)));
  getLatestSocket().closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await responses).toEqual(Array(5).fill('ok'));
  expect(getLatestSocket().url).toBe('ws://localhost/ws?token=new');
  expect(listRequests('post', '/auth/refresh')).toHaveLength(1);
});

it('reconnects after a refresh that timed out', async () => {
  mockServer.onPost('/auth/refresh').timeout();

  getLatestSocket().closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('doubles the reconnect delay up to 30 seconds', () => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = Array.from({ length: 7 }, () => {
    const closeTimeMs = Date.now();
    getLatestSocket().closeFromServer(1006);
    jest.runOnlyPendingTimers();
    return Date.now() - closeTimeMs;
  });
  randomSpy.mockRestore();

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('stays connected while heartbeats are answered', () => {
  getLatestSocket().acceptConnection();

  jest.advanceTimersByTime(300_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
  expect(callbacks.onConnected).toHaveBeenCalledTimes(1);
});

it('replaces a socket that stops answering heartbeats', () => {
  getLatestSocket().acceptConnection();

  getLatestSocket().isResponsive = false;
  jest.advanceTimersByTime(41_000);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('disconnects in the background and reconnects when the app becomes active', () => {
  focusManager.setFocused(false);
  jest.advanceTimersByTime(300_000);

  focusManager.setFocused(true);

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('does not reconnect when it is stopped during a refresh', async () => {
  getLatestSocket().closeFromServer(4401);

  stopClient();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
