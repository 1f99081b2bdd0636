import type { Motion } from '../../src/motion';

import { INCLINE_DEG, INCLINE_SCENE } from './rollEntry';
import { createStraddleRoll, STRADDLE_ROLL_ASSERTIONS } from './straddleRoll';

export default {
  scene: INCLINE_SCENE,
  views: ['oblique', 'side'],
  poster: 'heels land',
  sequence: ['hips high', 'legs together', 'heels land', 'finish'],
  keyframes: createStraddleRoll(INCLINE_DEG),
  assertions: STRADDLE_ROLL_ASSERTIONS,
} satisfies Motion;
