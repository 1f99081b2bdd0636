import { getButton, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('goals', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals');
  await openTab(page, 'Done');
  await captureScreen(page, 'goals-done');
  await openTab(page, 'Current');
  await getButton(page, 'Edit: Three in a row').click();
  await captureScreen(page, 'goal-editor');
});

test('first goal', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learnerWithoutRecords');
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals-empty');
  await getButton(page, 'Set goal').click();
  await getButton(page, 'Save goal').click();
  await captureScreen(page, 'goal-editor-invalid');
});

test('goals states', ({ page, demoClub }) =>
  captureQueryStates(page, 'goals', '/goals*', async () => {
    await signIn(page, demoClub, 'learner');
    await openTab(page, 'Goals');
  }));
