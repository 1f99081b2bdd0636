/** Actions of an operator and an admin. */
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { LoginRequest } from '../../apps/mobile/src/api/generated/endpoints.schemas';

import {
  agreeToDocument,
  getButton,
  openTab,
  setNewPassword,
  signIn,
  submitSignInForm,
} from './app';
import type { Club } from './club';
import { APP_URL, runPythonModule } from './environment';

const GIVEN_NAMES = ['Hana', 'Ren', 'Zoë', 'Haruto', 'Mei', 'Leo', 'Yui'];
const FAMILY_NAMES = ['Suzuki', 'Takahashi', 'O’Neill', 'Abe', 'Watanabe'];
const NAMES = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => `${given} ${family}`));

/** 35 learners of one class, under a title row. */
export const CLASS_ROSTER = [
  'Class list 2027,,',
  'Login ID,Name,Class',
  ...NAMES.map((name, index) => `${String(index + 1).padStart(3, '0')},${name},Class 4C`),
].join('\r\n');

/** Runs the operator's command, and returns the first admin's one-time credentials. */
export function createOrganisation(): LoginRequest {
  const clubCode = `oak-${randomUUID().slice(0, 4)}`;
  const options = ['--name', 'Oak School', '--club-code', clubCode, '--admin-name', 'Ms Ito'];
  const output = runPythonModule(['kotsu', 'create-organisation', ...options]);
  return { clubCode, loginId: 'admin', password: output.trim().split(' ').at(-1) ?? '' };
}

export async function completeFirstSignIn(page: Page, credentials: LoginRequest): Promise<void> {
  await page.goto(APP_URL);
  await submitSignInForm(page, credentials);
  await agreeToDocument(page, 'Terms of use');
  await agreeToDocument(page, 'Privacy policy');
  await setNewPassword(page, 'my-own-password');
}

export async function openManageTab(page: Page, club: Club): Promise<void> {
  await signIn(page, club, 'admin');
  await openTab(page, 'Manage');
}

export async function chooseRosterFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  const file = { name: 'class-list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, 'Remove file')).toBeVisible();
}

/** Returns the tab in which the preview shows the printed document. */
export async function printCards(page: Page): Promise<Page> {
  const [printout] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Print').click(),
  ]);
  await expect(printout.getByRole('article').first()).toBeVisible();
  return printout;
}
