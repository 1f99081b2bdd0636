/**
 * Each bar contact names the point beside the body through which the bar's axis must pass. Unlike
 * a distance to the bar, that has one minimum, so the bar cannot settle on the wrong side of a limb.
 */

import { Vector3 } from 'three';

import type { Bone } from '../body/Bone';
import type { Skeleton } from '../body/Skeleton';
import { AXIAL_INDEX, LIMB_INDEX, type Side } from '../body/channels';
import { TISSUE_COMPRESSION_M } from '../body/colliders';
import { LENGTHS_M, type Profile, PROFILES } from '../body/profiles';
import { clamp, degToRad } from '../math/numbers';
import { BAR_RADIUS_M } from '../scene/scenery';

import {
  COLLISION_WEIGHT_PER_M,
  type Constraint,
  type Contact,
  CONTACT_WEIGHT_PER_M,
  type Environment,
} from './types';

const FRONT = 1;
const BACK = -1;
/** Straight arms hold the bar about this far below the hip joints. */
const HIP_RANGE_M = 0.13;
/** Distance from a bone's axis to the axis of a bar that lies in the fold of the joint. */
const HIP_FOLD_RADIUS_M = 0.085;
const KNEE_FOLD_RADIUS_M = 0.058;
const MAX_FOLD_DEG = 135;
/** The share of spine flexion that occurs low enough to close the hip fold. */
const LUMBAR_FOLD_FRACTION = 0.1;

type BarContact = Contact<'bar'>;

/** A line along the front or back of a limb, on which the bar may slide within `range`. */
interface Track {
  bone: Bone;
  profile: Profile;
  direction: typeof FRONT | typeof BACK;
  range: [min: number, max: number];
}

function getTrackPoint({ bone, profile, direction, range }: Track, barHeight: number): Vector3 {
  const { origin, xAxis, yAxis } = bone;
  const projection = origin.x * yAxis.x + (origin.y - barHeight) * yAxis.y;
  const along = clamp(projection / (yAxis.x ** 2 + yAxis.y ** 2), ...range);
  const { halfDepth, offset } = profile.getSection(along);
  // The common normal of the bone and the bar, on the side of the limb that `direction` names.
  const normal = new Vector3(yAxis.y, -yAxis.x, 0).normalize();
  const sign = direction * Math.sign(normal.dot(xAxis));
  const clearance = halfDepth + BAR_RADIUS_M - TISSUE_COMPRESSION_M;
  return bone.transformPoint(offset, -along).addScaledVector(normal, sign * clearance);
}

/** Returns the distance from a joint at which the bar touches both of its bones. */
function getFoldDistance(foldRadius: number, flexionDeg: number): number {
  return foldRadius * Math.tan(degToRad(clamp(flexionDeg, 0, MAX_FOLD_DEG)) / 2);
}

function getHipTrack({ values, pelvis }: Skeleton, along: number | undefined): Track {
  const hipDeg = (values[LIMB_INDEX.L.hip] + values[LIMB_INDEX.R.hip]) / 2;
  const foldDeg = hipDeg + LUMBAR_FOLD_FRACTION * values[AXIAL_INDEX.spine];
  const fold = getFoldDistance(HIP_FOLD_RADIUS_M, foldDeg);
  return {
    bone: pelvis.createChild().rotateZ(hipDeg),
    profile: PROFILES.thigh,
    direction: FRONT,
    range: [Math.max(fold, along ?? 0), Math.max(fold, along ?? HIP_RANGE_M)],
  };
}

function getKneeTrack(skeleton: Skeleton, side: Side): Track {
  const fold = getFoldDistance(KNEE_FOLD_RADIUS_M, skeleton.values[LIMB_INDEX[side].knee]);
  return getLimbTrack(skeleton, { type: 'barBackThigh', side, along: LENGTHS_M.thigh - fold });
}

function getLimbTrack(skeleton: Skeleton, { type, side, along }: BarContact): Track {
  const boneName = type === 'barCalf' ? 'shin' : 'thigh';
  return {
    bone: skeleton[side][boneName],
    profile: PROFILES[boneName],
    direction: type === 'barFrontThigh' ? FRONT : BACK,
    range: [along ?? 0, along ?? LENGTHS_M[boneName]],
  };
}

export function getBarHeight({ barHeight }: Environment): number {
  if (barHeight === undefined) throw new Error('A bar contact needs a bar in the scene');
  return barHeight;
}

function getBarPoint(skeleton: Skeleton, contact: BarContact, barHeight: number): Vector3 {
  switch (contact.type) {
    case 'grip':
      return skeleton[contact.side].palm.transformPoint(-0.031, -0.055);
    case 'barSole':
      return skeleton[contact.side].foot.transformPoint(0.085, -0.07);
    case 'barHips':
      return getTrackPoint(getHipTrack(skeleton, contact.along), barHeight);
    case 'barKnee':
      return getTrackPoint(getKneeTrack(skeleton, contact.side), barHeight);
    default:
      return getTrackPoint(getLimbTrack(skeleton, contact), barHeight);
  }
}

/** Returns the translation that would bring the contact point onto the bar. */
export function getBarError(skeleton: Skeleton, contact: BarContact, barHeight: number): Vector3 {
  const point = getBarPoint(skeleton, contact, barHeight);
  return point.set(-point.x, barHeight - point.y, (contact.z ?? point.z) - point.z);
}

const GRIP_ALIGNMENT_WEIGHT_PER_RAD = 15;

export function createBarConstraint(contact: BarContact, barHeight: number): Constraint {
  const isGrip = contact.type === 'grip';
  const weight = isGrip ? CONTACT_WEIGHT_PER_M : COLLISION_WEIGHT_PER_M;
  return (skeleton, rows) => {
    const error = getBarError(skeleton, contact, barHeight);
    rows.push(weight * error.x, weight * error.y);
    if (contact.z !== undefined) rows.push(weight * error.z);
    if (!isGrip) return;
    // The knuckles lie along the bar in either direction; `pronation` selects over- or undergrip.
    const { x, y } = skeleton[contact.side].palm.zAxis;
    rows.push(GRIP_ALIGNMENT_WEIGHT_PER_RAD * x, GRIP_ALIGNMENT_WEIGHT_PER_RAD * y);
  };
}

/** Fixes a hand or sole at its solved position along the bar. Other parts may shift along it. */
export function captureBarAnchor(
  skeleton: Skeleton,
  contact: BarContact,
  barHeight: number,
): Contact {
  if (contact.type !== 'grip' && contact.type !== 'barSole') return contact;
  return { ...contact, z: contact.z ?? getBarPoint(skeleton, contact, barHeight).z };
}
