/** The staff screens with long names, and texts at their length limits. */
import { randomUUID } from 'node:crypto';

import type { GroupSummary } from '../../apps/mobile/src/api/generated/endpoints.schemas';
import { getButton, getField, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { createApiClient, createRecord } from '../support/club';
import { expect, test } from '../support/fixtures';

const LEARNER_NAME = 'Alexandria-Maximiliana Featherstonehaugh-Takahashi de la Cruz';
const GROUP_NAME = 'Advanced Wednesday after-school gymnastics (Years 5 and 6)';

function buildText(length: number): string {
  return ''.padEnd(length, 'My left wrist felt sore when I pushed off the bar. ');
}

test.beforeEach(async ({ club }) => {
  const adminApi = await createApiClient(club, 'admin');
  const learnerApi = await createApiClient(club, 'learner');
  const profile = await (await learnerApi.get('/me')).json();
  const [group]: [GroupSummary] = profile.groups;
  await adminApi.patch(`/admin/users/${profile.id}`, { data: { displayName: LEARNER_NAME } });
  await adminApi.patch(`/groups/${group.id}`, { data: { name: GROUP_NAME } });
  const { localDate, skillId } = await createRecord(learnerApi, {
    selfRating: 2,
    taskType: 'preparatoryDrill',
    entries: [{ id: randomUUID(), phase: 'after', kind: 'text', text: buildText(2000) }],
  });
  await learnerApi.put(`/goals/${randomUUID()}`, { data: { skillId, text: buildText(200) } });
  await learnerApi.put(`/conditions/${localDate}`, {
    data: { fatigue: 3, motivation: 2, pain: 5, painNote: buildText(200) },
  });
});

test('instructor screens with long texts', async ({ page, club }) => {
  await signIn(page, club, 'instructor');
  await expect(getButton(page, 'Start reviewing')).toBeVisible();
  await captureScreen(page, 'dashboard-long-text');
  await getButton(page, /Pain 5/).click();
  await openTab(page, 'Goals');
  await captureScreen(page, 'learner-long-text');
  await getButton(page, 'Back').click();
  await getButton(page, 'Start reviewing').click();
  await expect(getField(page, 'Advice')).toBeVisible();
  await captureScreen(page, 'queue-long-text');
  await getButton(page, 'Back').click();
  await openTab(page, 'Progress');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'grid-long-text');
});

test('admin screens with long texts', async ({ page, club }) => {
  await signIn(page, club, 'admin');
  await openTab(page, 'Manage');
  await getButton(page, /^Advanced/).click();
  await expect(getButton(page, 'Rename group')).toBeVisible();
  await captureScreen(page, 'manage-group-long-text');
  await getButton(page, 'Back').click();
  await openTab(page, 'Accounts');
  await page.getByRole('searchbox', { name: 'Search by name or ID' }).fill('Alexandria');
  await expect(getButton(page, /^Ren Tanaka/)).toBeHidden();
  await captureScreen(page, 'manage-accounts-long-text');
});
