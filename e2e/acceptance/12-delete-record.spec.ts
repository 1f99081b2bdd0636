import { getButton, getHeading, openTab, signIn } from '../support/app';
import { createApiClient, createRecord } from '../support/club';
import { expect, test } from '../support/fixtures';

test('deleting a record removes it and its 15 points', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'));
  await signIn(page, club, 'learner');
  await expect(getHeading(page, '15 points')).toBeVisible();

  await openTab(page, 'Records');
  await getButton(page, /^Pullover/).click();
  await getButton(page, 'Delete record').click();
  await getButton(page, 'Delete').click();

  await expect(getHeading(page, 'No records yet')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getHeading(page, '0 points')).toBeVisible();
});
