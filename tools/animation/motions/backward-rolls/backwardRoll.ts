/** A backward roll travels toward -x, from pitch 360 to pitch 0. */

import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { SQUAT, STAND_ARMS_UP } from '../common/poses';
import { createStandingStart, holdKeyframe } from '../common/sequences';
import { DEEP_PIKE } from '../forward-rolls/pikeRoll';
import { TUCK_SIT } from '../forward-rolls/rollExit';

const PALMS_BY_EARS: Pose = { neck: 42, shoulder: 105, elbow: 140, armSpread: 18, wrist: 85 };
const TUCKED_LEGS: Pose = { hip: 112, knee: 132 };
export const ARM_PUSH: Pose = { spine: 52, neck: 42, ankle: 60, armSpread: 10, wrist: 80 };
const ROUND_BACK: Pose = { ...PALMS_BY_EARS, spine: 64, neck: 55, ankle: 58 };

export const BACKWARD_SIT: Keyframe = {
  label: 'sit back',
  duration: 0.5,
  contacts: ['seat', 'foot'],
  pose: { ...TUCK_SIT, ...PALMS_BY_EARS },
};

/** Three keyframes from a squat at x = 0, with the labels `palms up` and `sit back`. */
export const SQUAT_ENTRY: Keyframe[] = [
  ...holdKeyframe(
    {
      label: 'palms up',
      duration: 0,
      contacts: [{ type: 'foot', x: 0 }],
      balance: true,
      pose: {
        ...SQUAT,
        ...PALMS_BY_EARS,
        pitch: 374,
        spine: 34,
        neck: 20,
        knee: 136,
        ankle: -38,
        shoulder: 116,
      },
    },
    0.6,
  ),
  BACKWARD_SIT,
];

/** Seven keyframes from standing at `x` until the straight legs leave the mat. */
export function createPikeEntry(x: number): Keyframe[] {
  return [
    ...createStandingStart(x, { ...STAND_ARMS_UP, pitch: 360 }),
    {
      label: 'fold',
      duration: 0.8,
      contacts: ['foot'],
      pose: { ...DEEP_PIKE, pitch: 432, spine: 48, hip: 86, ankle: 14, shoulder: 110, wrist: 10 },
    },
    {
      duration: 0.35,
      contacts: ['heel'],
      pose: { ...DEEP_PIKE, pitch: 426, hip: 108, ankle: 36, shoulder: 95, wrist: 70 },
    },
    {
      label: 'hands cushion',
      duration: 0.2,
      contacts: ['heel', 'hand'],
      pose: { ...DEEP_PIKE, pitch: 394, hip: 104, shoulder: 78, elbow: 6 },
    },
    {
      label: 'sit back',
      duration: 0.2,
      contacts: ['seat', 'heel', 'hand'],
      pose: { ...DEEP_PIKE, pitch: 342, neck: 25, hip: 70, shoulder: 60, elbow: 32, wrist: 50 },
    },
    {
      duration: 0.18,
      contacts: ['trunk'],
      pose: { ...ROUND_BACK, pitch: 308, neck: 42, hip: 76, shoulder: 90, elbow: 85, wrist: 70 },
    },
  ];
}

/** Two keyframes with the given `legs`: `round back`, reached in `reclineSec`, and `hands plant`. */
export function createRollToHands(legs: Pose, reclineSec = 0.3): Keyframe[] {
  return [
    {
      label: 'round back',
      duration: reclineSec,
      contacts: ['trunk'],
      pose: { ...ROUND_BACK, ...legs, pitch: 258, shoulder: 120, elbow: 132 },
    },
    {
      label: 'hands plant',
      duration: 0.22,
      contacts: ['trunk', 'hand'],
      pose: {
        ...ROUND_BACK,
        ...legs,
        pitch: 198,
        shoulder: 136,
        elbow: 118,
        armTurn: -10,
        wrist: 100,
      },
    },
  ];
}

/** The keyframe `hips over`, where the hips pass above the head and the arms take the weight. */
export function createHipsOver(legs: Pose): Keyframe {
  return {
    label: 'hips over',
    duration: 0.22,
    contacts: ['trunk', 'hand'],
    pose: { ...ROUND_BACK, ...legs, pitch: 150, neck: 68, shoulder: 104, elbow: 112, armTurn: -10 },
  };
}

/** Three keyframes from a tucked sit to `hips over`. */
export const TUCKED_BACKWARD_ROLL: Keyframe[] = [
  ...createRollToHands(TUCKED_LEGS),
  createHipsOver({ hip: 106, knee: 112 }),
];

export const BACKWARD_ROLL_ASSERTIONS: Assertion[] = [
  { description: 'Back stays round', at: ['round back', 'hands plant'], measure: 'spine', min: 50 },
  { description: 'Chin stays tucked', at: ['round back', 'hands plant'], measure: 'neck', min: 40 },
  {
    description: 'Hands plant beside the head',
    at: 'hands plant',
    measure: ({ wrist, head }) => Math.abs(wrist.x - head.x),
    max: 0.18,
  },
];

export const HEAD_CLEARANCE_ASSERTION: Assertion = {
  description: 'The push lifts the head off the mat',
  at: 'push',
  measure: ({ head }) => head.y,
  min: 0.2,
};
