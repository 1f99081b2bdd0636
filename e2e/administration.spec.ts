import { getButton, getField, getText, openTab, signIn } from './support/app';
import { createApiClient, createRecord } from './support/club';
import { runPythonModule } from './support/environment';
import { expect, test } from './support/fixtures';
import { openManageTab } from './support/manage';

test('a disabled learner is signed out with the reason', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  const adminApi = await createApiClient(club, 'admin');

  await adminApi.patch(`/admin/users/${club.userIds.learner}`, { data: { active: false } });

  await expect(getText(page, 'Account disabled — contact your instructor')).toBeVisible();
});

test('an admin moves a class to next year’s group', async ({ page, club }) => {
  await openManageTab(page, club);
  await getButton(page, /^Class 5A/).click();

  await getButton(page, /^Move class/).click();
  await getField(page, 'Move to').fill('Class 6A');
  await getButton(page, 'Move 4 learners').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Class 6A.*4 learners · Coach Mori/)).toBeVisible();
  await expect(getButton(page, /^Class 5A.*Archived/)).toBeVisible();
});

test('an admin exports a learner whom they instruct', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'otherGroupLearner'));
  await openManageTab(page, club);
  await openTab(page, 'Accounts');
  await getButton(page, /^Mei Kobayashi/).click();

  const download = page.waitForEvent('download');
  await getButton(page, /^Export data/).click();

  const listing = runPythonModule(['zipfile', '--list', await (await download).path()]);
  expect(listing).toContain('records.html');
});
