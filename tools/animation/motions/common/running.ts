import { type Keyframe, mirrorPose, type Pose, type Side } from '../../src/motion';

import { STRETCH } from './poses';

const RUN: Pose = { spine: 4, neck: -8, armSpread: 9, pronation: -80, fingers: 45 };
const LEFT_STEP_POSES: Pose[] = [
  {
    ...RUN,
    pitch: 9,
    hip: [40, -6],
    knee: [22, 88],
    ankle: [14, 35],
    shoulder: [-28, 42],
    elbow: [75, 95],
  },
  { ...RUN, pitch: 11, hip: [24, 34], knee: [42, 112], ankle: [-16, 30], shoulder: 5, elbow: 88 },
  {
    ...RUN,
    pitch: 12,
    hip: [-12, 70],
    knee: [14, 92],
    ankle: [24, 15],
    shoulder: [55, -42],
    elbow: [100, 75],
  },
];

export interface Pace {
  flightSec: number;
  halfStanceSec: number;
  stepLength: number;
  hurdleLength: number;
}

/** 3.8 m/s. */
export const RUN_PACE: Pace = {
  flightSec: 0.1,
  halfStanceSec: 0.1,
  stepLength: 1.14,
  hurdleLength: 1.97,
};
/** 2.7 m/s. */
export const JOG_PACE: Pace = {
  flightSec: 0.083,
  halfStanceSec: 0.133,
  stepLength: 0.98,
  hurdleLength: 1.53,
};

/** Three keyframes of one running step with the `side` foot at `x`. */
export function createRunStep(
  side: Side,
  x: number,
  pace = RUN_PACE,
  takeoffLabel?: string,
): Keyframe[] {
  const [touchdown, stance, takeoff] =
    side === 'L' ? LEFT_STEP_POSES : LEFT_STEP_POSES.map(mirrorPose);
  const type = `ball${side}` as const;
  return [
    { duration: pace.flightSec, contacts: [{ type, x }], pose: touchdown },
    { duration: pace.halfStanceSec, contacts: [type], pose: stance },
    { label: takeoffLabel, duration: pace.halfStanceSec, contacts: [type], pose: takeoff },
  ];
}

/** Nine keyframes, with the labels `run-up`, `hop` and `lunge`. The left foot ends at x = 0.15. */
export const TUMBLING_APPROACH: Keyframe[] = [
  ...createRunStep('L', -3.54),
  ...createRunStep('R', -2.4, RUN_PACE, 'run-up'),
  {
    label: 'hop',
    duration: 0.15,
    contacts: [],
    pose: {
      ...STRETCH,
      pitch: 10,
      hip: [75, -2],
      knee: [85, 20],
      ankle: 50,
      shoulder: [115, 140],
      elbow: 20,
    },
  },
  {
    duration: 0.15,
    contacts: [{ type: 'ballR', x: -0.85 }],
    pose: { ...STRETCH, pitch: 14, hip: [72, 24], knee: [65, 20], ankle: [45, 8], shoulder: 168 },
  },
  {
    label: 'lunge',
    duration: 0.22,
    contacts: ['ballR', { type: 'footL', x: 0.15 }],
    pose: {
      ...STRETCH,
      pitch: 46,
      spine: 6,
      neck: -15,
      hip: [95, 6],
      knee: [42, 8],
      ankle: [6, 15],
      shoulder: 168,
    },
  },
];
