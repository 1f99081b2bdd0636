import type { Keyframe, Motion } from '../../src/motion';
import { SQUAT } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

import { CROUCH } from './crouch';

const HOP_LENGTH_M = 1.06;
const READY: Keyframe = {
  duration: 0.4,
  contacts: ['ball'],
  balance: true,
  pose: { ...SQUAT, pitch: 26 },
};

/** The hands and then the feet land at `hopNumber` hop lengths. Each label ends in `hopNumber`. */
function createHop(hopNumber: number): Keyframe[] {
  const x = hopNumber * HOP_LENGTH_M;
  return [
    {
      label: `spring ${hopNumber}`,
      duration: 0.48,
      contacts: ['ball'],
      pose: {
        ...CROUCH,
        pitch: 82,
        spine: 22,
        hip: 88,
        knee: 62,
        ankle: 8,
        shoulder: 134,
        wrist: 45,
      },
    },
    {
      label: `hands ${hopNumber}`,
      duration: 0.1,
      contacts: [{ type: 'hand', x }],
      pose: {
        ...CROUCH,
        pitch: 108,
        spine: 20,
        hip: 92,
        knee: 66,
        ankle: 45,
        shoulder: 139,
        wrist: 76,
      },
    },
    {
      label: `push ${hopNumber}`,
      duration: 0.22,
      contacts: ['hand'],
      pose: {
        ...CROUCH,
        pitch: 90,
        spine: 38,
        hip: 136,
        knee: 122,
        ankle: 20,
        shoulder: 118,
        shrug: 0.02,
        wrist: 104,
      },
    },
    {
      label: `feet ${hopNumber}`,
      duration: 0.17,
      contacts: [{ type: 'ball', x }],
      pose: {
        ...SQUAT,
        pitch: 54,
        spine: 38,
        hip: 136,
        knee: 104,
        ankle: -4,
        shoulder: 128,
        wrist: 30,
      },
    },
    ...holdKeyframe({ ...READY, label: `chest up ${hopNumber}` }),
  ];
}

export default {
  scene: [{ type: 'mat', start: -0.6, end: 2.8 }],
  views: ['side'],
  poster: 'hands 1',
  sequence: ['crouch', 'hands 1', 'push 1', 'chest up 1'],
  keyframes: [
    ...holdKeyframe({ ...READY, label: 'crouch', contacts: [{ type: 'ball', x: 0 }] }),
    ...createHop(1),
    ...createHop(2),
  ],
  assertions: [
    {
      description: 'Arms are straight in support',
      at: ['hands 1', 'push 1'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'Feet stay together',
      at: ['crouch', 'chest up 2'],
      measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
      max: 0.16,
    },
    {
      description: 'Hands have left when the feet land',
      at: 'feet 1',
      measure: ({ wrist }) => wrist.y,
      min: 0.15,
    },
    {
      description: 'The chest lifts after landing',
      at: 'chest up 1',
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0.25,
    },
  ],
} satisfies Motion;
