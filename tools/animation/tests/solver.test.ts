import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBarScene, HIGH_BAR_HEIGHT_M } from '../motions/common/bar';
import { STAND } from '../motions/common/poses';
import { Skeleton } from '../src/body/Skeleton';
import { solveLeastSquares } from '../src/math/leastSquares';
import { spaceEvenly } from '../src/math/numbers';
import { evaluateSpline, fitMonotoneSpline } from '../src/math/spline';
import { type ContactSpec, mirrorPose } from '../src/motion';
import { solveMotion } from '../src/solver/solveMotion';

import { createMotion, createStillMotion } from './examples/support';

test('least squares finds the point of a line that is nearest to the origin', () => {
  const solution = solveLeastSquares(
    () =>
      ([x, y]) => [1000 * (x + 2 * y - 5)],
    2,
    20,
  );

  assert.deepEqual(
    solution.map((value) => value.toFixed(2)),
    ['1.00', '2.00'],
  );
});

test('a spline through rising values never falls', () => {
  const spline = fitMonotoneSpline([0, 1, 2, 3], [0, 0.1, 10, 10.1]);
  const samples = spaceEvenly(0, 3, 60).map((position) => evaluateSpline(spline, position));

  assert.deepEqual(
    samples,
    samples.toSorted((left, right) => left - right),
  );
});

test('mirroring exchanges limbs and reverses turns', () => {
  assert.deepEqual(mirrorPose({ pitch: 10, twist: 90, hip: [40, 0] }), {
    pitch: 10,
    twist: -90,
    hip: [0, 40],
  });
});

for (const [contact, expectedSign] of [
  ['barFrontThigh', 1],
  ['barBackThigh', -1],
  ['barKnee', -1],
] as const) {
  test(`${contact} puts the bar on its own side of the thigh`, () => {
    const motion = createStillMotion(
      createBarScene(HIGH_BAR_HEIGHT_M),
      [contact],
      { hip: 60, knee: 90, shoulder: 170 },
      false,
    );
    const { thigh } = new Skeleton(solveMotion(motion).gymnast.frames[0].values).L;

    const bar = thigh.convertToLocal(thigh.origin.clone().setX(0).setY(HIGH_BAR_HEIGHT_M));

    assert.equal(Math.sign(bar.x), expectedSign);
  });
}

const INVALID_CONTACTS: [string, ContactSpec[][], RegExp][] = [
  ['a landing without x', [['foot'], [], ['foot']], /Keyframe #2: .*needs an x/],
  ['an ending in flight', [['foot'], []], /last keyframe each need a supporting contact/],
  ['a grip without a bar', [['grip']], /needs a bar in the scene/],
  ['a missing surface', [[{ type: 'hand', on: 'wall' }]], /"wall", which the scene lacks/],
  ['one z for both hands', [[{ type: 'hand', z: 0.2 }]], /use handL and handR/],
];

for (const [description, contactLists, expectedMessage] of INVALID_CONTACTS) {
  test(`${description} is rejected`, () => {
    const keyframes = contactLists.map((contacts) => ({ duration: 0.2, contacts, pose: STAND }));

    assert.throws(() => solveMotion(createMotion([], keyframes)), expectedMessage);
  });
}
