import { readFileSync } from 'node:fs';

import { disconnectFromApi, getButton, getHeading, openTab, signIn } from './support/app';
import { createApiClient, createRecord } from './support/club';
import { expect, test } from './support/fixtures';
import { selectPhraseAndRating } from './support/instructor';

test('a private record reaches the open dashboard and is reviewed in three taps', async ({
  page,
  club,
}) => {
  await signIn(page, club, 'instructor');
  await expect(getButton(page, /^Hana Suzuki.*No records yet/)).toBeVisible();
  await createRecord(await createApiClient(club, 'learner'));
  await getButton(page, 'Start reviewing').click();

  await selectPhraseAndRating(page);
  await getButton(page, 'Save and next').click();

  await getButton(page, 'Back to learners').click();
  await expect(getButton(page, /^Hana Suzuki.*Today · 15 points$/)).toBeVisible();
});

test('the grid marks a skill achieved for several learners', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'));
  await signIn(page, club, 'instructor');
  await openTab(page, 'Progress');

  await page.getByRole('checkbox', { name: 'Hana Suzuki, Pullover: Practising' }).click();
  await page.getByRole('checkbox', { name: 'Ren Tanaka, Pullover: Not started' }).click();
  await getButton(page, 'Mark 2 achieved').click();

  await expect(getButton(page, /, Pullover: Achieved$/)).toHaveCount(2);
});

test('the selected group, its dashboard and its grid survive an offline restart', async ({
  page,
  club,
}) => {
  const firstCell = page.getByRole('checkbox', { name: /^Mei Kobayashi/ }).first();
  await signIn(page, club, 'instructor');
  await page.getByRole('radio', { name: 'Class 5B' }).click();
  await expect(getButton(page, /^Mei Kobayashi/)).toBeVisible();
  await openTab(page, 'Progress');
  await expect(firstCell).toBeVisible();

  await disconnectFromApi(page);
  await page.reload();

  await expect(getHeading(page, 'Class 5B')).toBeVisible();
  await expect(getButton(page, /^Mei Kobayashi/)).toBeVisible();
  await openTab(page, 'Progress');
  await expect(firstCell).toBeVisible();
});

test('the dashboard opens the management of its group', async ({ page, club }) => {
  await signIn(page, club, 'instructor');

  await getButton(page, 'Manage group').click();

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getHeading(page, 'Class 5A')).toBeVisible();
});

test('the term report is shared as an .xlsx file', async ({ page, club }) => {
  await signIn(page, club, 'instructor');
  await openTab(page, 'Progress');
  await getButton(page, 'Term report').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share report').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^Class-5A_.+\.xlsx$/);
  expect(readFileSync(await download.path(), 'latin1')).toContain('xl/worksheets/sheet3.xml');
});
