import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { SQUAT } from '../common/poses';
import { createFinish } from '../common/sequences';

import { OPEN_PIKE } from './rollEntry';

/** Rests on the seat and both soles. */
export const TUCK_SIT: Pose = { pitch: 325, spine: 60, neck: 14, hip: 112, knee: 130, ankle: 17 };

/** Six keyframes from the shoulders, through a late tuck, to the label `finish`. */
export const TUCKED_ROLL_EXIT: Keyframe[] = [
  {
    label: 'round back',
    duration: 0.2,
    contacts: ['trunk'],
    pose: { ...OPEN_PIKE, pitch: 246, hip: 50, knee: 24, shoulder: 115, elbow: 60, armSpread: 14 },
  },
  {
    label: 'heels in',
    duration: 0.25,
    contacts: ['trunk', 'foot'],
    pose: { ...TUCK_SIT, shoulder: 112, armSpread: 8 },
  },
  {
    label: 'reach forward',
    duration: 0.28,
    contacts: ['foot'],
    pose: { ...SQUAT, pitch: 371, spine: 46, hip: 121, knee: 140, shoulder: 146 },
  },
  ...createFinish({ pitch: 362 }, 0.8),
];

/** The motion must label the first contact of the upper back `shoulders down`. */
export const TUCKED_ROLL_ASSERTIONS: Assertion[] = [
  { description: 'Chin is tucked on contact', at: 'shoulders down', measure: 'neck', min: 60 },
  { description: 'Bent arms lower the body', at: 'shoulders down', measure: 'elbow', min: 80 },
  {
    description: 'Back stays round',
    at: ['shoulders down', 'heels in'],
    measure: 'spine',
    min: 45,
  },
];
