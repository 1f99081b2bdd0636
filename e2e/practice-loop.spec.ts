import {
  disconnectFromApi,
  getButton,
  getField,
  getHeading,
  getText,
  openSkill,
  openTab,
  reconnectToApi,
  signIn,
} from './support/app';
import { createApiClient, createRecord } from './support/club';
import { openNewRecord } from './support/editor';
import { expect, test } from './support/fixtures';

test('the model video plays in slow motion', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');

  await getButton(page, 'Speed 1×').click();
  await getButton(page, 'Play').click();

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('playbackRate', 0.5);
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
});

test('a record with Before and After earns 15 points and survives a restart', async ({
  page,
  club,
}) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getField(page, 'Before text').fill('Kick over my head.');
  await getField(page, 'After text').fill('It felt light.');
  await getButton(page, 'Save record').click();
  await expect(getButton(page, /^Pullover.*It felt light/)).toBeVisible();

  await page.reload();

  await expect(getHeading(page, '15 points')).toBeVisible();
  await openTab(page, 'Records');
  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getButton(page, /^Pullover.*It felt light/)).toBeVisible();
});

test('a draft survives a restart', async ({ page, club }) => {
  await signIn(page, club, 'learner');
  await openNewRecord(page, 'Bar', 'Pullover');
  await getField(page, 'Before text').fill('Kick over my head.');

  await page.reload();
  await getButton(page, /^Pullover.*Draft/).click();

  await expect(getField(page, 'Before text')).toHaveValue('Kick over my head.');
});

test('an edit made offline is sent after a restart and a reconnect', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'));
  await signIn(page, club, 'learner');
  await expect(getButton(page, /^Pullover/)).toBeVisible();
  await disconnectFromApi(page);
  await getButton(page, /^Pullover/).click();
  await getButton(page, 'Edit record').click();
  await getField(page, 'After text').clear();
  await getButton(page, 'Save record').click();
  await expect(getText(page, 'It will be sent as soon as it can be.')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /^Pullover.*Pending/)).toBeVisible();
  await reconnectToApi(page);

  await expect(getHeading(page, '10 points')).toBeVisible();
});
