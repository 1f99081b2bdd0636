import type { Motion } from '../../src/motion';
import { SOFT_LANDING_ASSERTION } from '../vault-drills/phases';

import {
  ARCHED_FLIGHT_ASSERTIONS,
  ARCHED_PUSH,
  createSpringLanding,
  NECK_SUPPORT,
  SPRING_ENTRY,
  SPRING_SCENE,
} from './springVault';

export default {
  scene: SPRING_SCENE,
  views: ['side', 'oblique'],
  poster: 'hips pass',
  sequence: ['take-off', 'hips pass', 'push', 'soft landing'],
  keyframes: [
    ...SPRING_ENTRY,
    {
      label: 'back of head',
      duration: 0.32,
      contacts: ['hand', 'head'],
      pose: { ...NECK_SUPPORT, pitch: 150, hip: 94, shoulder: 102 },
    },
    {
      label: 'hips pass',
      duration: 0.2,
      contacts: ['hand', 'shoulders'],
      pose: { ...NECK_SUPPORT, pitch: 172, hip: 94 },
    },
    {
      label: 'whip',
      duration: 0.167,
      contacts: ['hand', 'shoulders'],
      pose: { ...NECK_SUPPORT, pitch: 194, spine: 34, hip: 40 },
    },
    {
      label: 'push',
      duration: 0.233,
      contacts: ['hand'],
      pose: { ...ARCHED_PUSH, pitch: 243, neck: -4, elbow: 20 },
    },
    ...createSpringLanding(1.48, 0.367),
  ],
  assertions: [
    {
      description: 'Chin is tucked on the box',
      at: ['back of head', 'whip'],
      measure: 'neck',
      min: 55,
    },
    {
      description: 'Hips pass the shoulders before the whip',
      at: 'hips pass',
      measure: ({ hip, shoulder }) => hip.x - shoulder.x,
      min: 0.05,
    },
    {
      description: 'Legs trail in a pike',
      at: ['back of head', 'hips pass'],
      measure: 'hip',
      min: 80,
    },
    ...ARCHED_FLIGHT_ASSERTIONS,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
