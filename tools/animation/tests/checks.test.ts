import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBarScene, HIGH_BAR_HEIGHT_M, OVERGRIP } from '../motions/common/bar';
import { SQUAT, STAND } from '../motions/common/poses';
import { createStandingStart, holdKeyframe } from '../motions/common/sequences';
import { AXIAL_INDEX, LIMB_INDEX } from '../src/body/channels';
import { loadMotion } from '../src/catalog';
import { checkMotion } from '../src/checks/checkMotion';
import type { CheckName } from '../src/checks/limits';
import type { Keyframe, Motion } from '../src/motion';
import { retimeMotion } from '../src/review/retime';
import { getLabelFrameIndex } from '../src/solver/labels';
import { solveMotion } from '../src/solver/solveMotion';
import type { SolvedMotion } from '../src/solver/types';

import { createMotion, createStillMotion } from './examples/support';

function createMotionFromStand(keyframe: Keyframe): Motion {
  return createMotion([], [...createStandingStart(), ...holdKeyframe(keyframe)]);
}

function assertCheckFails(solved: SolvedMotion, check: CheckName) {
  assert.match(checkMotion(solved).join('\n'), new RegExp(`^${check} >`, 'm'));
}

const FAST_SQUAT = createMotionFromStand({
  duration: 0.2,
  contacts: ['foot'],
  balance: true,
  pose: { ...SQUAT, pitch: 26 },
});

const AUTHORING_ERRORS: [CheckName, string, Motion][] = [
  ['tension', 'a squat that is faster than free fall', FAST_SQUAT],
  [
    'friction',
    'a sudden slide from standing',
    createMotionFromStand({ duration: 0.15, contacts: [{ type: 'foot', x: 1 }], pose: STAND }),
  ],
  [
    'imbalance',
    'a still lean beyond the toes',
    createStillMotion([], ['foot'], { pitch: 25, ankle: -25 }, false),
  ],
  [
    'keyCorrection',
    'hands on the floor in a standing pose',
    createStillMotion([], ['foot', 'hand'], STAND),
  ],
  [
    'swingTorque',
    'a still hang at an angle',
    createStillMotion(
      createBarScene(HIGH_BAR_HEIGHT_M),
      ['grip'],
      { ...OVERGRIP, pitch: 30, shoulder: 178 },
      false,
    ),
  ],
];

for (const [check, description, motion] of AUTHORING_ERRORS) {
  test(`${check} rejects ${description}`, () => assertCheckFails(solveMotion(motion), check));
}

const vault = solveMotion(await loadMotion('vault-straddle'));
const roll = solveMotion(await loadMotion('mat-forward-roll'));
const pullover = solveMotion(await loadMotion('bar-pullover'));

const FRAME_ERRORS: [CheckName, SolvedMotion, label: string, channel: number, offset: number][] = [
  ['slip', vault, 'push', AXIAL_INDEX.x, 0.01],
  ['penetration', vault, 'finish', AXIAL_INDEX.y, -0.02],
  ['selfPenetration', vault, 'finish', LIMB_INDEX.L.legSpread, -11],
  ['jointExcess', vault, 'first flight', LIMB_INDEX.L.knee, -5],
  ['jointAcceleration', vault, 'first flight', LIMB_INDEX.L.elbow, 20],
  ['peakForce', vault, 'finish', AXIAL_INDEX.y, 0.2],
  ['flightGravity', vault, 'second flight', AXIAL_INDEX.y, 0.001],
  ['angularMomentumDrift', vault, 'second flight', AXIAL_INDEX.pitch, 4],
  ['contactGap', roll, 'round back', AXIAL_INDEX.y, 0.02],
  ['rollingSlip', roll, 'round back', AXIAL_INDEX.x, 0.1],
  ['barCrossing', pullover, 'front support', AXIAL_INDEX.x, 0.2],
];

for (const [check, solved, label, channel, offset] of FRAME_ERRORS) {
  test(`${check} detects an offset of ${offset} at "${label}"`, () => {
    const frames = solved.gymnast.frames.map((frame) => ({ ...frame, values: [...frame.values] }));
    frames[getLabelFrameIndex(solved.gymnast, label)].values[channel] += offset;

    assertCheckFails({ ...solved, gymnast: { ...solved.gymnast, frames } }, check);
  });
}

test('a failed assertion reports its value and keyframe', () => {
  const motion = createStillMotion([], ['foot'], { ...STAND, elbow: 40 });
  motion.assertions.push({ description: 'Straight arms', at: 'start', measure: 'elbow', max: 5 });

  assert.match(
    checkMotion(solveMotion(motion)).join(),
    /"Straight arms": (39|40)\.\d+ > 5 at #0 start/,
  );
});

test('retiming slows a squat down until it passes', () => {
  const retimed = retimeMotion(solveMotion(FAST_SQUAT));

  assert.deepEqual(checkMotion(retimed), []);
});
