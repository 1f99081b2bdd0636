import {
  disconnectFromApi,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  signIn,
} from '../support/app';
import { ALL_VIEWPORTS, captureScreen } from '../support/capture';
import { openNewRecord } from '../support/editor';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { acceptPermissionDialogs, recordClip, recordFirstClip } from '../support/recorder';

test('video recorder', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getButton(page, 'Add audio to Attempt').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-add-clip');
  await getButton(page, /^Film your attempt/).click();
  await captureScreen(page, 'recorder-permission');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'recorder-denied');
  acceptPermissionDialogs(page);
  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'recorder-video-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureScreen(page, 'recorder-video-review');
  await getButton(page, 'Retake').click();
  await page.getByRole('switch', { name: '5 second timer' }).click();
  await captureScreen(page, 'recorder-video');
  // Four screenshots take longer than the countdown, so its one-second steps are suspended.
  await page.evaluate(`{
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => delayMs !== 1000 && setTimeout(callback, delayMs);
    undefined;
  }`);
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'recorder-video-countdown');
});

test('audio recorder', async ({ page, club }) => {
  acceptPermissionDialogs(page);
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getButton(page, 'Add audio to After').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'recorder-audio-recording');
  await getButton(page, 'Stop recording').click();
  await captureScreen(page, 'recorder-audio-review');
  await getButton(page, 'Retake').click();
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0 });
  });
  await getButton(page, 'Start recording').click();
  await captureScreen(page, 'recorder-device-full');
});

test('sync states', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getField(page, 'Before text').fill('Kick high and keep the bar close.');
  await recordFirstClip(page, 'Film your attempt');
  await getButton(page, 'Add audio to Attempt').click();
  await recordClip(page);
  await getButton(page, 'Remove video').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-clips');

  let releaseRefusal = (): void => undefined;
  const refusal = new Promise<void>((resolve) => (releaseRefusal = resolve));
  await page.route(`${API_URL}/media`, async (route) => {
    if (route.request().postDataJSON().kind === 'video') return route.continue();
    await refusal;
    await route.fulfill({ status: 413, json: { code: 'media_too_long', detail: 'Injected' } });
  });
  await getButton(page, 'Save record').click();
  await expect(getText(page, 'Sending 90%')).toBeVisible();
  await captureScreen(page, 'records-sending');
  await getButton(page, /^Pullover/).click();
  await captureScreen(page, 'record-detail-sending');
  releaseRefusal();
  await expect(getButton(page, 'Fix it')).toBeVisible();
  await captureScreen(page, 'record-detail-failed');
  await getButton(page, 'Edit record').click();
  await getButton(page, 'Remove audio').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-refused-clip');
});

test('synced clips', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Records');
  await captureScreen(page, 'records-posters');
  await getButton(page, /Audio · Video/).click();
  await captureScreen(page, 'record-detail-clips');
  await disconnectFromApi(page);
  await page.reload();
  await openTab(page, 'Records');
  await getButton(page, /Audio · Video/).click();
  await expect(getText(page, 'You can play this when').first()).toBeVisible();
  await captureScreen(page, 'record-detail-clips-offline');
});

test('model video downloads', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openTab(page, 'Skills');
  await captureScreen(page, 'download');
  await page.route('**/mat-cartwheel/*.mp4*', () => undefined);
  await getButton(page, /^Download Mat videos/).click();
  await captureScreen(page, 'download-progress');
  await expect(getText(page, 'Kotsu cannot connect')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'download-error');
  await page.unrouteAll();
  await getButton(page, /^Download Mat videos/).click();
  await expect(getText(page, 'Mat videos work with no Wi-Fi')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'download-done');
  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-storage', ALL_VIEWPORTS, getHeading(page, 'On this device'));
});
