import type { Keyframe, Pose } from '../../src/motion';
import { OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

export const STAND_AT_BAR: Pose = {
  ...OVERGRIP,
  pitch: 2,
  ankle: 0,
  shoulder: 25,
  elbow: 84,
  wrist: 5,
};
export const DIP_AT_BAR: Pose = {
  ...OVERGRIP,
  pitch: 16,
  spine: 4,
  neck: -10,
  hip: 54,
  knee: 68,
  ankle: -27,
  shoulder: 52,
  elbow: 104,
};

/** From a stand at the low bar until the arms press the hips up to it. */
export const JUMP_MOUNT: Keyframe[] = [
  ...holdKeyframe({
    label: 'ready',
    duration: 0,
    contacts: ['grip', { type: 'foot', x: -0.31 }],
    balance: true,
    pose: STAND_AT_BAR,
  }),
  {
    label: 'bend knees',
    duration: 0.45,
    contacts: ['grip', 'foot'],
    balance: true,
    pose: DIP_AT_BAR,
  },
  {
    label: 'jump',
    duration: 0.25,
    contacts: ['grip', 'ball'],
    pose: {
      ...OVERGRIP,
      pitch: 11,
      spine: 6,
      neck: -8,
      hip: 4,
      ankle: 38,
      shoulder: -5,
      elbow: 111,
      wrist: 25,
    },
  },
  {
    label: 'press down',
    duration: 0.17,
    contacts: ['grip'],
    pose: {
      ...OVERGRIP,
      pitch: 21,
      spine: 6,
      neck: -10,
      hip: 8,
      shoulder: -10,
      elbow: 64,
      wrist: 45,
    },
  },
];
