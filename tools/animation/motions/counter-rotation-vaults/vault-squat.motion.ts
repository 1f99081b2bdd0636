import type { Motion } from '../../src/motion';
import {
  createLanding,
  SOFT_LANDING_ASSERTION,
  TWO_FOOT_TAKEOFF_ASSERTION,
} from '../vault-drills/phases';

import { createCrosswiseScene, createSquatEntry, TUCKED_FLIGHT } from './squatVault';

const BOARD_END_M = -0.9;

export default {
  scene: createCrosswiseScene(BOARD_END_M),
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['take-off', 'hands on', 'knees through', 'soft landing'],
  keyframes: [
    ...createSquatEntry(BOARD_END_M, 0.167),
    { label: 'knees through', duration: 0.15, contacts: [], pose: TUCKED_FLIGHT },
    ...createLanding(1.27, 0.32),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    {
      description: 'Hips are above the shoulders',
      at: 'hands on',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.05,
    },
    { description: 'Knees are tucked to the chest', at: 'knees through', measure: 'hip', min: 115 },
    {
      description: 'Hands leave before the feet reach the box',
      at: 'push',
      measure: ({ toe }) => toe.x,
      max: 0,
    },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
