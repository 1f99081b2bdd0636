import type { Vector3 } from 'three';

import type { Skeleton } from '../body/Skeleton';
import {
  type Collider,
  COLLIDERS,
  getColliderCentres,
  TISSUE_COMPRESSION_M,
} from '../body/colliders';
import type { Solid } from '../scene/solids';

import { COLLISION_WEIGHT_PER_M, type Constraint } from './types';

/** The solver ignores overlaps up to these depths. */
const SCENERY_TOLERANCE_M = 0.001;
const SELF_TOLERANCE_M = 0.012;
const SELF_COLLISION_WEIGHT_PER_M = 1 / 0.005;

export interface Overlap {
  /** The two things that overlap. */
  names: [string, string];
  /** Returns the depth of the overlap in metres for the current pose of `skeleton`. */
  getDepth: (skeleton: Skeleton) => number;
}

const SELF_COLLISION_PAIRS = COLLIDERS.flatMap((first, firstIndex) =>
  COLLIDERS.slice(0, firstIndex).flatMap((second, secondIndex) =>
    first.group && second.group && first.group !== second.group
      ? [{ firstIndex, secondIndex, reach: first.lateralRadius + second.lateralRadius }]
      : [],
  ),
);

function getSceneryDepth(
  collider: Collider,
  centre: Vector3,
  solid: Solid,
  boardDeflection: number,
): number {
  const compression = solid.type === 'bar' && collider.isSoft ? TISSUE_COMPRESSION_M : 0;
  return collider.radius - compression - solid.getDistance(centre, boardDeflection);
}

export function findSceneryOverlaps(
  centres: Vector3[],
  solids: Solid[],
  boardDeflection: number,
): Overlap[] {
  const overlaps: Overlap[] = [];
  for (const solid of solids) {
    COLLIDERS.forEach((collider, index) => {
      if (getSceneryDepth(collider, centres[index], solid, boardDeflection) <= SCENERY_TOLERANCE_M)
        return;
      overlaps.push(createSceneryOverlap(collider, solid));
    });
  }
  return overlaps;
}

function createSceneryOverlap(collider: Collider, solid: Solid): Overlap {
  return {
    names: [collider.name, solid.type],
    getDepth: (skeleton) =>
      getSceneryDepth(collider, collider.getCentre(skeleton), solid, skeleton.boardDeflection),
  };
}

export function findSelfOverlaps(centres: Vector3[]): Overlap[] {
  const pairs = SELF_COLLISION_PAIRS.filter(({ firstIndex, secondIndex, reach }) => {
    const minDistance = reach - SELF_TOLERANCE_M;
    return centres[firstIndex].distanceToSquared(centres[secondIndex]) < minDistance * minDistance;
  });
  return pairs.map(({ firstIndex, secondIndex, reach }) => {
    const first = COLLIDERS[firstIndex];
    const second = COLLIDERS[secondIndex];
    return {
      names: [first.name, second.name],
      getDepth: (skeleton) =>
        reach - first.getCentre(skeleton).distanceTo(second.getCentre(skeleton)),
    };
  });
}

function createSeparation({ getDepth }: Overlap, tolerance: number, weight: number): Constraint {
  return (skeleton, rows) => rows.push(weight * (getDepth(skeleton) - tolerance));
}

/** Returns one constraint for each overlap in the current pose of `skeleton`. */
export function createCollisionConstraints(skeleton: Skeleton, solids: Solid[]): Constraint[] {
  const centres = getColliderCentres(skeleton);
  return [
    ...findSceneryOverlaps(centres, solids, skeleton.boardDeflection).map((overlap) =>
      createSeparation(overlap, SCENERY_TOLERANCE_M, COLLISION_WEIGHT_PER_M),
    ),
    ...findSelfOverlaps(centres).map((overlap) =>
      createSeparation(overlap, SELF_TOLERANCE_M, SELF_COLLISION_WEIGHT_PER_M),
    ),
  ];
}
