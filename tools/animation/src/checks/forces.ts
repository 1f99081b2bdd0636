/** Checks that the supports can supply the forces and torques that the movement implies. */

import { Vector3 } from 'three';

import { computeSpins } from '../body/momentum';
import { isInFamily, isSupportedOnlyBy, selectSupports } from '../contacts/types';
import {
  computeMean,
  convertToFrames,
  createRange,
  FRAME_RATE_HZ,
  GRAVITY_M_PER_S2,
} from '../math/numbers';
import { isJump } from '../solver/corrections';
import type { Frame, SolvedFigure } from '../solver/types';

import type { Measurement } from './limits';

const FORCE_STRIDE_FRAMES = 3;
const TORQUE_WINDOW_FRAMES = convertToFrames(0.4);

/** Whether a spotter holds the figure in a frame, and so supplies unknown forces. */
export type SpotPredicate = (frameIndex: number) => boolean;

export function createSpotPredicate(partners: SolvedFigure[]): SpotPredicate {
  return (frameIndex) =>
    partners.some(({ frames }) => frames[frameIndex]?.contacts.some(({ type }) => type === 'spot'));
}

/** Whether the bar or a wall can push or pull the figure horizontally. */
export function isBraced({ contacts }: Frame): boolean {
  return contacts.some((contact) => contact.solid?.type === 'wall' || isInFamily(contact, 'bar'));
}

function getCentreOfMass({ values }: Frame): Vector3 {
  return new Vector3().fromArray(values);
}

/** Returns the force on the figure other than gravity, in body weights. */
function computeSupportForce(frames: Frame[], frameIndex: number, stride: number): Vector3 {
  const force = getCentreOfMass(frames[frameIndex - stride])
    .add(getCentreOfMass(frames[frameIndex + stride]))
    .addScaledVector(getCentreOfMass(frames[frameIndex]), -2)
    .multiplyScalar((FRAME_RATE_HZ / stride) ** 2 / GRAVITY_M_PER_S2);
  return force.setY(force.y + 1);
}

export function* measureSupportForces(
  { frames }: SolvedFigure,
  isSpotted: SpotPredicate,
): Generator<Measurement> {
  for (const frameIndex of createRange(FORCE_STRIDE_FRAMES, frames.length - FORCE_STRIDE_FRAMES)) {
    const force = computeSupportForce(frames, frameIndex, FORCE_STRIDE_FRAMES);
    yield { check: 'peakForce', value: force.length(), frameIndex };
    if (isBraced(frames[frameIndex]) || isSpotted(frameIndex)) continue;
    yield { check: 'tension', value: -force.y, frameIndex };
    const excess = Math.hypot(force.x, force.z) - Math.max(0, force.y);
    const axis = Math.abs(force.x) > Math.abs(force.z) ? 'x' : 'z';
    const detail = `v${axis} ${force[axis] > 0 ? 'rises' : 'falls'}`;
    yield { check: 'friction', value: excess, frameIndex, detail };
  }
}

/** Compares the change of angular momentum about the bar with the torque of gravity. */
export function* measureSwingTorque(
  { frames, getEnvironment }: SolvedFigure,
  isSpotted: SpotPredicate,
): Generator<Measurement> {
  const { barHeight } = getEnvironment(0);
  if (barHeight === undefined) return;
  const offsets = frames.map((frame) => getCentreOfMass(frame).sub(new Vector3(0, barHeight, 0)));
  const momenta = computeSpins(frames.map(({ values }) => values)).map(
    ({ momentum }, index) =>
      momentum - FRAME_RATE_HZ * offsets[index].clone().cross(offsets[index + 1]).z,
  );
  const isSwinging = frames.map(
    ({ contacts }, index) => isSupportedOnlyBy(contacts, 'bar') && !isSpotted(index),
  );
  for (const start of createRange(0, momenta.length - TORQUE_WINDOW_FRAMES)) {
    const end = start + TORQUE_WINDOW_FRAMES;
    if (isSwinging.slice(start, end + 2).includes(false)) continue;
    const torque = ((momenta[end] - momenta[start]) * FRAME_RATE_HZ) / TORQUE_WINDOW_FRAMES;
    const leverArm = computeMean(offsets.slice(start + 1, end + 1).map(({ x }) => x));
    const excess = torque / GRAVITY_M_PER_S2 - leverArm;
    yield {
      check: 'swingTorque',
      value: Math.abs(excess),
      frameIndex: start + TORQUE_WINDOW_FRAMES / 2,
      detail: `unexplained ${excess > 0 ? 'forward' : 'backward'} acceleration`,
    };
  }
}

export function* measureFlights({ frames, flights }: SolvedFigure): Generator<Measurement> {
  for (const [frameIndex, { contacts }] of frames.entries()) {
    if (selectSupports(contacts).length > 0) continue;
    const value = GRAVITY_M_PER_S2 * computeSupportForce(frames, frameIndex, 1).length();
    yield { check: 'flightGravity', value, frameIndex };
  }
  for (const { start, end } of flights.filter(isJump)) {
    const spins = computeSpins(frames.slice(start + 1, end).map(({ values }) => values));
    const momenta = spins.map(({ momentum }) => momentum);
    const value = Math.max(...momenta) - Math.min(...momenta);
    yield { check: 'angularMomentumDrift', value, frameIndex: start };
  }
}
