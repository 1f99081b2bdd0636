import type { Motion, Pose } from '../../src/motion';
import { createBarScene, SINGLE_KNEE_HOOK, UNDERGRIP } from '../common/bar';
import { addKneeHookContacts } from '../hanging-drills/singleKneeSwing';

import { PULL_IN, WRIST_TURN, WRIST_TURN_CONTACTS } from './kneeHookRise';
import { createStrideSupport } from './strideSupport';

const LONG_REACH: Pose = {
  ...SINGLE_KNEE_HOOK,
  ...UNDERGRIP,
  spine: 2,
  neck: -20,
  hip: [-8, 86],
  knee: [0, 120],
  shoulder: 36,
  armSpread: 10,
};

export default {
  scene: createBarScene(1.2),
  views: ['side', 'oblique'],
  poster: 'chest forward',
  sequence: ['lift hips', 'chest forward', 'under the bar', 'turn wrists', 'finish'],
  keyframes: [
    ...createStrideSupport('undergrip', 0, UNDERGRIP),
    ...addKneeHookContacts([
      { label: 'lift hips', duration: 0.7, pose: { ...LONG_REACH, pitch: 63, hip: [10, 86] } },
      { label: 'chest forward', duration: 0.42, pose: { ...LONG_REACH, pitch: 108 } },
      { duration: 0.22, pose: { ...LONG_REACH, pitch: 166 } },
      { label: 'under the bar', duration: 0.17, pose: { ...LONG_REACH, pitch: 230, neck: 0 } },
      { duration: 0.2, pose: { ...PULL_IN, ...UNDERGRIP, pitch: 306 } },
    ]),
    {
      label: 'turn wrists',
      duration: 0.27,
      contacts: WRIST_TURN_CONTACTS,
      pose: { ...WRIST_TURN, ...UNDERGRIP, pitch: 360, wrist: 0 },
    },
    ...createStrideSupport('finish', 0.55, { ...UNDERGRIP, pitch: 372 }),
  ],
  assertions: [
    {
      description: 'The hands stay in undergrip',
      at: ['undergrip', 'finish'],
      measure: 'pronation',
      max: -150,
    },
    {
      description: 'The hips lift above the hands',
      at: 'lift hips',
      measure: ({ hip, wrist }) => hip.y - wrist.y,
      min: 0.18,
    },
    {
      description: 'The chest reaches far in front of the bar',
      at: 'chest forward',
      measure: ({ chest }) => chest.x,
      min: 0.35,
    },
    {
      description: 'Arms are long in the fall',
      at: ['lift hips', 'under the bar'],
      measure: 'elbow',
      max: 8,
    },
    {
      description: 'The knee stays hooked',
      at: ['lift hips', 'turn wrists'],
      measure: 'kneeR',
      min: 90,
    },
  ],
} satisfies Motion;
