import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { disconnectFromApi, getButton, getField, getHeading, getText } from '../support/app';
import { captureQueryStates, captureScreen } from '../support/capture';
import { type Club, createApiClient } from '../support/club';
import { API_URL, ROOT_DIRECTORY } from '../support/environment';
import { openFeed, sendComment, shareRecord } from '../support/feed';
import { expect, test } from '../support/fixtures';

async function shareLongVideoRecord(club: Club): Promise<void> {
  const api = await createApiClient(club, 'learner');
  const data = readFileSync(
    path.join(ROOT_DIRECTORY, 'server/content/media/bar-pullover/side.mp4'),
  );
  const mediaId = randomUUID();
  await api.post('/media', {
    data: { id: mediaId, kind: 'video', sizeBytes: data.length, durationSec: 5 },
  });
  await api.patch(`/media/${mediaId}/upload`, {
    data,
    headers: { 'Upload-Offset': '0', 'Content-Type': 'application/offset+octet-stream' },
  });
  await shareRecord(club, 'learner', {
    entries: [
      { id: randomUUID(), phase: 'attempt', kind: 'video', mediaId },
      { id: randomUUID(), phase: 'after', kind: 'text', text: 'It felt light. '.repeat(133) },
    ],
  });
}

/** Opens a thread from the feed, and scrolls to it again after each change of the viewport. */
async function openThread(page: Page): Promise<void> {
  await getButton(page, '2 comments').first().click();
  await getHeading(page, 'Comments and cheers').evaluate((heading) => {
    new ResizeObserver(() => heading.scrollIntoView()).observe(heading.parentElement!);
  });
}

test('group feed and comment thread', async ({ page, demoClub }) => {
  await openFeed(page, demoClub, 'learner');
  await getButton(page, /^Cheer ·/)
    .first()
    .click();
  await page.getByRole('searchbox').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed');
  await openThread(page);
  await sendComment(page, 'You were so close. Try it once more with your chin in!');
  await expect(getField(page, 'Your comment')).toBeEmpty();
  await captureScreen(page, 'comments');
  await getButton(page, 'Delete comment by Hana Suzuki').first().click();
  await captureScreen(page, 'comments-delete-dialog');
  await getButton(page, 'Delete').click();
  await getField(page, 'Your comment').fill('Well done! '.repeat(47));
  await captureScreen(page, 'comments-too-long');
  await disconnectFromApi(page);
  await sendComment(page, 'Well done!');
  await expect(getText(page, /cannot connect/)).toBeVisible();
  await captureScreen(page, 'comments-send-offline');
});

test('group feed of an instructor', async ({ page, demoClub }) => {
  await openFeed(page, demoClub, 'instructor');
  await captureScreen(page, 'feed-instructor');
  await page.getByRole('searchbox', { name: 'Search by name or skill' }).fill('trampoline');
  await expect(getHeading(page, 'No records match')).toBeVisible();
  await captureScreen(page, 'feed-no-match');
});

test('group feed as records arrive', async ({ page, club }) => {
  await openFeed(page, club, 'peer');
  await captureScreen(page, 'feed-empty');
  await shareLongVideoRecord(club);
  await expect(getButton(page, /^Hana Suzuki/)).toBeVisible();
  await shareRecord(club, 'learner');
  await expect(getButton(page, 'New records')).toBeVisible();
  await captureScreen(page, 'feed-new-records');
});

test('group feed without a group', async ({ page, demoClub }) => {
  await page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), groups: [] } });
  });
  await openFeed(page, demoClub, 'peer');
  await captureScreen(page, 'feed-no-group');
});

test('group feed states', ({ page, demoClub }) =>
  captureQueryStates(page, 'feed', '/groups/*/feed*', () => openFeed(page, demoClub, 'peer')));

test('comment thread states', ({ page, demoClub }) =>
  captureQueryStates(page, 'comments', '/comments?*', async () => {
    await openFeed(page, demoClub, 'peer');
    await openThread(page);
  }));
