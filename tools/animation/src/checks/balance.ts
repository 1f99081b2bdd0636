import { Box3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { AXES } from '../body/channels';
import { COLLIDERS, getColliderCentres } from '../body/colliders';
import { getPlantedPoint } from '../contacts/planted';
import { selectFamily } from '../contacts/types';
import { convertToFrames, createRange } from '../math/numbers';
import { createGroundField } from '../scene/solids';
import type { Frame, SolvedFigure } from '../solver/types';

import { isBraced, type SpotPredicate } from './forces';
import { type Measurement, MM_PER_M } from './limits';

const STILL_WINDOW_FRAMES = convertToFrames(0.25);
const STILL_TOLERANCE_M = 0.004;
const TOUCH_TOLERANCE_M = 0.015;

function isStill(frames: Frame[]): boolean {
  return frames.every(({ values }) =>
    AXES.every((_, axis) => Math.abs(values[axis] - frames[0].values[axis]) < STILL_TOLERANCE_M),
  );
}

/** Measures how far a motionless figure's centre of mass is outside the parts on the ground. */
export function* measureBalance(
  { frames, getEnvironment }: SolvedFigure,
  isSpotted: SpotPredicate,
): Generator<Measurement> {
  const ground = createGroundField(getEnvironment(0).solids);
  for (const frameIndex of createRange(0, frames.length - STILL_WINDOW_FRAMES)) {
    const window = frames.slice(frameIndex, frameIndex + STILL_WINDOW_FRAMES);
    if (
      !isStill(window) ||
      window.some((frame, offset) => isBraced(frame) || isSpotted(frameIndex + offset))
    )
      continue;
    const skeleton = new Skeleton(frames[frameIndex].values);
    const touching = getColliderCentres(skeleton).filter(
      (centre, index) =>
        ground(centre, skeleton.boardDeflection) < COLLIDERS[index].radius + TOUCH_TOLERANCE_M,
    );
    const planted = selectFamily(frames[frameIndex].contacts, 'planted').map((contact) =>
      getPlantedPoint(skeleton, contact),
    );
    const base = new Box3().setFromPoints([...touching, ...planted].map((point) => point.setY(0)));
    const value = MM_PER_M * base.distanceToPoint(skeleton.centreOfMass.setY(0));
    yield { check: 'imbalance', value, frameIndex };
  }
}
