import type { Motion, Pose } from '../../src/motion';
import { SOFT_LANDING_ASSERTION } from '../vault-drills/phases';

import {
  ARCHED_FLIGHT_ASSERTIONS,
  ARCHED_PUSH,
  createSpringLanding,
  SPRING_ENTRY,
  SPRING_SCENE,
} from './springVault';

const HEAD_SUPPORT: Pose = {
  spine: 22,
  neck: -16,
  hip: 98,
  ankle: 60,
  elbow: 98,
  armSpread: 18,
  armTurn: -12,
  wrist: 80,
};

export default {
  scene: SPRING_SCENE,
  views: ['side', 'oblique'],
  poster: 'hips pass',
  sequence: ['take-off', 'hips pass', 'flight', 'soft landing'],
  keyframes: [
    ...SPRING_ENTRY,
    {
      label: 'head support',
      duration: 0.22,
      contacts: ['hand', 'head'],
      pose: { ...HEAD_SUPPORT, pitch: 160, shoulder: 96 },
    },
    {
      label: 'hips pass',
      duration: 0.167,
      contacts: ['hand', 'head'],
      pose: { ...HEAD_SUPPORT, pitch: 182, spine: 18, hip: 96, shoulder: 111 },
    },
    {
      label: 'swing',
      duration: 0.15,
      contacts: ['hand'],
      pose: {
        ...HEAD_SUPPORT,
        pitch: 207,
        spine: -2,
        hip: 48,
        shoulder: 132,
        elbow: 76,
        armSpread: 14,
        wrist: 88,
      },
    },
    { label: 'push', duration: 0.15, contacts: ['hand'], pose: ARCHED_PUSH },
    ...createSpringLanding(1.43, 0.367),
  ],
  assertions: [
    {
      description: 'Neck stays in line with the trunk',
      at: ['head support', 'hips pass'],
      measure: 'neck',
      min: -20,
      max: 20,
    },
    {
      description: 'Hips pass the head before the swing',
      at: 'hips pass',
      measure: ({ hip, head }) => hip.x - head.x,
      min: 0.08,
    },
    {
      description: 'Legs trail in a pike',
      at: ['head support', 'hips pass'],
      measure: 'hip',
      min: 80,
    },
    ...ARCHED_FLIGHT_ASSERTIONS,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
