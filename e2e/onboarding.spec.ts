import { getButton, getField, getHeading, openTab } from './support/app';
import { openNewRecord } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  chooseRosterFile,
  CLASS_ROSTER,
  completeFirstSignIn,
  createOrganisation,
  printCards,
} from './support/manage';

test('a new school imports a class, and a learner signs in with a card and saves a record', async ({
  page,
  browser,
}) => {
  await completeFirstSignIn(page, createOrganisation());
  await openTab(page, 'Manage');
  await getButton(page, /^Import roster/).click();
  await chooseRosterFile(page, CLASS_ROSTER);
  await getButton(page, 'Check roster').click();
  await getButton(page, 'Import 35 people').click();

  const cards = (await printCards(page)).getByRole('article');
  await expect(cards).toHaveCount(35);
  const card = cards.filter({ hasText: 'Zoë O’Neill' });
  const [clubCode = '', loginId = '', password = ''] = await card.locator('td').allInnerTexts();

  const learnerPage = await browser.newPage();
  await completeFirstSignIn(learnerPage, { clubCode, loginId, password });
  await openNewRecord(learnerPage, 'Bar', 'Pullover');
  await getField(learnerPage, 'Before text').fill('Kick over my head.');
  await getButton(learnerPage, 'Save record').click();
  await openTab(learnerPage, 'Home');

  await expect(getHeading(learnerPage, '10 points')).toBeVisible();
  await learnerPage.close();
});
