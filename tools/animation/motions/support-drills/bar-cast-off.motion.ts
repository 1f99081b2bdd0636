import type { Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, FRONT_SUPPORT } from '../common/bar';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';

import { CAST, LEGS_FORWARD } from './cast';
import { createBarDistanceMeasure } from './measures';

export default {
  scene: createBarScene(),
  views: ['side'],
  poster: 'cast',
  sequence: ['legs forward', 'cast', 'push away', 'land'],
  keyframes: [
    ...createFrontSupport('front support'),
    { ...LEGS_FORWARD, balance: true },
    {
      label: 'legs back',
      duration: 0.5,
      contacts: ['grip', 'barHips'],
      balance: true,
      pose: { ...FRONT_SUPPORT, pitch: 38, hip: -14 },
    },
    { ...LEGS_FORWARD, label: 'second swing' },
    {
      label: 'cast',
      duration: 0.47,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 56, spine: 6, shoulder: 36, wrist: 60 },
    },
    {
      label: 'push away',
      duration: 0.28,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 41, hip: 11, shoulder: 69, wrist: 25, spine: 7 },
    },
    {
      duration: 0.23,
      contacts: [{ type: 'ball', x: -0.84 }],
      pose: { ...TOUCHDOWN, pitch: 24, hip: 32, shoulder: 122, armSpread: 14 },
    },
    {
      label: 'land',
      duration: 0.23,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: 30, shoulder: 135 },
    },
    ...createFinish(),
  ],
  assertions: [
    {
      description: 'Feet swing under the bar',
      at: 'legs forward',
      measure: ({ toe }) => toe.x,
      min: 0.15,
    },
    {
      description: 'The back swing lifts the hips off the bar',
      at: 'cast',
      measure: createBarDistanceMeasure('hip'),
      min: 0.25,
    },
    { description: 'Arms push straight', at: ['cast', 'push away'], measure: 'elbow', max: 5 },
    {
      description: 'The face lands clear of the bar',
      at: 'land',
      measure: createBarDistanceMeasure('head'),
      min: 0.4,
    },
    { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 60 },
  ],
} satisfies Motion;
