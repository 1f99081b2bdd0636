import type { Motion } from '../../src/motion';

import { createHandstandRoll, HANDSTAND_ROLL_ASSERTIONS } from './handstandRoll';

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3.4 }],
  views: ['side', 'oblique'],
  poster: 'chin in',
  sequence: ['lunge', 'tip', 'shoulders down', 'heels in', 'finish'],
  keyframes: createHandstandRoll({ holdSec: 0.3, descentSec: 0.55 }),
  assertions: HANDSTAND_ROLL_ASSERTIONS,
} satisfies Motion;
