import type { Motion } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import {
  BRIDGE,
  BRIDGE_EXIT,
  BRIDGE_LENGTH_M,
  createHeadClearanceAssertion,
  HALF_BRIDGE,
  BRIDGE_ARMS_ASSERTION,
  SUPINE,
} from './bridge';

export default {
  scene: [{ type: 'mat', start: -0.7, end: 1.5 }],
  views: ['side'],
  poster: 'bridge',
  sequence: ['palms by ears', 'push', 'bridge'],
  keyframes: [
    ...holdKeyframe(
      {
        label: 'palms by ears',
        duration: 0,
        contacts: [{ type: 'hand', x: 0 }, { type: 'foot', x: BRIDGE_LENGTH_M }, 'trunk'],
        pose: SUPINE,
      },
      0.6,
    ),
    { label: 'push', duration: 0.8, contacts: ['hand', 'foot'], pose: HALF_BRIDGE },
    ...holdKeyframe(
      { label: 'bridge', duration: 0.7, contacts: ['hand', 'foot'], pose: BRIDGE },
      1.5,
    ),
    ...BRIDGE_EXIT,
  ],
  assertions: [
    {
      description: 'Palms start beside the head',
      at: 'palms by ears',
      measure: ({ wrist, head }) => Math.abs(wrist.x - head.x),
      max: 0.1,
    },
    BRIDGE_ARMS_ASSERTION,
    createHeadClearanceAssertion('bridge'),
    { description: 'Eyes are on the hands', at: 'bridge', measure: 'neck', max: -45 },
    { description: 'The chin tucks on the way down', at: 'lower', measure: 'neck', min: 15 },
  ],
} satisfies Motion;
