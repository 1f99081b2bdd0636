import type { Motion } from '../../src/motion';
import { RUN_PACE } from '../common/running';
import { createVaultScene } from '../common/vault';
import {
  createLanding,
  createRunningTakeoff,
  JOINED_LANDING_ASSERTION,
  SOFT_LANDING_ASSERTION,
  TAKEOFF,
  TWO_FOOT_TAKEOFF_ASSERTION,
} from '../vault-drills/phases';

const BOARD_END_M = -0.5;

export default {
  scene: createVaultScene({ boardEnd: BOARD_END_M }),
  views: ['oblique', 'side'],
  poster: 'push',
  sequence: ['take-off', 'hands far', 'push', 'soft landing'],
  keyframes: [
    ...createRunningTakeoff(BOARD_END_M, RUN_PACE, { ...TAKEOFF, pitch: 24 }),
    {
      label: 'first flight',
      duration: 0.15,
      contacts: [],
      pose: {
        pitch: 60,
        spine: 8,
        neck: -28,
        hip: 16,
        ankle: 60,
        shoulder: 142,
        legSpread: 5,
        wrist: 20,
      },
    },
    {
      label: 'hands far',
      duration: 0.14,
      contacts: [{ type: 'hand', x: 0.83 }],
      pose: {
        pitch: 97,
        spine: 10,
        neck: -40,
        hip: 30,
        legSpread: 22,
        ankle: 60,
        shoulder: 141,
        wrist: 58,
      },
    },
    {
      label: 'push',
      duration: 0.18,
      contacts: ['hand'],
      pose: {
        pitch: 78,
        spine: 28,
        neck: -48,
        hip: 62,
        legSpread: 56,
        legTurn: 10,
        ankle: 60,
        shoulder: 92,
        wrist: 100,
      },
    },
    {
      label: 'second flight',
      duration: 0.17,
      contacts: [],
      pose: {
        pitch: 42,
        spine: 16,
        neck: -28,
        hip: 66,
        legSpread: 48,
        legTurn: 10,
        ankle: 60,
        shoulder: 88,
        armSpread: 28,
      },
    },
    ...createLanding(1.72, 0.22),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    {
      description: 'Hands land on the far third of the box',
      at: 'hands far',
      measure: ({ wrist }) => wrist.x,
      min: 0.67,
    },
    {
      description: 'Shoulders pass the hands',
      at: 'push',
      measure: ({ shoulder, wrist }) => shoulder.x - wrist.x,
      min: 0.05,
    },
    {
      description: 'Knees stay straight over the box',
      at: ['first flight', 'second flight'],
      measure: 'knee',
      max: 5,
    },
    JOINED_LANDING_ASSERTION,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
