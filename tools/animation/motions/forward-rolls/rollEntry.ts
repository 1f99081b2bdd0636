import type { Assertion, Keyframe, Pose, Scenery } from '../../src/motion';
import { FORWARD_ROLL_ENTRY } from '../common/sequences';

export const LEVEL_SCENE: Scenery[] = [{ type: 'mat', start: -0.6, end: 3.1, halfWidth: 0.9 }];
export const INCLINE_DEG = 11;
export const INCLINE_SCENE: Scenery[] = [
  { type: 'mat', start: -0.5, end: 0.1, height: 0.45, layers: 5, halfWidth: 0.45 },
  { type: 'slope', start: 0.1, end: 2.1, startHeight: 0.45, endHeight: 0.06, halfWidth: 0.45 },
  { type: 'mat', start: 1.5, end: 3.1, halfWidth: 0.9 },
];

/** Bent arms bear the weight while the back of the head reaches the mat. */
export const BENT_ARM_SUPPORT: Pose = {
  spine: 66,
  neck: 70,
  ankle: 60,
  shoulder: 100,
  elbow: 108,
  armSpread: 20,
  armTurn: -10,
  wrist: 88,
};
export const OPEN_PIKE: Pose = {
  spine: 62,
  neck: 48,
  hip: 66,
  ankle: 60,
  shoulder: 100,
  elbow: 35,
};

/** Returns `keyframes` with `angleDeg` added to each pitch. */
export function rotateKeyframes(keyframes: Keyframe[], angleDeg: number): Keyframe[] {
  return keyframes.map(({ pose, ...keyframe }) => ({
    ...keyframe,
    pose: { ...pose, pitch: (pose.pitch ?? 0) + angleDeg },
  }));
}

/** Five keyframes from a level squat to `back of head` on a surface that falls by `inclineDeg`. */
export function createRollEntry(inclineDeg = 0): Keyframe[] {
  const [squat, squatHold, ...handSupport] = FORWARD_ROLL_ENTRY;
  const headContact: Keyframe = {
    label: 'back of head',
    duration: 0.28,
    contacts: ['ball', 'hand', 'head'],
    pose: { ...BENT_ARM_SUPPORT, pitch: 134, hip: 83, ankle: 45 },
  };
  return [squat, squatHold, ...rotateKeyframes([...handSupport, headContact], inclineDeg)];
}

/** Seven keyframes from the squat to `legs together`, with straight legs above the hips. */
export function createStraightLegRoll(inclineDeg: number): Keyframe[] {
  const roll: Keyframe[] = [
    {
      label: 'shoulders',
      duration: 0.22,
      contacts: ['trunk'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 184, hip: 66, shoulder: 118 },
    },
    {
      label: 'legs together',
      duration: 0.2,
      contacts: ['trunk'],
      pose: { ...OPEN_PIKE, pitch: 242, hip: 54, armSpread: 10 },
    },
  ];
  return [...createRollEntry(inclineDeg), ...rotateKeyframes(roll, inclineDeg)];
}

export const STRAIGHT_LEG_ASSERTIONS: Assertion[] = [
  {
    description: 'Chin stays tucked',
    at: ['back of head', 'legs together'],
    measure: 'neck',
    min: 40,
  },
  { description: 'Knees stay straight', at: ['back of head', 'finish'], measure: 'knee', max: 5 },
  {
    description: 'Shoulders are ahead of the hips in the push',
    at: 'push',
    measure: ({ shoulder, hip }) => shoulder.x - hip.x,
    min: 0.3,
  },
];
