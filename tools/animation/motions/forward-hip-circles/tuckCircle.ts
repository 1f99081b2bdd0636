import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { OVERGRIP } from '../common/bar';
import { createBarDistanceMeasure } from '../support-drills/measures';

const THIGH_HOLD: Pose = {
  spine: 58,
  neck: 20,
  hip: 104,
  ankle: 55,
  shoulder: 48,
  elbow: 72,
  armSpread: 14,
  armTurn: -32,
  pronation: -98,
  wrist: -75,
  fingers: 40,
};

/** The hands are between the bar and the thighs. Its only contact is `barHips`. */
export const HAND_TRANSFER: Pose = {
  ...OVERGRIP,
  spine: 42,
  neck: 5,
  hip: 88,
  knee: 75,
  shoulder: 20,
  elbow: 98,
  armSpread: 16,
  pronation: -45,
  fingers: 25,
};

/** The bar is in the hip fold and the hands hold the thighs, so only `pitch` and `knee` vary. */
export function createThighHold(
  label: string,
  duration: number,
  angles: { pitch: number; knee: number },
): Keyframe {
  return {
    label,
    duration,
    contacts: ['barHips', { type: 'hold', target: 'thigh', face: 'back', along: 0.27 }],
    pose: { ...THIGH_HOLD, ...angles },
  };
}

/** Returns the assertions that hold for every frame of `labelRange`. */
export function createThighHoldAssertions(
  labelRange: [from: string, to: string],
  barHeight?: number,
): Assertion[] {
  return [
    {
      description: 'The bar stays in the hip fold',
      at: labelRange,
      measure: createBarDistanceMeasure('hip', barHeight),
      max: 0.17,
    },
    {
      description: 'Elbows stay against the bar',
      at: labelRange,
      measure: createBarDistanceMeasure('elbow', barHeight),
      max: 0.07,
    },
  ];
}
