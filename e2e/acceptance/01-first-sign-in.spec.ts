import {
  agreeToDocument,
  getButton,
  getHeading,
  scrollDocumentToEnd,
  setNewPassword,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';

test('a new account reads and agrees to both documents before Home opens', async ({
  page,
  club,
}) => {
  await signIn(page, club, 'newLearner');

  await expect(getHeading(page, 'Terms of use')).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeDisabled();
  await scrollDocumentToEnd(page, 'Terms of use');
  await expect(getButton(page, 'Agree')).toBeDisabled();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Agree').click();

  await expect(getHeading(page, 'Privacy policy')).toBeInViewport();
  await expect(page.getByRole('checkbox')).toBeDisabled();
  await agreeToDocument(page, 'Privacy policy');
  await setNewPassword(page, 'my-own-password');

  await expect(getHeading(page, '0 points')).toBeVisible();
});
