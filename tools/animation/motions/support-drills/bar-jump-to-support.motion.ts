import type { Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

import { createBarDistanceMeasure } from './measures';
import { DIP_AT_BAR, JUMP_MOUNT, STAND_AT_BAR } from './mount';

export default {
  scene: createBarScene(),
  views: ['side'],
  poster: 'press down',
  sequence: ['bend knees', 'jump', 'front support', 'push back', 'land'],
  keyframes: [
    ...JUMP_MOUNT,
    ...createFrontSupport('front support', 0.33),
    ...createFrontSupport('hold', 0.2),
    {
      label: 'push back',
      duration: 0.4,
      contacts: ['grip'],
      pose: {
        ...OVERGRIP,
        pitch: 17,
        spine: 6,
        neck: -6,
        hip: 10,
        ankle: 45,
        shoulder: 8,
        elbow: 49,
        wrist: 30,
      },
    },
    {
      label: 'touchdown',
      duration: 0.22,
      contacts: ['grip', { type: 'ball', x: -0.31 }],
      pose: {
        ...OVERGRIP,
        pitch: 12,
        spine: 6,
        neck: -8,
        hip: 22,
        knee: 20,
        ankle: 22,
        shoulder: 22,
        elbow: 95,
        wrist: 15,
      },
    },
    { label: 'land', duration: 0.23, contacts: ['grip', 'foot'], balance: true, pose: DIP_AT_BAR },
    ...holdKeyframe({
      label: 'finish',
      duration: 0.6,
      contacts: ['grip', 'foot'],
      balance: true,
      pose: STAND_AT_BAR,
    }),
  ],
  assertions: [
    { description: 'Knees bend for the jump', at: 'bend knees', measure: 'knee', min: 55 },
    { description: 'Arms press straight', at: ['front support', 'hold'], measure: 'elbow', max: 5 },
    {
      description: 'Hips rest on the bar',
      at: 'hold',
      measure: createBarDistanceMeasure('hip'),
      max: 0.16,
    },
    { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 55 },
  ],
} satisfies Motion;
