import type { Page } from '@playwright/test';

import { getButton, openSkill } from './app';

/** From now on, skips the condition check whenever it opens. */
export async function skipConditionChecks(page: Page): Promise<void> {
  await page.addLocatorHandler(getButton(page, 'Skip'), (button) => button.click());
}

export async function openNewRecord(
  page: Page,
  apparatus: string,
  skillName: string,
): Promise<void> {
  await skipConditionChecks(page);
  await openSkill(page, apparatus, skillName);
  await getButton(page, 'New record').click();
  // A trial click waits until no sheet covers the editor.
  await getButton(page, 'Save record').click({ trial: true });
}
