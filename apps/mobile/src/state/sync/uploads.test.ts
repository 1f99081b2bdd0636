import { onlineManager } from '@tanstack/react-query';

import {
  buildMediaEntry,
  buildProfile,
  buildRecord,
  buildSaveOperation,
  buildTextEntry,
  TOKENS,
} from '../../testing/builders';
import { createFakeDevice } from '../../testing/fakeDevice';
import { RECORDING_BYTES } from '../../testing/fakeFileStore';
import {
  API_URL,
  buildErrorReply,
  createDeferred,
  listRequests,
  mockServer,
} from '../../testing/mockServer';
import { mockUploads, stallAfterFirstChunk } from '../../testing/mockUploads';
import { reloadProfile } from '../profile';
import { createSessionStore } from '../session';

const MINUTE_MS = 60_000;
let device;
let store;
let uploads;

const getAccount = () => store.getState().session.account;
const getQueuedItems = () => getAccount().syncQueue.getState().itemsById;
const listFilePaths = () => [...device.files.contentsByPath.keys()];
const isUploadIntact = (mediaId) => uploads.bytesByMediaId[mediaId].equals(RECORDING_BYTES);
const listChunkOffsets = () =>
  listRequests('patch', '/media').map(({ headers }) => Number(headers['Upload-Offset']));

async function signIn(loginId) {
  mockServer.onGet('/me').reply(200, buildProfile({ id: `user-${loginId}` }));
  await store.getState().signIn({ clubCode: 'maple', loginId, password: 'password' });
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  store.getState().closeAccount();
  mockServer.resetHistory();
  onlineManager.setOnline(true);
  store = createSessionStore(API_URL, device);
  await store.getState().restoreSession();
  await jest.advanceTimersByTimeAsync(0);
}

async function saveRecord(id, entries = [buildTextEntry('before', 'Kick high.')]) {
  const operation = buildSaveOperation(buildRecord({ id, entries }));
  await getAccount().syncQueue.getState().enqueueOperation(id, operation);
  await jest.advanceTimersByTimeAsync(0);
}

async function recordVideo(mediaId) {
  const { importFile } = getAccount().mediaFiles.clips.getState();
  const { sizeBytes } = await importFile(`${mediaId}.mov`, 'file:///cache/recording.mov');
  return buildMediaEntry({ mediaId, localFile: { sizeBytes } });
}

/** The record and its video both have `id`. */
async function saveVideoRecord(id) {
  await saveRecord(id, [buildTextEntry('before', 'Kick high.'), await recordVideo(id)]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  uploads = mockUploads();
  mockServer.onGet('/health').reply(200, { status: 'ok' });
  mockServer.onPost('/auth/login').reply(200, TOKENS);
  mockServer.onPut().reply(({ url }) => [201, buildRecord({ id: url.split('/').pop() })]);
  device = createFakeDevice();
  store = createSessionStore(API_URL, device);
  await signIn('hana');
});

afterEach(() => {
  store.getState().closeAccount();
  jest.useRealTimers();
});

it('uploads a clip in chunks of 256 KiB', async () => {
  await saveVideoRecord('a');

  expect(listChunkOffsets()).toEqual([0, 262_144, 524_288]);
  expect(isUploadIntact('a')).toBe(true);
});

it('deletes the local file once the record is synced', async () => {
  await saveVideoRecord('a');

  expect(listFilePaths()).toEqual([]);
});

it('deletes at launch a file that no draft or record uses', async () => {
  await recordVideo('a');

  await restartApp();

  expect(listFilePaths()).toEqual([]);
});

it('sends a text record while the first of two videos is uploading', async () => {
  stallAfterFirstChunk(uploads);
  await saveVideoRecord('a');
  await saveVideoRecord('b');

  await saveRecord('text');

  expect(Object.keys(getQueuedItems())).toEqual(['a', 'b']);
  expect(Object.keys(uploads.bytesByMediaId)).toEqual(['a']);
});

it("resumes at the server's offset after a restart that moved the document directory", async () => {
  stallAfterFirstChunk(uploads);
  await saveVideoRecord('a');
  uploads.replyToChunk = uploads.storeChunk;
  device.files.documentUri = 'file:///moved';

  await restartApp();

  expect(listChunkOffsets()).toEqual([262_144, 524_288]);
  expect(getQueuedItems()).toEqual({});
});

