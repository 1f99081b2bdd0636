import type { Motion, Pose } from '../../src/motion';
import { createBarScene, UNDERGRIP } from '../common/bar';

import { createStrideSupport } from './strideSupport';

const LONG_STRIDE: Pose = { ...UNDERGRIP, neck: -8, hip: [-22, 76], armSpread: 10, shrug: -0.02 };

export default {
  scene: createBarScene(1.2),
  views: ['side', 'oblique'],
  poster: 'step out',
  sequence: ['step out', 'stay long', 'under the bar', 'turn wrists', 'finish'],
  keyframes: [
    ...createStrideSupport('undergrip', 0, UNDERGRIP),
    {
      label: 'step out',
      duration: 0.65,
      contacts: ['grip', 'barFrontThighL'],
      pose: { ...LONG_STRIDE, pitch: 22, hip: [-20, 95] },
    },
    {
      label: 'stay long',
      duration: 0.42,
      contacts: ['grip', 'barFrontThighL'],
      pose: { ...LONG_STRIDE, pitch: 85 },
    },
    {
      label: 'under the bar',
      duration: 0.27,
      contacts: ['grip'],
      pose: { ...LONG_STRIDE, pitch: 180, hip: [-20, 56], shoulder: 4 },
    },
    {
      duration: 0.22,
      contacts: ['grip', 'barBackThighR'],
      pose: {
        ...LONG_STRIDE,
        pitch: 265,
        spine: 16,
        neck: 10,
        hip: [-26, 52],
        shoulder: 14,
        shrug: 0,
      },
    },
    {
      label: 'turn wrists',
      duration: 0.27,
      contacts: ['grip', 'barBackThighR'],
      pose: {
        ...LONG_STRIDE,
        pitch: 335,
        spine: 20,
        neck: 5,
        hip: [-28, 56],
        shoulder: 18,
        shrug: 0.01,
        wrist: 20,
      },
    },
    ...createStrideSupport('finish', 0.6, { ...UNDERGRIP, pitch: 372 }),
  ],
  assertions: [
    {
      description: 'The hands stay in undergrip',
      at: ['undergrip', 'finish'],
      measure: 'pronation',
      max: -150,
    },
    {
      description: 'The front leg steps far out',
      at: 'step out',
      measure: ({ toeR }) => toeR.x,
      min: 0.8,
    },
    {
      description: 'Both legs stay straight',
      at: ['undergrip', 'finish'],
      measure: 'knee',
      max: 5,
    },
    {
      description: 'The back is long in the fall',
      at: ['step out', 'under the bar'],
      measure: 'spine',
      max: 8,
    },
  ],
} satisfies Motion;
