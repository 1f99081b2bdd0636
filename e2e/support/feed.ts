import type { Page } from '@playwright/test';

import { getButton, getField, openTab, signIn } from './app';
import { type Club, createApiClient, createRecord } from './club';
import { test as baseTest } from './fixtures';

/** Adds a second device, which shares no storage with `page`. */
export const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export async function shareRecord(
  club: Club,
  accountKey: string,
  overrides: Parameters<typeof createRecord>[1] = {},
) {
  const api = await createApiClient(club, accountKey);
  return createRecord(api, { visibility: 'group', ...overrides });
}

export async function openFeed(page: Page, club: Club, accountKey: string): Promise<void> {
  await signIn(page, club, accountKey);
  await openTab(page, 'Group');
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await getField(page, 'Your comment').fill(text);
  await getButton(page, 'Send comment').click();
}
