import type { Keyframe, Motion, Pose } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const BAR_HEIGHT_M = 1.3;
const START_X_M = 0.36;

const WIDE_GRIP: Pose = { ...OVERGRIP, armSpread: 11 };
const SQUAT_HANG: Pose = {
  ...WIDE_GRIP,
  pitch: -12,
  spine: 14,
  hip: 112,
  knee: 125,
  ankle: -8,
  shoulder: 179,
};
const TUCK_HANG: Pose = {
  ...WIDE_GRIP,
  pitch: -72,
  spine: 50,
  neck: 20,
  hip: 125,
  knee: 130,
  ankle: 20,
  shoulder: 140,
};
const FEET_UNDER_BAR: Pose = {
  ...WIDE_GRIP,
  pitch: -150,
  spine: 70,
  neck: 20,
  hip: 130,
  knee: 135,
  ankle: -15,
  shoulder: 85,
};
const INVERTED_TUCK: Pose = {
  ...WIDE_GRIP,
  pitch: -228,
  spine: 56,
  neck: 10,
  hip: 125,
  knee: 115,
  ankle: 25,
  shoulder: 23,
};
const REAR_TIPTOE: Pose = {
  ...WIDE_GRIP,
  pitch: -268,
  spine: 38,
  neck: -15,
  hip: 108,
  knee: 46,
  ankle: 20,
  shoulder: -32,
};
const REAR_CROUCH: Pose = {
  ...WIDE_GRIP,
  pitch: -290,
  spine: 32,
  neck: -20,
  hip: 114,
  knee: 78,
  ankle: -32,
  shoulder: -64,
};

function createHangKeyframe(label: string, duration: number, pose: Pose): Keyframe {
  return { label, duration, contacts: ['grip'], balance: true, pose };
}

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side'],
  poster: 'hips through',
  sequence: ['knees up', 'feet through', 'hips through', 'feet down'],
  keyframes: [
    ...holdKeyframe({
      label: 'hang',
      duration: 0,
      contacts: ['grip', { type: 'ball', x: START_X_M }],
      pose: SQUAT_HANG,
    }),
    createHangKeyframe('knees up', 0.55, TUCK_HANG),
    createHangKeyframe('feet through', 0.55, FEET_UNDER_BAR),
    createHangKeyframe('hips through', 0.55, INVERTED_TUCK),
    {
      label: 'toes touch',
      duration: 0.6,
      contacts: ['grip', { type: 'ball', x: -0.18 }],
      pose: REAR_TIPTOE,
    },
    ...holdKeyframe({
      label: 'feet down',
      duration: 0.4,
      contacts: ['grip', 'foot'],
      pose: REAR_CROUCH,
    }),
    { label: 'jump back', duration: 0.27, contacts: ['grip', 'ball'], pose: REAR_TIPTOE },
    createHangKeyframe('hips return', 0.35, INVERTED_TUCK),
    createHangKeyframe('feet return', 0.5, FEET_UNDER_BAR),
    createHangKeyframe('knees down', 0.55, TUCK_HANG),
    ...holdKeyframe({
      label: 'finish',
      duration: 0.65,
      contacts: ['grip', { type: 'ball', x: START_X_M }],
      pose: SQUAT_HANG,
    }),
  ],
  assertions: [
    {
      description: 'The tuck is tight',
      at: ['knees up', 'feet through'],
      measure: 'hip',
      min: 115,
    },
    {
      description: 'Feet pass under the bar',
      at: 'feet through',
      measure: ({ toe }) => toe.y,
      max: BAR_HEIGHT_M - 0.03,
    },
    { description: 'Arms stay long', at: ['hang', 'finish'], measure: 'elbow', max: 10 },
    {
      description: 'Feet land before the shoulders reach the end of their range',
      at: ['hips through', 'jump back'],
      measure: 'shoulder',
      min: -80,
    },
  ],
} satisfies Motion;
