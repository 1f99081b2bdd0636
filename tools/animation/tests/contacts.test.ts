import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkMotion } from '../src/checks/checkMotion';
import { solveMotion } from '../src/solver/solveMotion';

import { BAR_EXAMPLES } from './examples/bar';
import { GROUND_EXAMPLES } from './examples/ground';

for (const [name, motion] of Object.entries({ ...GROUND_EXAMPLES, ...BAR_EXAMPLES })) {
  test(`${name} passes the physical checks`, () => {
    assert.deepEqual(checkMotion(solveMotion(motion)), []);
  });
}
