import type { Motion } from '../../src/motion';
import { HAND_SUPPORT, STRETCH } from '../common/poses';
import { createVaultScene } from '../common/vault';
import {
  createLanding,
  createRunningTakeoff,
  JOINED_LANDING_ASSERTION,
  SOFT_LANDING_ASSERTION,
  SPRINT_PACE,
} from '../vault-drills/phases';

const BOARD_END_M = -0.8;

export default {
  scene: createVaultScene({ boardEnd: BOARD_END_M, height: 0.9 }),
  views: ['side', 'oblique'],
  // The default azimuth looks along the far leg in the straddle.
  azimuths: { oblique: 70 },
  poster: 'level body',
  sequence: ['take-off', 'level body', 'chest up', 'soft landing'],
  keyframes: [
    ...createRunningTakeoff(BOARD_END_M, SPRINT_PACE),
    {
      label: 'legs swing',
      duration: 0.167,
      contacts: [],
      pose: { ...STRETCH, pitch: 66, neck: -28, hip: 4, shoulder: 142, wrist: 20 },
    },
    {
      label: 'level body',
      duration: 0.15,
      contacts: [{ type: 'hand', x: 0.85 }],
      pose: { ...HAND_SUPPORT, pitch: 98, spine: -4, neck: -35, hip: 0, shoulder: 127, wrist: 57 },
    },
    {
      label: 'push',
      duration: 0.133,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 94,
        spine: 4,
        neck: -42,
        hip: 12,
        legSpread: 28,
        shoulder: 87,
        wrist: 100,
      },
    },
    {
      label: 'chest up',
      duration: 0.217,
      contacts: [],
      pose: {
        ...STRETCH,
        pitch: 52,
        spine: -14,
        neck: -18,
        hip: 6,
        legSpread: 46,
        shoulder: 130,
        armSpread: 58,
      },
    },
    ...createLanding(2.15, 0.283),
  ],
  assertions: [
    {
      description: 'Feet reach shoulder height at hand contact',
      at: 'level body',
      measure: ({ ankle, shoulder }) => ankle.y - shoulder.y,
      min: 0,
      max: 0.35,
    },
    { description: 'Hips stay extended', at: ['legs swing', 'chest up'], measure: 'hip', max: 20 },
    { description: 'Legs straddle after the push', at: 'chest up', measure: 'legSpread', min: 35 },
    {
      description: 'Chest rises',
      at: 'chest up',
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0.25,
    },
    JOINED_LANDING_ASSERTION,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
