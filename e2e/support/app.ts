/** Actions that a user performs in the app. */
import { expect, type Locator, type Page } from '@playwright/test';

import type { LoginRequest } from '../../apps/mobile/src/api/generated/endpoints.schemas';

import { type Club, getCredentials } from './club';
import { API_URL, APP_URL } from './environment';

/** A string `name` must match exactly; use a pattern for a row. */
export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that are mounted beneath the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function submitSignInForm(page: Page, credentials: LoginRequest): Promise<void> {
  await getField(page, 'Club code').fill(credentials.clubCode);
  await getField(page, 'Login ID').fill(credentials.loginId);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page: Page, club: Club, accountKey: string): Promise<void> {
  await page.goto(APP_URL);
  await submitSignInForm(page, getCredentials(club, accountKey));
  await expect(getButton(page, 'Sign in')).toBeHidden();
}

export async function scrollDocumentToEnd(page: Page, title: string): Promise<void> {
  await page.getByRole('document', { name: title }).evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}

export async function agreeToDocument(page: Page, title: string): Promise<void> {
  await scrollDocumentToEnd(page, title);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Agree').click();
}

export async function setNewPassword(page: Page, password: string): Promise<void> {
  await getField(page, 'New password').fill(password);
  await getField(page, 'Type it again').fill(password);
  await getButton(page, 'Save password').click();
}

export async function openSkill(page: Page, apparatus: string, skillName: string): Promise<void> {
  await openTab(page, 'Skills');
  await openTab(page, apparatus);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(skillName, { exact: true }) })
    .click();
}

/** Makes the API unreachable. The app itself still loads, so a reload simulates a restart. */
export async function disconnectFromApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

export async function reconnectToApi(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
}
