/** Scenery as signed distance fields, for contacts and collisions. */

import { Vector3 } from 'three';

import type { Skeleton } from '../body/Skeleton';
import { COLLIDERS } from '../body/colliders';
import { findMaximum } from '../math/numbers';

import {
  BAR_RADIUS_M,
  BOARD_HALF_WIDTH_M,
  type Footprint,
  getBoardHeight,
  getBoxFootprint,
  getMatFootprint,
  getSlopeHeight,
  MAT_HEIGHT_M,
  PLATFORM_HALF_WIDTH_M,
  type Scenery,
  type Tyre,
  TYRE_RING_RADIUS_M,
  TYRE_TUBE_RADIUS_M,
} from './scenery';

const GRADIENT_STEP_M = 1e-4;

export type SolidType = Scenery['type'] | 'floor' | 'partner';
export type DistanceField = (point: Vector3, boardDeflection: number) => number;

export interface Solid {
  type: SolidType;
  /** Signed distance to the solid; negative inside. */
  getDistance: DistanceField;
  /** Signed distance to the face that bears hands and feet, extended beyond its edges. */
  getFaceDistance: DistanceField;
  /** Whether the solid has a top face vertically above or below `point`. */
  hasTopAt: (point: Vector3) => boolean;
  topHalfWidth?: number;
}

const FLOOR: Solid = {
  type: 'floor',
  getDistance: ({ y }) => y,
  getFaceDistance: ({ y }) => y,
  hasTopAt: () => true,
};

function computeLength(x: number, y: number, z = 0): number {
  // Math.hypot is several times slower, and this is the solver's innermost call.
  return Math.sqrt(x * x + y * y + z * z);
}

function createPrism(
  type: SolidType,
  getFootprint: (y: number) => Footprint,
  getFaceDistance: DistanceField,
): Solid {
  const top = getFootprint(Infinity);
  return {
    type,
    getDistance: (point, boardDeflection) => {
      const { start, end, halfWidth } = getFootprint(point.y);
      const x = Math.max(start - point.x, point.x - end);
      const y = getFaceDistance(point, boardDeflection);
      const z = Math.abs(point.z) - halfWidth;
      const outside = computeLength(Math.max(x, 0), Math.max(y, 0), Math.max(z, 0));
      return outside + Math.min(Math.max(x, y, z), 0);
    },
    getFaceDistance,
    topHalfWidth: top.halfWidth,
    hasTopAt: ({ x, z }) => x >= top.start && x <= top.end && Math.abs(z) <= top.halfWidth,
  };
}

/** Creates a solid without a top face, which a contact selects with `on`. */
function createObstacle(type: SolidType, getDistance: DistanceField): Solid {
  return { type, getDistance, getFaceDistance: getDistance, hasTopAt: () => false };
}

function getTyreDistance(tyre: Tyre, { x, y, z }: Vector3): number {
  const centreY = tyre.height - TYRE_RING_RADIUS_M - TYRE_TUBE_RADIUS_M;
  const ringDistance = computeLength(y - centreY, z) - TYRE_RING_RADIUS_M;
  return computeLength(ringDistance, x - tyre.x) - TYRE_TUBE_RADIUS_M;
}

export function createSolid(item: Scenery): Solid {
  switch (item.type) {
    case 'mat': {
      const footprint = getMatFootprint(item);
      const height = item.height ?? MAT_HEIGHT_M;
      return createPrism(
        'mat',
        () => footprint,
        ({ y }) => y - height,
      );
    }
    case 'slope': {
      const footprint = getMatFootprint(item);
      const cosine = Math.cos(Math.atan2(item.endHeight - item.startHeight, item.end - item.start));
      return createPrism(
        'slope',
        () => footprint,
        ({ x, y }) => (y - getSlopeHeight(item, x)) * cosine,
      );
    }
    case 'platform': {
      const footprint = { start: item.start, end: item.end, halfWidth: PLATFORM_HALF_WIDTH_M };
      return createPrism(
        'platform',
        () => footprint,
        ({ y }) => y - item.height,
      );
    }
    case 'board': {
      const footprint = { start: item.start, end: item.end, halfWidth: BOARD_HALF_WIDTH_M };
      return createPrism(
        'board',
        () => footprint,
        ({ x, y }, deflection) => y - getBoardHeight(item, x, deflection),
      );
    }
    case 'box':
      return createPrism(
        'box',
        (y) => getBoxFootprint(item, y),
        ({ y }) => y - item.height,
      );
    case 'wall':
      return createObstacle('wall', ({ x }) => (item.x > 0 ? item.x - x : x - item.x));
    case 'tyre':
      return createObstacle('tyre', (point) => getTyreDistance(item, point));
    case 'bar':
      return createObstacle('bar', ({ x, y }) => computeLength(x, y - item.height) - BAR_RADIUS_M);
  }
}

export function createSolids(scene: Scenery[]): Solid[] {
  return [FLOOR, ...scene.map(createSolid)];
}

/** Creates a solid from the trunk and head of a motionless partner. */
export function createPartnerSolid(skeleton: Skeleton): Solid {
  const spheres = COLLIDERS.filter(({ regions }) => regions.includes('trunk')).map(
    ({ getCentre, radius }) => ({ centre: getCentre(skeleton), radius }),
  );
  return createObstacle('partner', (point) =>
    spheres.reduce(
      (nearest, { centre, radius }) => Math.min(nearest, centre.distanceTo(point) - radius),
      Infinity,
    ),
  );
}

export function computeNormal(getDistance: DistanceField, point: Vector3): Vector3 {
  const differences = [0, 1, 2].map((axis) => {
    const shifted = point.clone().setComponent(axis, point.getComponent(axis) + GRADIENT_STEP_M);
    return getDistance(shifted, 0) - getDistance(point, 0);
  });
  return new Vector3().fromArray(differences).normalize();
}

/** Returns the solid with the highest top face at the x and z of `point`. */
export function findTopSolid(solids: Solid[], point: Vector3): Solid {
  const candidates = solids.filter((solid) => solid.hasTopAt(point));
  const floorPoint = point.clone().setY(0);
  return findMaximum(candidates, (solid) => -solid.getFaceDistance(floorPoint, 0));
}

/** Returns the distance field of everything that a body can rest on, which excludes the bar. */
export function createGroundField(solids: Solid[]): DistanceField {
  const ground = solids.filter((solid) => solid.type !== 'bar');
  return (point, deflection) =>
    ground.reduce(
      (nearest, solid) => Math.min(nearest, solid.getDistance(point, deflection)),
      Infinity,
    );
}
