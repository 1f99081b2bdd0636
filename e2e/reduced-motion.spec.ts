import { getButton } from './support/app';
import { APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';

for (const [reducedMotion, expectedTransform] of [
  ['no-preference', 'matrix(0.97, 0, 0, 0.97, 0, 0)'],
  ['reduce', 'none'],
] as const) {
  test(`a pressed button follows the motion preference ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto(APP_URL);
    const button = getButton(page, 'Sign in');

    await button.hover();
    await page.mouse.down();

    await expect(button).toHaveCSS('opacity', '0.85');
    await expect(button).toHaveCSS('transform', expectedTransform);
  });
}
