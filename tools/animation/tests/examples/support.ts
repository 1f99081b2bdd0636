import { holdKeyframe } from '../../motions/common/sequences';
import type { ContactSpec, Keyframe, Motion, Pose, Scenery } from '../../src/motion';

/** Longer than the window of the swing torque check. */
const STILL_DURATION_SEC = 0.5;

export const MAT: Scenery = { type: 'mat', start: -2, end: 2, halfWidth: 1.2 };

export function createMotion(scene: Scenery[], keyframes: Keyframe[]): Motion {
  return { scene, keyframes, views: ['side'], poster: 'start', assertions: [] };
}

export function createStillMotion(
  scene: Scenery[],
  contacts: ContactSpec[],
  pose: Pose,
  balance = true,
): Motion {
  return createMotion(
    scene,
    holdKeyframe({ label: 'start', duration: 0, contacts, pose, balance }, STILL_DURATION_SEC),
  );
}
