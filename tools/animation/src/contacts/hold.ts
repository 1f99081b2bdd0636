/** A hand on the figure's own body or on the gymnast's, and a knee on the figure's own arm. */

import type { Vector3 } from 'three';

import type { Bone } from '../body/Bone';
import type { Skeleton } from '../body/Skeleton';
import { type Side, SIDE_SIGNS } from '../body/channels';
import { PROFILES, type Section } from '../body/profiles';
import { getTrunkFrame } from '../body/trunk';
import { clamp } from '../math/numbers';

import { splitSide } from './parse';
import type { Constraint, Contact, Environment, HoldBone } from './types';

const HOLD_WEIGHT_PER_M = 1 / 0.002;
const PALM_WEIGHT_PER_RAD = 3;
const PALM_HALF_DEPTH_M = 0.017;
const KNEE_RADIUS_M = 0.04;
const KNEE_ON_ARM_DEFAULTS = { target: 'upperArm', face: 'back' } as const;

type HoldContact = Contact<'hold'>;

interface SurfacePoint {
  point: Vector3;
  normal: Vector3;
}

function getSurfacePoint(
  frame: Bone,
  section: Section,
  face: Contact['face'],
  side: Side,
): SurfacePoint {
  const signs = { front: 1, back: -1, right: 1, left: -1, outer: SIDE_SIGNS[side] };
  const isSagittal = face === 'front' || face === 'back';
  const normal = (isSagittal ? frame.xAxis : frame.zAxis)
    .clone()
    .multiplyScalar(signs[face ?? 'outer']);
  const radius = isSagittal ? section.halfDepth : section.halfWidth;
  return { point: frame.transformPoint(section.offset, 0).addScaledVector(normal, radius), normal };
}

/** Without `along`, the target is the section of the held part that is nearest to `source`. */
function locateTarget(body: Skeleton, contact: HoldContact, source: Vector3): SurfacePoint {
  const { target, face } =
    contact.type === 'kneeOnArm' ? { ...KNEE_ON_ARM_DEFAULTS, ...contact } : contact;
  if (!target) throw new Error(`Contact "${contact.type}" needs a target`);
  if (target === 'trunk') {
    const { length, getSection } = PROFILES.trunk;
    const along = contact.along ?? clamp(body.pelvis.convertToLocal(source).y, 0, length);
    return getSurfacePoint(getTrunkFrame(body, along), getSection(along), face, contact.side);
  }
  const [boneName, side = contact.side] = splitSide<HoldBone>(target);
  const { length, getSection } = PROFILES[boneName];
  const bone = body[side][boneName];
  const along = contact.along ?? clamp(-bone.convertToLocal(source).y, 0, length);
  return getSurfacePoint(bone.createChild(0, -along), getSection(along), face, side);
}

/** Returns the offset from the holding limb to its target, and the target's surface normal. */
export function measureHold(
  skeleton: Skeleton,
  contact: HoldContact,
  { gymnast }: Environment,
): { error: Vector3; normal: Vector3 } {
  const body = contact.type === 'spot' ? gymnast : skeleton;
  if (!body) throw new Error('Contact "spot" is valid only in the keyframes of a partner');
  const { shin, palm } = skeleton[contact.side];
  const isKnee = contact.type === 'kneeOnArm';
  const source = isKnee ? shin.origin : palm.transformPoint(0, -0.055);
  const { point, normal } = locateTarget(body, contact, source);
  const error = point
    .addScaledVector(normal, isKnee ? KNEE_RADIUS_M : PALM_HALF_DEPTH_M)
    .sub(source);
  return { error, normal };
}

export function createHoldConstraint(contact: HoldContact, environment: Environment): Constraint {
  return (skeleton, rows) => {
    const { error, normal } = measureHold(skeleton, contact, environment);
    rows.push(...error.multiplyScalar(HOLD_WEIGHT_PER_M).toArray());
    if (contact.type === 'kneeOnArm') return;
    const misalignment = normal.sub(skeleton[contact.side].palm.xAxis);
    rows.push(...misalignment.multiplyScalar(PALM_WEIGHT_PER_RAD).toArray());
  };
}
