import type { Motion } from '../../src/motion';
import { HAND_SUPPORT, STRETCH } from '../common/poses';
import { TUMBLING_APPROACH } from '../common/running';
import { createFinish } from '../common/sequences';

export default {
  scene: [{ type: 'mat', start: -4.5, end: 3.3 }],
  views: ['side', 'oblique'],
  poster: 'arched flight',
  sequence: ['lunge', 'hands, kick', 'shoulder push', 'arched flight', 'absorb'],
  keyframes: [
    ...TUMBLING_APPROACH,
    {
      duration: 0.12,
      contacts: ['footL'],
      pose: {
        ...STRETCH,
        pitch: 88,
        spine: 12,
        neck: -25,
        hip: [118, -4],
        knee: [58, 0],
        ankle: [-26, 60],
        shoulder: 160,
        wrist: 30,
      },
    },
    {
      label: 'hands, kick',
      duration: 0.12,
      contacts: ['ballL', { type: 'hand', x: 0.92 }],
      pose: {
        ...HAND_SUPPORT,
        pitch: 126,
        spine: 6,
        hip: [112, -16],
        knee: [22, 0],
        ankle: [8, 60],
        shoulder: 158,
        wrist: 64,
        shrug: -0.015,
      },
    },
    {
      duration: 0.12,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 160,
        spine: -8,
        hip: [48, -18],
        shoulder: 153,
        shrug: -0.033,
      },
    },
    {
      label: 'shoulder push',
      duration: 0.12,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 190,
        spine: -14,
        hip: [-4, -14],
        shoulder: 178,
        wrist: 96,
        shrug: 0.032,
      },
    },
    {
      label: 'arched flight',
      duration: 0.15,
      contacts: [],
      pose: { ...STRETCH, pitch: 270, spine: -34, neck: -25, hip: -16, shoulder: 184 },
    },
    {
      label: 'touchdown',
      duration: 0.13,
      contacts: [{ type: 'ball', x: 1.72 }],
      pose: { ...STRETCH, pitch: 339, spine: -30, neck: -20, knee: 22, ankle: 26, shoulder: 184 },
    },
    {
      label: 'absorb',
      duration: 0.15,
      contacts: ['foot'],
      pose: {
        ...STRETCH,
        pitch: 364,
        spine: -14,
        neck: -12,
        hip: 32,
        knee: 56,
        ankle: -28,
        shoulder: 178,
      },
    },
    ...createFinish({ pitch: 362 }, 0.55),
  ],
  assertions: [
    {
      description: 'Elbows stay straight',
      at: ['hands, kick', 'shoulder push'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'The kicking leg is straight',
      at: ['hands, kick', 'arched flight'],
      measure: 'kneeR',
      max: 5,
    },
    {
      description: 'Legs have joined when the hands leave',
      at: ['shoulder push', 'touchdown'],
      measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
      max: 0.2,
    },
    { description: 'The flight is arched', at: 'arched flight', measure: 'spine', max: -20 },
    {
      description: 'Arms are overhead on landing',
      at: ['touchdown', 'absorb'],
      measure: 'shoulder',
      min: 165,
    },
  ],
} satisfies Motion;
