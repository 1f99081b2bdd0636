/** Take-offs, landings and assertions that the drills share with both groups of vaults. */

import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { JOG_PACE, type Pace } from '../common/running';
import { createFinish } from '../common/sequences';
import { createVaultApproach } from '../common/vault';

/** 4.3 m/s. */
export const SPRINT_PACE: Pace = {
  flightSec: 0.1,
  halfStanceSec: 0.083,
  stepLength: 1.18,
  hurdleLength: 2.12,
};

export const BOARD_COMPRESSION: Pose = {
  pitch: 15,
  spine: 8,
  neck: -12,
  hip: 42,
  knee: 44,
  ankle: -6,
  shoulder: 55,
  elbow: 28,
  armSpread: 8,
  boardDeflection: 0.045,
};
export const TAKEOFF: Pose = {
  pitch: 27,
  spine: 6,
  neck: -15,
  hip: 18,
  knee: 2,
  ankle: 42,
  shoulder: 128,
  elbow: 4,
};

/** Ten keyframes up to the label `take-off`: a fast rebound into a long first flight. */
export function createRunningTakeoff(boardEnd: number, pace?: Pace, pose = TAKEOFF): Keyframe[] {
  return [
    ...createVaultApproach(boardEnd, pace),
    { duration: 0.067, contacts: ['ball'], pose: BOARD_COMPRESSION },
    { label: 'take-off', duration: 0.083, contacts: ['ball'], pose },
  ];
}

/** Ten keyframes up to the label `take-off`: a slower, deeper rebound with the trunk inclined. */
export function createJoggingTakeoff(boardEnd: number): Keyframe[] {
  return [
    ...createVaultApproach(boardEnd, JOG_PACE),
    {
      duration: 0.1,
      contacts: ['ball'],
      pose: { ...BOARD_COMPRESSION, pitch: 22, spine: 12, hip: 56, knee: 54 },
    },
    {
      label: 'take-off',
      duration: 0.13,
      contacts: ['ball'],
      pose: { ...TAKEOFF, pitch: 40, spine: 18, hip: 35, shoulder: 120, wrist: 30 },
    },
  ];
}

/** Four keyframes from the label `touchdown`, with the feet at `x` after `duration` seconds. */
export function createLanding(x: number, duration: number, pose = TOUCHDOWN): Keyframe[] {
  return [
    { label: 'touchdown', duration, contacts: [{ type: 'ball', x }], pose: { pitch: 14, ...pose } },
    { label: 'soft landing', duration: 0.2, contacts: ['foot'], pose: { ...LANDING, pitch: 30 } },
    ...createFinish({ pitch: 2 }, 0.8),
  ];
}

export const SOFT_LANDING_ASSERTION: Assertion = {
  description: 'Knees bend on landing',
  at: 'soft landing',
  measure: 'knee',
  min: 60,
};
export const TWO_FOOT_TAKEOFF_ASSERTION: Assertion = {
  description: 'Both feet take off together',
  at: ['two-foot contact', 'take-off'],
  measure: ({ toeL, toeR }) => toeL.distanceTo(toeR),
  max: 0.15,
};
export const JOINED_LANDING_ASSERTION: Assertion = {
  description: 'Feet land together',
  at: 'touchdown',
  measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
  max: 0.2,
};
