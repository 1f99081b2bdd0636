import type { Motion, Pose } from '../../src/motion';
import { createThickMatBarScene, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

import {
  createKneeHang,
  HANDS_AND_KNEES,
  KNEE_HANG_BAR_HEIGHT_M,
  KNEE_HANG_WITH_GRIP,
} from './kneeHang';

const TUCKED: Pose = { ...OVERGRIP, spine: 58, neck: 20, hip: 130, knee: 86, armSpread: 10 };
const CROUCHED: Pose = {
  ...OVERGRIP,
  pitch: 344,
  spine: 14,
  hip: 64,
  knee: 108,
  ankle: -28,
  shoulder: 162,
  armSpread: 10,
};

export default {
  scene: createThickMatBarScene(KNEE_HANG_BAR_HEIGHT_M),
  views: ['oblique'],
  azimuths: { oblique: -28 },
  poster: 'hang',
  sequence: ['feet through', 'heels down', 'hang', 'hands back'],
  keyframes: [
    ...holdKeyframe(
      { duration: 0, contacts: ['grip', { type: 'foot', x: 0.28 }], pose: CROUCHED },
      0.3,
    ),
    {
      duration: 0.23,
      contacts: ['grip', 'ball'],
      pose: { ...CROUCHED, pitch: 335, spine: 22, hip: 58, ankle: 15 },
    },
    {
      duration: 0.42,
      contacts: ['grip'],
      balance: true,
      pose: { ...TUCKED, pitch: 285, spine: 50, hip: 120, knee: 120, shoulder: 144 },
    },
    {
      label: 'feet through',
      duration: 0.53,
      contacts: ['grip'],
      balance: true,
      pose: { ...TUCKED, pitch: 250, ankle: 0, shoulder: 134, shrug: 0.03 },
    },
    {
      duration: 0.3,
      contacts: ['grip'],
      balance: true,
      pose: { ...TUCKED, pitch: 228, spine: 52, hip: 122, knee: 62, shoulder: 92 },
    },
    {
      ...HANDS_AND_KNEES,
      label: 'hook knees',
      duration: 0.4,
      pose: { ...KNEE_HANG_WITH_GRIP, pitch: 222, spine: 34, hip: 80, knee: 85, shoulder: 60 },
    },
    ...holdKeyframe({ ...HANDS_AND_KNEES, label: 'heels down', duration: 0.45 }),
    ...createKneeHang('hang', 1.15, 1),
    ...holdKeyframe({ ...HANDS_AND_KNEES, label: 'hands back', duration: 1.1 }),
  ],
  assertions: [
    {
      description: 'The heels stay pulled toward the seat',
      at: ['heels down', 'hands back'],
      measure: 'knee',
      min: 115,
    },
    {
      description: 'The trunk hangs upside down',
      at: 'hang',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.55,
    },
    {
      description: 'The head stays well above the mat',
      at: ['hook knees', 'hands back'],
      measure: ({ head }) => head.y,
      min: 0.58,
    },
  ],
} satisfies Motion;
