/** Regions of the body that rest or roll on a surface. */

import { Vector3 } from 'three';

import type { Skeleton } from '../body/Skeleton';
import { type Collider, COLLIDERS, type Region } from '../body/colliders';
import { computeSum } from '../math/numbers';
import {
  computeNormal,
  createGroundField,
  type DistanceField,
  findTopSolid,
  type Solid,
} from '../scene/solids';

import { type Constraint, CONTACT_WEIGHT_PER_M } from './types';

/** Colliders within this distance of the lowest one share the load, so that it shifts smoothly. */
const LOAD_SHARING_RANGE_M = 0.004;
const ANCHOR_WEIGHT_PER_M = 1 / 0.006;

interface LoadShare {
  collider: Collider;
  weight: number;
}

function listColliders(region: Region): Collider[] {
  return COLLIDERS.filter(({ regions }) => regions.includes(region));
}

function getGap(skeleton: Skeleton, collider: Collider, ground: DistanceField): number {
  return ground(collider.getCentre(skeleton), skeleton.boardDeflection) - collider.radius;
}

function distributeLoad(skeleton: Skeleton, region: Region, ground: DistanceField): LoadShare[] {
  const colliders = listColliders(region);
  const gaps = colliders.map((collider) => getGap(skeleton, collider, ground));
  const maxGap = Math.min(...gaps) + LOAD_SHARING_RANGE_M;
  const weights = gaps.map((gap) => Math.max(0, maxGap - gap) ** 2);
  const totalWeight = computeSum(weights);
  return colliders
    .map((collider, index) => ({ collider, weight: weights[index] / totalWeight }))
    .filter(({ weight }) => weight > 0);
}

export function createRollingConstraint(
  initial: Skeleton,
  region: Region,
  solids: Solid[],
): Constraint {
  const ground = createGroundField(solids);
  const shares = distributeLoad(initial, region, ground);
  return (skeleton, rows) => {
    const gaps = shares.map(({ collider, weight }) => weight * getGap(skeleton, collider, ground));
    rows.push(CONTACT_WEIGHT_PER_M * computeSum(gaps));
  };
}

/** Returns the distance between `region` and the nearest surface. */
export function getRegionGap(skeleton: Skeleton, region: Region, solids: Solid[]): number {
  const ground = createGroundField(solids);
  return Math.min(...listColliders(region).map((collider) => getGap(skeleton, collider, ground)));
}

/** Returns the height of `region` above the top faces under it. */
export function getRegionHeight(skeleton: Skeleton, region: Region, solids: Solid[]): number {
  const heights = listColliders(region).map(({ getCentre, radius }) => {
    const centre = getCentre(skeleton);
    return findTopSolid(solids, centre).getFaceDistance(centre, 0) - radius;
  });
  return Math.min(...heights);
}

function getLoadCentre(skeleton: Skeleton, shares: LoadShare[]): Vector3 {
  return shares.reduce(
    (sum, { collider, weight }) => sum.addScaledVector(collider.getCentre(skeleton), weight),
    new Vector3(),
  );
}

/** Returns the centre of the colliders that bear the load on `region`. */
export function getRegionCentre(skeleton: Skeleton, region: Region, solids: Solid[]): Vector3 {
  return getLoadCentre(skeleton, distributeLoad(skeleton, region, createGroundField(solids)));
}

/** Keeps the part of `region` that bears the load in `placed` at its horizontal position there. */
export function createRegionAnchor(placed: Skeleton, region: Region, solids: Solid[]): Constraint {
  const shares = distributeLoad(placed, region, createGroundField(solids));
  const anchor = getLoadCentre(placed, shares);
  return (skeleton, rows) => {
    const { x, z } = getLoadCentre(skeleton, shares).sub(anchor);
    rows.push(ANCHOR_WEIGHT_PER_M * x, ANCHOR_WEIGHT_PER_M * z);
  };
}

/** Returns how far the material point that touches the surface in `before` has moved in `after`. */
export function computeRollingSlip(before: Skeleton, after: Skeleton, solids: Solid[]): Vector3 {
  const ground = createGroundField(solids);
  const slip = new Vector3();
  for (const { collider, weight } of distributeLoad(before, 'trunk', ground)) {
    const centre = collider.getCentre(before);
    const point = centre.addScaledVector(computeNormal(ground, centre), -collider.radius);
    const { x, y, z } = collider.getBone(before).convertToLocal(point);
    slip.addScaledVector(collider.getBone(after).transformPoint(x, y, z).sub(point), weight);
  }
  return slip;
}
