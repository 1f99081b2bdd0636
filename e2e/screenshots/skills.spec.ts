import { getButton, getHeading, getText, openSkill, openTab, signIn } from '../support/app';
import { ALL_VIEWPORTS, captureQueryStates, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('skill library and search', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Skills');
  await captureScreen(page, 'library');
  await getButton(page, /^Filter by grade/).click();
  await captureScreen(page, 'library-stage-filter');
  await page.getByRole('radio', { name: 'Grades 3–4' }).click();
  await openTab(page, 'Bar');
  await getButton(page, /\d drills?/)
    .first()
    .click();
  await captureScreen(page, 'library-filtered');
  await getButton(page, 'Search skills').click();
  await page.getByRole('searchbox').fill('roll');
  await captureScreen(page, 'skill-search');
  await page.getByRole('searchbox').fill('trampoline');
  await captureScreen(page, 'skill-search-empty');
});

test('skill detail', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, /^2 /).click();
  await getButton(page, 'Back').scrollIntoViewIfNeeded();
  await captureScreen(page, 'skill-detail');

  await page.getByRole('switch', { name: 'Mirror' }).click();
  await getButton(page, 'Full screen').click();
  await captureScreen(page, 'player-full-screen');
  await getButton(page, 'Leave full screen').click();

  await captureScreen(page, 'skill-detail-guide', ALL_VIEWPORTS, getHeading(page, 'Prepare with'));
});

test('model video error', async ({ page, demoClub }) => {
  await page.route(/\.mp4/, (route) => route.abort());
  await signIn(page, demoClub, 'learner');
  await openSkill(page, 'Vault', 'Straddle vault');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'player-error');
});

test('skill library states', ({ page, demoClub }) =>
  captureQueryStates(page, 'library', '/skills', async () => {
    await signIn(page, demoClub, 'learner');
    await openTab(page, 'Skills');
  }));

test('skill search states', ({ page, demoClub }) =>
  captureQueryStates(page, 'skill-search', '/skills', async () => {
    await signIn(page, demoClub, 'learner');
    await openTab(page, 'Skills');
    await getButton(page, 'Search skills').click();
  }));

test('cached skills offline', async ({ page, demoClub }) => {
  // The prefetch reaches the bar skills after the vault skills.
  const prefetch = page.waitForResponse(/bar-forward-stride-circle\/thumbnail/);
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Skills');
  await openTab(page, 'Vault');
  await prefetch;
  // Not `disconnectFromApi`: a route disables the browser's cache, which holds the thumbnails.
  await page.context().setOffline(true);
  await getButton(page, /^Download Vault videos/).click();
  await expect(getText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'library-cached');
  await openSkill(page, 'Vault', 'Straddle vault');
  await captureScreen(page, 'skill-detail-offline');
});
