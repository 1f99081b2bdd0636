import type { Motion, Pose } from '../../src/motion';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import { SOFT_LANDING_ASSERTION } from '../vault-drills/phases';

import { createRollScene } from './scenes';
import { createPikedEntry, NECK_SUPPORT, PIKED_ENTRY_REACH_M } from './springVault';

const HAND_X_M = 0.22;
const BOARD_END_M = HAND_X_M - PIKED_ENTRY_REACH_M;
const PIKED_ROLL: Pose = { spine: 64, neck: 52, hip: 86, ankle: 60, shoulder: 100, armSpread: 12 };

export default {
  scene: createRollScene(BOARD_END_M),
  views: ['side', 'oblique'],
  poster: 'piked roll',
  sequence: ['take-off', 'hips high', 'piked roll', 'soft landing'],
  keyframes: [
    ...createPikedEntry(BOARD_END_M),
    {
      label: 'back of head',
      duration: 0.3,
      contacts: ['hand', 'head'],
      pose: { ...NECK_SUPPORT, pitch: 152, hip: 84, shoulder: 102 },
    },
    {
      duration: 0.167,
      contacts: ['trunk'],
      pose: { ...PIKED_ROLL, pitch: 190, shoulder: 108, elbow: 100, wrist: 80 },
    },
    {
      label: 'piked roll',
      duration: 0.2,
      contacts: ['trunk'],
      pose: { ...PIKED_ROLL, pitch: 250, hip: 74, elbow: 40 },
    },
    {
      label: 'far end',
      duration: 0.25,
      contacts: ['trunk'],
      pose: { ...PIKED_ROLL, pitch: 322, spine: 48, neck: 12, hip: 48 },
    },
    {
      duration: 0.217,
      contacts: [{ type: 'ball', x: 1.82 }],
      pose: { ...TOUCHDOWN, pitch: 364, spine: 24, hip: 48, knee: 36, ankle: 22 },
    },
    { label: 'soft landing', duration: 0.25, contacts: ['foot'], pose: { ...LANDING, pitch: 390 } },
    ...createFinish({ pitch: 362 }),
  ],
  assertions: [
    {
      description: 'Hands land on the near end',
      at: 'hands on',
      measure: ({ wrist }) => wrist.x,
      max: 0.25,
    },
    {
      description: 'Knees stay straight until the roll ends',
      at: ['take-off', 'far end'],
      measure: 'knee',
      max: 8,
    },
    {
      description: 'Hips rise above the head',
      at: 'hips high',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.45,
    },
    { description: 'The back of the head touches', at: 'back of head', measure: 'neck', min: 55 },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
