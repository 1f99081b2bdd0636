import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '../lib/dates';
import { buildMediaEntry, buildPage, buildRecord } from '../testing/builders';
import { emitEvent } from '../testing/fakeWebSocket';
import { renderInstructorApp } from '../testing/instructorBuilders';
import { listRequests, mockServer } from '../testing/mockServer';
import { fillField, pressButton, pressControl } from '../testing/renderApp';
import { setWindowSize } from '../testing/windowSize';

const QUEUE_PATH = '/groups/group-a/review-queue';
const hanaRecord = buildRecord();
const renRecord = buildRecord({ userId: 'user-ren', ownerName: 'Ren' });

function buildQueuePage(records, nextCursor = null) {
  const items = records.map((record) => ({ record, isSkillAchieved: false }));
  return { ...buildPage(items, nextCursor), totalCount: records.length };
}

async function openQueue(page = buildQueuePage([hanaRecord, renRecord])) {
  mockServer.onPut().reply(201, {});
  const app = await renderInstructorApp({ responses: { [QUEUE_PATH]: page } });
  await pressButton('Start reviewing');
  await screen.findByRole('heading', { name: 'Hana' });
  return app;
}

async function evaluateWithPhrase() {
  await pressControl('checkbox', 'Kick up.');
  await pressControl('radio', '4 out of 5');
  await pressButton('Save and next');
  return listRequests('put', '/evaluations').at(-1);
}

/** The footer is the only part of the form outside a vertical scroll view. */
function arePhrasesPinned() {
  let ancestor = screen.getByLabelText('Tap to add advice').parent;
  while (ancestor && (ancestor.type !== 'RCTScrollView' || ancestor.props.horizontal))
    ancestor = ancestor.parent;
  return !ancestor;
}

function setRecordHeight(height) {
  fireEvent(screen.getByRole('button', { name: /Pullover/ }), 'layout', {
    nativeEvent: { layout: { width: 350, height } },
  });
}

beforeEach(() => setWindowSize(390, 844));

it('evaluates a record in three taps', async () => {
  await openQueue();

  const { body } = await evaluateWithPhrase();

  expect(body).toMatchObject({ recordId: hanaRecord.id, rating: 4, advice: 'Kick up.' });
});

it('pins the phrases to the footer of a small phone', async () => {
  setWindowSize(320, 568);

  await openQueue();

  expect(arePhrasesPinned()).toBe(true);
});

it('lists the phrases under a short record', async () => {
  await openQueue();

  expect(arePhrasesPinned()).toBe(false);
});

it('pins the phrases when a long record would push them off the screen', async () => {
  await openQueue();

  setRecordHeight(600);

  expect(arePhrasesPinned()).toBe(true);
});

it.each([
  [320, 568, false],
  [390, 844, true],
])('under a video at %d x %d, pinned phrases is %s', async (width, height, expected) => {
  setWindowSize(width, height);

  await openQueue(buildQueuePage([buildRecord({ entries: [buildMediaEntry()] })]));

  expect(arePhrasesPinned()).toBe(expected);
});

it('unpins the phrases under a record that is taller than a small phone', async () => {
  setWindowSize(320, 568);
  await openQueue();

  setRecordHeight(600);

  expect(arePhrasesPinned()).toBe(false);
});

it('unpins the phrases of a small phone after a failed save', async () => {
  setWindowSize(320, 568);
  mockServer.onPut().networkErrorOnce();
  await openQueue();

  await evaluateWithPhrase();

  await screen.findByText(/cannot connect/);
  expect(arePhrasesPinned()).toBe(false);
});

it('keeps the phrases of a small phone pinned while the advice is missing', async () => {
  setWindowSize(320, 568);
  await openQueue();
  await pressControl('radio', '4 out of 5');

  await pressButton('Save and next');

  expect(arePhrasesPinned()).toBe(true);
});

it('opens the next record with a blank form', async () => {
  await openQueue();

  await evaluateWithPhrase();

  await screen.findByRole('heading', { name: 'Ren' });
  expect(screen.getByLabelText('Advice')).toHaveDisplayValue('');
});

it('opens the next record without a further request', async () => {
  await openQueue();

  await evaluateWithPhrase();

  await screen.findByRole('heading', { name: 'Ren' });
  expect(listRequests('get', QUEUE_PATH)).toHaveLength(1);
});

