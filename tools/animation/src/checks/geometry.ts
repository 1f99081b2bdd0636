/** Checks of contacts and overlaps. */

import { Line3, Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { SIDES } from '../body/channels';
import { BALL_SPHERE, COLLIDERS, getColliderCentres } from '../body/colliders';
import { getBarError, getBarHeight } from '../contacts/bar';
import { findSceneryOverlaps, findSelfOverlaps } from '../contacts/collisions';
import { measureHold } from '../contacts/hold';
import { getPlantedError } from '../contacts/planted';
import { computeRollingSlip, getRegionGap } from '../contacts/rolling';
import { type Contact, type Environment, selectFamily } from '../contacts/types';
import { computeSum, FRAME_RATE_HZ } from '../math/numbers';
import type { SolvedFigure } from '../solver/types';

import { type Measurement, MM_PER_M } from './limits';

/** A bone that changes sides of the bar further away than this has passed around it. */
const MAX_CROSSING_DISTANCE_M = 0.15;

type FrameMeasurement = Omit<Measurement, 'frameIndex'>;

function* measureContacts(
  skeleton: Skeleton,
  contacts: Contact[],
  environment: Environment,
): Generator<FrameMeasurement> {
  for (const contact of selectFamily(contacts, 'planted')) {
    const error = getPlantedError(skeleton, contact, environment.solids);
    yield { check: 'slip', value: MM_PER_M * error.length(), detail: contact.type + contact.side };
  }
  for (const contact of selectFamily(contacts, 'bar')) {
    const error = getBarError(skeleton, contact, getBarHeight(environment));
    const check = contact.type === 'grip' ? 'slip' : 'contactGap';
    yield { check, value: MM_PER_M * error.length(), detail: contact.type };
  }
  for (const { type } of selectFamily(contacts, 'rolling')) {
    const gap = getRegionGap(skeleton, type, environment.solids);
    yield { check: 'contactGap', value: MM_PER_M * gap, detail: type };
  }
  for (const contact of selectFamily(contacts, 'hold')) {
    const { error } = measureHold(skeleton, contact, environment);
    yield {
      check: 'contactGap',
      value: MM_PER_M * error.length(),
      detail: contact.type + contact.side,
    };
  }
}

function* measureOverlaps(
  skeleton: Skeleton,
  { solids }: Environment,
): Generator<FrameMeasurement> {
  const centres = getColliderCentres(skeleton);
  const overlapsByCheck = [
    ['penetration', findSceneryOverlaps(centres, solids, skeleton.boardDeflection)],
    ['selfPenetration', findSelfOverlaps(centres)],
  ] as const;
  for (const [check, overlaps] of overlapsByCheck) {
    for (const { names, getDepth } of overlaps) {
      yield { check, value: MM_PER_M * getDepth(skeleton), detail: names.join(' in ') };
    }
  }
}

function* measurePartnerOverlaps(
  partner: Skeleton,
  gymnast: Skeleton,
): Generator<FrameMeasurement> {
  const gymnastCentres = getColliderCentres(gymnast);
  // The fingertip collider ignores finger curl, so it would report every grasp.
  for (const own of COLLIDERS.filter(({ name }) => !name.startsWith('palm'))) {
    const centre = own.getCentre(partner);
    const depths = COLLIDERS.map(
      (other, index) =>
        own.lateralRadius + other.lateralRadius - centre.distanceTo(gymnastCentres[index]),
    );
    const depth = Math.max(...depths);
    if (depth <= 0) continue;
    const detail = `${own.name} in the gymnast's ${COLLIDERS[depths.indexOf(depth)].name}`;
    yield { check: 'selfPenetration', value: MM_PER_M * depth, detail };
  }
}

/** Returns, by bone name, the offset in the xy plane from the bar to the bone's nearest point. */
function getBarOffsets(skeleton: Skeleton, barHeight: number): [string, Vector3][] {
  const segments: [string, Vector3, Vector3][] = [
    ['lower trunk', skeleton.pelvis.origin, skeleton.chest.origin],
    ['upper trunk', skeleton.chest.origin, skeleton.head.origin],
  ];
  for (const side of SIDES) {
    const { thigh, shin, foot, upperArm, forearm } = skeleton[side];
    segments.push(
      [`thigh${side}`, thigh.origin, shin.origin],
      [`shin${side}`, shin.origin, foot.origin],
      [`foot${side}`, foot.origin, foot.transformPoint(BALL_SPHERE.x, BALL_SPHERE.y)],
      [`upperArm${side}`, upperArm.origin, forearm.origin],
    );
  }
  const bar = new Vector3(0, barHeight, 0);
  return segments.map(([name, start, end]) => {
    const line = new Line3(start.clone().setZ(0), end.clone().setZ(0));
    return [name, line.closestPointToPoint(bar, true, new Vector3()).sub(bar)];
  });
}

function* measureBarCrossings(
  before: Skeleton,
  after: Skeleton,
  barHeight: number,
): Generator<FrameMeasurement> {
  const earlierOffsets = getBarOffsets(before, barHeight);
  for (const [index, [name, offset]] of getBarOffsets(after, barHeight).entries()) {
    const [, earlierOffset] = earlierOffsets[index];
    const hasChangedSides = offset.angleTo(earlierOffset) > 0.75 * Math.PI;
    if (hasChangedSides && offset.length() < MAX_CROSSING_DISTANCE_M) {
      yield { check: 'barCrossing', value: 1, detail: name };
    }
  }
}

function measureRollingSlip(
  { frames, getEnvironment }: SolvedFigure,
  skeletons: Skeleton[],
): Measurement[] {
  const { solids } = getEnvironment(0);
  const isRolling = frames.map(({ contacts }) => selectFamily(contacts, 'rolling').length > 0);
  const slips = skeletons.map((skeleton, index) =>
    isRolling[index] && isRolling[index + 1]
      ? computeRollingSlip(skeleton, skeletons[index + 1], solids)
          .setY(0)
          .length()
      : 0,
  );
  return slips.map((_, start) => {
    const window = slips.slice(start, start + FRAME_RATE_HZ);
    const frameIndex = start + window.indexOf(Math.max(...window));
    return { check: 'rollingSlip', value: MM_PER_M * computeSum(window), frameIndex };
  });
}

export function measureGeometry(figure: SolvedFigure): Measurement[] {
  const skeletons = figure.frames.map(({ values }) => new Skeleton(values));
  const frameMeasurements = skeletons.flatMap((skeleton, frameIndex) => {
    const environment = figure.getEnvironment(frameIndex);
    const { gymnast, barHeight } = environment;
    const previous = skeletons[Math.max(0, frameIndex - 1)];
    return [
      ...measureContacts(skeleton, figure.frames[frameIndex].contacts, environment),
      ...measureOverlaps(skeleton, environment),
      ...(gymnast ? measurePartnerOverlaps(skeleton, gymnast) : []),
      ...(barHeight ? measureBarCrossings(previous, skeleton, barHeight) : []),
    ].map((measurement) => ({ ...measurement, frameIndex }));
  });
  return [...frameMeasurements, ...measureRollingSlip(figure, skeletons)];
}
