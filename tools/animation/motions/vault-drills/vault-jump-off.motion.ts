import type { Motion } from '../../src/motion';
import { LANDING, SQUAT, STAND, STRETCH, TOUCHDOWN } from '../common/poses';
import { createFinish, createStandingStart, holdKeyframe } from '../common/sequences';

import { JOINED_LANDING_ASSERTION, SOFT_LANDING_ASSERTION, TAKEOFF } from './phases';

export default {
  scene: [
    { type: 'box', start: 0, end: 0.8, height: 0.5 },
    { type: 'mat', start: 0.83, end: 2.6, height: 0.08 },
  ],
  views: ['side'],
  poster: 'take-off',
  sequence: ['stand', 'arms back', 'stretch', 'soft landing'],
  keyframes: [
    ...createStandingStart(0.72, { ...SQUAT, pitch: 30 }),
    { label: 'stand', duration: 0.8, contacts: ['foot'], balance: true, pose: STAND },
    {
      label: 'arms back',
      duration: 0.55,
      contacts: ['foot'],
      pose: { ...LANDING, pitch: 34, hip: 72, knee: 70, ankle: -32, shoulder: -25 },
    },
    {
      label: 'take-off',
      duration: 0.28,
      contacts: ['ball'],
      pose: { ...TAKEOFF, pitch: 12, spine: 0, neck: -6, hip: 2, shoulder: 150 },
    },
    { label: 'stretch', duration: 0.2, contacts: [], pose: { ...STRETCH, pitch: 6 } },
    {
      label: 'touchdown',
      duration: 0.37,
      contacts: [{ type: 'ball', x: 1.48 }],
      pose: { ...TOUCHDOWN, pitch: 12, hip: 32 },
    },
    ...holdKeyframe(
      {
        label: 'soft landing',
        duration: 0.18,
        contacts: ['foot'],
        balance: true,
        pose: { ...LANDING, pitch: 30 },
      },
      0.6,
    ),
    ...createFinish(),
  ],
  assertions: [
    { description: 'Hips are extended in the air', at: 'stretch', measure: 'hip', max: 8 },
    {
      description: 'Arms reach forward on landing',
      at: 'soft landing',
      measure: ({ wrist, shoulder }) => wrist.x - shoulder.x,
      min: 0.4,
    },
    JOINED_LANDING_ASSERTION,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
