import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

/** The first two of the three taps that evaluate a record. */
export async function selectPhraseAndRating(page: Page): Promise<void> {
  await page
    .getByRole('group', { name: 'Tap to add advice' })
    .getByRole('checkbox')
    .first()
    .click();
  await page.getByRole('radio', { name: '4 out of 5' }).click();
}

/** Opens a learner's overview from the dashboard. */
export async function openLearner(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search learners' }).fill(name);
  const rows = getButton(page, /· \d+ points/);
  await expect(rows).toHaveText([new RegExp(name)]);
  await rows.click();
}
