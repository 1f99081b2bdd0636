import { test as baseTest, expect } from '@playwright/test';

import { type Club, createClub, createDemoClub } from './club';

interface TestFixtures {
  club: ReturnType<typeof createClub>;
  uncaughtErrorCheck: void;
}

export const test = baseTest.extend<TestFixtures, { demoClub: Club }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  club: ({}, provide) => provide(createClub()),
  // eslint-disable-next-line no-empty-pattern
  demoClub: [({}, provide) => provide(createDemoClub()), { scope: 'worker' }],
  uncaughtErrorCheck: [
    async ({ page }, provide) => {
      const errorMessages: string[] = [];
      page.on('pageerror', (error) => errorMessages.push(error.message));
      await provide();
      expect(errorMessages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
