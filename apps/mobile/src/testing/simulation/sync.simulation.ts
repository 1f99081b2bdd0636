import { onlineManager } from '@tanstack/react-query';

import { getProfile, listRecords } from '../../api/generated/endpoints';
import { PAUSE_DURATION_MS } from '../../state/sync/retryPolicy';

import { createAppDriver } from './appDriver';
import { createRecord, deleteRecord, editRecord } from './learnerActions';
import { createLearnerModel, normalizeRecords } from './model';
import { installNetwork } from './network';
import { createRandom } from './random';

const SERVER = JSON.parse(process.env.SIMULATION_SERVER);
const SEED = process.env.SIMULATION_SEED ?? '1';
const SAVE_COUNT = Number(process.env.SIMULATION_SAVE_COUNT ?? 120);

const SAVE_COUNT_PER_DAY = 12;
const CONSECUTIVE_DAY_COUNT = 10;
const EXPECTED_STATUSES = [200, 201, 204, 401];
const FAULT_NAMES = ['droppedRequest', 'droppedResponse', 'rejectedToken', 'restart', 'switch'];

const random = createRandom(SEED);
const models = SERVER.loginIds.map(createLearnerModel);
const createdIds = new Set();
const eventCounts = {};
const network = installNetwork({ ...SERVER, random, countEvent, onResponse: observeResponse });
const app = createAppDriver(SERVER, network);
let model;

function countEvent(name) {
  eventCounts[name] = (eventCounts[name] ?? 0) + 1;
}

function observeResponse({ method, url }, { status, data }) {
  if (!EXPECTED_STATUSES.includes(status)) throw new Error(`${method} ${url}: ${status} ${data}`);
  const recordId = url.match(/^\/records\/(.+)/)?.[1];
  const owner = models.find(({ ownsRecord }) => ownsRecord(recordId));
  if (owner && status === 204) owner.observeDeletion(recordId);
  if (owner && status === 201) {
    if (createdIds.has(recordId)) throw new Error(`Record ${recordId} was created twice`);
    createdIds.add(recordId);
    owner.observeCreation(recordId);
  }
}

async function switchAccount(nextModel) {
  model = nextModel;
  await app.switchAccount(model.loginId);
}

/** Practice starts at 08:59 in Tokyo, so that it crosses midnight in UTC. */
function startPracticeDay(dayIndex) {
  const restDayCount = Math.floor(dayIndex / CONSECUTIVE_DAY_COUNT);
  jest.setSystemTime(new Date(2020, 0, 1 + dayIndex + restDayCount, 8, 59));
}

async function injectFaults() {
  if (random.drawBoolean(0.08)) network.isTokenExpired = true;
  if (random.drawBoolean(0.2)) onlineManager.setOnline(random.drawBoolean(0.8));
  if (random.drawBoolean(0.1)) {
    await app.restartApp();
    countEvent('restart');
  }
  if (random.drawBoolean(0.15)) {
    await switchAccount(random.drawItem(models.filter((other) => other !== model)));
    countEvent('switch');
  }
}

async function runStep() {
  const context = { app, model, random, countEvent };
  await (random.drawBoolean(0.35) ? editRecord(context) : createRecord(context));
  if (random.drawBoolean(0.1)) await deleteRecord(context);
  for (let tickCount = random.drawInteger(20); tickCount > 0; tickCount--) {
    jest.advanceTimersByTime(random.drawInteger(5000));
    await network.deliverRequest();
  }
  await injectFaults();
}

/** Presses Retry on the failed records, and lets every backoff and pause end. */
async function drainQueue() {
  for (const { id, syncState } of Object.values(app.getQueue().itemsById)) {
    if (syncState !== 'failed') continue;
    await app.getQueue().retryItem(id);
    countEvent('manualRetry');
  }
  jest.advanceTimersByTime(PAUSE_DURATION_MS);
  await app.deliverAllRequests();
}

async function fetchRecords(cursor) {
  const page = await app.callApi((api) => listRecords({ cursor, limit: 200 }, api));
  return page.nextCursor ? [...page.items, ...(await fetchRecords(page.nextCursor))] : page.items;
}

async function expectServerToMatchModel() {
  const records = await fetchRecords();
  expect(normalizeRecords(records)).toEqual(normalizeRecords(model.listRecords()));
  expect((await app.callApi(getProfile)).points).toBe(model.calculatePoints());
  for (const { mediaId } of records.flatMap(({ entries }) => entries)) {
    if (!mediaId) continue;
    const response = await app.callApi((api) => api({ method: 'HEAD', url: `/media/${mediaId}` }));
    expect(response.status).toBe(200);
  }
}

it(`syncs ${SAVE_COUNT} saves exactly once under the faults of seed ${SEED}`, async () => {
  startPracticeDay(0);
  await switchAccount(models[0]);
  for (let saveIndex = 0; saveIndex < SAVE_COUNT; saveIndex++) {
    if (saveIndex % SAVE_COUNT_PER_DAY === 0) startPracticeDay(saveIndex / SAVE_COUNT_PER_DAY);
    await runStep();
  }

  network.isReliable = true;
  onlineManager.setOnline(true);
  for (const learnerModel of models) {
    await switchAccount(learnerModel);
    await drainQueue();
    expect(app.getQueue().itemsById).toEqual({});
    await expectServerToMatchModel();
  }
  expect(app.listFilePaths()).toEqual([]);
  expect(Object.keys(eventCounts)).toEqual(expect.arrayContaining(FAULT_NAMES));
  const streakCounts = models.map(({ countStreaks }) => countStreaks());
  process.stdout.write(`Simulation: ${JSON.stringify({ ...eventCounts, streakCounts })}\n`);
});
