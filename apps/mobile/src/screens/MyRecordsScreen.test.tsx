import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '../lib/dates';
import { buildPage, buildRecord, buildTextEntry } from '../testing/builders';
import { mockServer } from '../testing/mockServer';
import { pressButton, pressControl, renderApp, setOnline } from '../testing/renderApp';

const pulloverRecord = buildRecord({ entries: [buildTextEntry('before', 'Elbows in.')] });
const rollRecord = buildRecord({ skillId: 'mat-roll', localDate: addDays(getToday(), -1) });

async function openMyRecords(options = { records: [pulloverRecord, rollRecord] }) {
  await renderApp(options);
  await pressControl('tab', 'Records');
  await screen.findByRole('button', { name: 'Pullover' });
}

it('groups records by day', async () => {
  await openMyRecords();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('filters records without a connection', async () => {
  await openMyRecords();
  setOnline(false);

  await pressButton('Filter');
  await pressControl('radio', 'Mat');

  expect(screen.queryByText(/Elbows in/)).toBeNull();
  expect(screen.getByText(/Kick high/)).toBeOnTheScreen();
});

it('opens a record offline that was never opened before', async () => {
  await openMyRecords();
  setOnline(false);

  await pressButton('Pullover');

  expect(await screen.findByText('Elbows in.')).toBeOnTheScreen();
});

it('loads older records at the end of the list', async () => {
  mockServer
    .onGet('/records', { params: { cursor: 'older', limit: 50 } })
    .reply(200, buildPage([rollRecord]));

  await openMyRecords({ responses: { '/records': buildPage([pulloverRecord], 'older') } });

  expect(await screen.findByRole('button', { name: 'Forward roll' })).toBeOnTheScreen();
});
