import type { Motion } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY, HANDSTAND_STEP_DOWN } from '../common/handstand';

const EXTENDED = { ...HANDSTAND, shrug: 0.025 };

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3 }],
  views: ['side', 'oblique'],
  poster: 'hold',
  sequence: ['lunge', 'kick', 'split', 'hold', 'step down'],
  keyframes: [
    ...HANDSTAND_ENTRY,
    { label: 'stacked', duration: 0.5, contacts: ['hand'], pose: { ...EXTENDED, pitch: 179.5 } },
    { label: 'fingers press', duration: 0.6, contacts: ['hand'], balance: true, pose: EXTENDED },
    { label: 'hold', duration: 0.6, contacts: ['hand'], pose: EXTENDED },
    { duration: 0.4, contacts: ['hand'], pose: EXTENDED },
    ...HANDSTAND_STEP_DOWN,
  ],
  assertions: [
    { description: 'Arms never bend', at: ['kick', 'step down'], measure: 'elbow', max: 5 },
    {
      description: 'Shoulders, hips and ankles stack above the wrists',
      at: ['stacked', 'hold'],
      measure: ({ wrist, shoulder, hip, ankle }) =>
        Math.max(...[shoulder, hip, ankle].map(({ x }) => Math.abs(x - wrist.x))),
      max: 0.1,
    },
    { description: 'Eyes are on the hands', at: ['stacked', 'hold'], measure: 'neck', max: -15 },
    { description: 'The second leg stays up', at: 'step down', measure: 'hipR', max: 0 },
  ],
} satisfies Motion;
