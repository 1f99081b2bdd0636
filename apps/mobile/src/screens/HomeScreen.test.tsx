import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getToday } from '../lib/dates';
import { buildPage } from '../testing/builders';
import { buildErrorReply, mockServer } from '../testing/mockServer';
import { pressButton, renderApp } from '../testing/renderApp';

afterEach(() => jest.useRealTimers());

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

// Must stay last: a test that calls `renderApp` after these fake timers does not terminate.
it('updates the greeting when the app resumes later in the day', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9), advanceTimers: true });
  await renderApp();
  await screen.findByText('Good morning,');

  jest.setSystemTime(new Date(2027, 0, 11, 15));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Good afternoon,')).toBeOnTheScreen();
});
