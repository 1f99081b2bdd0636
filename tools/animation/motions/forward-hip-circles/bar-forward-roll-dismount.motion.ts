import type { Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';
import { measureAnkleGap } from '../support-drills/measures';

const OPEN_TUCK: Pose = {
  ...OVERGRIP,
  spine: 34,
  neck: 28,
  hip: 88,
  legSpread: -1,
  knee: 90,
  armTurn: 8,
};

export default {
  scene: createBarScene(),
  views: ['side', 'oblique'],
  poster: 'fold',
  sequence: ['lean out', 'fold', 'legs follow', 'lower', 'land'],
  keyframes: [
    ...createFrontSupport('front support'),
    {
      label: 'lean out',
      duration: 0.65,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 78,
        neck: -15,
        hip: 32,
        knee: 25,
        shoulder: -20,
        elbow: 60,
        wrist: 35,
      },
    },
    {
      label: 'fold',
      duration: 0.42,
      contacts: ['grip', 'barHips'],
      pose: { ...OPEN_TUCK, pitch: 158, shoulder: -15, elbow: 113 },
    },
    {
      label: 'legs follow',
      duration: 0.4,
      contacts: ['grip'],
      pose: { ...OPEN_TUCK, pitch: 240, shoulder: 5, elbow: 108, wrist: -10 },
    },
    {
      label: 'lower',
      duration: 0.4,
      contacts: ['grip'],
      balance: true,
      pose: {
        ...OPEN_TUCK,
        pitch: 302,
        spine: 28,
        neck: 18,
        hip: 68,
        knee: 105,
        ankle: 35,
        shoulder: 25,
        elbow: 123,
        wrist: -10,
      },
    },
    {
      label: 'touchdown',
      duration: 0.45,
      contacts: ['grip', { type: 'ball', x: -0.1 }],
      pose: {
        ...OPEN_TUCK,
        pitch: 342,
        spine: 12,
        neck: 4,
        hip: 36,
        knee: 100,
        ankle: 0,
        shoulder: 19,
        elbow: 135,
      },
    },
    {
      label: 'land',
      duration: 0.3,
      contacts: ['grip', 'foot'],
      pose: {
        ...OPEN_TUCK,
        pitch: 360,
        spine: 10,
        neck: 0,
        hip: 60,
        knee: 86,
        ankle: -26,
        shoulder: 50,
        elbow: 110,
      },
    },
    ...holdKeyframe({
      label: 'finish',
      duration: 0.6,
      contacts: ['grip', 'foot'],
      pose: { ...OVERGRIP, pitch: 359, ankle: 0, shoulder: -5, elbow: 116, armTurn: 8 },
    }),
  ],
  assertions: [
    { description: 'The lean starts with a long back', at: 'lean out', measure: 'spine', max: 10 },
    {
      description: 'Knees stay bent over the top',
      at: ['fold', 'lower'],
      measure: 'knee',
      min: 70,
    },
    {
      description: 'Bent arms control the descent',
      at: ['fold', 'touchdown'],
      measure: 'elbow',
      min: 75,
    },
    {
      description: 'Feet stay together',
      at: ['lean out', 'land'],
      measure: measureAnkleGap,
      max: 0.12,
    },
    {
      description: 'Feet land under the bar on the starting side',
      at: 'land',
      measure: ({ ankle }) => ankle.x,
      min: -0.25,
      max: 0,
    },
  ],
} satisfies Motion;
