import type { Page } from '@playwright/test';

import { getButton, getField, getHeading, getText, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  chooseRosterFile,
  CLASS_ROSTER,
  completeFirstSignIn,
  createOrganisation,
  openManageTab,
  printCards,
} from '../support/manage';

async function captureDialog(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page.getByRole('dialog'), /^(Close|Cancel)$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('groups', async ({ page, demoClub }) => {
  await openManageTab(page, demoClub);
  await captureScreen(page, 'manage-groups');
  await captureDialog(page, 'New group', 'manage-group-new');
  await getButton(page, /^Class 5A/).click();
  await captureScreen(page, 'manage-group');
  await captureDialog(page, 'Rename group', 'manage-group-rename');
  await captureDialog(page, /^Move class/, 'manage-group-move');
  await captureDialog(page, /^Reset all/, 'manage-group-reset');
  await captureDialog(page, 'Add learners', 'manage-group-add');
  await captureDialog(page, 'Remove Hana Suzuki', 'manage-group-remove');
});

test('group of an instructor', async ({ page, club }) => {
  await signIn(page, club, 'instructor');
  await getButton(page, 'Manage group').click();
  await expect(getButton(page, 'Rename group')).toBeVisible();
  await captureScreen(page, 'manage-group-instructor');
});

test('archived group', async ({ page, club }) => {
  await openManageTab(page, club);
  await getButton(page, /^Class 5A/).click();
  await getButton(page, /^Archive group/).click();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Restore group')).toBeVisible();
  await captureScreen(page, 'manage-group-archived');
});

test('account list', async ({ page, club }) => {
  await openManageTab(page, club);
  await openTab(page, 'Accounts');
  await captureScreen(page, 'manage-accounts');
  await captureDialog(page, 'Filter', 'manage-accounts-filter');
  await page.getByRole('searchbox', { name: 'Search by name or ID' }).fill('Nobody');
  await expect(getHeading(page, 'Nobody matches')).toBeVisible();
  await captureScreen(page, 'manage-accounts-empty');
});

test('account detail', async ({ page, club }) => {
  await openManageTab(page, club);
  await openTab(page, 'Accounts');
  await getButton(page, /^Mei Kobayashi/).click();
  await captureScreen(page, 'manage-account');
  await captureDialog(page, 'Erase account', 'manage-account-erase');
  await getButton(page, 'Edit account').click();
  await page.getByRole('radio', { name: 'Coach' }).click();
  await captureScreen(page, 'manage-account-edit');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'manage-account-discard');
  await getButton(page, 'Leave').click();
  await getButton(page, /^Disable account/).click();
  await getButton(page, 'Disable').click();
  await expect(getButton(page, /^Enable account/)).toBeVisible();
  await captureScreen(page, 'manage-account-disabled');
});

test('new account', async ({ page, club }) => {
  await openManageTab(page, club);
  await openTab(page, 'Accounts');
  await getButton(page, 'New account').click();
  await getField(page, 'Name').fill('Maximiliana Featherstonehaugh-Takahashi');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'manage-account-new');
  await getField(page, 'Login ID').fill('maximiliana.featherstonehaugh');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Print')).toBeVisible();
  await captureScreen(page, 'sign-in-card');
});

test('new organisation', async ({ page }) => {
  await completeFirstSignIn(page, createOrganisation());
  await expect(getButton(page, 'Set up a group')).toBeVisible();
  await captureScreen(page, 'dashboard-admin-no-group');
  await getButton(page, 'Set up a group').click();
  await captureScreen(page, 'manage-groups-empty');
  await getButton(page, 'New group').click();
  await getField(page, 'Group name').fill('Class 4C');
  await getButton(page, 'Create group').click();
  await expect(getHeading(page, 'No learners yet')).toBeVisible();
  await captureScreen(page, 'manage-group-empty');
  await captureDialog(page, 'Add learners', 'manage-group-add-empty');
});

test('roster import', async ({ page, club }) => {
  await openManageTab(page, club);
  await getButton(page, /^Import roster/).click();
  await captureScreen(page, 'roster');
  await getField(page, 'Or paste rows').fill('ID,Name\nhana,Hanako Mori\ns1,Yui Abe\nS1,');
  await getButton(page, 'Check roster').click();
  await expect(getText(page, /2 rows need fixing/)).toBeVisible();
  await captureScreen(page, 'roster-row-errors');

  await getButton(page, 'Change roster').click();
  await chooseRosterFile(page, 'Hana Suzuki\nRen Tanaka');
  await getButton(page, 'Check roster').click();
  await expect(getText(page, /cannot find the headings/)).toBeVisible();
  await captureScreen(page, 'roster-file-error');

  await getButton(page, 'Remove file').click();
  await chooseRosterFile(page, CLASS_ROSTER);
  await getButton(page, 'Check roster').click();
  await expect(getHeading(page, '35 new accounts')).toBeVisible();
  await captureScreen(page, 'roster-preview');
  await getButton(page, 'Import 35 people').click();
  await expect(getButton(page, 'Print')).toBeVisible();
  await captureScreen(page, 'sign-in-cards');
  await (await printCards(page)).pdf({ format: 'A4', path: 'screenshots/sign-in-cards/a4.pdf' });
});

test('roster without new accounts', async ({ page, club }) => {
  await openManageTab(page, club);
  await getButton(page, /^Import roster/).click();
  await getField(page, 'Or paste rows').fill('ID,Name,House\nhana,Hana Suzuki,Red');
  await getButton(page, 'Check roster').click();
  await expect(getHeading(page, '0 new accounts')).toBeVisible();
  await captureScreen(page, 'roster-preview-existing');
  await getButton(page, 'Import 1 person').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'roster-no-new-accounts');
});

test('group list states', ({ page, demoClub }) =>
  captureQueryStates(page, 'manage-groups', '/groups', () => openManageTab(page, demoClub)));

test('group states', ({ page, demoClub }) =>
  captureQueryStates(page, 'manage-group', '/groups/*', async () => {
    await openManageTab(page, demoClub);
    await getButton(page, /^Class 5A/).click();
  }));

test('member candidate states', ({ page, club }) =>
  captureQueryStates(page, 'manage-group-add', '/admin/users?*', async () => {
    await openManageTab(page, club);
    await getButton(page, /^Class 5A/).click();
    await getButton(page, 'Add learners').click();
  }));

test('account list states', ({ page, demoClub }) =>
  captureQueryStates(page, 'manage-accounts', '/admin/users?*', async () => {
    await openManageTab(page, demoClub);
    await openTab(page, 'Accounts');
  }));
