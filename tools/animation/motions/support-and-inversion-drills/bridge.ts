import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

/** The distance from the hands to the balls of the feet. */
export const BRIDGE_LENGTH_M = 0.9;

export const BRIDGE: Pose = {
  pitch: 280,
  spine: -65,
  neck: -57,
  hip: -32,
  knee: 45,
  ankle: 3,
  legSpread: 6,
  shoulder: 200,
  armSpread: 5,
  wrist: 102,
};
/** Lying on the back with the knees bent and the palms by the ears. */
export const SUPINE: Pose = {
  ...BRIDGE,
  pitch: 270,
  spine: 0,
  neck: 0,
  hip: 64,
  knee: 137,
  ankle: 12,
  shoulder: 146,
  elbow: 144,
  armSpread: 10,
  wrist: 70,
};
export const HALF_BRIDGE: Pose = {
  ...SUPINE,
  pitch: 266,
  spine: -34,
  neck: -18,
  hip: -12,
  knee: 98,
  ankle: -16,
  shoulder: 148,
  elbow: 98,
  wrist: 78,
};

/** Three keyframes, with the labels `feet land` and `bridge`, for hands that are at `handX`. */
export function createBridgeLanding(handX: number, duration: number): Keyframe[] {
  return [
    {
      label: 'feet land',
      duration,
      contacts: ['hand', { type: 'ball', x: handX + BRIDGE_LENGTH_M }],
      pose: { ...BRIDGE, pitch: 276, knee: 44, ankle: 32 },
    },
    ...holdKeyframe(
      { label: 'bridge', duration: 0.25, contacts: ['hand', 'foot'], pose: BRIDGE },
      1,
    ),
  ];
}

/** Three keyframes from a bridge to lying down, with the label `lower`. */
export const BRIDGE_EXIT: Keyframe[] = [
  { label: 'lower', duration: 0.8, contacts: ['hand', 'foot'], pose: { ...HALF_BRIDGE, neck: 25 } },
  ...holdKeyframe({
    duration: 0.8,
    contacts: ['hand', 'foot', 'trunk'],
    pose: { ...SUPINE, neck: 10 },
  }),
];

export const BRIDGE_ARMS_ASSERTION: Assertion = {
  description: 'Arms are straight in the bridge',
  at: 'bridge',
  measure: 'elbow',
  max: 5,
};

/** Requires a gap of at least 0.1 m between the head and the mat. */
export function createHeadClearanceAssertion(at: Assertion['at']): Assertion {
  return {
    description: 'The head is clear of the mat',
    at,
    measure: ({ head }) => head.y,
    min: 0.25,
  };
}
