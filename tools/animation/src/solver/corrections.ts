/** Passes over the frames of a figure that make interpolated movement physically plausible. */

import { Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { AXES, AXIAL_INDEX } from '../body/channels';
import { computeSpins } from '../body/momentum';
import { computeRollingSlip } from '../contacts/rolling';
import { isSupportedOnlyBy } from '../contacts/types';
import {
  clamp,
  computeSum,
  convertToFrames,
  degToRad,
  FRAME_RATE_HZ,
  radToDeg,
} from '../math/numbers';
import type { Solid } from '../scene/solids';

import { translateRoot } from './placement';
import type { Flight, Frame } from './types';

const SMOOTHING_KERNEL = [1 / 16, 4 / 16, 6 / 16, 4 / 16, 1 / 16];
const KERNEL_RADIUS = (SMOOTHING_KERNEL.length - 1) / 2;
const MAX_STRIDE_FLIGHT_SEC = 0.15;

export function smoothFrames(frames: Frame[]): Frame[] {
  return frames.map((frame, frameIndex) => {
    const window = SMOOTHING_KERNEL.map(
      (_, tap) => frames[clamp(frameIndex + tap - KERNEL_RADIUS, 0, frames.length - 1)].values,
    );
    const values = frame.values.map((value, channel) => {
      const isOnParabola = channel < AXES.length && frame.rootMode === 'ballistic';
      if (isOnParabola || channel === AXIAL_INDEX.boardDeflection) return value;
      return SMOOTHING_KERNEL.reduce((sum, weight, tap) => sum + weight * window[tap][channel], 0);
    });
    return { ...frame, values };
  });
}

/** Moves the inner `frames` so that the slip that remains is spread evenly over them. */
function distributeSlip(frames: Frame[], solids: Solid[]): void {
  const skeletons = frames.map(({ values }) => new Skeleton(values));
  const slips = skeletons
    .slice(1)
    .map((after, index) => computeRollingSlip(skeletons[index], after, solids).setY(0));
  const meanSlip = slips
    .reduce((sum, slip) => sum.add(slip), new Vector3())
    .divideScalar(slips.length);
  const correction = new Vector3();
  for (const [index, slip] of slips.entries()) {
    const frame = frames[index + 1];
    frame.values = translateRoot(frame.values, correction.add(meanSlip).sub(slip));
  }
}

/** Corrects each run of frames in which only a rolling contact supports the figure. */
export function removeRollingSlip(frames: Frame[], solids: Solid[]): void {
  let start = 0;
  for (let end = 1; end < frames.length; end++) {
    const { contacts, rootMode } = frames[end];
    const isRolling = rootMode !== 'ballistic' && isSupportedOnlyBy(contacts, 'rolling');
    if (isRolling && end < frames.length - 1) continue;
    if (end - start > 1) distributeSlip(frames.slice(start, end + 1), solids);
    start = end;
  }
}

/** Whether `flight` is longer than the flight phase of a running stride. */
export function isJump({ start, end }: Flight): boolean {
  return end - start > convertToFrames(MAX_STRIDE_FLIGHT_SEC);
}

/**
 * Redistributes pitch over `flight` so that angular momentum is constant. Both ends stay as they
 * are.
 */
export function conserveAngularMomentum(frames: Frame[], { start, end }: Flight): void {
  const poses = frames.slice(start, end + 1).map(({ values }) => values);
  const spins = computeSpins(poses);
  const totalRotation = computeSum(spins.map(({ momentum, inertia }) => momentum / inertia));
  const targetMomentum = totalRotation / computeSum(spins.map(({ inertia }) => 1 / inertia));
  let correctionDeg = 0;
  for (const [index, { momentum, inertia }] of spins.entries()) {
    const values = poses[index + 1];
    correctionDeg += radToDeg((targetMomentum - momentum) / inertia / FRAME_RATE_HZ);
    values[AXIAL_INDEX.pitch] += correctionDeg * Math.cos(degToRad(values[AXIAL_INDEX.yaw]));
  }
}
