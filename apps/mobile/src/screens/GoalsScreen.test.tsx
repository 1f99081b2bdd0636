import { screen } from '@testing-library/react-native';

import { buildPage } from '../testing/builders';
import { listRequests, mockServer } from '../testing/mockServer';
import { openSkillDetail } from '../testing/openEditor';
import { fillField, pressButton, pressControl, renderApp } from '../testing/renderApp';

const GOAL = {
  id: 'goal-1',
  skillId: 'bar-pullover',
  text: 'No help',
  targetDate: null,
  state: 'open',
  completedAt: null,
};

/** Renders the app against a server that stores one goal. */
function renderWithGoal(overrides = {}) {
  let goal = { ...GOAL, ...overrides };
  mockServer.onGet('/goals').reply(() => [200, buildPage([goal])]);
  mockServer.onAny('/goals/goal-1').reply(({ data }) => {
    goal = { ...goal, ...JSON.parse(data) };
    return [200, goal];
  });
  return renderApp();
}

it('marks an overdue goal on Home', async () => {
  await renderWithGoal({ targetDate: '2020-01-01' });

  expect(await screen.findByRole('button', { name: 'No help' })).toHaveTextContent(/Overdue/);
});

it.each([
  ['I did it', 'Done'],
  ['Drop', 'Dropped'],
])('"%s" moves a goal to %s', async (action, tabName) => {
  await renderWithGoal();
  await pressControl('tab', 'Goals');

  await pressButton(`${action}: No help`);
  await screen.findByText('No goals right now');
  await pressControl('tab', tabName);

  expect(await screen.findByText('No help')).toBeOnTheScreen();
});

it('reopens a done goal after a confirmation', async () => {
  await renderWithGoal({ state: 'done' });
  await pressControl('tab', 'Goals');
  await pressControl('tab', 'Done');

  await pressButton('Reopen: No help');
  await pressButton('Reopen goal');

  expect(await screen.findByText('No goals done yet')).toBeOnTheScreen();
});

it('lists the edited text after a save', async () => {
  await renderWithGoal();
  await pressControl('tab', 'Goals');
  await pressButton('Edit: No help');

  await fillField('My goal', 'Five in a row');
  await pressButton('Save goal');

  expect(await screen.findByRole('button', { name: 'Edit: Five in a row' })).toBeOnTheScreen();
});

describe('a new goal from Skill detail', () => {
  beforeEach(async () => {
    await openSkillDetail();
    await pressButton('Set goal');
  });

  it('is saved for that skill from an idea', async () => {
    mockServer.onPut().reply(200, GOAL);

    await pressButton('Three in a row');
    await pressButton('Save goal');

    await screen.findByText('Goal saved');
    expect(listRequests('put', '/goals')[0].body).toEqual({
      skillId: 'bar-pullover',
      text: 'Three in a row',
      targetDate: null,
    });
  });

  it('requires text', async () => {
    await fillField('My goal', '  ');
    await pressButton('Save goal');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Write your goal/);
  });

  it('keeps its text when the save fails', async () => {
    mockServer.onPut().networkError();

    await fillField('My goal', 'Five in a row');
    await pressButton('Save goal');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot connect/);
    expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Five in a row');
  });

  it('asks before discarding its text', async () => {
    await fillField('My goal', 'Five in a row');
    await pressButton('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
