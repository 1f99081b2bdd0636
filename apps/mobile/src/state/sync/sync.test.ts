import { onlineManager } from '@tanstack/react-query';

import { buildRecord, buildSaveOperation, TOKENS } from '../../testing/builders';
import { createFakeFileStore } from '../../testing/fakeFileStore';
import {
  API_URL,
  buildErrorReply,
  createDeferred,
  listRequests,
  mockServer,
} from '../../testing/mockServer';
import { openAccount } from '../account';

const MINUTE_MS = 60_000;
const record = buildRecord({ id: 'a', visibility: 'group' });
let account;

async function restartAccount() {
  account?.close();
  account = await openAccount({
    userId: 'user-hana',
    apiUrl: API_URL,
    files: createFakeFileStore(),
    tokens: TOKENS,
    saveTokens: jest.fn(),
    onSessionRejected: jest.fn(),
  });
}

async function enqueueOperation(id, operation) {
  await account.syncQueue.getState().enqueueOperation(id, operation);
  await jest.advanceTimersByTimeAsync(0);
}

function saveRecord(savedRecord, overrides) {
  return enqueueOperation(savedRecord.id, buildSaveOperation(savedRecord, overrides));
}

function getQueuedItems() {
  return account.syncQueue.getState().itemsById;
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockServer.onGet('/health').reply(200, { status: 'ok' });
  await restartAccount();
});

afterEach(() => {
  account.close();
  jest.useRealTimers();
});

it('sends a record with the time zone in which it was saved', async () => {
  mockServer.onPut('/records/a').reply(201, record);

  await saveRecord(record, { timeZone: 'Europe/London' });

  expect(listRequests('put', '/records/a')[0].headers['Time-Zone']).toBe('Europe/London');
});

it('sends a record saved offline when the connection returns', async () => {
  mockServer.onPut('/records/a').reply(201, record);
  onlineManager.setOnline(false);
  await saveRecord(record);
  expect(getQueuedItems().a.syncState).toBe('pending');

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueuedItems()).toEqual({});
});

it('sends a record again after a lost response', async () => {
  mockServer.onPut('/records/a').timeoutOnce().onPut('/records/a').replyOnce(200, record);

  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listRequests('put', '/records/a')).toHaveLength(2);
  expect(getQueuedItems()).toEqual({});
});

it('sends an edit that was made while a request was in flight', async () => {
  const firstResponse = createDeferred();
  mockServer.onPut('/records/a').reply(() => firstResponse.promise);
  await saveRecord(record);

  await saveRecord({ ...record, visibility: 'private' });
  firstResponse.resolve([201, record]);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequests('put', '/records/a').map(({ body }) => body.visibility)).toEqual([
    'group',
    'private',
  ]);
});

it('sends the delete of a record whose save got no response', async () => {
  mockServer.onPut('/records/a').timeout().onDelete('/records/a').reply(204);
  await saveRecord(record);

  await enqueueOperation('a', { type: 'deleteRecord' });

  expect(listRequests('delete', '/records/a')).toHaveLength(1);
  expect(getQueuedItems()).toEqual({});
});

it('keeps the entry removals of an unsent edit that a later edit replaces', async () => {
  onlineManager.setOnline(false);

  await saveRecord(record, { removedEntryIds: ['entry-1'] });
  await saveRecord(record, { removedEntryIds: ['entry-2'] });

  expect(getQueuedItems().a.operation.removedEntryIds).toEqual(['entry-1', 'entry-2']);
});

it('drops the save of a record that was deleted on another device', async () => {
  mockServer.onPut('/records/a').reply(...buildErrorReply(410, 'record_deleted'));

  await saveRecord(record);

  expect(getQueuedItems()).toEqual({});
});

it('marks a record as failed after 5 attempts', async () => {
  mockServer.onPut('/records/a').reply(500);

  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(listRequests('put', '/records/a')).toHaveLength(5);
  expect(getQueuedItems().a.syncState).toBe('failed');
});

it.each([500, 503])('sends other records while one keeps getting %i', async (status) => {
  const otherRecord = buildRecord({ id: 'b' });
  mockServer.onPut('/records/a').reply(status).onPut('/records/b').reply(201, otherRecord);

  await saveRecord(record);
  await saveRecord(otherRecord);

  expect(Object.keys(getQueuedItems())).toEqual(['a']);
});

it('keeps a failed record across a restart until it is retried', async () => {
  mockServer.onPut('/records/a').reply(500);
  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  mockServer.onPut('/records/a').reply(201, record);
  await restartAccount();
  expect(getQueuedItems().a.syncState).toBe('failed');

  await account.syncQueue.getState().retryItem('a');
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueuedItems()).toEqual({});
});

it('fails at once, with the reason, when the server refuses the content', async () => {
  mockServer.onPut('/records/a').reply(...buildErrorReply(422, 'unknown_skill'));

  await saveRecord(record);

  expect(getQueuedItems().a).toMatchObject({ syncState: 'failed', failureCode: 'unknown_skill' });
});

it.each([
  [403, 'consent_required'],
  [403, 'password_change_required'],
  [429, 'too_many_attempts'],
  [503, 'service_unavailable'],
])('counts no attempt for %i %s', async (status, code) => {
  mockServer.onPut('/records/a').reply(...buildErrorReply(status, code));

  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(getQueuedItems().a).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});

it('stays pending while the server is unreachable for 45 minutes, then syncs', async () => {
  mockServer.onGet('/health').networkError().onPut('/records/a').networkError();
  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(45 * MINUTE_MS);
  expect(getQueuedItems().a).toMatchObject({ syncState: 'pending', attemptCount: 0 });

  mockServer.onPut('/records/a').reply(201, record);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getQueuedItems()).toEqual({});
});

it('syncs without Retry after a database outage of 45 minutes', async () => {
  mockServer.onPut('/records/a').reply(...buildErrorReply(503, 'service_unavailable'));
  await saveRecord(record);
  await jest.advanceTimersByTimeAsync(45 * MINUTE_MS);

  mockServer.onPut('/records/a').reply(201, record);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getQueuedItems()).toEqual({});
});

it('does not take the page of a captive portal for a deletion', async () => {
  mockServer.onGet('/health').reply(200, '<html>').onDelete('/records/a').reply(200, '<html>');

  await enqueueOperation('a', { type: 'deleteRecord' });

  expect(getQueuedItems().a).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});

it('does not take the page of a captive portal for a saved record', async () => {
  mockServer.onGet('/health').reply(200, '<html>').onPut('/records/a').reply(200, '<html>');

  await saveRecord(record);

  expect(getQueuedItems().a).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});
