import { getButton, getField, getHeading, getText, signIn } from '../support/app';
import { createApiClient, createRecord } from '../support/club';
import { test } from '../support/feed';
import { expect } from '../support/fixtures';
import { openLearner } from '../support/instructor';

const ADVICE = 'Keep your chin in until your hips touch.';

test('an evaluation notifies the learner and shows on Record detail and Home', async ({
  page,
  secondPage: instructorPage,
  club,
}) => {
  await createRecord(await createApiClient(club, 'learner'));
  await signIn(page, club, 'learner');
  await expect(getHeading(page, '15 points')).toBeVisible();

  await signIn(instructorPage, club, 'instructor');
  await openLearner(instructorPage, 'Hana Suzuki');
  await getButton(instructorPage, /^Pullover/).click();
  await getButton(instructorPage, 'Evaluate').click();
  await instructorPage.getByRole('radio', { name: '3 out of 5' }).click();
  await getField(instructorPage, 'Advice').fill(ADVICE);
  await getButton(instructorPage, 'Save evaluation').click();

  await getButton(page.getByRole('status'), /^Coach Mori gave you advice/).click();
  await expect(getHeading(page, 'Pullover')).toBeVisible();
  await expect(getText(page, ADVICE)).toBeVisible();
  await expect(page.getByRole('img', { name: '3 out of 5' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Advice from Coach Mori/)).toContainText(ADVICE);
});
