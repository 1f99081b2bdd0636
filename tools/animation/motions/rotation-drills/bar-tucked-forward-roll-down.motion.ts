import type { Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const GRIPPED_TUCK: Pose = { ...OVERGRIP, spine: 48, neck: 35, hip: 105, knee: 125, armTurn: 8 };

export default {
  scene: createBarScene(),
  views: ['side'],
  poster: 'upside down',
  sequence: ['front support', 'curl up', 'upside down', 'lower slowly', 'feet down'],
  keyframes: [
    ...createFrontSupport('front support'),
    {
      label: 'curl up',
      duration: 0.9,
      contacts: ['grip', 'barHips'],
      pose: {
        ...GRIPPED_TUCK,
        pitch: 76,
        spine: 40,
        hip: 80,
        knee: 105,
        shoulder: -13,
        elbow: 104,
        wrist: 35,
      },
    },
    {
      label: 'upside down',
      duration: 0.7,
      contacts: ['grip', 'barHips'],
      pose: { ...GRIPPED_TUCK, pitch: 160, shoulder: -25, elbow: 124 },
    },
    {
      label: 'knees over',
      duration: 0.5,
      contacts: ['grip', 'barHips'],
      pose: { ...GRIPPED_TUCK, pitch: 218, hip: 88, shoulder: -5, elbow: 110, wrist: -10 },
    },
    {
      label: 'hips leave bar',
      duration: 0.4,
      contacts: ['grip'],
      balance: true,
      pose: {
        ...GRIPPED_TUCK,
        pitch: 256,
        spine: 44,
        hip: 86,
        shoulder: 20,
        elbow: 110,
        wrist: -10,
      },
    },
    {
      label: 'lower slowly',
      duration: 0.45,
      contacts: ['grip'],
      balance: true,
      pose: {
        ...GRIPPED_TUCK,
        pitch: 288,
        spine: 38,
        neck: 25,
        hip: 95,
        ankle: 25,
        shoulder: 55,
        elbow: 104,
        wrist: -10,
      },
    },
    {
      label: 'toes touch',
      duration: 0.6,
      contacts: ['grip', { type: 'ball', x: -0.2 }],
      pose: {
        ...GRIPPED_TUCK,
        pitch: 342,
        spine: 24,
        neck: 10,
        hip: 38,
        knee: 116,
        ankle: -10,
        shoulder: 50,
        elbow: 120,
      },
    },
    ...holdKeyframe(
      {
        label: 'feet down',
        duration: 0.65,
        contacts: ['grip', 'foot'],
        balance: true,
        pose: {
          ...GRIPPED_TUCK,
          pitch: 364,
          spine: 8,
          neck: 0,
          hip: 40,
          knee: 66,
          ankle: -30,
          shoulder: 20,
          elbow: 128,
        },
      },
      0.6,
    ),
  ],
  assertions: [
    { description: 'Chin stays in', at: ['curl up', 'lower slowly'], measure: 'neck', min: 20 },
    {
      description: 'Knees stay tucked',
      at: ['upside down', 'lower slowly'],
      measure: 'knee',
      min: 110,
    },
    {
      description: 'Bent arms control the descent',
      at: ['upside down', 'toes touch'],
      measure: 'elbow',
      min: 55,
    },
    {
      description: 'The centre of mass ends over the feet',
      at: 'feet down',
      measure: ({ centreOfMass, ankle }) => centreOfMass.x - ankle.x,
      min: 0,
    },
  ],
} satisfies Motion;
