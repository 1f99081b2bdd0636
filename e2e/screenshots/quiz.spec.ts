import type { Page } from '@playwright/test';

import { getButton, getHeading, openSkill, signIn } from '../support/app';
import { ALL_VIEWPORTS, captureQueryStates, captureScreen } from '../support/capture';
import type { Club } from '../support/club';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fetchAnswerKey, submitQuiz } from '../support/quiz';

async function openQuiz(page: Page, club: Club): Promise<void> {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, /^Take the quiz/).click();
}

test('quiz', async ({ page, club }) => {
  const questions = await fetchAnswerKey(club);
  await openQuiz(page, club);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'quiz');

  await page.route(`${API_URL}/quizzes/*/attempts`, (route) => route.abort(), { times: 1 });
  await submitQuiz(page, questions, 8);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'quiz-submit-error');

  await getButton(page, 'See my score').click();
  await expect(getHeading(page, '8 out of 10')).toBeVisible();
  await captureScreen(page, 'quiz-result');
  await captureScreen(page, 'quiz-review', ALL_VIEWPORTS, page.getByText('Question 9'));
});

test('quiz states', ({ page, club }) =>
  captureQueryStates(page, 'quiz', '/quizzes/*', () => openQuiz(page, club)));
