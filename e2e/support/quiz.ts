import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { GradedQuestion } from '../../apps/mobile/src/api/generated/endpoints.schemas';

import { getButton, getHeading } from './app';
import { type Club, createApiClient } from './club';

/** The 10 pullover questions with their answers, from an attempt by the instructor. */
export async function fetchAnswerKey(club: Club): Promise<GradedQuestion[]> {
  const api = await createApiClient(club, 'instructor');
  const data = { id: randomUUID(), answerIndexes: Array(10).fill(0) };
  return (await (await api.post('/quizzes/bar-pullover/attempts', { data })).json()).questions;
}

/** Answers every question of the open quiz, the first `score` of them correctly, and submits. */
export async function submitQuiz(
  page: Page,
  questions: GradedQuestion[],
  score: number,
): Promise<void> {
  for (const [index, { prompt, options, correctIndex }] of questions.entries()) {
    const answerIndex = index < score ? correctIndex : (correctIndex + 1) % options.length;
    await expect(getHeading(page, prompt)).toBeVisible();
    await page.getByRole('radio', { name: options[answerIndex], exact: true }).click();
    await getButton(page, index < questions.length - 1 ? 'Next' : 'See my score').click();
  }
}
