import type { Motion } from '../../src/motion';
import { SQUAT } from '../common/poses';
import { holdKeyframe } from '../common/sequences';
import { createVaultScene } from '../common/vault';
import { TUCKED_SUPPORT } from '../counter-rotation-vaults/squatVault';

import { createJoggingTakeoff, TWO_FOOT_TAKEOFF_ASSERTION } from './phases';

const BOARD_END_M = -0.2;

export default {
  scene: createVaultScene({ boardEnd: BOARD_END_M, height: 0.7 }),
  views: ['side'],
  poster: 'feet on',
  sequence: ['take-off', 'hips high', 'feet on', 'squat'],
  keyframes: [
    ...createJoggingTakeoff(BOARD_END_M),
    {
      label: 'hands on',
      duration: 0.22,
      contacts: [{ type: 'hand', x: 0.58 }],
      pose: {
        ...TUCKED_SUPPORT,
        pitch: 90,
        spine: 24,
        neck: -35,
        hip: 66,
        knee: 52,
        shoulder: 138,
        wrist: 66,
      },
    },
    {
      label: 'hips high',
      duration: 0.2,
      contacts: ['hand'],
      pose: { ...TUCKED_SUPPORT, pitch: 92, hip: 120, shoulder: 136, wrist: 80 },
    },
    {
      label: 'feet on',
      duration: 0.22,
      contacts: ['hand', { type: 'ball', x: 0.31 }],
      pose: {
        ...TUCKED_SUPPORT,
        pitch: 60,
        spine: 42,
        hip: 135,
        knee: 128,
        ankle: -15,
        shoulder: 104,
        wrist: 88,
      },
    },
    ...holdKeyframe(
      {
        label: 'squat',
        duration: 0.7,
        contacts: ['ball'],
        balance: true,
        pose: { ...SQUAT, pitch: 26 },
      },
      0.6,
    ),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    {
      description: 'Hips rise above the shoulders',
      at: 'hips high',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.08,
    },
    {
      description: 'Both feet are fully on the box',
      at: 'feet on',
      measure: ({ ankleL, ankleR }) => Math.min(ankleL.x, ankleR.x),
      min: 0.1,
    },
    { description: 'The finish is a squat', at: 'squat', measure: 'knee', min: 110 },
  ],
} satisfies Motion;
