import type { Keyframe, Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import { CROUCH, LEG_PUSH, TUCKED_SUPPORT } from './crouch';

const FROG_CROUCH: Pose = { ...CROUCH, legSpread: 24, legTurn: 4 };
const FROG_PUSH: Pose = { ...LEG_PUSH, legSpread: 8, legTurn: 8 };
const FEET_APART: Pose = {
  ...TUCKED_SUPPORT,
  pitch: 146,
  hip: 92,
  knee: 80,
  ankle: 25,
  legSpread: 32,
  shoulder: 151,
};
const CLAP: Pose = {
  ...FEET_APART,
  pitch: 154,
  hip: 74,
  knee: 96,
  ankle: 34,
  legTurn: 34.5,
  ankleRoll: 42,
  shoulder: 160,
};

/** Each label ends in `jumpNumber`. */
function createJump(jumpNumber: number): Keyframe[] {
  return [
    { label: `jump ${jumpNumber}`, duration: 0.33, contacts: ['hand', 'ball'], pose: FROG_PUSH },
    { label: `feet apart ${jumpNumber}`, duration: 0.22, contacts: ['hand'], pose: FEET_APART },
    { label: `clap ${jumpNumber}`, duration: 0.18, contacts: ['hand'], pose: CLAP },
    { duration: 0.18, contacts: ['hand'], pose: FEET_APART },
    {
      label: `land ${jumpNumber}`,
      duration: 0.25,
      contacts: ['hand', { type: 'ball', x: 0 }],
      pose: FROG_PUSH,
    },
    ...holdKeyframe({ duration: 0.4, contacts: ['hand', 'ball'], pose: FROG_CROUCH }),
  ];
}

export default {
  scene: [{ type: 'mat', start: -0.7, end: 1.4 }],
  views: ['oblique'],
  azimuths: { oblique: -50 },
  poster: 'clap 1',
  sequence: ['hands flat', 'jump 1', 'feet apart 1', 'clap 1'],
  keyframes: [
    ...holdKeyframe({
      label: 'hands flat',
      duration: 0,
      contacts: [
        { type: 'hand', x: 0.47 },
        { type: 'ball', x: 0 },
      ],
      pose: FROG_CROUCH,
    }),
    ...createJump(1),
    ...createJump(2),
  ],
  assertions: [
    { description: 'Elbows stay straight', at: ['hands flat', 'land 2'], measure: 'elbow', max: 5 },
    {
      description: 'Hips rise above the shoulders',
      at: 'clap 1',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.4,
    },
    {
      description: 'The soles meet',
      at: 'clap 1',
      measure: ({ toeL, toeR }) => toeL.distanceTo(toeR),
      max: 0.08,
    },
  ],
} satisfies Motion;
