import type { Motion, Pose } from '../../src/motion';
import { HAND_SUPPORT } from '../common/poses';
import {
  createLanding,
  createRunningTakeoff,
  SOFT_LANDING_ASSERTION,
} from '../vault-drills/phases';

import { createCrosswiseScene } from './squatVault';

const BOARD_END_M = -0.91;
const PIKED_FLIGHT: Pose = {
  pitch: 76,
  spine: 38,
  neck: -42,
  hip: 104,
  ankle: 55,
  shoulder: 90,
  armSpread: 35,
};

export default {
  scene: createCrosswiseScene(BOARD_END_M),
  views: ['side', 'oblique'],
  poster: 'pike',
  sequence: ['take-off', 'hips high', 'pike', 'soft landing'],
  keyframes: [
    ...createRunningTakeoff(BOARD_END_M),
    {
      label: 'hips high',
      duration: 0.25,
      contacts: [{ type: 'hand', x: 0.23 }],
      pose: { ...HAND_SUPPORT, pitch: 114, spine: 8, neck: -40, hip: 24, shoulder: 148, wrist: 64 },
    },
    {
      label: 'push',
      duration: 0.133,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 113,
        spine: 34,
        neck: -48,
        hip: 66,
        shoulder: 140,
        wrist: 97,
        shrug: 0.02,
      },
    },
    { label: 'pike', duration: 0.183, contacts: [], pose: PIKED_FLIGHT },
    {
      label: 'hips open',
      duration: 0.25,
      contacts: [],
      pose: { ...PIKED_FLIGHT, pitch: 22, spine: 10, neck: -15, hip: 36, shoulder: 110 },
    },
    ...createLanding(1.38, 0.13),
  ],
  assertions: [
    {
      description: 'Hips rise above the shoulders',
      at: ['hips high', 'push'],
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.15,
    },
    { description: 'Knees stay straight', at: ['hips high', 'hips open'], measure: 'knee', max: 5 },
    {
      description: 'Legs stay together',
      at: ['hips high', 'hips open'],
      measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
      max: 0.13,
    },
    { description: 'Hips open before the landing', at: 'hips open', measure: 'hip', max: 45 },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
