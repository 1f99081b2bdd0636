import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PYTHON_PATH = 'server/.venv/bin/python';

/** `E2E_PORT` is the first of the ten ports that a run may use, so that runs can be concurrent. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const REDIS_PORT = API_PORT + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_ORIGIN = `http://127.0.0.1:${PREVIEW_PORT}`;
export const APP_URL = `${PREVIEW_ORIGIN}/?apiPort=${API_PORT}`;

/** The URL of the database `name` on the development PostgreSQL server. */
function buildDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${name}`;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  PYTHONPATH: 'server',
  DATABASE_URL: buildDatabaseUrl(`kotsu_e2e_${API_PORT}`),
  REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}`,
  SECRET_KEY: 'end-to-end-test-secret-key-not-for-production',
  MEDIA_ROOT: `dev/.data/e2e-media-${API_PORT}`,
  CORS_ORIGINS: JSON.stringify([PREVIEW_ORIGIN]),
};

/** Runs `python -m <moduleArguments>` with the server's settings and returns its output. */
export function runPythonModule(
  moduleArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(ROOT_DIRECTORY, PYTHON_PATH), ['-m', ...moduleArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}
