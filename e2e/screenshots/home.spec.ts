import { getText, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('home', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await expect(getText(page, 'Latest records')).toBeVisible();
  await captureScreen(page, 'home');
});

test('home without records', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learnerWithoutRecords');
  await expect(getText(page, 'Choose a skill to start')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home states', ({ page, demoClub }) =>
  captureQueryStates(page, 'home', '/home', () => signIn(page, demoClub, 'learner')));
