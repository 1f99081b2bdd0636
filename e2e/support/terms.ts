import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runPythonModule } from './environment';

/** Publishes a privacy policy with the operator's own command. */
export function publishPrivacyPolicy(version: number, body: string): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'kotsu-content-'));
  for (const name of ['task-groups.yaml', 'skills', 'media']) {
    symlinkSync(path.join(ROOT_DIRECTORY, 'server/content', name), path.join(directory, name));
  }
  mkdirSync(path.join(directory, 'terms'));
  writeFileSync(
    path.join(directory, `terms/privacy-v${version}.yaml`),
    JSON.stringify({ kind: 'privacy', version, body }),
  );
  runPythonModule(['kotsu', 'load-content'], { CONTENT_DIRECTORY: directory });
  rmSync(directory, { recursive: true });
}
