import type { Keyframe, Pose } from '../../src/motion';
import { SINGLE_KNEE_HOOK } from '../common/bar';

/** The body rises behind the bar at about pitch -55. Its contacts are `grip` and `barKneeR`. */
export const PULL_IN: Pose = {
  ...SINGLE_KNEE_HOOK,
  spine: 26,
  neck: 15,
  hip: [-18, 88],
  knee: [0, 115],
  shoulder: 32,
  elbow: 50,
};
/** The shoulders arrive over the bar at about pitch 0, with `WRIST_TURN_CONTACTS`. */
export const WRIST_TURN: Pose = {
  ...PULL_IN,
  neck: 0,
  hip: [-18, 80],
  knee: [0, 100],
  shoulder: 10,
  elbow: 55,
  wrist: 40,
};
export const WRIST_TURN_CONTACTS: Keyframe['contacts'] = [
  'grip',
  { type: 'barBackThighR', along: 0.19 },
];
