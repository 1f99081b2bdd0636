import { disconnectFromApi, getButton, getText, openSkill, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { expectVideoToPlay } from './support/recorder';

test('a downloaded model video plays offline after a restart', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openTab(page, 'Skills');
  await openTab(page, 'Bar');
  await getButton(page, /^Download Bar videos/).click();
  await expect(getText(page, 'Bar videos work with no Wi-Fi')).toBeVisible({ timeout: 60_000 });

  await disconnectFromApi(page);
  await page.reload();
  await openSkill(page, 'Bar', 'Pullover');

  await expectVideoToPlay(page, 'blob:');
});
