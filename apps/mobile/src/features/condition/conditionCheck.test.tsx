import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '../../lib/dates';
import { buildPage, buildProfile, buildRecord } from '../../testing/builders';
import { listRequests, mockServer } from '../../testing/mockServer';
import { openSkillDetail } from '../../testing/openEditor';
import { fillField, pressButton, renderApp, setOnline } from '../../testing/renderApp';

import { saveLastOfferDate } from './offerStorage';

const LOG = { id: 'log-1', date: getToday(), fatigue: 2, pain: 1, motivation: 5 };

const querySheet = () => screen.queryByRole('heading', { name: 'How are you?' });

async function selectRatings(...ratings) {
  for (const [scaleIndex, rating] of ratings.entries()) {
    const options = await screen.findAllByRole('radio', { name: `${rating} out of 5` });
    await userEvent.press(options[scaleIndex]);
  }
}

async function closeSheetWith(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(querySheet() === null).toBe(true));
}

async function startRecord() {
  await pressButton('New record');
  await fillField('Before text', 'Kick high.');
}

describe('before a record', () => {
  it('is not offered again after a skip', async () => {
    await openSkillDetail();
    await startRecord();
    await closeSheetWith('Skip');
    await pressButton('Close');

    await startRecord();

    expect(querySheet()).toBeNull();
  });

  it('is offered again on a later date', async () => {
    const yesterday = addDays(getToday(), -1);
    await saveLastOfferDate(buildProfile().id, yesterday);
    await openSkillDetail({
      records: [buildRecord({ localDate: yesterday })],
      responses: { '/conditions': buildPage([{ ...LOG, date: yesterday }]) },
    });

    await startRecord();

    expect(querySheet()).toBeOnTheScreen();
  });

  it.each([
    ['a log', { responses: { '/conditions': buildPage([LOG]) } }],
    ['a record', { records: [buildRecord()] }],
  ])('is not offered when today has %s', async (_name, options) => {
    await openSkillDetail(options);

    await startRecord();

    expect(querySheet()).toBeNull();
  });
});

describe('from Home', () => {
  beforeEach(async () => {
    mockServer.onPut().reply(({ data }) => [200, { ...LOG, ...JSON.parse(data) }]);
    await renderApp();
    await pressButton('How are you today?');
  });

  it('requires all three ratings', async () => {
    await selectRatings(2, 1);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a number in each row.');
  });

  it('tells a learner with pain 4 to stop', async () => {
    await selectRatings(2, 4);

    expect(screen.getByRole('alert')).toHaveTextContent(/Stop practising/);
  });

  it('shows the saved log', async () => {
    await selectRatings(2, 1, 5);
    await closeSheetWith('Save');

    expect(screen.getByText('Fatigue 2 · Pain 1 · Motivation 5')).toBeOnTheScreen();
  });

  it('sends the higher pain of two offline logs after a reconnect', async () => {
    setOnline(false);
    await selectRatings(2, 4, 5);
    await pressButton('Add note: Pain');
    await fillField('Pain note', 'Wrist');
    await closeSheetWith('Save');
    await pressButton('How are you today?');
    await selectRatings(3, 1, 5);
    await fillField('Pain note', 'Fine now');
    await closeSheetWith('Save');

    setOnline(true);

    await waitFor(() => expect(listRequests('put', `/conditions/${getToday()}`)).toHaveLength(1));
    const [{ body }] = listRequests('put', '/conditions');
    expect(body).toMatchObject({ fatigue: 3, pain: 4, painNote: 'Wrist' });
  });
});
