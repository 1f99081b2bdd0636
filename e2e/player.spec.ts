import { getButton, openSkill, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a tap on the picture plays the video', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');

  await page.getByRole('group', { name: 'Model video: Pullover' }).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});
