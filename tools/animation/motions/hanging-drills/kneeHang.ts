import type { Keyframe, Pose } from '../../src/motion';
import { OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

/** The fingertips of `KNEE_HANG` just clear a thick mat. */
export const KNEE_HANG_BAR_HEIGHT_M = 1.68;

/** The chest faces -x, so a smaller pitch swings it toward +x and turns it to the ground. */
export const KNEE_HANG: Pose = {
  pitch: 180,
  hip: 10,
  knee: 125,
  ankle: 55,
  shoulder: 168,
  armSpread: 8,
};
export const KNEE_HANG_REACH: Pose = {
  ...KNEE_HANG,
  spine: -22,
  neck: -38,
  hip: -4,
  shoulder: 172,
};
export const KNEE_HANG_CURL: Pose = {
  ...KNEE_HANG,
  spine: 32,
  neck: 30,
  hip: 24,
  shoulder: 105,
  elbow: 15,
};
/** Both knees are hooked between the hands. */
export const KNEE_HANG_WITH_GRIP: Pose = {
  ...OVERGRIP,
  pitch: 204,
  spine: 44,
  neck: 20,
  hip: 64,
  knee: 134,
  shoulder: 46,
  shrug: -0.02,
  armSpread: 10,
};
export const KNEE_HANG_MIDSWING: Pose = {
  ...KNEE_HANG,
  pitch: 177,
  spine: 2,
  neck: -8,
  shoulder: 145,
};

/** `barKnee` comes first because the first contact places the figure, and the fold is narrow. */
export const HANDS_AND_KNEES: Omit<Keyframe, 'duration'> = {
  contacts: ['barKnee', 'grip'],
  balance: true,
  pose: KNEE_HANG_WITH_GRIP,
};

/** Gives each keyframe the contacts of a hang from both knees with the hands free. */
export function addKneeHangContacts(keyframes: Omit<Keyframe, 'contacts'>[]): Keyframe[] {
  return keyframes.map((keyframe) => ({ ...keyframe, contacts: ['barKnee'] }));
}

/** Two keyframes: the figure passes under the bar and reaches `peak`, the end of that swing. */
export function createKneeHangSwing(peak: Omit<Keyframe, 'contacts'>): Keyframe[] {
  const duration = peak.duration / 2;
  return addKneeHangContacts([
    { duration, pose: KNEE_HANG_MIDSWING },
    { ...peak, duration },
  ]);
}

/** Two keyframes of a still knee hang, `holdDuration` seconds apart. */
export function createKneeHang(label: string, duration = 0, holdDuration?: number): Keyframe[] {
  return holdKeyframe(
    { label, duration, contacts: ['barKnee'], balance: true, pose: KNEE_HANG },
    holdDuration,
  );
}
