import type { Keyframe, Pose, Scenery } from '../../src/motion';

import { holdKeyframe } from './sequences';

export const LOW_BAR_HEIGHT_M = 1.1;
export const HIGH_BAR_HEIGHT_M = 2.2;

/** A bar over a mat. `height` is measured from the floor, 0.05 m below the top of the mat. */
export function createBarScene(height = LOW_BAR_HEIGHT_M): Scenery[] {
  return [
    { type: 'bar', height },
    { type: 'mat', start: -1.5, end: 1.5, halfWidth: 0.8 },
  ];
}

/** A bar over a mat 0.18 m thick that ends at x = `matEnd`. `height` is measured from the floor. */
export function createThickMatBarScene(height: number, matEnd = 1.9): Scenery[] {
  return [
    { type: 'bar', height },
    { type: 'mat', start: -1.9, end: matEnd, height: 0.18, halfWidth: 0.8 },
  ];
}

export const OVERGRIP: Pose = { armSpread: 8, ankle: 60 };
export const UNDERGRIP: Pose = { ...OVERGRIP, pronation: -180 };
export const FRONT_SUPPORT: Pose = {
  ...OVERGRIP,
  pitch: 32,
  spine: -10,
  neck: -10,
  shoulder: 5,
  wrist: 45,
  shrug: 0.015,
};
/** The right leg is in front. Its contacts are `grip` and `barBackThighR`. */
export const STRIDE_SUPPORT: Pose = {
  ...OVERGRIP,
  pitch: 12,
  neck: -5,
  hip: [-24, 72],
  shoulder: 2,
  armSpread: 10,
  wrist: 35,
};
/** The right knee is hooked between straight arms. Its contacts are `grip` and `barKneeR`. */
export const SINGLE_KNEE_HOOK: Pose = {
  ...OVERGRIP,
  spine: 12,
  hip: [-8, 84],
  knee: [0, 105],
  shoulder: 48,
  armSpread: 10,
};

/**
 * Two keyframes of a still front support, after `turnCount` forward (or negative, backward)
 * circles.
 */
export function createFrontSupport(label: string, duration = 0, turnCount = 0): Keyframe[] {
  const pose = { ...FRONT_SUPPORT, pitch: 32 + 360 * turnCount };
  return holdKeyframe({ label, duration, contacts: ['grip', 'barHips'], balance: true, pose });
}
