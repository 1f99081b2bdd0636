import { Vector3 } from 'three';

import { AXES, CHANNELS, LIMB_INDEX, type LimbChannel } from '../body/channels';
import { findSustainedContacts } from '../contacts/continuity';
import { type Contact, isSupportedOnlyBy, selectSupports } from '../contacts/types';
import { createRange, FRAME_RATE_HZ, GRAVITY_M_PER_S2 } from '../math/numbers';
import { evaluateSpline, fitMonotoneSpline, type Spline } from '../math/spline';

import { setRoot } from './placement';
import type { Flight, Frame, SolvedFigure, SolvedKeyframe } from './types';

const GRAVITY_M_PER_FRAME2 = new Vector3(0, -GRAVITY_M_PER_S2 / FRAME_RATE_HZ ** 2, 0);

interface Knot extends SolvedKeyframe {
  /** The contacts that hold until the next keyframe. */
  sustained: Contact[];
  /** In metres per frame. Only the keyframes of a flight have one. */
  velocity?: Vector3;
}

/** Puts `knots` on the parabola from the first to the last of them. */
function applyParabola(knots: Knot[]): void {
  const takeoff = knots[0];
  const landing = knots[knots.length - 1];
  const frameCount = landing.frameIndex - takeoff.frameIndex;
  const start = new Vector3().fromArray(takeoff.values);
  const velocity = new Vector3()
    .fromArray(landing.values)
    .sub(start)
    .divideScalar(frameCount)
    .addScaledVector(GRAVITY_M_PER_FRAME2, -frameCount / 2);
  for (const knot of knots) {
    const elapsed = knot.frameIndex - takeoff.frameIndex;
    const position = start
      .clone()
      .addScaledVector(velocity, elapsed)
      .addScaledVector(GRAVITY_M_PER_FRAME2, elapsed ** 2 / 2);
    knot.values = setRoot(knot.values, position);
    knot.velocity = velocity.clone().addScaledVector(GRAVITY_M_PER_FRAME2, elapsed);
  }
}

function applyFlights(knots: Knot[]): Flight[] {
  const supported = knots.filter(({ contacts }) => selectSupports(contacts).length > 0);
  return supported.slice(0, -1).flatMap((takeoff, index) => {
    if (selectSupports(takeoff.sustained).length > 0) return [];
    const landing = supported[index + 1];
    applyParabola(knots.slice(knots.indexOf(takeoff), knots.indexOf(landing) + 1));
    return [{ start: takeoff.frameIndex, end: landing.frameIndex }];
  });
}

/**
 * Gives paired limbs one slope at both ends of a symmetric interval, so that they stay together.
 */
function shareSymmetricSlopes(knots: Knot[], splines: Spline[]): void {
  for (const name of Object.keys(LIMB_INDEX.L) as LimbChannel[]) {
    const left = LIMB_INDEX.L[name];
    const right = LIMB_INDEX.R[name];
    const isSymmetric = knots.map(
      ({ authoredValues }) => authoredValues[left] === authoredValues[right],
    );
    for (const index of knots.keys()) {
      if (!isSymmetric[index] || !(isSymmetric[index - 1] || isSymmetric[index + 1])) continue;
      const meanSlope = (splines[left].slopes[index] + splines[right].slopes[index]) / 2;
      splines[left].slopes[index] = meanSlope;
      splines[right].slopes[index] = meanSlope;
    }
  }
}

function fitChannelSpline(knots: Knot[], channelIndex: number): Spline {
  const frameIndices = knots.map(({ frameIndex }) => frameIndex);
  const values = knots.map((knot) => knot.values[channelIndex]);
  const slopes = knots.map(({ velocity }) =>
    channelIndex < AXES.length ? velocity?.getComponent(channelIndex) : undefined,
  );
  // A clip may open in mid-run, so it starts at the speed of its first interval.
  if (knots.length > 1) slopes[0] ??= (values[1] - values[0]) / frameIndices[1];
  return fitMonotoneSpline(frameIndices, values, slopes);
}

function getSupportedRootMode(start: Knot, end: Knot | undefined): Frame['rootMode'] {
  const adjoinsFlight = start.velocity !== undefined || end?.velocity !== undefined;
  return isSupportedOnlyBy(start.sustained, 'bar') && !adjoinsFlight ? 'pose' : 'spline';
}

/** Interpolates every frame. The frames do not meet their contacts exactly yet. */
export function interpolateKeyframes(
  keyframes: SolvedKeyframe[],
): Omit<SolvedFigure, 'getEnvironment'> {
  const knots = keyframes.map((keyframe, index): Knot => ({
    ...keyframe,
    sustained: findSustainedContacts(keyframe.contacts, keyframes[index + 1]?.contacts ?? []),
  }));
  const flights = applyFlights(knots);
  const splines = CHANNELS.map(({ index }) => fitChannelSpline(knots, index));
  shareSymmetricSlopes(knots, splines);

  const frames = knots.flatMap((knot, index) => {
    const next = knots.at(index + 1);
    const supportedRootMode = getSupportedRootMode(knot, next);
    const frameIndices = createRange(knot.frameIndex, next?.frameIndex ?? knot.frameIndex + 1);
    return frameIndices.map((frameIndex): Frame => {
      const isBallistic = flights.some(
        ({ start, end }) => start <= frameIndex && frameIndex <= end,
      );
      return {
        values: splines.map((spline) => evaluateSpline(spline, frameIndex)),
        contacts: frameIndex === knot.frameIndex ? knot.contacts : knot.sustained,
        rootMode: isBallistic ? 'ballistic' : supportedRootMode,
      };
    });
  });
  return { keyframes: knots, flights, frames };
}
