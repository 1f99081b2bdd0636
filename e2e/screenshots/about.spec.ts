import { getButton, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('about', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await getButton(page, 'Settings').click();
  await getButton(page, 'About Kotsu').click();
  await captureScreen(page, 'about');
});
