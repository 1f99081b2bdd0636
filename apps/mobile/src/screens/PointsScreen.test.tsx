import { screen } from '@testing-library/react-native';

import { getToday } from '../lib/dates';
import { buildPage } from '../testing/builders';
import { pressButton, pressControl, renderApp } from '../testing/renderApp';
import { setWindowSize } from '../testing/windowSize';

describe('with point events', () => {
  beforeEach(async () => {
    await renderApp({
      responses: {
        '/points/events': buildPage([
          { id: '2', reason: 'record', amount: -10, skillId: null, localDate: getToday() },
          { id: '1', reason: 'quiz', amount: 5, skillId: 'mat-roll', localDate: getToday() },
        ]),
        '/points/rules': buildPage([{ reason: 'record', amount: 10, dailyCap: 3 }]),
      },
    });
    await pressButton('Points history');
  });

  it('names the reason, date and skill of an award', async () => {
    expect(await screen.findByText('Quiz passed')).toBeOnTheScreen();
    expect(screen.getByText('Today · Forward roll')).toBeOnTheScreen();
  });

  it('explains a reversal', async () => {
    expect(await screen.findByText('Record deleted')).toBeOnTheScreen();
    expect(screen.getByText('−10')).toBeOnTheScreen();
  });

  it('states the daily cap of a rule', async () => {
    await pressControl('tab', 'How to earn');

    expect(await screen.findByText(/Up to 3 a day/)).toBeOnTheScreen();
  });
});

it('opens a new record from an empty history on a tablet', async () => {
  setWindowSize(1180, 820);
  await renderApp();
  await pressButton('Points history');
  await screen.findByText('No points yet');

  await pressButton('New record');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
