import type { Motion } from '../../src/motion';

import { createPikeRoll, PIKE_ROLL_ASSERTIONS } from './pikeRoll';
import { INCLINE_DEG, INCLINE_SCENE } from './rollEntry';

export default {
  scene: INCLINE_SCENE,
  views: ['side', 'oblique'],
  poster: 'legs together',
  sequence: ['hips high', 'legs together', 'push', 'finish'],
  keyframes: createPikeRoll(INCLINE_DEG),
  assertions: PIKE_ROLL_ASSERTIONS,
} satisfies Motion;
