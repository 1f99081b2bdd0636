import type { Motion } from '../../src/motion';
import { SQUAT } from '../common/poses';
import { createFinish } from '../common/sequences';

import {
  ARM_PUSH,
  BACKWARD_ROLL_ASSERTIONS,
  HEAD_CLEARANCE_ASSERTION,
  SQUAT_ENTRY,
  TUCKED_BACKWARD_ROLL,
} from './backwardRoll';

export default {
  scene: [{ type: 'mat', start: -2.4, end: 0.6 }],
  views: ['side', 'oblique'],
  poster: 'hands plant',
  sequence: ['palms up', 'round back', 'hands plant', 'push', 'squat'],
  keyframes: [
    ...SQUAT_ENTRY,
    ...TUCKED_BACKWARD_ROLL,
    {
      label: 'push',
      duration: 0.25,
      contacts: ['hand', 'ball'],
      pose: {
        ...ARM_PUSH,
        pitch: 108,
        spine: 58,
        hip: 114,
        knee: 76,
        ankle: 0,
        shoulder: 112,
        elbow: 68,
      },
    },
    {
      label: 'arms straight',
      duration: 0.3,
      contacts: ['hand', 'ball'],
      pose: {
        ...ARM_PUSH,
        pitch: 66,
        spine: 44,
        neck: 5,
        hip: 124,
        knee: 118,
        ankle: -20,
        shoulder: 122,
        elbow: 6,
        armSpread: 4,
      },
    },
    {
      label: 'squat',
      duration: 0.45,
      contacts: ['foot'],
      balance: true,
      pose: { ...SQUAT, pitch: 26 },
    },
    ...createFinish(),
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    HEAD_CLEARANCE_ASSERTION,
    {
      description: 'Knees stay off the mat',
      at: ['push', 'squat'],
      measure: ({ knee }) => knee.y,
      min: 0.16,
    },
  ],
} satisfies Motion;
