import type { Motion } from '../../src/motion';
import { HANDSTAND, HANDSTAND_STEP_DOWN } from '../common/handstand';
import { holdKeyframe } from '../common/sequences';
import { BENT_ARM_SUPPORT } from '../forward-rolls/rollEntry';

import {
  ARM_PUSH,
  BACKWARD_ROLL_ASSERTIONS,
  createPikeEntry,
  createRollToHands,
  HEAD_CLEARANCE_ASSERTION,
} from './backwardRoll';

/** The roll from this x plants the hands at x = 1.42, which `HANDSTAND_STEP_DOWN` requires. */
const START_X_M = 3.21;

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3.7 }],
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['sit back', 'hands plant', 'push', 'handstand', 'step down'],
  keyframes: [
    ...createPikeEntry(START_X_M),
    ...createRollToHands({ hip: 70 }, 0.2),
    {
      label: 'hips open',
      duration: 0.13,
      contacts: ['trunk', 'hand'],
      pose: {
        ...BENT_ARM_SUPPORT,
        pitch: 178,
        spine: 46,
        neck: 62,
        hip: 24,
        shoulder: 108,
        elbow: 118,
      },
    },
    {
      label: 'push',
      duration: 0.2,
      contacts: ['hand'],
      pose: { ...ARM_PUSH, pitch: 178, spine: 18, neck: 20, hip: 8, shoulder: 142, elbow: 66 },
    },
    ...holdKeyframe(
      { label: 'handstand', duration: 0.3, contacts: ['hand'], balance: true, pose: HANDSTAND },
      0.3,
    ),
    ...HANDSTAND_STEP_DOWN,
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    HEAD_CLEARANCE_ASSERTION,
    {
      description: 'Hips are open during the push',
      at: ['push', 'handstand'],
      measure: 'hip',
      max: 15,
    },
    { description: 'Arms finish straight', at: 'handstand', measure: 'elbow', max: 5 },
    {
      description: 'Ankles finish above the wrists',
      at: 'handstand',
      measure: ({ ankle, wrist }) => Math.abs(ankle.x - wrist.x),
      max: 0.12,
    },
  ],
} satisfies Motion;
