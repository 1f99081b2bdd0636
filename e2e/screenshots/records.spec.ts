import {
  disconnectFromApi,
  getButton,
  getField,
  getHeading,
  openTab,
  signIn,
} from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { createApiClient, createRecord } from '../support/club';
import { openNewRecord, skipConditionChecks } from '../support/editor';
import { openFeed, shareRecord } from '../support/feed';
import { expect, test } from '../support/fixtures';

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

test('private record, and filters that exclude it', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'), { selfRating: 4 });
  await signIn(page, club, 'learner');
  await openTab(page, 'Records');
  await getButton(page, /^Pullover/).click();
  await captureScreen(page, 'record-detail-private');
  await getButton(page, 'Back').click();
  await getButton(page, 'Filter').click();
  for (const name of ['Vault', 'Preparatory drill', 'Last month']) {
    await page.getByRole('radio', { name }).click();
  }
  await getButton(page, 'Show records').click();
  await expect(getHeading(page, 'Filter records')).toBeHidden();
  await captureScreen(page, 'records-no-match');
});

test('record detail states', async ({ page, club }) => {
  await shareRecord(club, 'learner');
  // On a tablet the feed shows the newest record, and would retry its failed request.
  await shareRecord(club, 'peer');
  await openFeed(page, club, 'peer');
  await captureQueryStates(page, 'record-detail', '/records/*', () =>
    getButton(page, /^Hana Suzuki/).click(),
  );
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

test('empty and resumed drafts', async ({ page, club }) => {
  await skipConditionChecks(page);
  await signIn(page, club, 'learner');
  await getButton(page, 'New record').click();
  await getButton(page, 'Save record').click();
  await captureScreen(page, 'editor-no-skill');
  await getField(page, 'Before text').fill('Kick high.');
  await getButton(page, 'Close').click();
  await getButton(page, 'New record').click();
  await captureScreen(page, 'editor-resumed');
  await getButton(page, 'Throw away draft').click();
  await captureScreen(page, 'editor-discard-dialog');
});
