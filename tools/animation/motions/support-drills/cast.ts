import type { Keyframe, Pose } from '../../src/motion';
import { createFrontSupport, OVERGRIP } from '../common/bar';

/** The pike that loads a cast. */
export const LEGS_FORWARD: Keyframe = {
  label: 'legs forward',
  duration: 0.5,
  contacts: ['grip', 'barHips'],
  pose: {
    ...OVERGRIP,
    pitch: 34,
    spine: 24,
    neck: -16,
    hip: 62,
    shoulder: -8,
    elbow: 72,
    wrist: 55,
    shrug: 0.02,
  },
};
/** The legs swing back while the shoulders stay ahead of the bar, which gives a cast its height. */
const HEEL_DRIVE: Keyframe = {
  label: 'heel drive',
  duration: 0.27,
  contacts: ['grip', 'barHips'],
  pose: {
    ...OVERGRIP,
    pitch: 56,
    spine: 10,
    neck: -16,
    hip: 24,
    shoulder: -4,
    elbow: 42,
    wrist: 55,
    shrug: 0.02,
  },
};

/** A cast to just below horizontal, with the shoulders in front of the bar. */
export const CAST: Pose = { ...OVERGRIP, pitch: 68, spine: 10, neck: -15, shoulder: 46, wrist: 70 };

/** Four keyframes with the labels `front support`, `legs forward` and `heel drive`. */
export const CAST_ENTRY: Keyframe[] = [
  ...createFrontSupport('front support'),
  LEGS_FORWARD,
  HEEL_DRIVE,
];
