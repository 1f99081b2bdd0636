import type { Keyframe, Pose, Scenery } from '../../src/motion';
import { createThickMatBarScene, HIGH_BAR_HEIGHT_M, OVERGRIP } from '../common/bar';
import { LANDING, STRETCH, TOUCHDOWN } from '../common/poses';
import { createFinish, createStandingStart } from '../common/sequences';

export const HIGH_BAR_SCENE: Scenery[] = createThickMatBarScene(HIGH_BAR_HEIGHT_M);

export const LONG_HANG: Pose = { ...OVERGRIP, shoulder: 178, armSpread: 6, shrug: 0.025 };
/** The legs trail through the bottom of a forward swing. */
export const ARCH: Pose = { ...LONG_HANG, spine: -10, hip: -10, shoulder: 180 };
export const TOE_KICK: Pose = {
  ...LONG_HANG,
  spine: 16,
  neck: 6,
  hip: 28,
  shoulder: 172,
  shrug: 0.01,
};
export const HOLLOW: Pose = { ...LONG_HANG, spine: 16, hip: 10, shoulder: 174, shrug: 0.01 };

/** A jump to the bar and the first downswing, with the labels `catch` and `first downswing`. */
export const JUMP_TO_SWING: Keyframe[] = [
  ...createStandingStart(-1.02),
  {
    duration: 0.37,
    contacts: ['foot'],
    pose: { ...LANDING, pitch: 36, neck: -35, hip: 76, knee: 74, ankle: -34, shoulder: 50 },
  },
  {
    duration: 0.23,
    contacts: ['ball'],
    pose: { ...STRETCH, pitch: 16, neck: -20, hip: 6, knee: 4, ankle: 38, shoulder: 155 },
  },
  { label: 'catch', duration: 0.3, contacts: ['grip'], pose: { ...HOLLOW, pitch: 22, neck: -10 } },
  { duration: 0.22, contacts: ['grip'], pose: { ...LONG_HANG, pitch: 22 } },
  { label: 'first downswing', duration: 0.23, contacts: ['grip'], pose: { ...ARCH, pitch: 3 } },
];

/** From the first downswing to the bottom of the back swing, with the label `first kick`. */
export const FIRST_SWING: Keyframe[] = [
  { duration: 0.33, contacts: ['grip'], pose: { ...TOE_KICK, pitch: -44 } },
  { label: 'first kick', duration: 0.23, contacts: ['grip'], pose: { ...TOE_KICK, pitch: -54 } },
  { label: 'swing back', duration: 0.5, contacts: ['grip'], pose: { ...LONG_HANG, pitch: -9 } },
];

/** From the bottom of the back swing to the next, with the labels `regrip` and `long at the bottom`. */
export const REGRIP_AND_DOWNSWING: Keyframe[] = [
  {
    label: 'regrip',
    duration: 0.6,
    contacts: ['grip'],
    pose: { ...HOLLOW, pitch: 27, wrist: -30 },
  },
  { duration: 0.33, contacts: ['grip'], pose: { ...LONG_HANG, pitch: 22 } },
  { label: 'long at the bottom', duration: 0.2, contacts: ['grip'], pose: { ...ARCH, pitch: 7 } },
];

/**
 * A landing at `x` after `duration` seconds of flight, with the labels `touchdown`, `landing` and
 * `finish`. `orientation` is that of the touchdown; its twist is 180 for a figure that faces -x.
 */
export function createLanding(
  x: number,
  duration: number,
  orientation: Pose = { pitch: 20 },
): Keyframe[] {
  const { twist = 0 } = orientation;
  const pitchSign = twist === 0 ? 1 : -1;
  return [
    {
      label: 'touchdown',
      duration,
      contacts: [{ type: 'ball', x }],
      pose: { ...TOUCHDOWN, ...orientation, hip: 34, shoulder: 140 },
    },
    {
      label: 'landing',
      duration: 0.2,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, twist, pitch: 30 * pitchSign },
    },
    ...createFinish({ twist, pitch: 2 * pitchSign }, 0.55),
  ];
}
