import type { Keyframe, Scenery } from '../../src/motion';

import { createRunStep, RUN_PACE } from './running';

const BOARD_LENGTH_M = 1.2;
/** Distance from the end of the board back to the take-off point. */
const TAKEOFF_INSET_M = 0.28;

/** A board that ends at `boardEnd`, a lengthwise box from x = 0, and a landing mat. */
export function createVaultScene({ boardEnd = -0.5, height = 0.8, length = 1 } = {}): Scenery[] {
  return [
    { type: 'board', start: boardEnd - BOARD_LENGTH_M, end: boardEnd },
    { type: 'box', start: 0, end: length, height },
    { type: 'mat', start: length + 0.03, end: length + 2.43, height: 0.08 },
  ];
}

/**
 * Eight keyframes up to the first touch of the board, with the labels `run-up`, `hurdle` and `two-
 * foot contact`.
 */
export function createVaultApproach(boardEnd = -0.5, pace = RUN_PACE): Keyframe[] {
  const takeoffX = boardEnd - TAKEOFF_INSET_M;
  return [
    ...createRunStep('R', takeoffX - pace.hurdleLength - pace.stepLength, pace),
    ...createRunStep('L', takeoffX - pace.hurdleLength, pace, 'run-up'),
    {
      label: 'hurdle',
      duration: 0.17,
      contacts: [],
      pose: {
        pitch: 6,
        spine: 8,
        hip: [35, 66],
        knee: [90, 75],
        ankle: 25,
        shoulder: [-20, -45],
        elbow: 35,
        armSpread: 12,
      },
    },
    {
      label: 'two-foot contact',
      duration: 0.17,
      contacts: [{ type: 'ball', x: takeoffX }],
      pose: {
        pitch: 4,
        spine: 8,
        neck: -5,
        hip: 38,
        knee: 30,
        ankle: 14,
        shoulder: -20,
        elbow: 20,
        armSpread: 12,
      },
    },
  ];
}
