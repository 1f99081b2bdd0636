import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

/** The preview asks for permissions with `confirm`, which Playwright otherwise declines. */
export function acceptPermissionDialogs(page: Page): void {
  page.on('dialog', (dialog) => dialog.accept());
}

/** Records a clip in the open recorder, and adds it to the draft. */
export async function recordClip(page: Page): Promise<void> {
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(/:5\d left/);
  await getButton(page, 'Stop recording').click();
  await getButton(page, /^Use (audio|video)/).click();
}

/** Opens the recorder with the button `buttonName`, grants the permissions and records a clip. */
export async function recordFirstClip(page: Page, buttonName: string): Promise<void> {
  acceptPermissionDialogs(page);
  await page.getByRole('button', { name: buttonName }).click();
  await getButton(page, 'Continue').click();
  await recordClip(page);
}

export async function expectVideoToPlay(page: Page, uriPrefix: string): Promise<void> {
  const video = page.locator(`video[src^="${uriPrefix}"]:visible`);
  await expect(video).toBeVisible();
  await getButton(page, 'Play').click();
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
  await getButton(page, 'Pause').click();
}
