import type { Keyframe, Pose } from '../../src/motion';

import { FINISH, SQUAT, STAND, TUCK } from './poses';

/** Returns `keyframe` and an unlabelled copy that holds it for `duration` seconds. */
export function holdKeyframe(keyframe: Keyframe, duration = 0.4): Keyframe[] {
  return [keyframe, { ...keyframe, label: undefined, duration }];
}

/** Two keyframes: the figure stands still with the balls of its feet at `x`. */
export function createStandingStart(x = 0, pose = STAND): Keyframe[] {
  return holdKeyframe({ duration: 0, contacts: [{ type: 'foot', x }], balance: true, pose }, 0.3);
}

/**
 * Two keyframes: the figure rises to the label `finish`. `orientation` carries its completed
 * turns.
 */
export function createFinish(orientation: Pose = { pitch: 2 }, duration = 0.7): Keyframe[] {
  const pose = { ...FINISH, ...orientation };
  return holdKeyframe({ label: 'finish', duration, contacts: ['foot'], balance: true, pose });
}

/** Four keyframes from a squat at x = 0, with the labels `squat`, `hands flat` and `hips high`. */
export const FORWARD_ROLL_ENTRY: Keyframe[] = [
  ...holdKeyframe({
    label: 'squat',
    duration: 0,
    contacts: [{ type: 'ball', x: 0 }],
    balance: true,
    pose: { ...SQUAT, pitch: 26 },
  }),
  {
    label: 'hands flat',
    duration: 0.5,
    contacts: ['ball', { type: 'hand', x: 0.6 }],
    pose: {
      ...SQUAT,
      pitch: 65,
      spine: 40,
      neck: -5,
      hip: 120,
      knee: 112,
      ankle: -10,
      shoulder: 122,
      wrist: 70,
    },
  },
  {
    label: 'hips high',
    duration: 0.33,
    contacts: ['ball', 'hand'],
    pose: {
      ...TUCK,
      pitch: 104,
      spine: 52,
      neck: 40,
      hip: 95,
      knee: 35,
      ankle: 15,
      shoulder: 130,
      elbow: 45,
      armSpread: 10,
      wrist: 75,
    },
  },
];
