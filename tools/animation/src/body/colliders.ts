/** Spheres that approximate the body's surface. */

import { Vector3 } from 'three';

import { spaceEvenly } from '../math/numbers';

import type { Bone } from './Bone';
import type { LimbBoneName, Skeleton } from './Skeleton';
import { AXIAL_INDEX, type Side, SIDES } from './channels';
import { getLumbarOffset, PROFILES } from './profiles';

const SPHERE_SPACING_M = 0.045;
/** How far the bar presses into the belly, a thigh or a calf. */
export const TISSUE_COMPRESSION_M = 0.012;
/** Nearer than this to the hip or shoulder, a limb overlaps its neighbours by construction. */
const LIMB_ROOT_LENGTH_M = 0.1;
const SEAT_LENGTH_M = 0.2;

export type Region = 'trunk' | 'head' | 'shoulders' | 'seat';

/** A sphere at (`x`, `y`) in the frame of a limb bone. */
export interface LimbSphere {
  bone: LimbBoneName;
  x: number;
  y: number;
  radius: number;
}

export const BALL_SPHERE: LimbSphere = { bone: 'foot', x: 0.12, y: -0.042, radius: 0.018 };
export const HEEL_SPHERE: LimbSphere = { bone: 'foot', x: -0.018, y: -0.032, radius: 0.028 };
const ARCH_SPHERE: LimbSphere = { bone: 'foot', x: 0.06, y: -0.028, radius: 0.025 };
const FINGERTIP_SPHERE: LimbSphere = { bone: 'palm', x: -0.008, y: -0.154, radius: 0.008 };

export interface Collider {
  name: string;
  getBone: (skeleton: Skeleton) => Bone;
  getCentre: (skeleton: Skeleton) => Vector3;
  radius: number;
  /** The radius against other body parts, which mostly meet side by side. */
  lateralRadius: number;
  isSoft: boolean;
  regions: Region[];
  /** Colliders of two different groups may not overlap. */
  group: string | undefined;
}

function createTrunkColliders(distance: number, index: number): Collider[] {
  const { halfDepth, halfWidth, offset } = PROFILES.trunk.getSection(distance);
  const regions: Region[] = ['trunk'];
  if (distance <= 0.05) regions.push('seat');
  if (distance >= 0.35) regions.push('shoulders');
  return [-1, 1].map((sign) => ({
    name: distance < 0.25 ? 'lower trunk' : 'upper trunk',
    getBone: ({ spine }) => spine[index],
    getCentre: ({ spine, values }) => {
      const x = offset + getLumbarOffset(values[AXIAL_INDEX.spine], distance);
      return spine[index].transformPoint(x, 0, sign * (halfWidth - halfDepth));
    },
    radius: halfDepth,
    lateralRadius: halfDepth,
    isSoft: true,
    regions,
    group: undefined,
  }));
}

function createLimbCollider(side: Side, { bone, x, y, radius }: LimbSphere): Collider {
  return {
    name: bone + side,
    getBone: (skeleton) => skeleton[side][bone],
    getCentre: (skeleton) => skeleton[side][bone].transformPoint(x, y),
    radius,
    lateralRadius: radius,
    isSoft: bone === 'thigh' || bone === 'shin',
    regions: [],
    group: (['thigh', 'shin', 'foot'].includes(bone) ? 'leg' : 'arm') + side,
  };
}

function createBoneColliders(
  side: Side,
  bone: 'thigh' | 'shin' | 'upperArm' | 'forearm',
): Collider[] {
  const { length, getSection } = PROFILES[bone];
  return spaceEvenly(0, length, Math.ceil(length / SPHERE_SPACING_M) + 1).map((distance) => {
    const { halfDepth, halfWidth, offset } = getSection(distance);
    const collider = createLimbCollider(side, { bone, x: offset, y: -distance, radius: halfDepth });
    collider.lateralRadius = halfWidth;
    if ((bone === 'thigh' || bone === 'upperArm') && distance < LIMB_ROOT_LENGTH_M) {
      collider.group = undefined;
      collider.regions.push('trunk');
    }
    if (bone === 'thigh' && distance < SEAT_LENGTH_M) collider.regions.push('seat');
    if (bone === 'upperArm' && distance === 0) collider.regions.push('shoulders');
    return collider;
  });
}

const HEAD_COLLIDER: Collider = {
  name: 'head',
  getBone: ({ head }) => head,
  getCentre: ({ head }) => new Vector3().copy(head.origin),
  radius: 0.093,
  lateralRadius: 0.076,
  isSoft: false,
  regions: ['trunk', 'head'],
  group: 'head',
};

export const COLLIDERS: Collider[] = [
  ...PROFILES.trunk.distances.slice(0, -1).flatMap(createTrunkColliders),
  HEAD_COLLIDER,
  ...SIDES.flatMap((side) => [
    ...createBoneColliders(side, 'thigh'),
    ...createBoneColliders(side, 'upperArm'),
    // The first sphere of a distal bone coincides with the last one of its parent.
    ...createBoneColliders(side, 'shin').slice(1),
    ...createBoneColliders(side, 'forearm').slice(1),
    ...[BALL_SPHERE, ARCH_SPHERE, HEEL_SPHERE, FINGERTIP_SPHERE].map((sphere) =>
      createLimbCollider(side, sphere),
    ),
  ]),
];

/** Returns the centre of each element of `COLLIDERS`. */
export function getColliderCentres(skeleton: Skeleton): Vector3[] {
  return COLLIDERS.map((collider) => collider.getCentre(skeleton));
}
