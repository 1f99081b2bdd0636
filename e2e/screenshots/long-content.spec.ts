/** The learner's screens with names and texts at their length limits. */
import { randomUUID } from 'node:crypto';

import { getButton, getText, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { createApiClient, type createClub } from '../support/club';
import { openNewRecord } from '../support/editor';
import { shareRecord } from '../support/feed';
import { expect, test } from '../support/fixtures';

const SKILL_ID = 'bar-forward-stride-circle';
const SKILL_NAME = 'Forward stride circle (mill circle)';
const LONG_NAME = ''.padEnd(80, 'Maximiliana Featherstonehaugh-Cholmondeley ');

const buildText = (length: number): string => ''.padEnd(length, 'It felt light at the top. ');

async function createLongContent(club: ReturnType<typeof createClub>): Promise<void> {
  const adminApi = await createApiClient(club, 'admin');
  for (const key of ['learner', 'peer', 'instructor']) {
    await adminApi.patch(`/admin/users/${club.userIds[key]}`, { data: { displayName: LONG_NAME } });
  }
  const { id: recordId, groupIds } = await shareRecord(club, 'learner', {
    skillId: SKILL_ID,
    selfRating: 4,
    entries: [
      { id: randomUUID(), phase: 'before', kind: 'text', text: 'Whe'.padEnd(120, 'e') },
      { id: randomUUID(), phase: 'after', kind: 'text', text: buildText(2000) },
    ],
  });
  await adminApi.patch(`/groups/${groupIds[0]}`, {
    data: { name: ''.padEnd(60, 'Thursday after-school gymnastics ') },
  });

  const peerApi = await createApiClient(club, 'peer');
  await peerApi.post('/comments', {
    data: { id: randomUUID(), recordId, kind: 'comment', text: buildText(500) },
  });
  const instructorApi = await createApiClient(club, 'instructor');
  await instructorApi.put(`/evaluations/${randomUUID()}`, {
    data: { recordId, rating: 4, advice: buildText(1000) },
  });
  const learnerApi = await createApiClient(club, 'learner');
  await learnerApi.put(`/goals/${randomUUID()}`, {
    data: { skillId: SKILL_ID, text: buildText(200) },
  });
}

test('long names and texts', async ({ page, club }) => {
  await createLongContent(club);
  await signIn(page, club, 'learner');
  await expect(getText(page, 'Latest records')).toBeVisible();
  await captureScreen(page, 'long-home');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'long-settings');
  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'long-notifications');
  await getButton(page, /commented/).click();
  await captureScreen(page, 'long-record-detail');

  await page.reload();
  await openTab(page, 'Group');
  await captureScreen(page, 'long-feed');
  await openTab(page, 'Goals');
  await captureScreen(page, 'long-goals');
  await openNewRecord(page, 'Bar', SKILL_NAME);
  await captureScreen(page, 'long-editor');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'long-skill-detail');
});
