import {
  agreeToDocument,
  disconnectFromApi,
  getButton,
  getField,
  getHeading,
  getText,
  setNewPassword,
  signIn,
  submitSignInForm,
} from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { API_URL, APP_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page }) => {
  await page.goto(APP_URL);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await submitSignInForm(page, { clubCode: 'unknown', loginId: 'unknown', password: 'incorrect' });
  await expect(getText(page, 'ID or password incorrect')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
  await disconnectFromApi(page);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Kotsu cannot connect')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('consent and first password', async ({ page, club }) => {
  await signIn(page, club, 'newLearner');
  await expect(getHeading(page, 'Terms of use')).toBeVisible();
  await captureScreen(page, 'consent');
  await page.route(`${API_URL}/consents`, (route) => route.abort(), { times: 1 });
  await agreeToDocument(page, 'Terms of use');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'consent-save-error');
  await getButton(page, 'Agree').click();
  await agreeToDocument(page, 'Privacy policy');
  await getButton(page, 'Save password').click();
  await captureScreen(page, 'set-password');
});

test('consent states', ({ page, club }) =>
  captureQueryStates(page, 'consent', '/terms', () => signIn(page, club, 'newLearner')));

test('settings', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'change-password');
  await getField(page, 'Current password').fill('incorrect');
  await setNewPassword(page, 'a new password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'change-password-error');
  await getButton(page, 'Back').click();
  await getButton(page, 'Privacy policy').click();
  await captureScreen(page, 'terms-document');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-dialog');
});

test('settings states', ({ page, demoClub }) =>
  captureQueryStates(
    page,
    'settings',
    '/notifications/preferences',
    async () => {
      await signIn(page, demoClub, 'learner');
      await getButton(page, 'Settings').click();
    },
    getHeading(page, 'Notifications'),
  ));

test('terms document states', ({ page, demoClub }) =>
  captureQueryStates(page, 'terms-document', '/terms', async () => {
    await signIn(page, demoClub, 'learner');
    await getButton(page, 'Settings').click();
    await getButton(page, 'Terms of use').click();
  }));
