import type { Motion, Pose } from '../../src/motion';

import { createJoggingTakeoff, createLanding } from './phases';
import { createLeapfrog, LEAPFROG_ASSERTIONS } from './straddle';

const BRACED_PARTNER: Pose = {
  pitch: 70,
  spine: 36,
  neck: 66,
  hip: 108,
  knee: 46,
  legSpread: 13,
  shoulder: 66,
  armSpread: 10,
  elbow: 34,
  pronation: -60,
};

export default {
  scene: [{ type: 'mat', start: -3.8, end: 2.2 }],
  views: ['oblique'],
  poster: 'push',
  sequence: ['take-off', 'push', 'soft landing'],
  keyframes: [
    // The frame includes the partner, so the first running step would make both figures small.
    ...createJoggingTakeoff(-0.92).slice(3),
    ...createLeapfrog('partner'),
    ...createLanding(0.96, 0.27),
  ],
  partners: [
    {
      isSupport: true,
      keyframes: [
        {
          at: 0,
          contacts: [
            { type: 'footL', x: -0.08, z: -0.2 },
            { type: 'footR', x: -0.08, z: 0.2 },
            { type: 'hold', target: 'shin', face: 'outer', along: 0.12 },
          ],
          balance: true,
          pose: BRACED_PARTNER,
        },
      ],
    },
  ],
  assertions: LEAPFROG_ASSERTIONS,
} satisfies Motion;
