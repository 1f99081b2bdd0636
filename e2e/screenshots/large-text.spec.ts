/** 200% text. A browser ignores `adjustsFontSizeToFit`, so it truncates long tab labels. */
import type { Page } from '@playwright/test';

import { getButton, openSkill, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { skipConditionChecks } from '../support/editor';
import { test } from '../support/fixtures';
import { acceptPermissionDialogs, recordClip } from '../support/recorder';

interface ReactFiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: ReactFiber | null;
}

/** Doubles each text's size, up to its `maxFontSizeMultiplier`, as a phone does. */
function doubleTextSizes(): void {
  /** react-native-web does not pass the prop to the DOM, so it is read from React's tree. */
  function getMaxMultiplier(text: HTMLElement): number {
    let fiber: ReactFiber | null = Object.entries(text).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
  }

  localStorage.setItem('fontScale', '2');
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const { fontSize, lineHeight } = text.style;
      if (!lineHeight) continue;
      const scale = Math.min(2, getMaxMultiplier(text));
      text.dataset.scaled = 'true';
      text.style.fontSize = `${scale * parseFloat(fontSize)}px`;
      text.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
    }
  }).observe(document, { subtree: true, childList: true });
}

async function captureTabs(page: Page, tabNames: string[]): Promise<void> {
  for (const name of tabNames) {
    await openTab(page, name);
    await captureScreen(page, `large-text-${name.toLowerCase()}`);
  }
}

test.beforeEach(({ page }) => page.addInitScript(doubleTextSizes));

test('learner screens', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await captureTabs(page, ['Home', 'Records', 'Group']);
  await openSkill(page, 'Bar', 'Pullover');
  await captureScreen(page, 'large-text-skill-detail');
  await skipConditionChecks(page);
  await getButton(page, 'New record').click();
  await getButton(page, 'Save record').click({ trial: true });
  await captureScreen(page, 'large-text-editor');
});

test('condition check, recorder and compare', async ({ page, club }) => {
  acceptPermissionDialogs(page);
  await signIn(page, club, 'learner');
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, 'New record').click();
  await getButton(page, 'Skip').click({ trial: true });
  await captureScreen(page, 'large-text-condition');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Add audio to Before').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'large-text-recorder-audio');
  await recordClip(page);
  await getButton(page, /^Film your attempt/).click();
  await getButton(page, 'Continue').click();
  await recordClip(page);
  await getButton(page, 'Compare').click();
  await captureScreen(page, 'large-text-compare');
});

test('notifications, settings and quiz', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'learner');
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'large-text-notifications');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'large-text-settings');
  await getButton(page, 'Back').click();
  await openSkill(page, 'Bar', 'Pullover');
  await getButton(page, /^Take the quiz/).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'large-text-quiz');
});

test('instructor and admin screens', async ({ page, demoClub }) => {
  await signIn(page, demoClub, 'admin');
  await captureTabs(page, ['Manage', 'Progress', 'Learners']);
  await getButton(page, 'Start reviewing').click();
  await captureScreen(page, 'large-text-queue');
});
