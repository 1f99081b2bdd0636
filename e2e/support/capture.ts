import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

import { disconnectFromApi, getButton, getText } from './app';
import { API_URL, ROOT_DIRECTORY } from './environment';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
export const PHONE_VIEWPORTS = [SMALL_VIEWPORT, DEFAULT_VIEWPORT];
export const TABLET_VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
export const ALL_VIEWPORTS = [SMALL_VIEWPORT, ...TABLET_VIEWPORTS, DEFAULT_VIEWPORT];
const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 2000;

/** Resolves once the DOM has stopped changing, or after a timeout if something keeps moving. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    ([quietPeriodMs, timeoutMs]) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves screenshots/<name>/<size>.png for each viewport, and checks the screen with axe-core.
 * `scrollTarget` is scrolled to the top of its scroll view after each resize.
 */
export async function captureScreen(
  page: Page,
  name: string,
  viewports = ALL_VIEWPORTS,
  scrollTarget?: Locator,
): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await waitUntilSettled(page);
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    const fileName = `${viewport.width}x${viewport.height}.png`;
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', name, fileName) });
  }
  expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}

/**
 * Captures the loading, error and offline states of the screen that `openScreen` opens.
 * `apiPathGlob` matches the request on which the screen depends; its data must not be cached.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  apiPathGlob: string,
  openScreen: () => Promise<void>,
  scrollTarget?: Locator,
): Promise<void> {
  let releaseResponses = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseResponses = resolve));
  await page.route(API_URL + apiPathGlob, async (route) => {
    await release;
    await route.fulfill({ status: 500, json: { code: 'internal_error', detail: 'Injected' } });
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`, ALL_VIEWPORTS, scrollTarget);

  releaseResponses();
  await expect(getButton(page, 'Retry').first()).toBeVisible();
  await captureScreen(page, `${name}-error`, ALL_VIEWPORTS, scrollTarget);

  await disconnectFromApi(page);
  await getButton(page, 'Retry').first().click();
  await expect(getText(page, 'You are offline').first()).toBeVisible();
  await captureScreen(page, `${name}-offline`, ALL_VIEWPORTS, scrollTarget);
}
