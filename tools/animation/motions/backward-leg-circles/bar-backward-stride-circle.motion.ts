import type { Motion, Pose } from '../../src/motion';
import { createBarScene, STRIDE_SUPPORT } from '../common/bar';
import { createStrideSupport } from '../forward-leg-circles/strideSupport';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.2;
const TALL_STRIDE: Pose = {
  ...STRIDE_SUPPORT,
  spine: 6,
  hip: [-20, 64],
  shoulder: 19,
  shrug: -0.025,
  wrist: 10,
};

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'shoulders back',
  sequence: ['push tall', 'shoulders back', 'bar on thigh', 'turn wrists', 'finish'],
  keyframes: [
    ...createStrideSupport('stride support'),
    {
      label: 'push tall',
      duration: 0.55,
      contacts: ['grip', 'barBackThighR'],
      pose: { ...TALL_STRIDE, pitch: 4 },
    },
    {
      label: 'shoulders back',
      duration: 0.45,
      contacts: ['grip', 'barBackThighR'],
      pose: { ...TALL_STRIDE, pitch: -58 },
    },
    {
      label: 'bar on thigh',
      duration: 0.3,
      contacts: ['grip', 'barBackThighR'],
      pose: { ...TALL_STRIDE, pitch: -170, wrist: 0 },
    },
    {
      label: 'turn wrists',
      duration: 0.33,
      contacts: ['grip', 'barBackThighR'],
      pose: {
        ...STRIDE_SUPPORT,
        pitch: -292,
        spine: 10,
        neck: -15,
        hip: [-8, 78],
        shoulder: 6,
        elbow: 20,
      },
    },
    ...createStrideSupport('finish', 0.65, { pitch: -348 }),
  ],
  assertions: [
    {
      description: 'The shoulders lead far behind the bar',
      at: 'shoulders back',
      measure: ({ shoulder }) => shoulder.x,
      max: -0.4,
    },
    {
      description: 'Arms are straight in the fall',
      at: ['push tall', 'bar on thigh'],
      measure: 'elbow',
      max: 8,
    },
    {
      description: 'The bar stays on the upper thigh',
      at: ['push tall', 'finish'],
      measure: createBarDistanceMeasure('hip', BAR_HEIGHT_M),
      max: 0.24,
    },
    {
      description: 'Neither knee hooks the bar',
      at: ['stride support', 'finish'],
      measure: 'knee',
      max: 5,
    },
  ],
} satisfies Motion;
