import {
  disconnectFromApi,
  getButton,
  getText,
  openTab,
  reconnectToApi,
  signIn,
} from '../support/app';
import { openNewRecord } from '../support/editor';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { expectVideoToPlay, recordFirstClip } from '../support/recorder';

test('a video saved offline survives a restart, syncs and plays from the server', async ({
  page,
  club,
}) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await disconnectFromApi(page);
  await recordFirstClip(page, 'Film your attempt');
  await getButton(page, 'Save record').click();
  await expect(getButton(page, /^Pullover.*Pending/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Records');
  await getButton(page, /^Pullover.*Pending/).click();
  await expectVideoToPlay(page, 'blob:');

  await reconnectToApi(page);

  await expect(getText(page, 'Saved on this device')).toBeHidden();
  await expectVideoToPlay(page, `${API_URL}/media/`);
  await getButton(page, 'Back').click();
  const row = getButton(page, /^Pullover.*Video$/);
  // The worker has extracted the poster, and the app has stored it.
  await expect(row.locator('img[src^="blob:"]')).toBeVisible();
});
