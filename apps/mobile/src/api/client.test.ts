import { TOKENS } from '../testing/builders';
import { API_URL, buildErrorReply, listRequests, mockServer } from '../testing/mockServer';

import { createAuthenticatedClient, createHttpClient } from './client';
import { getProfile } from './generated/endpoints';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const saveTokens = jest.fn(async () => undefined);
const onSessionRejected = jest.fn();

function createClientWithExpiredToken() {
  mockServer
    .onGet('/me')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer access-2'
        ? [200, { id: 'user-hana' }]
        : buildErrorReply(401, 'invalid_token'),
    );
  const http = createHttpClient(API_URL);
  return createAuthenticatedClient({ http, tokens: TOKENS, saveTokens, onSessionRejected }).api;
}

it('shares one refresh between concurrent requests', async () => {
  mockServer.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  const api = createClientWithExpiredToken();

  const profiles = await Promise.all(Array.from({ length: 5 }, () => getProfile(api)));

  expect(profiles).toEqual(Array(5).fill({ id: 'user-hana' }));
  expect(listRequests('post', '/auth/refresh')).toHaveLength(1);
});

it('stores the rotated tokens', async () => {
  mockServer.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await getProfile(createClientWithExpiredToken());

  expect(saveTokens).toHaveBeenCalledWith(NEW_TOKENS);
});

it.each([
  [401, 'invalid_token'],
  [403, 'account_disabled'],
])('ends the session when the refresh is answered with %i %s', async (status, code) => {
  mockServer.onPost('/auth/refresh').reply(...buildErrorReply(status, code));

  await expect(getProfile(createClientWithExpiredToken())).rejects.toThrow();

  expect(onSessionRejected).toHaveBeenCalledWith(code);
});

it.each([
  ['times out', (handler) => handler.timeout()],
  ['is answered with 503', (handler) => handler.reply(503)],
])('keeps the session when the refresh %s', async (_description, configureHandler) => {
  configureHandler(mockServer.onPost('/auth/refresh'));

  await expect(getProfile(createClientWithExpiredToken())).rejects.toThrow();

  expect(onSessionRejected).not.toHaveBeenCalled();
});

it('sends the time zone and limits each request to 15 seconds', async () => {
  mockServer.onGet('/me').reply(200);

  await getProfile(createHttpClient(API_URL));

  expect(listRequests('get', '/me')[0]).toMatchObject({
    timeout: 15_000,
    headers: { 'Time-Zone': 'Asia/Tokyo' },
  });
});
