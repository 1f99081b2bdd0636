import type { Motion } from '../../src/motion';
import { HAND_SUPPORT, STRETCH } from '../common/poses';
import { SOFT_LANDING_ASSERTION, TWO_FOOT_TAKEOFF_ASSERTION } from '../vault-drills/phases';

import { HANDSPRING_SCENE, HANDSPRING_TAKEOFF } from './handspringVault';
import { createSpringLanding } from './springVault';

export default {
  scene: HANDSPRING_SCENE,
  views: ['side', 'oblique'],
  poster: 'hands on',
  sequence: ['take-off', 'hands on', 'push', 'flight', 'soft landing'],
  keyframes: [
    ...HANDSPRING_TAKEOFF,
    {
      label: 'heel drive',
      duration: 0.167,
      contacts: [],
      pose: { ...STRETCH, pitch: 90, neck: -22, hip: 6, shoulder: 160, wrist: 30 },
    },
    {
      label: 'hands on',
      duration: 0.15,
      contacts: [{ type: 'hand', x: 0.64 }],
      pose: { ...HAND_SUPPORT, pitch: 144, spine: -6, hip: -4, shoulder: 166, wrist: 62 },
    },
    {
      label: 'handstand',
      duration: 0.15,
      contacts: ['hand'],
      pose: { ...HAND_SUPPORT, pitch: 176, spine: -8, hip: -4, shoulder: 172, shrug: -0.02 },
    },
    {
      label: 'push',
      duration: 0.1,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 197,
        spine: -10,
        neck: -20,
        hip: -4,
        shoulder: 176,
        wrist: 101,
        shrug: 0.032,
      },
    },
    ...createSpringLanding(2.06, 0.467, -16),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    { description: 'Elbows stay straight', at: ['hands on', 'push'], measure: 'elbow', max: 5 },
    {
      description: 'The body passes through a handstand',
      at: 'handstand',
      measure: ({ ankle, wrist }) => Math.abs(ankle.x - wrist.x),
      max: 0.2,
    },
    { description: 'Shoulders extend in the push', at: 'push', measure: 'shrug', min: 0.02 },
    { description: 'Hips stay extended', at: ['heel drive', 'flight'], measure: 'hip', max: 10 },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
