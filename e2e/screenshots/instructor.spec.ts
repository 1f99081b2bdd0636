import type { Page, ViewportSize } from '@playwright/test';

import {
  disconnectFromApi,
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  signIn,
} from '../support/app';
import {
  captureQueryStates,
  captureScreen,
  PHONE_VIEWPORTS,
  TABLET_VIEWPORTS,
} from '../support/capture';
import { createApiClient, createRecord } from '../support/club';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openLearner, selectPhraseAndRating } from '../support/instructor';

const SECTION_NAMES = ['Records', 'Condition', 'Skills', 'Goals', 'Quizzes'];

async function captureSections(
  page: Page,
  nameSuffix: string,
  viewports: ViewportSize[],
): Promise<void> {
  const sectionTabs = page.getByRole('tablist').filter({ hasText: 'Quizzes' });
  for (const name of SECTION_NAMES) {
    await sectionTabs.getByRole('tab', { name }).click();
    await captureScreen(page, `learner-${name.toLowerCase()}${nameSuffix}`, viewports);
  }
}

test('dashboard', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'instructor');
  await expect(getButton(page, 'Start reviewing')).toBeVisible();
  await captureScreen(page, 'dashboard');
  await getButton(page, 'Sort learners').click();
  await captureScreen(page, 'dashboard-sort-sheet');
  await page.getByRole('radio', { name: 'Most points' }).click();
  await page.getByRole('searchbox').fill('nobody');
  await expect(getHeading(page, 'No learner matches')).toBeVisible();
  await captureScreen(page, 'dashboard-no-match');
  await disconnectFromApi(page);
  await page.reload();
  await expect(getText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'dashboard-cached');
});

// A phone opens the overview as a screen, and a tablet beside the list.
for (const [device, viewports] of Object.entries({
  phone: PHONE_VIEWPORTS,
  tablet: TABLET_VIEWPORTS,
})) {
  test.describe(`learner overview on a ${device}`, () => {
    test.use({ viewport: viewports[0] });
    test.beforeEach(({ page, demoClub }) => signIn(page, demoClub, 'instructor'));

    test('pain report', async ({ page }) => {
      await getButton(page, /^Sota Ito.*Pain 4/).click();
      await captureScreen(page, 'learner-pain', viewports);
    });

    test('sections', async ({ page }) => {
      await openLearner(page, 'Hana Suzuki');
      await captureSections(page, '', viewports);
    });

    test('empty sections', async ({ page }) => {
      await openLearner(page, 'Kai Nakamura');
      await captureSections(page, '-empty', viewports);
    });
  });
}

test('review queue', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'instructor');
  await getButton(page, 'Start reviewing').click();
  await getButton(page, 'Skip').click();
  await selectPhraseAndRating(page);
  await captureScreen(page, 'queue');
  await getButton(page, 'Choose records').click();
  await captureScreen(page, 'queue-filter-sheet');
  await getButton(page, 'Review these').click();
  await disconnectFromApi(page);
  await getButton(page, 'Save and next').click();
  await captureScreen(page, 'queue-save-failed');
});

test('review queue with a video', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'instructor');
  await getButton(page, 'Start reviewing').click();
  await page.setViewportSize({ width: 820, height: 2800 });
  await getButton(page, /^Hana Suzuki.*Cartwheel/).click();
  await expect(getButton(page, 'Point here')).toBeVisible();
  await captureScreen(page, 'queue-video');
});

test('end of the queue, evaluated record and hidden record', async ({ page, club }) => {
  await createRecord(await createApiClient(club, 'learner'), { visibility: 'group' });
  await signIn(page, club, 'instructor');
  await getButton(page, 'Start reviewing').click();
  await getButton(page, 'Skip').click();
  await captureScreen(page, 'queue-skipped');
  await getButton(page, 'Review 1 skipped').click();
  await selectPhraseAndRating(page);
  await getButton(page, 'Save and next').click();
  await expect(getHeading(page, 'All done')).toBeVisible();
  await captureScreen(page, 'queue-done');
  await getButton(page, 'Back to learners').click();
  await captureScreen(page, 'dashboard-no-backlog');
  await openLearner(page, 'Hana Suzuki');
  await getButton(page, /^Pullover/).click();
  await getButton(page, 'Hide from group').click();
  await expect(getButton(page, 'Show to group again')).toBeVisible();
  await captureScreen(page, 'record-hidden');
  await getButton(page, 'Correct evaluation').click();
  await getField(page, 'Advice').fill('Keep your chin in. '.repeat(53));
  await getButton(page, 'Save evaluation').click();
  await captureScreen(page, 'evaluate-text-too-long');
});

