import type { Page } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import type { Club } from '../support/club';
import { expect, test } from '../support/fixtures';

async function openPoints(page: Page, club: Club, accountKey: string): Promise<void> {
  await signIn(page, club, accountKey);
  await getButton(page, 'Points history').click();
}

test('points history and rules', async ({ page, demoClub }) => {
  await openPoints(page, demoClub, 'learner');
  await expect(getText(page, 'Record saved').first()).toBeVisible();
  await captureScreen(page, 'points');
  await openTab(page, 'How to earn');
  await captureScreen(page, 'points-rules');
});

test('no points', async ({ page, demoClub }) => {
  await openPoints(page, demoClub, 'learnerWithoutRecords');
  await expect(getText(page, 'No points yet')).toBeVisible();
  await captureScreen(page, 'points-empty');
});

test('points states', ({ page, demoClub }) =>
  captureQueryStates(page, 'points', '/points/events*', () =>
    openPoints(page, demoClub, 'learner'),
  ));
