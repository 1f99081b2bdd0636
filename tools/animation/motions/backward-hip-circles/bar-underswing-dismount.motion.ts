import type { Motion } from '../../src/motion';
import { createThickMatBarScene, OVERGRIP } from '../common/bar';
import { LANDING, STRETCH, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import { CAST, CAST_ENTRY } from '../support-drills/cast';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.63;
const MAT_END_M = 2.6;

export default {
  scene: createThickMatBarScene(BAR_HEIGHT_M, MAT_END_M),
  views: ['side', 'oblique'],
  poster: 'shoot',
  sequence: ['shoulders back', 'thighs close', 'shoot', 'stretch', 'land'],
  keyframes: [
    ...CAST_ENTRY,
    {
      label: 'small cast',
      duration: 0.27,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 66, shoulder: 42 },
    },
    {
      label: 'shoulders back',
      duration: 0.7,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -42, spine: 28, neck: 14, hip: 28, shoulder: 50, wrist: 10 },
    },
    {
      label: 'thighs close',
      duration: 0.15,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -112, spine: 34, neck: 20, hip: 54, shoulder: 73, wrist: -10 },
    },
    {
      label: 'shoot',
      duration: 0.15,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -124, spine: 22, neck: 14, hip: 32, shoulder: 104 },
    },
    {
      label: 'release',
      duration: 0.2,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -80, spine: -16, hip: -6, shoulder: 156 },
    },
    {
      label: 'stretch',
      duration: 0.15,
      contacts: [],
      pose: { ...STRETCH, pitch: -48, spine: -18, hip: -10, armSpread: 12 },
    },
    {
      duration: 0.2,
      contacts: [{ type: 'ball', x: 1.66 }],
      pose: {
        ...TOUCHDOWN,
        pitch: -18,
        spine: 4,
        neck: 4,
        hip: 10,
        knee: 24,
        ankle: 36,
        shoulder: 155,
      },
    },
    {
      label: 'land',
      duration: 0.28,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: 30 },
    },
    ...createFinish(),
  ],
  assertions: [
    { description: 'Arms stay straight', at: ['small cast', 'release'], measure: 'elbow', max: 8 },
    {
      description: 'Legs stay near the bar under it',
      at: 'thighs close',
      measure: createBarDistanceMeasure('knee', BAR_HEIGHT_M),
      max: 0.27,
    },
    {
      description: 'Feet shoot above bar height',
      at: 'shoot',
      measure: ({ toe }) => toe.y,
      min: BAR_HEIGHT_M,
    },
    { description: 'Hips are open in flight', at: ['release', 'stretch'], measure: 'hip', max: 5 },
    { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 60 },
  ],
} satisfies Motion;
