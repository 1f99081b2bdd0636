import type { Assertion, Keyframe } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY } from '../common/handstand';

import { BENT_ARM_SUPPORT } from './rollEntry';
import { TUCKED_ROLL_ASSERTIONS, TUCKED_ROLL_EXIT } from './rollExit';

interface HandstandRollTiming {
  holdSec: number;
  /** Seconds from `tip` to `shoulders down`. */
  descentSec: number;
}

/** The whole handstand forward roll, from standing at x = 0. */
export function createHandstandRoll({ holdSec, descentSec }: HandstandRollTiming): Keyframe[] {
  return [
    ...HANDSTAND_ENTRY,
    { label: 'handstand', duration: 0.45, contacts: ['hand'], balance: true, pose: HANDSTAND },
    { label: 'hold', duration: holdSec, contacts: ['hand'], balance: true, pose: HANDSTAND },
    {
      label: 'tip',
      duration: 0.4,
      contacts: ['hand'],
      pose: { ...HANDSTAND, pitch: 190, spine: 4, neck: -5, shoulder: 182 },
    },
    {
      label: 'chin in',
      duration: descentSec * 0.55,
      contacts: ['hand'],
      pose: {
        ...BENT_ARM_SUPPORT,
        pitch: 191,
        spine: 22,
        neck: 58,
        hip: 0,
        shoulder: 152,
        elbow: 68,
        armSpread: 12,
      },
    },
    {
      label: 'shoulders down',
      duration: descentSec * 0.45,
      contacts: ['hand', 'trunk'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 194, spine: 50, hip: 8, shoulder: 126, elbow: 114 },
    },
    ...TUCKED_ROLL_EXIT,
  ];
}

export const HANDSTAND_ROLL_ASSERTIONS: Assertion[] = [
  {
    description: 'Elbows stay straight until the body tips',
    at: ['hands down', 'tip'],
    measure: 'elbow',
    max: 5,
  },
  {
    description: 'Feet pass the hands before the arms bend',
    at: 'tip',
    measure: ({ ankle, wrist }) => ankle.x - wrist.x,
    min: 0.2,
  },
  {
    description: 'Hips stay open in the descent',
    at: ['handstand', 'shoulders down'],
    measure: 'hip',
    max: 25,
  },
  ...TUCKED_ROLL_ASSERTIONS,
];
