import type { Motion, Pose } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const BAR_HEIGHT_M = 1.22;
const READY: Pose = { ...OVERGRIP, hip: 14, knee: 26, ankle: -12, shoulder: 5, elbow: 138 };
const TUCKED: Pose = {
  ...OVERGRIP,
  pitch: -26,
  spine: 30,
  neck: -8,
  hip: 126,
  knee: 145,
  shoulder: 8,
  elbow: 142,
};

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side'],
  poster: 'knees up',
  keyframes: [
    ...holdKeyframe(
      {
        label: 'elbows in',
        duration: 0,
        contacts: ['grip', { type: 'foot', x: -0.03 }],
        pose: READY,
      },
      0.5,
    ),
    {
      label: 'feet lift',
      duration: 0.4,
      contacts: ['grip', 'ball'],
      pose: { ...READY, pitch: -10, spine: 8, hip: 16, knee: 48, ankle: 10 },
    },
    { label: 'knees up', duration: 0.7, contacts: ['grip'], balance: true, pose: TUCKED },
    { label: 'hold', duration: 1.5, contacts: ['grip'], balance: true, pose: TUCKED },
    {
      duration: 0.8,
      contacts: ['grip', { type: 'ball', x: -0.03 }],
      pose: { ...READY, pitch: -10, spine: 8, hip: 16, knee: 48, ankle: 10 },
    },
    ...holdKeyframe({ label: 'feet down', duration: 0.4, contacts: ['grip', 'foot'], pose: READY }),
  ],
  assertions: [
    {
      description: 'Elbows stay fully bent',
      at: ['elbows in', 'hold'],
      measure: 'elbow',
      min: 125,
    },
    {
      description: 'Chin stays above the bar',
      at: ['feet lift', 'hold'],
      measure: ({ chin }) => chin.y - BAR_HEIGHT_M,
      min: 0.04,
    },
    {
      description: 'Knees are above the hips',
      at: ['knees up', 'hold'],
      measure: ({ knee, hip }) => knee.y - hip.y,
      min: 0.15,
    },
  ],
} satisfies Motion;
