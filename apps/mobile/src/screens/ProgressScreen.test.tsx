import { screen } from '@testing-library/react-native';

import { buildPage } from '../testing/builders';
import { renderInstructorApp } from '../testing/instructorBuilders';
import { listRequests, mockServer } from '../testing/mockServer';
import { pressButton, pressControl } from '../testing/renderApp';
import { setWindowSize } from '../testing/windowSize';

const LEARNERS = [
  { id: 'hana', displayName: 'Hana', practisingSkillIds: ['bar-pullover'], achievedSkillIds: [] },
  { id: 'ren', displayName: 'Ren', practisingSkillIds: [], achievedSkillIds: ['bar-pullover'] },
  { id: 'yui', displayName: 'Yui', practisingSkillIds: [], achievedSkillIds: [] },
];

beforeEach(async () => {
  setWindowSize(390, 844);
  await renderInstructorApp({ responses: { '/groups/group-a/progress': buildPage(LEARNERS) } });
  await pressControl('tab', 'Progress');
});

it('opens the task group that the group practises most', async () => {
  expect(await screen.findByLabelText('Choose skills: Backward hip circles')).toBeOnTheScreen();
});

it('keeps the selection when the phone is rotated', async () => {
  await pressControl('checkbox', 'Hana, Pullover: Practising');

  setWindowSize(844, 390);

  expect(screen.getByRole('button', { name: 'Mark 1 achieved' })).toBeOnTheScreen();
});

it('shows another task group', async () => {
  await pressButton(/^Choose skills/);
  await pressControl('tab', 'Mat');

  await pressControl('radio', 'Rolls');

  expect(await screen.findByLabelText('Hana, Forward roll: Not started')).toBeOnTheScreen();
});

it('marks a skill for everyone who has not achieved it', async () => {
  mockServer.onPost('/achievements').reply(204);
  await pressButton('Pullover');

  await pressButton('Mark 2 achieved');

  expect(listRequests('post', '/achievements')[0].body.achievements).toEqual([
    { learnerId: 'hana', skillId: 'bar-pullover' },
    { learnerId: 'yui', skillId: 'bar-pullover' },
  ]);
});

it('keeps the selection when the request fails', async () => {
  mockServer.onPost('/achievements').networkError();
  await pressControl('checkbox', 'Hana, Pullover: Practising');

  await pressButton('Mark 1 achieved');

  await screen.findByText(/cannot connect/);
  expect(screen.getByRole('checkbox', { name: 'Hana, Pullover: Practising' })).toBeChecked();
});

it('reverts an achieved skill after a confirmation', async () => {
  mockServer.onDelete().reply(204);
  await pressButton('Ren, Pullover: Achieved');

  await pressButton('Take back');

  expect(listRequests('delete', '/learners/ren/achievements/bar-pullover')).toHaveLength(1);
});
