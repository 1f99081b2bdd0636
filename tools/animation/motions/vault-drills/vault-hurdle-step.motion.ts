import type { Motion } from '../../src/motion';
import { STRETCH, TOUCHDOWN } from '../common/poses';
import { JOG_PACE } from '../common/running';
import { createVaultApproach } from '../common/vault';

import {
  BOARD_COMPRESSION,
  createLanding,
  SOFT_LANDING_ASSERTION,
  TAKEOFF,
  TWO_FOOT_TAKEOFF_ASSERTION,
} from './phases';

export default {
  scene: [
    { type: 'board', start: -1.2, end: 0 },
    { type: 'mat', start: 0.03, end: 1.8, height: 0.08 },
  ],
  views: ['side'],
  poster: 'two-foot contact',
  sequence: ['run-up', 'hurdle', 'two-foot contact', 'straight jump', 'soft landing'],
  keyframes: [
    ...createVaultApproach(0, JOG_PACE),
    {
      duration: 0.083,
      contacts: ['ball'],
      pose: { ...BOARD_COMPRESSION, pitch: 9, neck: -6, knee: 48, shoulder: 45 },
    },
    {
      label: 'take-off',
      duration: 0.117,
      contacts: ['ball'],
      pose: { ...TAKEOFF, pitch: 3, spine: 0, neck: -4, hip: 2, shoulder: 150 },
    },
    {
      label: 'straight jump',
      duration: 0.27,
      contacts: [],
      pose: { ...STRETCH, pitch: 3, hip: 4 },
    },
    ...createLanding(0.56, 0.35, { ...TOUCHDOWN, pitch: 8, hip: 31 }),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    { description: 'Arms swing overhead', at: 'straight jump', measure: 'shoulder', min: 160 },
    {
      description: 'The body is upright in the jump',
      at: 'straight jump',
      measure: ({ shoulder, ankle }) => Math.abs(shoulder.x - ankle.x),
      max: 0.15,
    },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
