import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listMotionIds, loadMotion } from '../src/catalog';
import { checkMotion } from '../src/checks/checkMotion';
import { solveMotion } from '../src/solver/solveMotion';

/** Each apparatus has its own test file, because the runner runs files in parallel. */
export function testMotionsOf(apparatus: 'mat' | 'vault' | 'bar'): void {
  for (const id of listMotionIds().filter((motionId) => motionId.startsWith(`${apparatus}-`))) {
    test(`${id} passes the physical checks and its assertions`, async () => {
      assert.deepEqual(checkMotion(solveMotion(await loadMotion(id))), []);
    });
  }
}
