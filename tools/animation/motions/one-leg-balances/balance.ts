import type { Assertion, ContactSpec, Keyframe, Pose, Scenery } from '../../src/motion';
import { STAND } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

const HOLD_DURATION_SEC = 2;

export const BALANCE_SCENE: Scenery[] = [{ type: 'mat', start: -1.2, end: 1.2 }];
export const ARMS_OUT: Pose = { armSpread: 86, pronation: -90 };
export const TOE_BEHIND: Pose = {
  ...ARMS_OUT,
  pitch: 8,
  spine: -8,
  hip: [8, -16],
  knee: [0, 14],
  ankle: [0, 35],
};

/** A keyframe balanced on the left foot, with the optional `holds` of the hands. */
export function createOneLegKeyframe(
  label: string,
  duration: number,
  pose: Pose,
  holds: ContactSpec[] = [],
): Keyframe {
  return { label, duration, contacts: ['footL', ...holds], balance: true, pose };
}

/** Three keyframes from standing to `pose` on both feet, labelled `ready`. */
export function createBalanceStart(pose: Pose): Keyframe[] {
  return [
    ...holdKeyframe(
      {
        duration: 0,
        contacts: [{ type: 'footL', x: 0 }, 'footR'],
        balance: true,
        pose: { ...STAND, yaw: pose.yaw ?? 0 },
      },
      0.3,
    ),
    { label: 'ready', duration: 0.7, contacts: ['foot'], balance: true, pose },
  ];
}

/** Two keyframes, labelled `balance` and `hold`, between which `pose` is motionless. */
export function createBalanceHold(pose: Pose, holds: ContactSpec[] = []): Keyframe[] {
  return [
    createOneLegKeyframe('balance', 0.9, pose, holds),
    createOneLegKeyframe('hold', HOLD_DURATION_SEC, pose, holds),
  ];
}

/** Two keyframes: the right foot returns to the mat at the label `finish`. */
export function createBalanceFinish(pose: Pose): Keyframe[] {
  return holdKeyframe({ label: 'finish', duration: 0.6, contacts: ['foot'], balance: true, pose });
}

export const BALANCE_ASSERTIONS: Assertion[] = [
  { description: 'Both knees are straight', at: ['balance', 'hold'], measure: 'knee', max: 5 },
  {
    description: 'The centre of mass stays over the standing foot',
    at: ['balance', 'hold'],
    measure: ({ centreOfMass, ankleL }) =>
      Math.hypot(centreOfMass.x - ankleL.x, centreOfMass.z - ankleL.z),
    max: 0.08,
  },
];

export const ARMS_OUT_ASSERTION: Assertion = {
  description: 'Arms stay spread',
  at: ['ready', 'hold'],
  measure: 'armSpread',
  min: 70,
};
