import { getHeading, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a learner without records sees the empty prompt and 0 points', async ({ page, club }) => {
  await signIn(page, club, 'learnerWithoutRecords');

  await expect(getHeading(page, 'Choose a skill to start')).toBeVisible();
  await expect(getHeading(page, '0 points')).toBeVisible();
});
