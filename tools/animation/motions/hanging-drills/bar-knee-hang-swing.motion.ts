import type { Motion } from '../../src/motion';
import { createThickMatBarScene } from '../common/bar';

import {
  createKneeHang,
  createKneeHangSwing,
  KNEE_HANG,
  KNEE_HANG_BAR_HEIGHT_M,
  KNEE_HANG_CURL,
  KNEE_HANG_REACH,
} from './kneeHang';

export default {
  scene: createThickMatBarScene(KNEE_HANG_BAR_HEIGHT_M),
  views: ['side'],
  poster: 'reach again',
  sequence: ['hang', 'reach', 'curl', 'reach again'],
  keyframes: [
    ...createKneeHang('hang'),
    { duration: 0.65, contacts: ['barKnee'], pose: { ...KNEE_HANG_CURL, pitch: 187 } },
    ...createKneeHangSwing({
      label: 'reach',
      duration: 0.87,
      pose: { ...KNEE_HANG_REACH, pitch: 158 },
    }),
    ...createKneeHangSwing({
      label: 'curl',
      duration: 0.9,
      pose: { ...KNEE_HANG_CURL, pitch: 208 },
    }),
    ...createKneeHangSwing({
      label: 'reach again',
      duration: 0.93,
      pose: { ...KNEE_HANG_REACH, pitch: 140 },
    }),
    ...createKneeHangSwing({
      label: 'slow down',
      duration: 0.9,
      pose: { ...KNEE_HANG, pitch: 202 },
    }),
    { duration: 0.87, contacts: ['barKnee'], pose: { ...KNEE_HANG, pitch: 168 } },
    ...createKneeHang('still', 0.8),
  ],
  assertions: [
    {
      description: 'The knees stay tightly bent',
      at: ['hang', 'still'],
      measure: 'knee',
      min: 115,
    },
    {
      description: 'The eyes look at the ground in the reach',
      at: 'reach',
      measure: 'neck',
      max: -30,
    },
    { description: 'The back rounds toward the knees', at: 'curl', measure: 'spine', min: 25 },
    { description: 'The swing grows', at: 'reach again', measure: ({ head }) => head.x, min: 0.6 },
  ],
} satisfies Motion;
