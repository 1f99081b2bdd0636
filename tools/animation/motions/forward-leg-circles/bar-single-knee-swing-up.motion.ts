import type { Motion } from '../../src/motion';
import { createBarScene } from '../common/bar';
import { holdKeyframe } from '../common/sequences';
import {
  addKneeHookContacts,
  createSingleKneeSwing,
  FIRST_LEG_LIFT,
  FREE_LEG_DOWN,
  FREE_LEG_LEVEL,
  FREE_LEG_UP,
} from '../hanging-drills/singleKneeSwing';

import { PULL_IN, WRIST_TURN, WRIST_TURN_CONTACTS } from './kneeHookRise';

const BAR_HEIGHT_M = 1.2;

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'pull in',
  sequence: ['leg high', 'sweep', 'pull in', 'turn wrists', 'on top'],
  keyframes: [
    ...FIRST_LEG_LIFT,
    ...createSingleKneeSwing({ duration: 0.85, pose: { ...FREE_LEG_DOWN, pitch: -92 } }),
    ...createSingleKneeSwing({ duration: 0.87, pose: { ...FREE_LEG_UP, pitch: -172 } }),
    ...createSingleKneeSwing({
      label: 'pump',
      duration: 0.9,
      pose: { ...FREE_LEG_DOWN, pitch: -62 },
    }),
    ...createSingleKneeSwing({
      label: 'leg high',
      duration: 0.97,
      pose: { ...FREE_LEG_UP, pitch: -198 },
    }),
    ...addKneeHookContacts([
      { label: 'sweep', duration: 0.4, pose: { ...FREE_LEG_LEVEL, pitch: -131 } },
      { label: 'pull in', duration: 0.25, pose: { ...PULL_IN, pitch: -55 } },
    ]),
    {
      label: 'turn wrists',
      duration: 0.33,
      contacts: WRIST_TURN_CONTACTS,
      pose: { ...WRIST_TURN, pitch: 5 },
    },
    ...holdKeyframe({
      label: 'on top',
      duration: 0.5,
      contacts: ['grip', 'barBackThighR'],
      balance: true,
      pose: {
        ...WRIST_TURN,
        pitch: 32,
        spine: 10,
        neck: -20,
        hip: [-8, 82],
        shoulder: 26,
        elbow: 0,
      },
    }),
  ],
  assertions: [
    {
      description: 'The knee stays hooked',
      at: ['knee hooked', 'on top'],
      measure: 'kneeR',
      min: 90,
    },
    {
      description: 'The free leg stays straight',
      at: ['knee hooked', 'on top'],
      measure: 'kneeL',
      max: 5,
    },
    {
      description: 'The free leg sweeps behind the trunk',
      at: 'pull in',
      measure: 'hipL',
      max: -10,
    },
    { description: 'The arms pull in on the rise', at: 'pull in', measure: 'elbow', min: 35 },
    {
      description: 'The wrists finish above the bar',
      at: ['turn wrists', 'on top'],
      measure: ({ wrist }) => wrist.y - BAR_HEIGHT_M,
      min: 0.02,
    },
  ],
} satisfies Motion;
