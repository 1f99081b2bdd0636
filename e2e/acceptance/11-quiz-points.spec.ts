import { getButton, getHeading, getText, openSkill, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { fetchAnswerKey, submitQuiz } from '../support/quiz';

test('scoring 8 out of 10 twice in one day earns 5 points once', async ({ page, club }) => {
  const questions = await fetchAnswerKey(club);
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, /^Take the quiz/).click();

  await submitQuiz(page, questions, 8);
  await expect(getHeading(page, '8 out of 10')).toBeVisible();
  await expect(getText(page, 'You earned 5 points.')).toBeVisible();

  await getButton(page, 'Try again').click();
  await submitQuiz(page, questions, 8);
  await expect(getHeading(page, '8 out of 10')).toBeVisible();
  await expect(getText(page, 'You already have today’s points for this quiz.')).toBeVisible();

  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getHeading(page, '5 points')).toBeVisible();
});
