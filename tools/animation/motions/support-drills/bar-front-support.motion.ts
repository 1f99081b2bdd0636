import type { Motion } from '../../src/motion';
import { createBarScene, FRONT_SUPPORT } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

import { measureAnkleGap } from './measures';
import { JUMP_MOUNT } from './mount';

export default {
  scene: createBarScene(),
  views: ['side'],
  poster: 'legs long',
  sequence: ['jump', 'straight arms', 'chest up', 'legs long'],
  keyframes: [
    ...JUMP_MOUNT,
    {
      label: 'straight arms',
      duration: 0.35,
      contacts: ['grip', 'barHips'],
      balance: true,
      pose: {
        ...FRONT_SUPPORT,
        pitch: 26,
        spine: 8,
        neck: 8,
        hip: 14,
        knee: 14,
        ankle: 30,
        shoulder: 18,
        shrug: 0.025,
      },
    },
    {
      label: 'chest up',
      duration: 0.7,
      contacts: ['grip', 'barHips'],
      balance: true,
      pose: { ...FRONT_SUPPORT, spine: -12, neck: -16, hip: 10, knee: 14, ankle: 30 },
    },
    ...holdKeyframe(
      {
        label: 'legs long',
        duration: 0.7,
        contacts: ['grip', 'barHips'],
        balance: true,
        pose: { ...FRONT_SUPPORT, pitch: 36, spine: -16, neck: -16, hip: -3, shoulder: 0 },
      },
      2,
    ),
  ],
  assertions: [
    {
      description: 'Arms stay straight',
      at: ['straight arms', 'legs long'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'The chest is lifted',
      at: ['chest up', 'legs long'],
      measure: 'spine',
      max: -5,
    },
    { description: 'Knees are straight', at: 'legs long', measure: 'knee', max: 3 },
    { description: 'Legs are together', at: 'legs long', measure: measureAnkleGap, max: 0.12 },
  ],
} satisfies Motion;
