import type { Motion } from '../../src/motion';
import {
  ARM_PUSH,
  BACKWARD_ROLL_ASSERTIONS,
  BACKWARD_SIT,
  HEAD_CLEARANCE_ASSERTION,
  TUCKED_BACKWARD_ROLL,
} from '../backward-rolls/backwardRoll';
import { holdKeyframe } from '../common/sequences';

export default {
  scene: [{ type: 'mat', start: -2, end: 0.9 }],
  views: ['side'],
  poster: 'round back',
  sequence: ['palms up', 'round back', 'hands plant', 'push', 'kneel'],
  keyframes: [
    ...holdKeyframe({ ...BACKWARD_SIT, label: 'palms up' }, 0.6),
    { duration: 0.3, contacts: ['trunk'], pose: { ...BACKWARD_SIT.pose, pitch: 308, ankle: 40 } },
    ...TUCKED_BACKWARD_ROLL,
    {
      label: 'push',
      duration: 0.3,
      contacts: ['hand', 'ball'],
      pose: {
        ...ARM_PUSH,
        pitch: 106,
        spine: 56,
        hip: 86,
        knee: 56,
        ankle: 5,
        shoulder: 102,
        elbow: 80,
      },
    },
    {
      label: 'knees down',
      duration: 0.45,
      contacts: ['hand', 'ball', 'knee'],
      pose: {
        ...ARM_PUSH,
        pitch: 62,
        spine: 36,
        neck: 5,
        hip: 90,
        knee: 132,
        ankle: -30,
        shoulder: 92,
        elbow: 10,
        armSpread: 4,
      },
    },
    ...holdKeyframe({
      label: 'kneel',
      duration: 0.8,
      contacts: ['ball', 'knee'],
      pose: { pitch: 6, hip: 26, knee: 124, ankle: -30, shoulder: 95, armSpread: 8 },
    }),
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    HEAD_CLEARANCE_ASSERTION,
    {
      description: 'The roll ends kneeling',
      at: ['knees down', 'kneel'],
      measure: ({ knee }) => knee.y,
      max: 0.11,
    },
  ],
} satisfies Motion;