it('continues after a stored chunk whose response was lost', async () => {
  uploads.replyToChunk = jest.fn(uploads.storeChunk).mockImplementationOnce((request) => {
    uploads.storeChunk(request);
    return [504];
  });

  await saveVideoRecord('a');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listChunkOffsets()).toEqual([0, 262_144, 524_288]);
  expect(isUploadIntact('a')).toBe(true);
});

it('completes an upload whose every chunk is interrupted after some bytes', async () => {
  uploads.replyToChunk = (request) => {
    uploads.storeChunk(request, 50_000);
    return [504];
  };

  await saveVideoRecord('a');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getQueuedItems()).toEqual({});
});

it('fails after 5 attempts without progress', async () => {
  uploads.bytesByMediaId.a = Buffer.alloc(100);
  uploads.replyToChunk = () => [500];

  await saveVideoRecord('a');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(getQueuedItems().a).toMatchObject({ syncState: 'failed', attemptCount: 5 });
});

it('does not retry a clip that the server refuses', async () => {
  uploads.replyToChunk = () => buildErrorReply(413, 'media_too_long');

  await saveVideoRecord('a');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(listChunkOffsets()).toEqual([0]);
  expect(getQueuedItems().a).toMatchObject({ syncState: 'failed', failureCode: 'media_too_long' });
});

it('names the refused one of two clips', async () => {
  uploads.replyToChunk = (request) =>
    request.url.includes('second')
      ? buildErrorReply(415, 'unsupported_media')
      : uploads.storeChunk(request);

  await saveRecord('a', [await recordVideo('first'), await recordVideo('second')]);

  expect(getQueuedItems().a.refusedMediaId).toBe('second');
});

it('fails with the reason when the file of a clip is missing', async () => {
  await saveRecord('a', [buildMediaEntry({ localFile: { sizeBytes: 100 } })]);

  expect(getQueuedItems().a).toMatchObject({
    syncState: 'failed',
    failureCode: 'media_not_uploaded',
  });
});

it('abandons an upload when an edit removes its clip', async () => {
  const response = createDeferred();
  uploads.replyToChunk = (request) => response.promise.then(() => uploads.storeChunk(request));
  await saveVideoRecord('a');

  await saveRecord('a');
  response.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(listChunkOffsets()).toEqual([0]);
  expect(listRequests('put', '/records/a').map(({ body }) => body.entries.length)).toEqual([1]);
});

it('omits a synced clip from an edit, so that its removal elsewhere cannot fail the edit', async () => {
  await saveRecord('a', [buildMediaEntry()]);

  expect(listRequests('put', '/records/a')[0].body.entries).toEqual([]);
});

it('keeps a clip when a captive portal answers its upload', async () => {
  mockServer.reset();
  mockServer.onAny().reply(200, '<html>');

  await saveVideoRecord('a');

  expect(getQueuedItems().a).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});

it('syncs a record that waited for consent once the consent is given', async () => {
  uploads.replyToChunk = () => buildErrorReply(403, 'consent_required');
  await saveVideoRecord('a');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  uploads.replyToChunk = uploads.storeChunk;
  await reloadProfile(getAccount());
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueuedItems()).toEqual({});
});

it('keeps pending and failed records, with their files, when the refresh is rejected', async () => {
  uploads.replyToChunk = () => buildErrorReply(415, 'unsupported_media');
  await saveVideoRecord('a');
  uploads.replyToChunk = () => buildErrorReply(401, 'invalid_token');
  mockServer.onPost('/auth/refresh').reply(...buildErrorReply(401, 'invalid_token'));
  await saveVideoRecord('b');
  expect(store.getState().session.status).toBe('signedOut');

  onlineManager.setOnline(false);
  await signIn('hana');

  expect(getQueuedItems()).toMatchObject({
    a: { syncState: 'failed' },
    b: { syncState: 'pending' },
  });
  expect(listFilePaths()).toHaveLength(2);
});

it('neither uploads nor deletes the clips of the previous account', async () => {
  stallAfterFirstChunk(uploads);
  await saveVideoRecord('a');
  await store.getState().signOut();
  mockServer.resetHistory();

  await signIn('ren');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listChunkOffsets()).toEqual([]);
  expect(listFilePaths()).toEqual(['accounts/user-hana/clips/a.mov']);
});

it('deletes the posters of an account at sign-out', async () => {
  await getAccount().mediaFiles.posters.getState().writeFile('a.jpg', new ArrayBuffer(1));

  await store.getState().signOut();

  expect(listFilePaths()).toEqual([]);
});
