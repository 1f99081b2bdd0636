import type { Motion } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

import { PULLOVER_EXIT } from './pullover';

export default {
  scene: createBarScene(),
  views: ['side', 'oblique'],
  poster: 'pull',
  sequence: ['step under bar', 'kick', 'pull', 'legs over', 'front support'],
  keyframes: [
    ...holdKeyframe({
      label: 'ready',
      duration: 0,
      contacts: ['grip', { type: 'footR', x: -0.34 }, 'ballL'],
      pose: {
        ...OVERGRIP,
        pitch: 4,
        hip: [-10, 10],
        knee: [14, 10],
        ankle: [0, -4],
        shoulder: 32,
        elbow: 58,
      },
    }),
    {
      duration: 0.28,
      contacts: ['grip', 'footR'],
      pose: {
        ...OVERGRIP,
        pitch: -2,
        hip: [32, 4],
        knee: [62, 16],
        ankle: [15, -10],
        shoulder: 12,
        elbow: 88,
      },
    },
    {
      label: 'step under bar',
      duration: 0.25,
      contacts: ['grip', { type: 'footL', x: 0.16 }, 'ballR'],
      pose: {
        ...OVERGRIP,
        pitch: -14,
        spine: 10,
        neck: 10,
        hip: [26, -22],
        knee: 36,
        ankle: [4, -28],
        shoulder: 12,
        elbow: 95,
      },
    },
    {
      label: 'kick',
      duration: 0.22,
      contacts: ['grip', 'ballL'],
      pose: {
        ...OVERGRIP,
        pitch: -48,
        spine: 16,
        neck: 25,
        hip: [-26, 42],
        knee: [18, 8],
        ankle: [40, 60],
        elbow: 95,
      },
    },
    {
      label: 'pull',
      duration: 0.2,
      contacts: ['grip'],
      pose: {
        ...OVERGRIP,
        pitch: -122,
        spine: 38,
        neck: 36,
        hip: [18, 70],
        knee: [10, 0],
        shoulder: 4,
        elbow: 92,
      },
    },
    ...PULLOVER_EXIT,
  ],
  assertions: [
    {
      description: 'The step lands past the bar',
      at: 'step under bar',
      measure: ({ toeL }) => toeL.x,
      min: 0.05,
    },
    {
      description: 'Elbows stay bent',
      at: ['step under bar', 'legs over'],
      measure: 'elbow',
      min: 70,
    },
    { description: 'Chin stays in', at: ['kick', 'hips to bar'], measure: 'neck', min: 15 },
    { description: 'Wrists end on top of the bar', at: 'front support', measure: 'wrist', min: 30 },
  ],
} satisfies Motion;
