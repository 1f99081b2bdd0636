import type { Motion } from '../../src/motion';
import { createFinish } from '../common/sequences';

import {
  ARM_PUSH,
  BACKWARD_ROLL_ASSERTIONS,
  createHipsOver,
  createPikeEntry,
  createRollToHands,
  HEAD_CLEARANCE_ASSERTION,
} from './backwardRoll';

export default {
  scene: [{ type: 'mat', start: -2.9, end: 0.5 }],
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['fold', 'hands cushion', 'hands plant', 'push', 'finish'],
  keyframes: [
    ...createPikeEntry(0),
    ...createRollToHands({ hip: 80 }, 0.2),
    createHipsOver({ hip: 76 }),
    {
      label: 'push',
      duration: 0.25,
      contacts: ['hand', 'ball'],
      pose: { ...ARM_PUSH, pitch: 126, hip: 98, ankle: 6, shoulder: 126, elbow: 66 },
    },
    {
      label: 'hips high',
      duration: 0.3,
      contacts: ['hand', 'foot'],
      pose: {
        ...ARM_PUSH,
        pitch: 110,
        spine: 48,
        neck: 10,
        hip: 108,
        ankle: -2,
        shoulder: 162,
        elbow: 6,
        armSpread: 4,
      },
    },
    {
      duration: 0.35,
      contacts: ['foot'],
      balance: true,
      pose: { pitch: 78, spine: 26, hip: 88, ankle: 10, shoulder: 165, armSpread: 10 },
    },
    ...createFinish(),
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    HEAD_CLEARANCE_ASSERTION,
    { description: 'Knees stay straight', at: ['fold', 'finish'], measure: 'knee', max: 5 },
    {
      description: 'Hands land before the seat',
      at: 'hands cushion',
      measure: ({ hip }) => hip.y,
      min: 0.25,
    },
    {
      description: 'Toes land close to the hands',
      at: 'push',
      measure: ({ wrist, toe }) => wrist.x - toe.x,
      max: 0.45,
    },
  ],
} satisfies Motion;
