import { getButton, getField, getHeading, openTab, signIn } from '../support/app';
import { openNewRecord } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { recordFirstClip } from '../support/recorder';

test('a Before text and an After audio clip appear under today and earn 15 points', async ({
  page,
  club,
}) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getField(page, 'Before text').fill('Kick over my head.');
  await recordFirstClip(page, 'Add audio to After');
  await page.getByRole('radio', { name: '4 out of 5' }).click();

  await getButton(page, 'Save record').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
  await getButton(page, /^Pullover.*Audio.*4 out of 5/).click();
  await getButton(page, 'Play audio').click();
  await expect(page.getByRole('progressbar', { name: 'Audio position' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getHeading(page, '15 points')).toBeVisible();
});
