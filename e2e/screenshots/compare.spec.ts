import { getButton, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { openNewRecord } from '../support/editor';
import { test } from '../support/fixtures';
import { recordClip, recordFirstClip } from '../support/recorder';

test('compare', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await recordFirstClip(page, 'Film your attempt');
  const recordSynced = page.waitForResponse(/\/records\/[\w-]+$/);
  await getButton(page, 'Save record').click();
  await recordSynced;
  await openNewRecord(page, 'Bar', 'Pullover');
  await getButton(page, /^Film your attempt/).click();
  await recordClip(page);

  await getButton(page, 'Compare').click();
  for (const name of ['Model position', 'This try position']) {
    await page.getByRole('slider', { name }).and(page.locator(':not([aria-valuemax="0"])')).click();
  }
  await captureScreen(page, 'compare');

  await captureQueryStates(page, 'compare', '/media/**', () =>
    page.getByRole('radio', { name: /^Me/ }).click(),
  );
});
