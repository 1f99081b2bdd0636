import type { Vector3 } from 'three';

import type { Skeleton } from './Skeleton';
import type { Side } from './channels';
import { BALL_SPHERE } from './colliders';

type LimbLandmark = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'toe';

/** World positions in metres. A limb landmark without a side is the midpoint of both sides. */
export type Landmarks = Record<
  `${LimbLandmark}${Side | ''}` | 'head' | 'chin' | 'chest' | 'centreOfMass',
  Vector3
>;

function getLimbLandmarks(skeleton: Skeleton, side: Side): Record<LimbLandmark, Vector3> {
  const { upperArm, forearm, palm, thigh, shin, foot } = skeleton[side];
  return {
    shoulder: upperArm.origin,
    elbow: forearm.origin,
    wrist: palm.origin,
    hip: thigh.origin,
    knee: shin.origin,
    ankle: foot.origin,
    toe: foot.transformPoint(BALL_SPHERE.x, BALL_SPHERE.y),
  };
}

export function getLandmarks(skeleton: Skeleton): Landmarks {
  const left = getLimbLandmarks(skeleton, 'L');
  const right = getLimbLandmarks(skeleton, 'R');
  const limbEntries = (Object.keys(left) as LimbLandmark[]).flatMap((name) => [
    [`${name}L`, left[name]],
    [`${name}R`, right[name]],
    [name, left[name].clone().lerp(right[name], 0.5)],
  ]);
  return {
    ...Object.fromEntries(limbEntries),
    head: skeleton.head.origin,
    chin: skeleton.head.transformPoint(0.055, -0.098),
    chest: skeleton.chest.origin,
    centreOfMass: skeleton.centreOfMass,
  };
}
