import { getButton, openSkill, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('skill library and search', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openTab(page, 'Skills');
  await captureScreen(page, 'library');
  await getButton(page, 'Search skills').click();
  await page.getByRole('searchbox').fill('roll');
  await captureScreen(page, 'skill-search');
  await page.getByRole('searchbox').fill('trampoline');
  await captureScreen(page, 'skill-search-empty');
});

test('skill detail', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await captureScreen(page, 'skill-detail');
});

test('skill library states', ({ page, demoClub }) =>
  captureQueryStates(page, 'library', '/skills', async () => {
    await signIn(page, demoClub, 'learner');
    await openTab(page, 'Skills');
  }));