test('advice on a video', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'instructor');
  await openLearner(page, 'Hana Suzuki');
  await getButton(page, /· Video/)
    .first()
    .click();
  await getButton(page, /^(Evaluate|Add more advice)$/).click();
  await expect(page.getByRole('slider', { name: 'Video position' })).not.toHaveAttribute(
    'aria-valuemax',
    '0',
  );
  await page.getByRole('slider', { name: 'Video position' }).click();
  await getButton(page, 'Point here').click();
  await captureScreen(page, 'evaluate-video');
  await selectPhraseAndRating(page);
  await getButton(page, 'Save evaluation').click();
  await getButton(page, /^See it at/)
    .first()
    .click();
  await expect(getText(page, 'Evaluation saved')).toBeHidden();
  await captureScreen(page, 'video-moment');
});

test('advice as the learner sees it', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await getButton(page, /^Advice from/).click();
  await captureScreen(page, 'record-advice');
});

test('progress grid and term report', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'instructor');
  await openTab(page, 'Progress');
  const practisingCells = page.getByRole('checkbox', { name: /Practising$/ });
  await expect(practisingCells.first()).toBeVisible();
  await captureScreen(page, 'grid');
  await practisingCells.nth(0).click();
  await practisingCells.nth(1).click();
  await captureScreen(page, 'grid-selection');
  await getButton(page, 'Mark 2 achieved').click();
  await getButton(page, /: Achieved$/)
    .first()
    .click();
  await captureScreen(page, 'grid-revert-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Choose skills/).click();
  await openTab(page, 'Mat');
  await captureScreen(page, 'grid-task-group-sheet');
  await page.getByRole('radio', { name: /^Arm and upside-down drills/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('checkbox', { name: /^Akari Miura/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'grid-scrolled');
  await getButton(page, 'Term report').click();
  await captureScreen(page, 'term-report');
  await disconnectFromApi(page);
  await getButton(page, 'Share report').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'term-report-offline');
});

test('group without learners', async ({ page, club }) => {
  const json = { items: [], nextCursor: null };
  await page.route(`${API_URL}/groups/*/{dashboard,progress}`, (route) => route.fulfill({ json }));
  await signIn(page, club, 'instructor');
  await captureScreen(page, 'dashboard-empty');
  await openTab(page, 'Progress');
  await captureScreen(page, 'grid-empty');
});

test('queue without records', async ({ page, demoClub }) => {
  const json = { items: [], nextCursor: null, totalCount: 0 };
  await page.route(`${API_URL}/groups/*/review-queue?*`, (route) => route.fulfill({ json }));
  await signIn(page, demoClub, 'instructor');
  await getButton(page, 'Start reviewing').click();
  await captureScreen(page, 'queue-empty');
});

test('instructor without a group', async ({ page, club }) => {
  await page.route(`${API_URL}/me`, async (route) => {
    const profile = await (await route.fetch()).json();
    await route.fulfill({ json: { ...profile, groups: [], groupIds: [] } });
  });
  await signIn(page, club, 'instructor');
  await captureScreen(page, 'dashboard-no-group');
});

test('dashboard states', ({ page, demoClub }) =>
  captureQueryStates(page, 'dashboard', '/groups/*/dashboard', () =>
    signIn(page, demoClub, 'instructor'),
  ));

test('learner overview states', ({ page, demoClub }) =>
  captureQueryStates(page, 'learner', '/learners/**', async () => {
    await signIn(page, demoClub, 'instructor');
    await openLearner(page, 'Hana Suzuki');
  }));

test('review queue states', ({ page, demoClub }) =>
  captureQueryStates(page, 'queue', '/groups/*/review-queue?*', async () => {
    await signIn(page, demoClub, 'instructor');
    await getButton(page, 'Start reviewing').click();
  }));

test('progress grid states', ({ page, demoClub }) =>
  captureQueryStates(page, 'grid', '/groups/*/progress', async () => {
    await signIn(page, demoClub, 'instructor');
    await openTab(page, 'Progress');
  }));
