import { agreeToDocument, getHeading, getText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { publishPrivacyPolicy } from '../support/terms';

test('a relaunch asks for consent to the new privacy policy only', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await expect(getHeading(page, '0 points')).toBeVisible();

  publishPrivacyPolicy(2, 'The second version of the policy.');
  await page.reload();

  await expect(getText(page, 'The second version of the policy.')).toBeVisible();
  await agreeToDocument(page, 'Privacy policy');
  await expect(getHeading(page, '0 points')).toBeVisible();
});
