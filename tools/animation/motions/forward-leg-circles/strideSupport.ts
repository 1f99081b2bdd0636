import type { Keyframe, Pose } from '../../src/motion';
import { STRIDE_SUPPORT } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

/** Two keyframes of a still stride support. `overrides` carries the grip and the completed turns. */
export function createStrideSupport(label: string, duration = 0, overrides: Pose = {}): Keyframe[] {
  const pose = { ...STRIDE_SUPPORT, ...overrides };
  return holdKeyframe({
    label,
    duration,
    contacts: ['grip', 'barBackThighR'],
    balance: true,
    pose,
  });
}
