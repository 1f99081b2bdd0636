import { getButton, getHeading, openSkill, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a preparatory link opens that skill with its model video', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');

  await page.getByRole('group', { name: 'Assisted pullover' }).getByRole('button').click();

  await expect(getHeading(page, 'Assisted pullover')).toBeVisible();
  await getButton(page, 'Play').click();
  const video = page.locator('video[src*="/bar-assisted-pullover/side.mp4"]');
  await expect(video).toBeVisible();
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
});
