import type { Assertion, Keyframe } from '../../src/motion';
import { createFrontSupport, FRONT_SUPPORT } from '../common/bar';
import { createBarDistanceMeasure } from '../support-drills/measures';

export const CIRCLE_BAR_HEIGHT_M = 1.2;

/** Three keyframes: the shoulders press down from a front support, so the bar moves onto the thighs. */
export const TALL_SUPPORT_ENTRY: Keyframe[] = [
  ...createFrontSupport('front support'),
  {
    label: 'tall support',
    duration: 0.6,
    contacts: ['grip', 'barFrontThigh'],
    pose: { ...FRONT_SUPPORT, pitch: 36, neck: -20, wrist: 30, shrug: -0.015 },
  },
];

/** They need the labels `fall long`, `turn wrists` and `finish`. */
export const FRONT_HIP_CIRCLE_ASSERTIONS: Assertion[] = [
  {
    description: 'The back is long in the fall',
    at: ['tall support', 'fall long'],
    measure: 'spine',
    max: 3,
  },
  {
    description: 'Arms are long in the fall',
    at: ['tall support', 'fall long'],
    measure: 'elbow',
    max: 10,
  },
  {
    description: 'The bar is in the hip fold on the way up',
    at: 'turn wrists',
    measure: createBarDistanceMeasure('hip', CIRCLE_BAR_HEIGHT_M),
    max: 0.16,
  },
  {
    description: 'Wrists end on top of the bar',
    at: ['turn wrists', 'finish'],
    measure: 'wrist',
    min: 20,
  },
];
