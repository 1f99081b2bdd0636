import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { HAND_SUPPORT, LANDING, STRETCH } from '../common/poses';
import { createFinish } from '../common/sequences';
import { createJoggingTakeoff } from '../vault-drills/phases';

import { createThickMatScene } from './scenes';

/** Distance from the end of the board to the hands in `createPikedEntry`. */
export const PIKED_ENTRY_REACH_M = 0.62;
const SPRING_BOARD_END_M = -0.2;

export const NECK_SUPPORT: Pose = {
  spine: 64,
  neck: 72,
  ankle: 60,
  shoulder: 110,
  elbow: 110,
  armSpread: 16,
  armTurn: -10,
  wrist: 98,
};
export const ARCHED_PUSH: Pose = {
  ...HAND_SUPPORT,
  pitch: 236,
  spine: -30,
  neck: -14,
  hip: -12,
  shoulder: 180,
  elbow: 14,
  wrist: 100,
};

/** Twelve keyframes up to the labels `hands on` and `hips high`, with straight legs. */
export function createPikedEntry(boardEnd: number): Keyframe[] {
  return [
    ...createJoggingTakeoff(boardEnd),
    {
      label: 'hands on',
      duration: 0.183,
      contacts: [{ type: 'hand', x: boardEnd + PIKED_ENTRY_REACH_M }],
      pose: {
        ...HAND_SUPPORT,
        pitch: 102,
        spine: 28,
        neck: -15,
        hip: 66,
        shoulder: 140,
        elbow: 10,
        wrist: 70,
      },
    },
    {
      label: 'hips high',
      duration: 0.22,
      contacts: ['hand'],
      pose: {
        ...HAND_SUPPORT,
        pitch: 136,
        spine: 34,
        neck: 12,
        hip: 90,
        shoulder: 138,
        elbow: 48,
        armSpread: 10,
        wrist: 76,
      },
    },
  ];
}

export const SPRING_SCENE = createThickMatScene({
  boardEnd: SPRING_BOARD_END_M,
  height: 0.7,
  length: 0.8,
});
export const SPRING_ENTRY = createPikedEntry(SPRING_BOARD_END_M);

/** Five keyframes from the label `flight`. The feet land at `x`, `flightSec` after the push. */
export function createSpringLanding(x: number, flightSec: number, spine = -32): Keyframe[] {
  return [
    {
      label: 'flight',
      duration: flightSec / 2,
      contacts: [],
      pose: { ...STRETCH, pitch: 288, spine, neck: -14, hip: spine / 2, shoulder: 180 },
    },
    {
      label: 'touchdown',
      duration: flightSec / 2,
      contacts: [{ type: 'ball', x }],
      pose: {
        ...STRETCH,
        pitch: 350,
        spine: -12,
        neck: -6,
        hip: 12,
        knee: 22,
        ankle: 30,
        armSpread: 14,
      },
    },
    {
      label: 'soft landing',
      duration: 0.22,
      contacts: ['foot'],
      pose: { ...LANDING, pitch: 380, spine: 6, neck: -14, hip: 68, knee: 76, shoulder: 140 },
    },
    ...createFinish({ pitch: 362 }, 0.8),
  ];
}

export const ARCHED_FLIGHT_ASSERTIONS: Assertion[] = [
  { description: 'Arms straighten', at: 'push', measure: 'elbow', max: 25 },
  { description: 'Knees stay straight', at: ['hands on', 'flight'], measure: 'knee', max: 5 },
  { description: 'The flight is arched', at: 'flight', measure: 'spine', max: -20 },
];
