import { getButton, getHeading, getText, signIn } from '../support/app';
import { createApiClient, createRecord } from '../support/club';
import { openFeed, shareRecord, test } from '../support/feed';
import { expect } from '../support/fixtures';
import { openLearner } from '../support/instructor';

test("a private record is absent from a peer's search", async ({ page, club }) => {
  await shareRecord(club, 'learner', { skillId: 'mat-cartwheel' });
  await createRecord(await createApiClient(club, 'learner'), { skillId: 'bar-pullover' });
  await openFeed(page, club, 'peer');

  await page.getByRole('searchbox').fill('Pullover');
  await expect(getHeading(page, 'No records match')).toBeVisible();

  await page.getByRole('searchbox').fill('Hana');
  await expect(getButton(page, /^Hana Suzuki/)).toHaveText([/Cartwheel/]);
});

test("a record that is made private leaves a peer's open feed", async ({
  page: ownerPage,
  secondPage: peerPage,
  club,
}) => {
  await shareRecord(club, 'learner');
  await openFeed(peerPage, club, 'peer');
  await expect(getButton(peerPage, /^Hana Suzuki/)).toBeVisible();

  await signIn(ownerPage, club, 'learner');
  await getButton(ownerPage, /^Pullover/).click();
  await getButton(ownerPage, 'Edit record').click();
  await ownerPage.getByRole('radio', { name: 'Me and my coaches' }).click();
  await getButton(ownerPage, 'Save record').click();

  await expect(getHeading(peerPage, 'Nothing shared yet')).toBeVisible();
});

test('the instructor can open a private record', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'), { visibility: 'private' });
  await signIn(page, club, 'instructor');

  await openLearner(page, 'Hana Suzuki');
  await getButton(page, /^Pullover/).click();

  await expect(getText(page, 'Keep my elbows bent.')).toBeVisible();
});
