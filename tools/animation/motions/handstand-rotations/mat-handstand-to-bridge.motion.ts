import type { Motion } from '../../src/motion';

import { createHandstandToBridge, HANDSTAND_TO_BRIDGE_ASSERTIONS } from './handstandToBridge';

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3 }],
  views: ['side', 'oblique'],
  poster: 'arch',
  sequence: ['kick', 'handstand', 'shoulders back', 'arch', 'bridge'],
  keyframes: createHandstandToBridge(),
  assertions: [
    ...HANDSTAND_TO_BRIDGE_ASSERTIONS,
    {
      description: 'Shoulders counterbalance the legs',
      at: ['shoulders back', 'arch'],
      measure: ({ wrist, shoulder }) => wrist.x - shoulder.x,
      min: 0.04,
    },
  ],
} satisfies Motion;
