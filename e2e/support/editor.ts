import type { Page } from '@playwright/test';

import { getButton, openSkill } from './app';

/** Opens the editor for the learner's first record of the day. */
export async function openNewRecord(
  page: Page,
  apparatus: string,
  skillName: string,
): Promise<void> {
  await openSkill(page, apparatus, skillName);
  await getButton(page, 'New record').click();
}
