import type { Assertion, ContactSpec, Keyframe, Pose } from '../../src/motion';

import {
  JOINED_LANDING_ASSERTION,
  SOFT_LANDING_ASSERTION,
  TWO_FOOT_TAKEOFF_ASSERTION,
} from './phases';

/** Seated astride the box, with the hands on it in front. */
export const STRADDLE_SIT: Pose = {
  pitch: 14,
  spine: 26,
  neck: -22,
  hip: 86,
  legSpread: 52,
  legTurn: 5,
  knee: 66,
  ankle: 50,
  shoulder: 62,
  wrist: 68,
};
export const UPRIGHT_STRADDLE_SIT: Pose = {
  ...STRADDLE_SIT,
  pitch: 4,
  spine: 4,
  neck: 0,
  hip: 76,
  shoulder: 60,
  armSpread: 70,
  wrist: 0,
};
export const STRADDLE_REACH: Pose = {
  pitch: 64,
  spine: 20,
  neck: -35,
  hip: 42,
  legSpread: 28,
  ankle: 60,
  shoulder: 114,
  wrist: 60,
};
export const STRADDLE_SUPPORT: Pose = {
  ...STRADDLE_REACH,
  pitch: 56,
  spine: 28,
  neck: -42,
  hip: 58,
  legSpread: 56,
  legTurn: 10,
  shoulder: 72,
  wrist: 100,
};

/** Three keyframes, `hands on`, `push` and `chest up`, over a support at x = 0. */
export function createLeapfrog(surface: 'partner' | 'tyre'): Keyframe[] {
  const contacts: ContactSpec[] = [
    { type: 'handL', x: 0, z: -0.07, on: surface },
    { type: 'handR', x: 0, z: 0.07, on: surface },
  ];
  return [
    { label: 'hands on', duration: 0.22, contacts, pose: { ...STRADDLE_REACH, armSpread: -8 } },
    { label: 'push', duration: 0.2, contacts, pose: { ...STRADDLE_SUPPORT, armSpread: -8 } },
    {
      label: 'chest up',
      duration: 0.183,
      contacts: [],
      pose: {
        ...STRADDLE_SUPPORT,
        pitch: 32,
        spine: 16,
        neck: -24,
        hip: 54,
        legSpread: 50,
        shoulder: 88,
        armSpread: 18,
        wrist: 10,
      },
    },
  ];
}

export const LEAPFROG_ASSERTIONS: Assertion[] = [
  TWO_FOOT_TAKEOFF_ASSERTION,
  { description: 'Elbows stay straight', at: ['hands on', 'push'], measure: 'elbow', max: 10 },
  { description: 'Legs are wide', at: ['push', 'chest up'], measure: 'legSpread', min: 45 },
  JOINED_LANDING_ASSERTION,
  SOFT_LANDING_ASSERTION,
];
