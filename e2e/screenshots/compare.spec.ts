import type { Route } from '@playwright/test';

import { disconnectFromApi, getButton, getText, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { openNewRecord } from '../support/editor';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { recordClip, recordFirstClip } from '../support/recorder';

test('compare', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await recordFirstClip(page, 'Film your attempt');
  const recordSynced = page.waitForResponse(/\/records\/[\w-]+$/);
  await getButton(page, 'Save record').click();
  await recordSynced;
  // Unmounts My records, whose tablet detail pane would retry the failed request below.
  await page.reload();
  await openNewRecord(page, 'Bar', 'Pullover');
  await getButton(page, /^Film your attempt/).click();
  await recordClip(page);

  await getButton(page, 'Compare').click();
  for (const name of ['Model position', 'This try position']) {
    await page.getByRole('slider', { name }).and(page.locator(':not([aria-valuemax="0"])')).click();
  }
  await captureScreen(page, 'compare');

  const urlRequest = new Promise<Route>((resolve) => {
    void page.route(`${API_URL}/media/*/url`, resolve);
  });
  await page.getByRole('radio', { name: /^Me/ }).click();
  await captureScreen(page, 'compare-loading');

  await (
    await urlRequest
  ).fulfill({ status: 404, json: { code: 'not_found', detail: 'Injected' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'compare-error');

  await disconnectFromApi(page);
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'You can play this when')).toBeVisible();
  await captureScreen(page, 'compare-offline');
});
