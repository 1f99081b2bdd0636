import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildProfile, buildRecord, buildSaveOperation, TOKENS } from '../testing/builders';
import { createFakeDevice } from '../testing/fakeDevice';
import { API_URL, createDeferred, listRequests, mockServer } from '../testing/mockServer';

import { createSessionStore } from './session';

let device;
let store;

async function signIn(loginId) {
  mockServer.onPost('/auth/login').reply(200, TOKENS);
  mockServer.onGet('/me').reply(200, buildProfile({ id: `user-${loginId}` }));
  await store.getState().signIn({ clubCode: 'maple', loginId, password: 'password' });
  return store.getState().session.account;
}

async function restartApp() {
  store.getState().closeAccount();
  store = createSessionStore(API_URL, device);
  await store.getState().restoreSession();
}

async function signOutWithUnsentRecord(account) {
  onlineManager.setOnline(false);
  await account.syncQueue
    .getState()
    .enqueueOperation('record-1', buildSaveOperation(buildRecord()));
  await store.getState().signOut();
  onlineManager.setOnline(true);
}

beforeEach(() => {
  device = createFakeDevice();
  store = createSessionStore(API_URL, device);
});
afterEach(() => store.getState().closeAccount());

it('restores the session and profile without a request', async () => {
  await signIn('hana');
  mockServer.reset();

  await restartApp();

  expect(store.getState().session.account.queryClient.getQueryData(['profile']).id).toBe(
    'user-hana',
  );
  expect(listRequests('get', '/')).toEqual([]);
});

it('ignores credentials that survived an uninstall', async () => {
  await signIn('hana');
  await AsyncStorage.clear();

  await restartApp();

  expect(store.getState().session.status).toBe('signedOut');
});

it('remembers the club code after sign-out', async () => {
  await signIn('hana');
  await store.getState().signOut();

  await restartApp();

  expect(store.getState()).toMatchObject({ clubCode: 'maple', session: { status: 'signedOut' } });
});

it('removes the cached data of the account at sign-out', async () => {
  await signIn('hana');

  await store.getState().signOut();

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-hana'))).toEqual([]);
});

it('deletes cached reports and rosters at sign-out', async () => {
  await signIn('hana');

  await store.getState().signOut();

  expect(device.documents.deleteCachedFiles).toHaveBeenCalled();
});

it('keeps unsent records for the next sign-in of their owner', async () => {
  await signOutWithUnsentRecord(await signIn('hana'));

  const account = await signIn('hana');

  expect(Object.keys(account.syncQueue.getState().itemsById)).toEqual(['record-1']);
});

it('neither shows nor sends unsent records under another account', async () => {
  await signOutWithUnsentRecord(await signIn('hana'));

  const account = await signIn('ren');

  expect(account.syncQueue.getState().itemsById).toEqual({});
  expect(listRequests('put', '/records')).toEqual([]);
});

it("discards a response that arrives after its account's sign-out", async () => {
  const response = createDeferred();
  const query = {
    queryKey: ['records'],
    queryFn: () => response.promise,
    meta: { persist: 'account' },
  };
  const request = (await signIn('hana')).queryClient.query(query).catch(() => undefined);
  await store.getState().signOut();
  const account = await signIn('ren');

  response.resolve([buildRecord()]);
  await request;

  expect(account.queryClient.getQueryData(['records'])).toBeUndefined();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('records'))).toEqual([]);
});

it("keeps the next account's credentials when a refresh is answered after a sign-out", async () => {
  const [request, response] = [createDeferred(), createDeferred()];
  mockServer.onPost('/auth/refresh').reply(() => {
    request.resolve();
    return response.promise;
  });
  const refresh = (await signIn('hana')).renewAccessToken(TOKENS.accessToken);
  await request.promise;
  await store.getState().signOut();
  await signIn('ren');

  response.resolve([200, TOKENS]);
  await Promise.allSettled([refresh]);
  await restartApp();

  expect(store.getState().session.account.userId).toBe('user-ren');
});

it('shows a draft to its owner only', async () => {
  const draft = { recordId: 'record-1', entries: [] };
  await (await signIn('hana')).drafts.getState().saveDraft(draft);
  await store.getState().signOut();

  expect((await signIn('ren')).drafts.getState().draftsByRecordId).toEqual({});
  await store.getState().signOut();
  expect((await signIn('hana')).drafts.getState().draftsByRecordId).toEqual({ 'record-1': draft });
});
