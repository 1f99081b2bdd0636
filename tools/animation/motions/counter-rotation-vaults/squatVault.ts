import type { Keyframe, Pose, Scenery } from '../../src/motion';
import { RUN_PACE } from '../common/running';
import { createRunningTakeoff, TAKEOFF } from '../vault-drills/phases';

export const TUCKED_SUPPORT: Pose = {
  pitch: 82,
  spine: 34,
  neck: -48,
  hip: 112,
  knee: 118,
  ankle: 50,
  shoulder: 108,
  armSpread: 3,
  wrist: 98,
};
export const TUCKED_FLIGHT: Pose = {
  pitch: 46,
  spine: 28,
  neck: -32,
  hip: 128,
  knee: 136,
  ankle: 35,
  shoulder: 88,
  armSpread: 28,
};

/** A board that ends at `boardEnd`, a crosswise box from x = 0, and a landing mat. */
export function createCrosswiseScene(boardEnd: number): Scenery[] {
  return [
    { type: 'board', start: boardEnd - 1.2, end: boardEnd },
    { type: 'box', start: 0, end: 0.35, height: 0.8, crosswise: true },
    { type: 'mat', start: 0.56, end: 2.7, height: 0.08 },
  ];
}

/** Twelve keyframes up to the labels `hands on` and `push`, on a surface that starts at x = 0. */
export function createSquatEntry(boardEnd: number, supportSec: number): Keyframe[] {
  return [
    ...createRunningTakeoff(boardEnd, RUN_PACE, { ...TAKEOFF, pitch: 24, hip: 20 }),
    {
      label: 'hands on',
      duration: 0.267,
      contacts: [{ type: 'hand', x: 0.23 }],
      pose: {
        ...TUCKED_SUPPORT,
        pitch: 96,
        spine: 16,
        neck: -40,
        hip: 50,
        knee: 42,
        shoulder: 140,
        wrist: 62,
      },
    },
    { label: 'push', duration: supportSec, contacts: ['hand'], pose: TUCKED_SUPPORT },
  ];
}
