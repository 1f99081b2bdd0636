import type { ContactSpec, Motion, Pose } from '../../src/motion';

import { createHandWalk, SUPPORT_ARM_ASSERTION } from './handWalk';

const SEAL: Pose = { pitch: 70, spine: -20, neck: -20, hip: -7, ankle: 62, armSpread: 2 };
const DRAGGED_FEET: ContactSpec[] = [{ type: 'ball', slide: true }];

export default {
  scene: [{ type: 'mat', start: -1.8, end: 1.6 }],
  views: ['side'],
  poster: 'step 3',
  sequence: ['step 0', 'lift 3', 'step 5'],
  keyframes: createHandWalk({
    stepLength: 0.17,
    swingPose: { ...SEAL, shoulder: [26, 52], elbow: [60, 0], wrist: [45, 88] },
    stancePose: { ...SEAL, shoulder: [62, 42], wrist: [78, 98] },
    getFootContacts: () => ({ swing: DRAGGED_FEET, stance: DRAGGED_FEET }),
  }),
  assertions: [
    SUPPORT_ARM_ASSERTION,
    { description: 'Legs trail straight', at: ['step 0', 'step 6'], measure: 'knee', max: 5 },
    {
      description: 'Shoulders stay over the hands',
      at: ['step 0', 'step 6'],
      measure: ({ shoulder, wrist }) => Math.abs(shoulder.x - wrist.x),
      max: 0.1,
    },
  ],
} satisfies Motion;
