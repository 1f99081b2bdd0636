/** Hands, feet, knees and elbows that are fixed on a surface. */

import { Vector3 } from 'three';

import type { Skeleton } from '../body/Skeleton';
import { AXES } from '../body/channels';
import { BALL_SPHERE, HEEL_SPHERE, type LimbSphere } from '../body/colliders';
import { clamp, degToRad, radToDeg } from '../math/numbers';
import { computeNormal, findTopSolid, type Solid } from '../scene/solids';

import { type Constraint, type Contact, CONTACT_WEIGHT_PER_M, type ContactType } from './types';

const FOOT_PITCH_WEIGHT_PER_RAD = 150;
const FOOT_ROLL_WEIGHT_PER_RAD = 10;
const PALM_WEIGHT_PER_RAD = 25;
const HEADING_WEIGHT_PER_RAD = 25;
/** A hand that the pose puts up to this far beside a narrow top, such as a box, lands on it. */
const HAND_SNAP_DISTANCE_M = 0.12;
const EDGE_MARGIN_M = 0.035;

const SPHERES: Record<ContactType<'planted'>, LimbSphere> = {
  foot: BALL_SPHERE,
  ball: BALL_SPHERE,
  heel: HEEL_SPHERE,
  hand: { bone: 'palm', x: 0, y: -0.07, radius: 0.019 },
  knee: { bone: 'shin', x: 0, y: 0, radius: 0.047 },
  elbow: { bone: 'forearm', x: 0, y: 0, radius: 0.033 },
};

type PlantedContact = Contact<'planted'>;

export function getPlantedPoint(skeleton: Skeleton, { type, side }: PlantedContact): Vector3 {
  const { bone, x, y } = SPHERES[type];
  return skeleton[side][bone].transformPoint(x, y);
}

/** Returns `point` with the coordinates that `contact` fixes. */
export function applyAnchor(point: Vector3, { x, y, z }: Contact): Vector3 {
  return new Vector3(x ?? point.x, y ?? point.y, z ?? point.z);
}

export function selectSolid(skeleton: Skeleton, contact: PlantedContact, solids: Solid[]): Solid {
  if (contact.solid) return contact.solid;
  const point = applyAnchor(getPlantedPoint(skeleton, contact), contact);
  if (contact.type === 'hand' && contact.z === undefined) {
    point.z -= clamp(point.z, -HAND_SNAP_DISTANCE_M, HAND_SNAP_DISTANCE_M);
  }
  if (!contact.on) return findTopSolid(solids, point);
  const candidates = solids.filter(({ type }) => type === contact.on);
  if (candidates.length === 0) {
    throw new Error(`Contact "${contact.type}" is on "${contact.on}", which the scene lacks`);
  }
  return candidates.find((solid) => solid.hasTopAt(point)) ?? candidates[0];
}

/** Returns the translation that would bring the contact point to its anchor on the surface. */
export function getPlantedError(
  skeleton: Skeleton,
  contact: PlantedContact,
  solids: Solid[],
): Vector3 {
  const { getFaceDistance } = selectSolid(skeleton, contact, solids);
  const point = getPlantedPoint(skeleton, contact);
  const anchor = applyAnchor(point, contact);
  const gap = getFaceDistance(anchor, skeleton.boardDeflection) - SPHERES[contact.type].radius;
  return anchor.addScaledVector(computeNormal(getFaceDistance, anchor), -gap).sub(point);
}

/** Returns the heading of a flat hand or foot in radians. */
function getHeading(skeleton: Skeleton, { type, side }: PlantedContact): number {
  const { palm, foot } = skeleton[side];
  return type === 'hand'
    ? Math.atan2(-palm.yAxis.z, -palm.yAxis.x)
    : Math.atan2(foot.xAxis.z, foot.xAxis.x);
}

export function createPlantedConstraint(
  initial: Skeleton,
  contact: PlantedContact,
  solids: Solid[],
): Constraint {
  const { type, side, heading } = contact;
  const { getFaceDistance, topHalfWidth = Infinity } = selectSolid(initial, contact, solids);
  const maxZ = topHalfWidth - EDGE_MARGIN_M;
  const normal = computeNormal(
    getFaceDistance,
    applyAnchor(getPlantedPoint(initial, contact), contact),
  );
  return (skeleton, rows) => {
    const point = getPlantedPoint(skeleton, contact);
    const gap = getFaceDistance(point, skeleton.boardDeflection) - SPHERES[type].radius;
    rows.push(CONTACT_WEIGHT_PER_M * gap);
    for (const axis of AXES) {
      const anchor = contact[axis];
      if (anchor !== undefined) rows.push(CONTACT_WEIGHT_PER_M * (point[axis] - anchor));
    }
    if (contact.z === undefined)
      rows.push(CONTACT_WEIGHT_PER_M * Math.max(0, Math.abs(point.z) - maxZ));
    const { palm, foot } = skeleton[side];
    if (type === 'foot') {
      rows.push(FOOT_PITCH_WEIGHT_PER_RAD * foot.xAxis.dot(normal));
      rows.push(FOOT_ROLL_WEIGHT_PER_RAD * foot.zAxis.dot(normal));
    }
    if (type === 'hand') {
      for (const axis of AXES) rows.push(PALM_WEIGHT_PER_RAD * (palm.xAxis[axis] - normal[axis]));
    }
    if (heading !== undefined) {
      const error = getHeading(skeleton, contact) - degToRad(heading);
      rows.push(HEADING_WEIGHT_PER_RAD * Math.atan2(Math.sin(error), Math.cos(error)));
    }
  };
}

/**
 * Fixes the coordinates that `contact` left to the pose at their values in the solved `skeleton`.
 */
export function capturePlantedAnchor(skeleton: Skeleton, contact: PlantedContact): Contact {
  const { x, y, z } = applyAnchor(getPlantedPoint(skeleton, contact), contact);
  if (contact.solid?.type === 'wall' || contact.y !== undefined) return { ...contact, y, z };
  if (contact.type !== 'hand' && contact.type !== 'foot') return { ...contact, x, z };
  return { ...contact, x, z, heading: contact.heading ?? radToDeg(getHeading(skeleton, contact)) };
}
