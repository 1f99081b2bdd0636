import type { Motion, Pose } from '../../src/motion';
import { createFinish } from '../common/sequences';
import { STRADDLE_STAND } from '../forward-rolls/straddleRoll';

import {
  ARM_PUSH,
  BACKWARD_ROLL_ASSERTIONS,
  createHipsOver,
  createRollToHands,
  HEAD_CLEARANCE_ASSERTION,
  SQUAT_ENTRY,
} from './backwardRoll';

const STRADDLE_SUPPORT: Pose = { ...STRADDLE_STAND, ...ARM_PUSH, ankle: 0 };
const [KNEES_EXTENDING] = createRollToHands({ hip: 98, knee: 55 });
const [, HANDS_PLANT] = createRollToHands({ hip: 90, legSpread: 12 });

export default {
  scene: [{ type: 'mat', start: -2.4, end: 0.6, halfWidth: 0.9 }],
  views: ['oblique', 'side'],
  azimuths: { oblique: 50 },
  poster: 'arms straight',
  sequence: ['palms up', 'hands plant', 'push', 'arms straight', 'finish'],
  keyframes: [
    ...SQUAT_ENTRY,
    KNEES_EXTENDING,
    HANDS_PLANT,
    createHipsOver({ hip: 84, legSpread: 44 }),
    {
      label: 'push',
      duration: 0.23,
      contacts: ['hand', 'ball'],
      pose: {
        ...STRADDLE_SUPPORT,
        pitch: 110,
        spine: 56,
        neck: 52,
        hip: 84,
        ankle: 10,
        ankleRoll: 25,
        shoulder: 100,
        elbow: 80,
      },
    },
    {
      label: 'arms straight',
      duration: 0.35,
      contacts: ['hand', 'foot'],
      pose: {
        ...STRADDLE_SUPPORT,
        pitch: 80,
        spine: 42,
        neck: 0,
        hip: 90,
        ankle: 14,
        shoulder: 120,
        elbow: 6,
        armSpread: 4,
      },
    },
    {
      duration: 0.35,
      contacts: ['foot'],
      balance: true,
      pose: {
        ...STRADDLE_STAND,
        pitch: 62,
        spine: 20,
        neck: -15,
        hip: 76,
        shoulder: 105,
        armSpread: 30,
      },
    },
    ...createFinish({ ...STRADDLE_STAND, pitch: 2 }),
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    HEAD_CLEARANCE_ASSERTION,
    { description: 'Knees stay straight', at: ['hands plant', 'finish'], measure: 'knee', max: 5 },
    {
      description: 'Feet land wide of the hands',
      at: 'push',
      measure: ({ toeR, wristR }) => toeR.z - wristR.z,
      min: 0.35,
    },
  ],
} satisfies Motion;
