import type { Motion } from '../../src/motion';
import { LANDING } from '../common/poses';
import { createFinish } from '../common/sequences';
import { createSquatEntry, TUCKED_FLIGHT } from '../counter-rotation-vaults/squatVault';

import { TWO_FOOT_TAKEOFF_ASSERTION } from './phases';

const BOARD_END_M = -0.85;

export default {
  scene: [
    { type: 'board', start: BOARD_END_M - 1.2, end: BOARD_END_M },
    { type: 'platform', start: 0, end: 1.8, height: 0.8 },
  ],
  views: ['side'],
  poster: 'feet on',
  sequence: ['take-off', 'push', 'knees through', 'chest up'],
  keyframes: [
    ...createSquatEntry(BOARD_END_M, 0.2),
    {
      label: 'knees through',
      duration: 0.15,
      contacts: [],
      pose: { ...TUCKED_FLIGHT, pitch: 54, ankle: 10 },
    },
    {
      label: 'feet on',
      duration: 0.15,
      contacts: [{ type: 'ball', x: 0.66 }],
      pose: {
        ...TUCKED_FLIGHT,
        pitch: 28,
        spine: 22,
        hip: 116,
        knee: 112,
        ankle: -10,
        shoulder: 105,
      },
    },
    {
      label: 'chest up',
      duration: 0.25,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: 30, hip: 102, knee: 104, ankle: -32 },
    },
    ...createFinish({ pitch: 2 }, 0.8),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    { description: 'Knees tuck through', at: 'knees through', measure: 'knee', min: 120 },
    {
      description: 'Feet land beyond the hand position',
      at: 'feet on',
      measure: ({ ankle }) => ankle.x,
      min: 0.3,
    },
    {
      description: 'Chest is up on landing',
      at: 'chest up',
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0.28,
    },
  ],
} satisfies Motion;
