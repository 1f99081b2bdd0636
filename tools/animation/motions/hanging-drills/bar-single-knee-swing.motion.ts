import type { Motion } from '../../src/motion';
import { createBarScene } from '../common/bar';

import {
  createSingleKneeHang,
  createSingleKneeSwing,
  FIRST_LEG_LIFT,
  FREE_LEG_DOWN,
  FREE_LEG_LEVEL,
  FREE_LEG_UP,
} from './singleKneeSwing';

const BAR_HEIGHT_M = 1.2;

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side'],
  poster: 'leg down',
  sequence: ['knee hooked', 'leg up', 'leg down'],
  keyframes: [
    ...FIRST_LEG_LIFT,
    ...createSingleKneeSwing({ duration: 0.85, pose: { ...FREE_LEG_DOWN, pitch: -98 } }),
    ...createSingleKneeSwing({
      label: 'leg up',
      duration: 0.87,
      pose: { ...FREE_LEG_UP, pitch: -160 },
    }),
    ...createSingleKneeSwing({
      label: 'leg down',
      duration: 0.9,
      pose: { ...FREE_LEG_DOWN, pitch: -78 },
    }),
    ...createSingleKneeSwing({ duration: 0.9, pose: { ...FREE_LEG_UP, pitch: -160 } }),
    ...createSingleKneeSwing({
      label: 'slow down',
      duration: 0.87,
      pose: { ...FREE_LEG_LEVEL, pitch: -105 },
    }),
    ...createSingleKneeHang('still', 0.8),
  ],
  assertions: [
    {
      description: 'The knee stays hooked',
      at: ['knee hooked', 'still'],
      measure: 'kneeR',
      min: 100,
    },
    {
      description: 'The free leg stays straight',
      at: ['knee hooked', 'still'],
      measure: 'kneeL',
      max: 5,
    },
    { description: 'Arms stay long', at: ['knee hooked', 'still'], measure: 'elbow', max: 8 },
    {
      description: 'The free foot rises above the bar',
      at: 'leg up',
      measure: ({ toeL }) => toeL.y - BAR_HEIGHT_M,
      min: 0.3,
    },
    {
      description: 'The free foot sweeps below the hips',
      at: 'leg down',
      measure: ({ hip, toeL }) => hip.y - toeL.y,
      min: 0.3,
    },
  ],
} satisfies Motion;
