import type { Motion } from '../../src/motion';
import { LANDING, TUCK } from '../common/poses';
import { JOG_PACE } from '../common/running';
import { createFinish } from '../common/sequences';
import { createVaultApproach } from '../common/vault';
import { SOFT_LANDING_ASSERTION } from '../vault-drills/phases';

import { createRollScene } from './scenes';

const BOARD_END_M = -0.15;

export default {
  scene: createRollScene(BOARD_END_M),
  views: ['side', 'oblique'],
  poster: 'back of head',
  sequence: ['take-off', 'hips high', 'round back', 'soft landing'],
  keyframes: [
    ...createVaultApproach(BOARD_END_M, JOG_PACE),
    {
      duration: 0.1,
      contacts: ['ball'],
      pose: {
        pitch: 26,
        spine: 14,
        neck: -15,
        hip: 60,
        knee: 52,
        ankle: -10,
        shoulder: 55,
        elbow: 25,
        armSpread: 8,
        boardDeflection: 0.04,
      },
    },
    {
      label: 'take-off',
      duration: 0.13,
      contacts: ['ball'],
      pose: {
        pitch: 56,
        spine: 28,
        neck: -15,
        hip: 56,
        knee: 4,
        ankle: 40,
        shoulder: 112,
        elbow: 6,
        wrist: 45,
      },
    },
    {
      label: 'hands near',
      duration: 0.1,
      contacts: [{ type: 'hand', x: 0.2 }],
      pose: {
        pitch: 86,
        spine: 36,
        neck: 5,
        hip: 72,
        knee: 10,
        ankle: 60,
        shoulder: 118,
        elbow: 12,
        armSpread: 6,
        wrist: 85,
      },
    },
    {
      label: 'hips high',
      duration: 0.18,
      contacts: ['hand'],
      pose: {
        ...TUCK,
        pitch: 122,
        spine: 48,
        neck: 42,
        hip: 98,
        knee: 62,
        shoulder: 128,
        elbow: 48,
        armSpread: 10,
        wrist: 85,
      },
    },
    {
      label: 'back of head',
      duration: 0.267,
      contacts: ['hand', 'head'],
      pose: {
        ...TUCK,
        pitch: 152,
        spine: 62,
        neck: 70,
        hip: 100,
        knee: 84,
        shoulder: 106,
        elbow: 110,
        armSpread: 18,
        armTurn: -10,
        wrist: 90,
      },
    },
    {
      duration: 0.15,
      contacts: ['trunk'],
      pose: {
        ...TUCK,
        pitch: 188,
        hip: 98,
        knee: 88,
        shoulder: 108,
        elbow: 100,
        armSpread: 10,
        wrist: 80,
      },
    },
    {
      label: 'round back',
      duration: 0.2,
      contacts: ['trunk'],
      pose: { ...TUCK, pitch: 250, hip: 94, knee: 96, shoulder: 90, elbow: 45, armSpread: 16 },
    },
    {
      duration: 0.25,
      contacts: ['trunk'],
      pose: {
        ...TUCK,
        pitch: 322,
        spine: 48,
        neck: 12,
        hip: 56,
        knee: 72,
        ankle: 35,
        shoulder: 100,
        elbow: 6,
        armSpread: 10,
      },
    },
    {
      duration: 0.2,
      contacts: [{ type: 'ball', x: 1.7 }],
      pose: {
        pitch: 358,
        spine: 26,
        neck: -8,
        hip: 46,
        knee: 54,
        ankle: 18,
        shoulder: 110,
        armSpread: 14,
      },
    },
    { label: 'soft landing', duration: 0.25, contacts: ['foot'], pose: { ...LANDING, pitch: 390 } },
    ...createFinish({ pitch: 362 }),
  ],
  assertions: [
    {
      description: 'Hands land on the near end',
      at: 'hands near',
      measure: ({ wrist }) => wrist.x,
      max: 0.25,
    },
    {
      description: 'Hips rise above the head',
      at: 'hips high',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.4,
    },
    {
      description: 'Chin stays tucked',
      at: ['back of head', 'round back'],
      measure: 'neck',
      min: 40,
    },
    {
      description: 'Knees are tucked',
      at: ['back of head', 'round back'],
      measure: 'knee',
      min: 75,
    },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
