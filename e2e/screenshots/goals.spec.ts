import { disconnectFromApi, getButton, getField, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('goals', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals');
  await openTab(page, 'Done');
  await captureScreen(page, 'goals-done');
  await openTab(page, 'Current');
  await getButton(page, 'Edit: Three in a row').click();
  await captureScreen(page, 'goal-editor');
  await getField(page, 'My goal').fill('Five in a row');
  await disconnectFromApi(page);
  await getButton(page, 'Save goal').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'goal-editor-offline');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'goal-discard-dialog');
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
