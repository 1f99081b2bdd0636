import type { Motion } from '../../src/motion';
import { createFrontSupport } from '../common/bar';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import { CAST, LEGS_FORWARD } from '../support-drills/cast';
import { measureAnkleGap } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.35;

export default {
  scene: [
    { type: 'bar', height: BAR_HEIGHT_M },
    { type: 'mat', start: -2, end: 1, halfWidth: 0.8 },
  ],
  views: ['side', 'oblique'],
  azimuths: { oblique: -40 },
  poster: 'turn',
  sequence: ['legs forward', 'cast', 'push away', 'turn', 'land'],
  keyframes: [
    ...createFrontSupport('front support'),
    LEGS_FORWARD,
    {
      label: 'cast',
      duration: 0.47,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 70, shoulder: 56 },
    },
    {
      label: 'push away',
      duration: 0.22,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 46, twist: 16, spineTwist: -14, shoulder: 68, wrist: 35 },
    },
    {
      label: 'turn',
      duration: 0.17,
      contacts: [],
      pose: {
        pitch: 28,
        twist: 95,
        spine: 4,
        hip: 6,
        ankle: 50,
        shoulder: 135,
        armSpread: 12,
        elbow: 12,
      },
    },
    {
      duration: 0.17,
      contacts: [{ type: 'ball', x: -0.96 }],
      pose: { ...TOUCHDOWN, pitch: 12, twist: 176, hip: 12 },
    },
    {
      label: 'land',
      duration: 0.25,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: -30, twist: 180 },
    },
    ...createFinish({ pitch: -2, twist: 180 }, 0.8),
  ],
  assertions: [
    {
      description: 'The hands release with the hips high',
      at: 'push away',
      measure: ({ hip }) => hip.y,
      min: BAR_HEIGHT_M + 0.25,
    },
    { description: 'Arms push straight', at: ['cast', 'push away'], measure: 'elbow', max: 5 },
    { description: 'The body is straight in the turn', at: 'turn', measure: 'hip', max: 15 },
    {
      description: 'Legs stay together',
      at: ['cast', 'land'],
      measure: measureAnkleGap,
      max: 0.18,
    },
    { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 60 },
  ],
} satisfies Motion;
