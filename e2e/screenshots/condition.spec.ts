import { getButton, getField, getHeading, openSkill, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { selectConditionRatings } from '../support/condition';
import { expect, test } from '../support/fixtures';

test('condition check and editor suggestions', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, 'New record').click();
  await selectConditionRatings(page, { Fatigue: 2, Pain: 1, Motivation: 5 });
  await captureScreen(page, 'condition');

  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'editor-suggestions');
});

test('condition check with severe pain', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await getButton(page, /^How are you today/).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'condition-incomplete');
  await selectConditionRatings(page, { Fatigue: 3, Pain: 4, Motivation: 2 });
  await getButton(page, 'Add note: Pain').click();
  await getField(page, 'Pain note').fill('Left wrist hurts');
  await captureScreen(page, 'condition-pain');

  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'How are you?')).toBeHidden();
  await captureScreen(page, 'home-pain');
});
