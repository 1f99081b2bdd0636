import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import { CROUCH } from './crouch';

const FEET: ContactSpec = { type: 'ball', x: -0.36 };
const KNEES_ON_ARMS: ContactSpec = { type: 'kneeOnArm', along: 0.2 };
const WIDE_SQUAT: Pose = {
  ...CROUCH,
  pitch: 58,
  hip: 138,
  knee: 138,
  ankle: -30,
  legSpread: 28,
  shoulder: 92,
};
const FROG_STAND: Pose = {
  pitch: 104,
  spine: 38,
  neck: -58,
  hip: 134,
  knee: 132,
  legSpread: 20,
  ankle: 55,
  shoulder: 88,
  elbow: 52,
  armSpread: 10,
  wrist: 95,
};
const KNEES_RESTING: Keyframe = {
  duration: 0.9,
  contacts: ['hand', FEET, KNEES_ON_ARMS],
  pose: {
    ...FROG_STAND,
    pitch: 84,
    neck: -40,
    knee: 104,
    ankle: -15,
    shoulder: 90,
    elbow: 46,
    wrist: 78,
  },
};

export default {
  scene: [{ type: 'mat', start: -0.9, end: 1.1 }],
  views: ['side'],
  poster: 'balance',
  sequence: ['hands flat', 'knees on arms', 'balance'],
  keyframes: [
    ...holdKeyframe({
      label: 'hands flat',
      duration: 0,
      contacts: [{ type: 'hand', x: 0 }, FEET],
      pose: WIDE_SQUAT,
    }),
    { ...KNEES_RESTING, label: 'knees on arms' },
    ...holdKeyframe(
      {
        label: 'balance',
        duration: 1,
        contacts: ['hand', KNEES_ON_ARMS],
        balance: true,
        pose: FROG_STAND,
      },
      1.5,
    ),
    { ...KNEES_RESTING, label: 'feet down' },
    ...holdKeyframe({ duration: 0.6, contacts: ['hand', 'ball'], pose: WIDE_SQUAT }),
  ],
  assertions: [
    {
      description: 'Elbows bend under the knees',
      at: ['knees on arms', 'balance'],
      measure: 'elbow',
      min: 35,
    },
    { description: 'Feet lift', at: 'balance', measure: ({ toe }) => toe.y, min: 0.15 },
    {
      description: 'The head stays off the mat',
      at: ['hands flat', 'feet down'],
      measure: ({ head }) => head.y,
      min: 0.28,
    },
  ],
} satisfies Motion;
