import path from 'node:path';

import { getButton, getText, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { openNewRecord } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { acceptPermissionDialogs, recordFirstClip } from '../support/recorder';

const CAMERA_SAMPLE_GLOB = '**/samples/attempt.mp4';
/** Landscape frames with a rotation of 90°, as a phone records them. */
const PORTRAIT_VIDEO_PATH = path.join(__dirname, '../fixtures/portrait.mp4');

test.beforeEach(async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
});

test('portrait clip', async ({ page }) => {
  await page.route(CAMERA_SAMPLE_GLOB, (route) => route.fulfill({ path: PORTRAIT_VIDEO_PATH }));
  await recordFirstClip(page, 'Film your attempt');
  await getButton(page, 'Compare').scrollIntoViewIfNeeded();
  await captureScreen(page, 'portrait-editor');
  await getButton(page, 'Compare').click();
  await captureScreen(page, 'portrait-compare');
  await getButton(page, 'Close').click();
  const posterResponse = page.waitForResponse(
    (response) => response.url().endsWith('/poster') && response.ok(),
  );
  await getButton(page, 'Save record').click();
  await posterResponse;
  await getButton(page, /^Pullover/).click();
  await captureScreen(page, 'portrait-record-detail');
});

test('camera failure', async ({ page }) => {
  acceptPermissionDialogs(page);
  await page.route(CAMERA_SAMPLE_GLOB, (route) => route.abort());
  await getButton(page, /^Film your attempt/).click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'The camera did not start')).toBeVisible();
  await captureScreen(page, 'recorder-camera-failed');
});

test('video without microphone permission', async ({ page }) => {
  page.on('dialog', (dialog) =>
    dialog.message().includes('camera') ? dialog.accept() : dialog.dismiss(),
  );
  await getButton(page, /^Film your attempt/).click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'this video has no sound')).toBeVisible();
  await captureScreen(page, 'recorder-no-microphone');
});

test('unplayable audio', async ({ page }) => {
  await page.route('**/samples/reflection.m4a', (route) => route.fulfill({ body: 'invalid' }));
  await recordFirstClip(page, 'Add audio to Before');
  await getText(page, 'The audio did not load.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'audio-error');
});
