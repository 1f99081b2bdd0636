import type { Keyframe, Pose } from '../../src/motion';
import { OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

export const HIP_FOLD: Pose = {
  ...OVERGRIP,
  pitch: 124,
  spine: 50,
  neck: 10,
  hip: 106,
  knee: 15,
  ankle: 45,
};

const GRIPPED_FOLD: Pose = {
  ...HIP_FOLD,
  pitch: 120,
  spine: 46,
  hip: 88,
  shoulder: -18,
  elbow: 104,
  armSpread: 10,
  wrist: 50,
};

/** The hands are drawn back from the bar, just after a release or just before a regrasp. */
export const HANDS_CLEAR: Keyframe = {
  duration: 0.3,
  contacts: ['barHips'],
  balance: true,
  pose: { ...GRIPPED_FOLD, hip: 92, shoulder: -4, elbow: 134, wrist: 20, fingers: 20 },
};

/** Two keyframes of a still hip hang with both hands on the bar. */
export function createGrippedHipHang(label: string, duration = 0): Keyframe[] {
  return holdKeyframe(
    { label, duration, contacts: ['grip', 'barHips'], balance: true, pose: GRIPPED_FOLD },
    0.3,
  );
}
