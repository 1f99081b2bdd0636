import type { Motion } from '../../src/motion';

import { createPikeRoll, PIKE_ROLL_ASSERTIONS } from './pikeRoll';
import { LEVEL_SCENE } from './rollEntry';

export default {
  scene: LEVEL_SCENE,
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['back of head', 'legs together', 'heels land', 'stay folded', 'finish'],
  keyframes: createPikeRoll(),
  assertions: PIKE_ROLL_ASSERTIONS,
} satisfies Motion;
