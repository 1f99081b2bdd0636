import type { Motion } from '../../src/motion';

import { createJoggingTakeoff, createLanding } from './phases';
import { createLeapfrog, LEAPFROG_ASSERTIONS } from './straddle';

export default {
  scene: [{ type: 'tyre', x: 0, height: 0.6 }],
  views: ['oblique'],
  poster: 'push',
  sequence: ['take-off', 'push', 'chest up', 'soft landing'],
  keyframes: [
    ...createJoggingTakeoff(-0.9),
    ...createLeapfrog('tyre'),
    ...createLanding(0.78, 0.22),
  ],
  assertions: LEAPFROG_ASSERTIONS,
} satisfies Motion;
