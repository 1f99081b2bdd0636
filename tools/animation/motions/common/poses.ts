import type { Pose } from '../../src/motion';

export const STAND: Pose = { armSpread: 6, elbow: 6, pronation: -70, fingers: 10 };
/** A straight body with the arms overhead and the toes pointed. */
export const STRETCH: Pose = { shoulder: 172, armSpread: 6, ankle: 60 };
export const STAND_ARMS_UP: Pose = { ...STRETCH, ankle: 0 };
export const FINISH: Pose = { shoulder: 176, armSpread: 30, spine: -6, neck: -4, wrist: -12 };
/** Balanced at pitch 26. */
export const SQUAT: Pose = {
  spine: 32,
  neck: -25,
  hip: 115,
  knee: 125,
  ankle: -30,
  shoulder: 140,
  elbow: 4,
};
export const TUCK: Pose = {
  spine: 68,
  neck: 50,
  hip: 110,
  knee: 120,
  ankle: 55,
  shoulder: 100,
  elbow: 20,
};
/** A handstand at pitch 180. */
export const HAND_SUPPORT: Pose = { shoulder: 172, armSpread: 3, wrist: 85, neck: -28, ankle: 60 };
/** The first touch of a landing, at about pitch 14. */
export const TOUCHDOWN: Pose = {
  spine: 10,
  neck: -12,
  hip: 44,
  knee: 20,
  legSpread: 2,
  ankle: 28,
  shoulder: 100,
  armSpread: 25,
};
/** The lowest point of a landing. Balanced at pitch 30. */
export const LANDING: Pose = {
  spine: 14,
  neck: -22,
  hip: 85,
  knee: 82,
  ankle: -26,
  shoulder: 125,
  armSpread: 12,
};
