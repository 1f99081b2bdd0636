import type { Motion } from '../../src/motion';

import { LEVEL_SCENE } from './rollEntry';
import { createStraddleRoll, STRADDLE_ROLL_ASSERTIONS } from './straddleRoll';

export default {
  scene: LEVEL_SCENE,
  views: ['oblique', 'side'],
  azimuths: { oblique: 55 },
  poster: 'push',
  sequence: ['hips high', 'legs together', 'legs open', 'push', 'finish'],
  keyframes: createStraddleRoll(),
  assertions: STRADDLE_ROLL_ASSERTIONS,
} satisfies Motion;
