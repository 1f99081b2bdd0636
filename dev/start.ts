/**
 * `npm run dev`: prepares the database, then runs the API, the preview and the phone's Metro.
 * With `--mock`, the API is the in-memory mock server.
 */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';
import killProcessTree from 'tree-kill';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PYTHON_PATH = 'server/.venv/bin/python';
const PYTHON_ENVIRONMENT = { PYTHONPATH: 'server' };
const IS_MOCK = process.argv.includes('--mock');
const API_ENTRY_POINT = IS_MOCK ? 'dev.server.mock.main:app' : 'dev.server.main:app';
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The first IPv4 address that is not loopback. `EXPO_PUBLIC_API_URL` overrides the choice. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address ?? 'localhost'
  );
}

function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      'The server packages are missing. Run: python3 -m venv server/.venv && ' +
        'server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.server.prepare_database'], {
    stdio: 'inherit',
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
  });
  if (status !== 0) process.exit(1);
}

async function main(): Promise<void> {
  process.chdir(ROOT_DIRECTORY);
  requireServerPackages();
  if (!IS_MOCK) prepareDatabase();

  const lanApiUrl = `http://${findLanAddress()}:${API_PORT}`;
  console.log(`API: ${lanApiUrl}\nPreview: http://localhost:${PREVIEW_PORT}`);

  const services = concurrently(
    [
      {
        name: 'api',
        command:
          `${PYTHON_PATH} -m uvicorn ${API_ENTRY_POINT} --host 0.0.0.0 --port ${API_PORT} ` +
          '--reload --reload-dir server/kotsu --log-level warning',
        env: PYTHON_ENVIRONMENT,
      },
      {
        name: 'preview',
        command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      },
    ],
    {
      killOthersOn: ['success', 'failure'],
      prefixColors: 'auto',
      // Ctrl-C already sends SIGINT to every process. A second one aborts uvicorn's shutdown.
      kill: (pid) => killProcessTree(pid, 'SIGTERM'),
    },
  );

  // Metro shows its QR code only when it owns the terminal, so it runs outside concurrently.
  const metro = spawn('expo', ['start', 'apps/mobile', '--port', String(METRO_PORT)], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: lanApiUrl, ...process.env },
  });
  metro.on('exit', () => services.commands.forEach((command) => command.kill()));

  try {
    await services.result;
  } catch {
    // A service that ends while Metro still runs has failed; otherwise the user quit Metro.
    process.exitCode = metro.exitCode ?? 1;
  } finally {
    metro.kill('SIGINT');
  }
}

void main();
