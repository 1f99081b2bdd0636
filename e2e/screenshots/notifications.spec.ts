import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getHeading, signIn } from '../support/app';
import { ALL_VIEWPORTS, captureQueryStates, captureScreen } from '../support/capture';
import { type Club, createApiClient } from '../support/club';
import { shareRecord } from '../support/feed';
import { expect, test } from '../support/fixtures';

async function openNotifications(page: Page, club: Club, accountKey: string): Promise<void> {
  await signIn(page, club, accountKey);
  await getButton(page, /^Notifications/).click();
}

test('notifications and their settings', async ({ page, demoClub }) => {
  await openNotifications(page, demoClub, 'learner');
  await captureScreen(page, 'notifications');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Cheers' }).click();
  await captureScreen(
    page,
    'notification-settings',
    ALL_VIEWPORTS,
    getHeading(page, 'Notifications'),
  );
});

test('no notifications', async ({ page, demoClub }) => {
  await openNotifications(page, demoClub, 'learnerWithoutRecords');
  await captureScreen(page, 'notifications-empty');
});

test('notification banner', async ({ page, club }) => {
  const record = await shareRecord(club, 'learner');
  await signIn(page, club, 'learner');
  await expect(getButton(page, /^Pullover/)).toBeVisible();
  const peerApi = await createApiClient(club, 'peer');
  await peerApi.post('/comments', {
    data: { id: randomUUID(), recordId: record.id, kind: 'comment', text: 'So close! '.repeat(50) },
  });
  await expect(getButton(page, 'Dismiss notification')).toBeVisible();
  await captureScreen(page, 'notification-banner');
});

test('notifications states', ({ page, demoClub }) =>
  captureQueryStates(page, 'notifications', '/notifications', () =>
    openNotifications(page, demoClub, 'learner'),
  ));
