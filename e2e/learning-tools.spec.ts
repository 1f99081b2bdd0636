import type { Page } from '@playwright/test';

import {
  disconnectFromApi,
  getButton,
  getHeading,
  getText,
  openSkill,
  openTab,
  reconnectToApi,
  signIn,
} from './support/app';
import { createApiClient } from './support/club';
import { selectConditionRatings } from './support/condition';
import { expect, test } from './support/fixtures';

function getPlayedFraction(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime / video.duration);
}

test('a record with both parts takes five taps from Skill detail', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');

  await getButton(page, 'New record').click();
  await getButton(page, 'Skip').click();
  await page.getByRole('group', { name: 'Before ideas' }).getByRole('checkbox').first().click();
  await page.getByRole('group', { name: 'After ideas' }).getByRole('checkbox').first().click();
  await getButton(page, 'Save record').click();

  await openTab(page, 'Home');
  await expect(getHeading(page, '15 points')).toBeVisible();
});

test('a scrubbed position survives a view change and full screen', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  const slider = page.getByRole('slider');
  await expect(slider).toContainText('1');
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 8 });
  await page.mouse.up();
  const scrubbedFraction = await getPlayedFraction(page);
  expect(scrubbedFraction).toBeGreaterThan(0.5);

  await getButton(page, /^Change view/).click();
  await getButton(page, 'Full screen').click();
  await expect.poll(() => getPlayedFraction(page)).toBeCloseTo(scrubbedFraction);
});

test('a completed goal appears in the points history', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, 'Set goal').click();
  await getButton(page, 'Three in a row').click();
  await getButton(page, 'Save goal').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Home');
  await getButton(page, /^Three in a row/).click();
  await getButton(page, 'I did it: Three in a row').click();
  await openTab(page, 'Home');
  await getButton(page, 'Points history').click();

  await expect(getHeading(page, '20 points')).toBeVisible();
  await expect(getText(page, 'Today · Pullover')).toBeVisible();
});

test('an offline condition check is sent after a restart', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await getButton(page, /^How are you today/).click();
  await disconnectFromApi(page);
  await selectConditionRatings(page, { Fatigue: 2, Pain: 4, Motivation: 5 });
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'How are you?')).toBeHidden();

  await page.reload();
  await expect(getButton(page, /Pain 4.*Pending/)).toBeVisible();
  await reconnectToApi(page);
  await expect(getText(page, 'Pending')).toBeHidden();

  const api = await createApiClient(club, 'learner');
  const { items } = await (await api.get('/conditions')).json();
  expect(items).toMatchObject([{ fatigue: 2, pain: 4, motivation: 5 }]);
});
