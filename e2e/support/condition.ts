import type { Page } from '@playwright/test';

export async function selectConditionRatings(
  page: Page,
  ratingsByScale: Record<string, number>,
): Promise<void> {
  for (const [name, rating] of Object.entries(ratingsByScale)) {
    await page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: `${rating} out of 5` })
      .click();
  }
}