it('requests the next page before it is needed', async () => {
  mockServer
    .onGet(QUEUE_PATH, { params: expect.objectContaining({ cursor: 'older' }) })
    .reply(200, buildQueuePage([renRecord]));

  await openQueue(buildQueuePage([hanaRecord], 'older'));

  expect(await screen.findByText(/2 left/)).toBeOnTheScreen();
});

it('removes a phrase on the second tap and keeps the typed text', async () => {
  await openQueue();
  await fillField('Advice', 'Good. Kick up. Try again.');

  await pressControl('checkbox', 'Kick up.');

  expect(screen.getByLabelText('Advice')).toHaveDisplayValue('Good. Try again.');
});

it('refuses an evaluation without advice', async () => {
  await openQueue();
  await pressControl('radio', '4 out of 5');

  await pressButton('Save and next');

  expect(screen.getByRole('alert')).toHaveTextContent('Tap a phrase or write some advice.');
});

it('shows one error for advice that is too long', async () => {
  await openQueue();
  await pressControl('radio', '4 out of 5');
  await fillField('Advice', 'a'.repeat(1006));

  await pressButton('Save and next');

  expect(screen.getByRole('alert')).toHaveTextContent('The advice is 6 characters too long.');
});

it('marks the skill achieved in the same request', async () => {
  await openQueue();

  await pressControl('checkbox', 'Mark Pullover achieved');

  expect((await evaluateWithPhrase()).body.shouldMarkAchieved).toBe(true);
});

it('points the advice at the current frame', async () => {
  await openQueue(buildQueuePage([buildRecord({ entries: [buildMediaEntry()] })]));
  await pressButton('Next frame');

  await pressButton('Point here');

  const { body } = await evaluateWithPhrase();
  expect(body).toMatchObject({ mediaId: 'media-1', videoTimeSec: 1 / 30 });
});

it('keeps the position of the video when a tablet is rotated', async () => {
  setWindowSize(820, 1180);
  await openQueue(buildQueuePage([buildRecord({ entries: [buildMediaEntry()] })]));
  await pressButton('Next frame');

  setWindowSize(1180, 820);
  await pressButton('Point here');

  expect((await evaluateWithPhrase()).body.videoTimeSec).toBe(1 / 30);
});

it('continues below the record that was chosen in the list', async () => {
  setWindowSize(820, 1180);
  await openQueue(buildQueuePage([hanaRecord, renRecord, buildRecord({ ownerName: 'Yui' })]));
  await pressButton('Ren');

  await evaluateWithPhrase();

  expect(await screen.findByRole('heading', { name: 'Yui' })).toBeOnTheScreen();
});

it('hides the open record from the group', async () => {
  await openQueue(buildQueuePage([buildRecord({ visibility: 'group', groupIds: ['group-a'] })]));

  await pressButton('Hide from group');

  expect(await screen.findByRole('button', { name: 'Show to group again' })).toBeOnTheScreen();
});

it('resends the same evaluation after a failed save', async () => {
  mockServer.onPut().networkErrorOnce();
  await openQueue();
  const { url, body } = await evaluateWithPhrase();
  await screen.findByText(/cannot connect/);

  await pressButton('Save and next');

  expect(listRequests('put', '/evaluations')[1]).toMatchObject({ url, body });
});

it('offers a skipped record again, with its draft', async () => {
  await openQueue(buildQueuePage([hanaRecord]));
  await fillField('Advice', 'Nearly');
  await pressButton('Skip');

  await pressButton('Review 1 skipped');

  expect(screen.getByLabelText('Advice')).toHaveDisplayValue('Nearly');
});

it('keeps the open record when a newer one arrives', async () => {
  const { responses } = await openQueue(buildQueuePage([hanaRecord]));
  responses[QUEUE_PATH] = buildQueuePage([renRecord, hanaRecord]);

  await emitEvent('record.created');

  await screen.findByText(/2 left/);
  expect(screen.getByRole('heading', { name: 'Hana' })).toBeOnTheScreen();
});

it('limits the queue to the latest records of today', async () => {
  await openQueue();
  await pressButton('Choose records');

  await pressControl('radio', 'Today');
  await pressControl('checkbox', 'Only each learner’s latest record');

  const expectedParams = { fromDate: getToday(), isLatestOnly: true };
  await waitFor(() =>
    expect(listRequests('get', QUEUE_PATH).at(-1).params).toMatchObject(expectedParams),
  );
});
