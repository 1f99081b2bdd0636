import type { Motion } from '../../src/motion';
import { createBarScene, SINGLE_KNEE_HOOK } from '../common/bar';
import { createStrideSupport } from '../forward-leg-circles/strideSupport';

export default {
  scene: createBarScene(1.2),
  views: ['side', 'oblique'],
  poster: 'long arms',
  sequence: ['knee catches', 'long arms', 'under the bar', 'turn wrists', 'finish'],
  keyframes: [
    ...createStrideSupport('stride support'),
    {
      label: 'knee catches',
      duration: 0.55,
      contacts: ['grip', 'barKneeR'],
      pose: { ...SINGLE_KNEE_HOOK, pitch: 30, hip: [-22, 84], neck: -10, wrist: 35 },
    },
    {
      label: 'long arms',
      duration: 0.27,
      contacts: ['grip', 'barKneeR'],
      pose: { ...SINGLE_KNEE_HOOK, pitch: -40 },
    },
    {
      label: 'under the bar',
      duration: 0.22,
      contacts: ['grip', 'barKneeR'],
      pose: { ...SINGLE_KNEE_HOOK, pitch: -135, hip: [0, 84] },
    },
    {
      duration: 0.24,
      contacts: ['grip', 'barKneeR'],
      pose: {
        ...SINGLE_KNEE_HOOK,
        pitch: -235,
        spine: 24,
        hip: [20, 100],
        knee: [0, 115],
        shoulder: 32,
        elbow: 55,
      },
    },
    {
      label: 'turn wrists',
      duration: 0.3,
      contacts: ['grip', { type: 'barBackThighR', along: 0.22 }],
      pose: {
        ...SINGLE_KNEE_HOOK,
        pitch: -312,
        spine: 20,
        neck: -15,
        hip: [10, 105],
        knee: [0, 90],
        shoulder: 20,
        elbow: 55,
        wrist: 40,
      },
    },
    ...createStrideSupport('finish', 0.5, { pitch: -348 }),
  ],
  assertions: [
    {
      description: 'Hips move behind the bar',
      at: 'knee catches',
      measure: ({ hip }) => hip.x,
      max: -0.15,
    },
    {
      description: 'Arms are long in the fall',
      at: ['knee catches', 'under the bar'],
      measure: 'elbow',
      max: 8,
    },
    {
      description: 'The knee stays hooked',
      at: ['knee catches', 'turn wrists'],
      measure: 'kneeR',
      min: 85,
    },
    {
      description: 'The free leg stays straight',
      at: ['stride support', 'finish'],
      measure: 'kneeL',
      max: 5,
    },
  ],
} satisfies Motion;
