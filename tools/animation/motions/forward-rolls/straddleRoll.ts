import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { createFinish } from '../common/sequences';

import {
  createStraightLegRoll,
  OPEN_PIKE,
  rotateKeyframes,
  STRAIGHT_LEG_ASSERTIONS,
} from './rollEntry';

const STRADDLE_PUSH: Pose = { spine: 56, legSpread: 48, ankle: 35, armSpread: -5, wrist: 80 };
export const STRADDLE_STAND: Pose = { legSpread: 48, ankleRoll: 43, shoulder: 90, armSpread: 85 };

/** The whole straddle forward roll on a surface that falls by `inclineDeg`. */
export function createStraddleRoll(inclineDeg = 0): Keyframe[] {
  const landing: Keyframe[] = [
    {
      label: 'legs open',
      duration: 0.15,
      contacts: ['trunk'],
      pose: { ...OPEN_PIKE, pitch: 294, neck: 32, hip: 62, legSpread: 34, shoulder: 80, wrist: 40 },
    },
    {
      label: 'heels land',
      duration: 0.2,
      contacts: ['seat', 'heel', 'hand'],
      pose: { ...STRADDLE_PUSH, pitch: 356, neck: 5, hip: 80, shoulder: 60, elbow: 40, wrist: 45 },
    },
    {
      label: 'push',
      duration: 0.23,
      contacts: ['heel', 'hand'],
      pose: { ...STRADDLE_PUSH, pitch: 408, neck: -10, hip: 100, shoulder: 90, elbow: 4 },
    },
  ];
  return [
    ...createStraightLegRoll(inclineDeg),
    ...rotateKeyframes(landing, inclineDeg),
    {
      label: 'chest forward',
      duration: 0.35,
      contacts: ['foot'],
      balance: true,
      pose: {
        ...STRADDLE_STAND,
        pitch: 432,
        spine: 30,
        neck: -25,
        hip: 92,
        ankle: 20,
        shoulder: 140,
        armSpread: 20,
      },
    },
    ...createFinish({ ...STRADDLE_STAND, pitch: 362 }, 0.9),
  ];
}

export const STRADDLE_ROLL_ASSERTIONS: Assertion[] = [
  ...STRAIGHT_LEG_ASSERTIONS,
  {
    description: 'Legs open late',
    at: ['back of head', 'legs together'],
    measure: 'legSpread',
    max: 5,
  },
  { description: 'Heels land wide apart', at: 'heels land', measure: 'legSpread', min: 42 },
  {
    description: 'Hands push between the thighs',
    at: ['heels land', 'push'],
    measure: ({ kneeR, wristR }) => kneeR.z - wristR.z,
    min: 0.15,
  },
];
