import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PYTHON_PATH,
  REDIS_PORT,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './support/environment';

const SERVER_DEFAULTS = {
  cwd: ROOT_DIRECTORY,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

function findChromiumPath(): string {
  try {
    return execSync('command -v chromium || command -v google-chrome', { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

export default defineConfig({
  // Publishing a terms version affects every club, so tests cannot run in parallel.
  workers: 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: '../test-results',
  projects: [
    // Projects run in order, so onboarding starts from a database without an organisation.
    { name: 'onboarding', testMatch: 'onboarding.spec.ts' },
    { name: 'tests', testIgnore: ['screenshots/**', 'onboarding.spec.ts'] },
    { name: 'screenshots', testDir: 'screenshots', timeout: 600_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
      args: ['--disable-quic'],
    },
  },
  webServer: [
    {
      ...SERVER_DEFAULTS,
      command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ""`,
      port: REDIS_PORT,
    },
    {
      ...SERVER_DEFAULTS,
      command: [
        `rm -rf ${SERVER_ENVIRONMENT.MEDIA_ROOT}`,
        `${PYTHON_PATH} -m dev.server.e2e reset-database`,
        `${PYTHON_PATH} -m kotsu load-content`,
        `${PYTHON_PATH} -m uvicorn kotsu.main:app --port ${API_PORT} --log-level warning`,
      ].join(' && '),
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_DEFAULTS,
      // Tasks wait in Redis until the worker has started, so it needs no readiness check.
      command: `${PYTHON_PATH} -m celery --app kotsu.worker worker --concurrency 1 --without-mingle`,
      env: SERVER_ENVIRONMENT,
    },
    {
      ...SERVER_DEFAULTS,
      command: [
        'npm run build --workspace dev/preview',
        `npx sirv dev/preview/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
      ].join(' && '),
      port: PREVIEW_PORT,
    },
  ],
});
