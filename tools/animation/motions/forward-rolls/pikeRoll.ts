import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { createFinish } from '../common/sequences';

import {
  createStraightLegRoll,
  OPEN_PIKE,
  rotateKeyframes,
  STRAIGHT_LEG_ASSERTIONS,
} from './rollEntry';

export const DEEP_PIKE: Pose = { spine: 60, neck: 5, ankle: 45, armSpread: 10, wrist: 85 };

/** The whole pike forward roll on a surface that falls by `inclineDeg`. */
export function createPikeRoll(inclineDeg = 0): Keyframe[] {
  const landing: Keyframe[] = [
    {
      duration: 0.15,
      contacts: ['trunk'],
      pose: { ...OPEN_PIKE, pitch: 298, neck: 32, hip: 54, shoulder: 65, armSpread: 16, wrist: 40 },
    },
    {
      label: 'heels land',
      duration: 0.18,
      contacts: ['seat', 'heel', 'hand'],
      pose: { ...DEEP_PIKE, pitch: 364, hip: 92, shoulder: 48, elbow: 62, wrist: 45 },
    },
    {
      label: 'push',
      duration: 0.2,
      contacts: ['heel', 'hand'],
      pose: { ...DEEP_PIKE, pitch: 406, hip: 113, shoulder: 90, elbow: 4 },
    },
  ];
  return [
    ...createStraightLegRoll(inclineDeg),
    ...rotateKeyframes(landing, inclineDeg),
    {
      label: 'stay folded',
      duration: 0.22,
      contacts: ['foot'],
      pose: {
        ...DEEP_PIKE,
        pitch: 450,
        hip: 126 - inclineDeg,
        ankle: 36 - inclineDeg,
        shoulder: 110,
        wrist: 20,
      },
    },
    {
      duration: 0.37,
      contacts: ['foot'],
      balance: true,
      pose: { ...DEEP_PIKE, pitch: 450, spine: 40, hip: 100, ankle: 10, shoulder: 160, wrist: 0 },
    },
    ...createFinish({ pitch: 362 }, 0.9),
  ];
}

export const PIKE_ROLL_ASSERTIONS: Assertion[] = [
  ...STRAIGHT_LEG_ASSERTIONS,
  {
    description: 'Legs stay together',
    at: ['back of head', 'finish'],
    measure: 'legSpread',
    max: 5,
  },
  { description: 'Hips are open in the roll', at: 'legs together', measure: 'hip', max: 60 },
  {
    description: 'The pike is deep in the rise',
    at: ['push', 'stay folded'],
    measure: 'hip',
    min: 105,
  },
  {
    description: 'Hands land beside the thighs',
    at: 'heels land',
    measure: ({ knee, wrist }) => knee.x - wrist.x,
    min: 0,
    max: 0.3,
  },
];
