import type { Motion, Pose } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';
import { createBarDistanceMeasure } from '../support-drills/measures';

import { RUN_UNDER, RUN_UNDER_BAR_HEIGHT_M } from './runUnder';
import { createStrideSupport } from './strideSupport';

const PIKED: Pose = { ...OVERGRIP, spine: 56, neck: 15 };

export default {
  scene: createBarScene(RUN_UNDER_BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'slide to thigh',
  sequence: ['stretch', 'thread', 'slide to thigh', 'press down', 'finish'],
  keyframes: [
    ...RUN_UNDER,
    {
      label: 'pike',
      duration: 0.25,
      contacts: ['grip'],
      pose: {
        ...PIKED,
        pitch: -79,
        spine: 36,
        hip: [45, 88],
        knee: [10, 0],
        ankle: [60, 30],
        shoulder: 170,
      },
    },
    {
      label: 'thread',
      duration: 0.18,
      contacts: ['grip'],
      pose: { ...PIKED, pitch: -96, hip: [92, 127], ankle: [60, 0], shoulder: 158, shrug: 0.03 },
    },
    {
      duration: 0.18,
      contacts: ['grip'],
      pose: { ...PIKED, pitch: -104, spine: 50, hip: [66, 110], shoulder: 102 },
    },
    {
      label: 'slide to thigh',
      duration: 0.18,
      contacts: ['grip', 'barBackThighR'],
      pose: { ...PIKED, pitch: -84, spine: 36, hip: [10, 70], shoulder: 48 },
    },
    {
      label: 'press down',
      duration: 0.23,
      contacts: ['grip', 'barBackThighR'],
      pose: { ...PIKED, pitch: -32, spine: 30, hip: [-22, 58], shoulder: 26, wrist: 35 },
    },
    ...createStrideSupport('finish', 0.6),
  ],
  assertions: [
    {
      description: 'The shoulders open at the end of the swing',
      at: 'stretch',
      measure: 'shoulder',
      min: 155,
    },
    {
      description: 'The threaded leg stays straight',
      at: ['pike', 'finish'],
      measure: 'kneeR',
      max: 8,
    },
    {
      description: 'The bar reaches the upper thigh',
      at: 'press down',
      measure: createBarDistanceMeasure('hip', RUN_UNDER_BAR_HEIGHT_M),
      max: 0.22,
    },
    { description: 'Arms stay straight', at: ['run under', 'finish'], measure: 'elbow', max: 10 },
  ],
} satisfies Motion;
