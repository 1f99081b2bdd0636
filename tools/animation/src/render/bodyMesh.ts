import type { Vector3 } from 'three';

import type { Bone } from '../body/Bone';
import type { Skeleton } from '../body/Skeleton';
import { LIMB_INDEX, type Side, SIDE_SIGNS, SIDES } from '../body/channels';
import { LENGTHS_M, type ProfileName, PROFILES, type Section } from '../body/profiles';
import { getTrunkFrame } from '../body/trunk';
import { clamp, createRange, lerp, radToDeg } from '../math/numbers';
import type { DistanceField } from '../scene/solids';

import { createEllipsoid, type Ring, type Shape, SHAPES, SUIT_LENGTHS_M } from './lofts';

const SKULL = createEllipsoid(0.085, 0.085, 0.074);
const JAW = createEllipsoid(0.06, 0.08, 0.06);
const CAP = { ...createEllipsoid(0.088, 0.088, 0.077, -7), keyline: [] };
/** These parts blend into their neighbours. */
const PARTS_WITHOUT_KEYLINE: ProfileName[] = ['thumb', 'scapula', 'neck', 'sole'];
const TOE_TIP_RADIUS_M = 0.008;
/** Toe extensions to try in order; the negative ones apply when the instep faces the ground. */
const TOE_BENDS_DEG = [...createRange(0, 95), ...createRange(-80, 0).reverse()];

export interface BodyPart {
  surface: Ring[];
  keyline: Ring[];
  /** Rings before this distance have the suit's colour. */
  suitLength: number;
  side?: Side;
}

function attachShape({ surface, keyline }: Shape, bone: Bone, suitLength = -Infinity): BodyPart {
  return {
    surface: surface.map((section) => ({ bone, section })),
    keyline: keyline.map((section) => ({ bone, section })),
    suitLength,
  };
}

function createPart(name: ProfileName, bone: Bone): BodyPart {
  const part = attachShape(SHAPES[name], bone, SUIT_LENGTHS_M[name]);
  return PARTS_WITHOUT_KEYLINE.includes(name) ? { ...part, keyline: [] } : part;
}

function createTrunkRing(skeleton: Skeleton, section: Section): Ring {
  const bone = getTrunkFrame(skeleton, section.distance).rotateX(180);
  return { bone, section: { ...section, distance: 0 } };
}

function buildAxialParts(skeleton: Skeleton): BodyPart[] {
  const { neck, head } = skeleton;
  return [
    {
      surface: SHAPES.trunk.surface.map((section) => createTrunkRing(skeleton, section)),
      keyline: SHAPES.trunk.keyline.map((section) => createTrunkRing(skeleton, section)),
      suitLength: Infinity,
    },
    createPart('neck', neck.createChild().rotateX(180)),
    attachShape(SKULL, head.createChild(0, 0.004)),
    attachShape(JAW, head.createChild(0.024, -0.027).rotateZ(24)),
    attachShape(CAP, head.createChild(-0.002, 0.006).rotateZ(38), Infinity),
  ];
}

function buildArm(skeleton: Skeleton, side: Side): BodyPart[] {
  const { upperArm, forearm, palm } = skeleton[side];
  const sign = SIDE_SIGNS[side];
  const curlDeg = skeleton.values[LIMB_INDEX[side].fingers];
  const scapula = skeleton.chest.createChild().rotateX(sign * 20);
  scapula.origin.copy(upperArm.origin);
  const fingers = palm.createChild(-0.004, -LENGTHS_M.palm).rotateZ(-curlDeg);
  const thumb = palm.createChild(-0.004, -0.018, -sign * 0.014);
  return [
    createPart('scapula', scapula),
    createPart('upperArm', upperArm),
    createPart('forearm', forearm),
    createPart('palm', palm),
    createPart('proximalFingers', fingers),
    createPart('distalFingers', fingers.createChild(-0.002, -0.04).rotateZ(-curlDeg)),
    createPart('thumb', thumb.rotateZ(-0.9 * curlDeg).rotateX(sign * 22)),
  ];
}

/** Creates a bone at `start` that points at `end` within the sagittal plane of `parent`. */
function aimBone(parent: Bone, start: Vector3, end: Vector3): Bone {
  const bone = parent.createChild();
  bone.origin.copy(start);
  const { x, y } = bone.convertToLocal(end);
  return bone.rotateZ(radToDeg(Math.atan2(x, -y)));
}

/**
 * The toes have no channel: they point with the ankle, and bend just enough to clear the ground.
 */
function poseToes(skeleton: Skeleton, side: Side, ground: DistanceField): Bone {
  const pointingDeg = clamp(skeleton.values[LIMB_INDEX[side].ankle] - 35, 0, 25);
  const toes = skeleton[side].foot
    .createChild(PROFILES.foot.length, -0.043)
    .rotateZ(90 - pointingDeg);
  const bendDeg = TOE_BENDS_DEG.find((angleDeg) => {
    const tip = toes.createChild().rotateZ(angleDeg).transformPoint(-0.004, -PROFILES.toes.length);
    return ground(tip, skeleton.boardDeflection) >= TOE_TIP_RADIUS_M;
  });
  return toes.rotateZ(bendDeg ?? 0);
}

function buildLeg(skeleton: Skeleton, side: Side, ground: DistanceField): BodyPart[] {
  const { thigh, shin, foot } = skeleton[side];
  // The heel retracts with plantar flexion, so that a pointed foot continues the line of the shin.
  const pointing = clamp(skeleton.values[LIMB_INDEX[side].ankle] / 60, 0, 1);
  const heel = foot.transformPoint(lerp(-0.016, 0.008, pointing), lerp(-0.033, -0.02, pointing));
  const tendon = shin.transformPoint(-0.002, -LENGTHS_M.shin + 0.08 + 0.012 * pointing);
  return [
    createPart('thigh', thigh),
    createPart('shin', shin),
    createPart('foot', foot.createChild().rotateZ(90)),
    createPart('heel', aimBone(shin, tendon, heel)),
    createPart('sole', aimBone(foot, heel, foot.transformPoint(PROFILES.foot.length, -0.036))),
    createPart('toes', poseToes(skeleton, side, ground)),
  ];
}

export function buildBodyMesh(skeleton: Skeleton, ground: DistanceField): BodyPart[] {
  const limbParts = SIDES.flatMap((side) =>
    [...buildArm(skeleton, side), ...buildLeg(skeleton, side, ground)].map((part) => ({
      ...part,
      side,
    })),
  );
  return [...buildAxialParts(skeleton), ...limbParts];
}
