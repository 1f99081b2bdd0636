import { getButton, getField, getHeading, getText, openTab, signIn } from '../support/app';
import { openNewRecord } from '../support/editor';
import { openFeed, sendComment, test } from '../support/feed';
import { expect } from '../support/fixtures';

test("the owner sees a peer's comment live, and the peer gains 2 points", async ({
  page: ownerPage,
  secondPage: peerPage,
  club,
}) => {
  await openFeed(peerPage, club, 'peer');
  await expect(getHeading(peerPage, 'Nothing shared yet')).toBeVisible();
  await signIn(ownerPage, club, 'learner');
  await openNewRecord(ownerPage, 'Bar', 'Pullover');
  await getField(ownerPage, 'Before text').fill('Kick over my head.');
  await ownerPage.getByRole('radio', { name: 'My group' }).click();
  await getButton(ownerPage, 'Save record').click();

  await getButton(peerPage, /^Hana Suzuki.*Kick over my head/).click();
  await sendComment(peerPage, 'Great kick!');

  await getButton(ownerPage, /^Ren Tanaka commented/).click();
  await expect(getButton(ownerPage, 'Delete comment by Ren Tanaka')).toBeVisible();
  await expect(getText(ownerPage, 'Great kick!')).toBeVisible();
  await getButton(peerPage, 'Back').click();
  await openTab(peerPage, 'Home');
  await expect(getHeading(peerPage, '2 points')).toBeVisible();
});
