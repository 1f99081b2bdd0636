import type { Keyframe, Pose } from '../../src/motion';

import { FINISH, HAND_SUPPORT, STAND_ARMS_UP, STRETCH } from './poses';
import { createStandingStart, holdKeyframe } from './sequences';

export const HANDSTAND: Pose = { ...HAND_SUPPORT, pitch: 179, shoulder: 176, neck: -22 };

const LUNGE: Pose = { ...STRETCH, pitch: 24, hip: [62, -6], knee: [36, 2], ankle: [0, 3] };
const HANDS_DOWN: Pose = {
  ...HAND_SUPPORT,
  pitch: 120,
  spine: 14,
  hip: [128, 0],
  knee: [58, 0],
  ankle: [-30, 60],
  shoulder: 152,
  wrist: 72,
};
const KICK: Pose = {
  ...HAND_SUPPORT,
  pitch: 146,
  spine: 10,
  hip: [114, -12],
  knee: [6, 0],
  ankle: [15, 60],
  shoulder: 158,
};
const SPLIT: Pose = { ...HAND_SUPPORT, pitch: 172, spine: 2, hip: [58, -12], shoulder: 168 };

/** Seven keyframes from standing at x = 0 to just before a handstand with the hands at x = 1.42. */
export const HANDSTAND_ENTRY: Keyframe[] = [
  ...createStandingStart(0, STAND_ARMS_UP),
  { duration: 0.45, contacts: ['footR'], pose: { ...STRETCH, hip: [45, -5], ankle: [60, -5] } },
  { label: 'lunge', duration: 0.45, contacts: [{ type: 'footL', x: 0.8 }, 'ballR'], pose: LUNGE },
  {
    label: 'hands down',
    duration: 0.55,
    contacts: ['ballL', { type: 'hand', x: 1.42 }],
    pose: HANDS_DOWN,
  },
  { label: 'kick', duration: 0.2, contacts: ['ballL', 'hand'], pose: KICK },
  { label: 'split', duration: 0.33, contacts: ['hand'], pose: SPLIT },
];

/** Six keyframes from that handstand back to a lunge, one foot at a time. */
export const HANDSTAND_STEP_DOWN: Keyframe[] = [
  { label: 'leg lowers', duration: 0.5, contacts: ['hand'], pose: SPLIT },
  { label: 'step down', duration: 0.37, contacts: [{ type: 'ballL', x: 0.8 }, 'hand'], pose: KICK },
  { duration: 0.22, contacts: ['ballL', 'hand'], pose: HANDS_DOWN },
  { duration: 0.6, contacts: ['footL', { type: 'ballR', x: 0 }], pose: LUNGE },
  ...holdKeyframe({
    label: 'finish',
    duration: 0.35,
    contacts: ['footL', 'ballR'],
    pose: { ...LUNGE, ...FINISH, pitch: 12, hip: [48, -16], knee: [28, 2] },
  }),
];
