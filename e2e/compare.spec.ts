import type { Page } from '@playwright/test';

import { disconnectFromApi, getButton, signIn } from './support/app';
import { openNewRecord } from './support/editor';
import { expect, test } from './support/fixtures';
import { recordClip, recordFirstClip } from './support/recorder';

function getVideoTimeSec(page: Page, name: string | RegExp): Promise<number> {
  return page
    .getByRole('group', { name, exact: true })
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await recordFirstClip(page, 'Film your attempt');
});

test('offline, a new clip is aligned with the model and stepped with it', async ({ page }) => {
  await disconnectFromApi(page);
  await getButton(page, 'Compare').click();
  const modelSlider = page.getByRole('slider', { name: 'Model position' });
  const attemptSlider = page.getByRole('slider', { name: 'This try position' });
  await expect(modelSlider).not.toHaveAttribute('aria-valuemax', '0');
  await expect(attemptSlider).not.toHaveAttribute('aria-valuemax', '0');

  await modelSlider.click();
  await expect.poll(() => getVideoTimeSec(page, 'Model')).toBeGreaterThan(1);
  const offsetSec = await getVideoTimeSec(page, 'Model');
  await getButton(page, 'Next frame').click();

  expect(await getVideoTimeSec(page, 'This try')).toBeCloseTo(1 / 30);
  expect(await getVideoTimeSec(page, 'Model')).toBeCloseTo(offsetSec + 1 / 30);
});

test('a saved video plays together with an earlier attempt', async ({ page }) => {
  await getButton(page, 'Save record').click();
  await openNewRecord(page, 'Bar', 'Pullover');
  await getButton(page, /^Film your attempt/).click();
  await recordClip(page);
  await getButton(page, 'Save record').click();
  await getButton(page, /^Pullover/)
    .first()
    .click();
  await getButton(page, 'Compare').click();

  await page.getByRole('radio', { name: /^Me · Today/ }).click();
  await getButton(page, 'Play').click();

  await expect.poll(() => getVideoTimeSec(page, /^Me · Today/)).toBeGreaterThan(0.2);
  await expect.poll(() => getVideoTimeSec(page, 'This try')).toBeGreaterThan(0.2);
});
