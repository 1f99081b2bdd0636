import { disconnectFromApi, getButton, getField, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { openNewRecord } from '../support/editor';
import { test } from '../support/fixtures';

test('my records and record detail', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Records');
  await captureScreen(page, 'records');
  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Bar' }).click();
  await captureScreen(page, 'records-filter-sheet');
  await getButton(page, 'Show records').click();
  await getButton(page, /^Pullover/)
    .first()
    .click();
  await captureScreen(page, 'record-detail');
  await getButton(page, 'Delete record').click();
  await captureScreen(page, 'record-delete-dialog');
});

test('my records without records', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learnerWithoutRecords');
  await openTab(page, 'Records');
  await captureScreen(page, 'records-empty');
});

test('my records states', ({ page, demoClub }) =>
  captureQueryStates(page, 'records', '/records?*', async () => {
    await signIn(page, demoClub, 'learner');
    await openTab(page, 'Records');
  }));

test('record editor', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await captureScreen(page, 'editor');
  await getButton(page, /^Pullover/).click();
  await captureScreen(page, 'editor-skill-picker');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getField(page, 'After text').fill('It felt light. '.repeat(134));
  await getButton(page, 'Save record').click();
  await captureScreen(page, 'editor-text-too-long');
  await getField(page, 'After text').fill('It felt light. '.repeat(133));
  await disconnectFromApi(page);
  await getButton(page, 'Save record').click();
  await captureScreen(page, 'records-pending');
});
