import { screen } from '@testing-library/react-native';
import moment from 'moment';

import { getToday } from '../lib/dates';
import { changeAppState } from '../testing/appState';
import { buildPage } from '../testing/builders';
import { buildErrorReply, mockServer } from '../testing/mockServer';
import { pressButton, renderApp } from '../testing/renderApp';

const { now } = moment;
afterEach(() => {
  moment.now = now;
});

it('updates the greeting when the app resumes later in the day', async () => {
  moment.now = () => new Date().setHours(9);
  await renderApp();
  await screen.findByText('Good morning,');

  moment.now = () => new Date().setHours(15);
  await changeAppState('active');

  expect(screen.getByText('Good afternoon,')).toBeOnTheScreen();
});

it('shows the pain warning before all other content', async () => {
  const log = { id: 'log-1', date: getToday(), fatigue: 2, pain: 4, motivation: 3 };
  await renderApp({ responses: { '/conditions': buildPage([log]) } });
  await screen.findByText(/Pain 4/);

  const [firstText] = screen.getAllByText(/[a-z]/);

  expect(firstText).toHaveTextContent(/Stop practising/);
});

it('opens a new record when the summary request fails', async () => {
  mockServer.onGet('/home').reply(() => buildErrorReply(500, 'internal_error'));
  await renderApp();
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('New record');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
