import type { Motion, Pose } from '../../src/motion';

import { createHandWalk, SUPPORT_ARM_ASSERTION } from './handWalk';

const STEP_LENGTH_M = 0.22;
const HAND_TO_FOOT_M = 0.58;
const BEAR: Pose = { pitch: 115, spine: 22, neck: -42, legSpread: 5, armSpread: 2 };

export default {
  scene: [{ type: 'mat', start: -1.3, end: 1.9 }],
  views: ['side'],
  poster: 'lift 3',
  sequence: ['step 0', 'lift 3', 'step 5'],
  keyframes: createHandWalk({
    stepLength: STEP_LENGTH_M,
    swingPose: {
      ...BEAR,
      hip: [118, 138],
      knee: [32, 76],
      ankle: [-26, -10],
      shoulder: [122, 145],
      elbow: [60, 0],
      wrist: [35, 82],
    },
    stancePose: {
      ...BEAR,
      hip: [111, 128],
      knee: 39,
      ankle: [-20, -26],
      shoulder: [158, 132],
      wrist: [69, 95],
    },
    getFootContacts: ({ index, leadSide, supportSide }) => {
      const x = index * STEP_LENGTH_M - HAND_TO_FOOT_M;
      return {
        swing: [`foot${leadSide}`],
        stance: [
          { type: `foot${supportSide}`, x },
          { type: `ball${leadSide}`, x: x - STEP_LENGTH_M },
        ],
      };
    },
  }),
  assertions: [
    SUPPORT_ARM_ASSERTION,
    {
      description: 'Hips stay above the shoulders',
      at: ['step 0', 'step 6'],
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.2,
    },
    {
      description: 'Knees stay off the mat',
      at: ['step 0', 'step 6'],
      measure: ({ kneeL, kneeR }) => Math.min(kneeL.y, kneeR.y),
      min: 0.3,
    },
  ],
} satisfies Motion;
