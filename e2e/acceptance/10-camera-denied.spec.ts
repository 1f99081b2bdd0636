import { getButton, getField, getHeading, signIn } from '../support/app';
import { openNewRecord } from '../support/editor';
import { expect, test } from '../support/fixtures';

test('a denied camera shows an explanation and Settings, and text still works', async ({
  page,
  club,
}) => {
  page.on('dialog', (dialog) => dialog.dismiss());
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');

  await getButton(page, /^Film your attempt/).click();
  await getButton(page, 'Continue').click();

  await expect(getHeading(page, 'The camera is turned off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Type instead').click();
  await getField(page, 'Before text').fill('Kick over my head.');
  await getButton(page, 'Save record').click();
  await expect(getButton(page, /^Pullover.*Kick over my head/)).toBeVisible();
});
