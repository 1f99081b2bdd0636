import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

const OPEN_TUCK: Pose = {
  spine: 54,
  neck: 35,
  hip: 108,
  legSpread: 6,
  legTurn: 8,
  knee: 124,
  ankle: 24,
  shoulder: 48,
  elbow: 56,
  armSpread: 16,
  armTurn: -22,
  pronation: -80,
  fingers: 35,
};
const SHIN_HOLD: ContactSpec = { type: 'hold', target: 'shin', face: 'outer', along: 0.17 };
/** The backward lean of the pelvis that keeps the rounded trunk upright. */
const RECLINE_DEG = 34;

/** Four keyframes from one sit to the next, a half turn later. `halfTurnIndex` is 0 or 1. */
function createHalfCircle(halfTurnIndex: number, labels: string[] = []): Keyframe[] {
  const sign = halfTurnIndex === 0 ? -1 : 1;
  const backTwist = -180 * halfTurnIndex;
  const phases = [
    { duration: 0.75, pitch: 87, tilt: RECLINE_DEG - 4, twist: 68 },
    { duration: 0.45, pitch: 114, tilt: 0, twist: 0 },
    { duration: 0.45, pitch: 87, tilt: 4 - RECLINE_DEG, twist: -68 },
    { duration: 0.75, pitch: 0, tilt: -RECLINE_DEG, twist: -90 },
  ];
  return phases.map(({ duration, pitch, tilt, twist }, index) => ({
    label: labels.at(index),
    duration,
    contacts: pitch === 0 ? ['seat', 'foot', SHIN_HOLD] : ['trunk', SHIN_HOLD],
    pose: { ...OPEN_TUCK, pitch: sign * pitch, tilt: sign * tilt, twist: backTwist + twist },
  }));
}

const RETURN_HALF_CIRCLE = createHalfCircle(1);

export default {
  scene: [{ type: 'mat', start: -1.3, end: 1.3, halfWidth: 1.2 }],
  views: ['oblique'],
  azimuths: { oblique: 12 },
  poster: 'first side',
  sequence: ['hold legs', 'first side', 'back', 'second side', 'sit up'],
  keyframes: [
    ...holdKeyframe({
      label: 'hold legs',
      duration: 0,
      contacts: ['seat', 'foot', SHIN_HOLD],
      pose: { ...OPEN_TUCK, tilt: -RECLINE_DEG, twist: 90 },
    }),
    ...createHalfCircle(0, ['first side', 'back', 'second side', 'sit up']),
    ...RETURN_HALF_CIRCLE,
    { ...RETURN_HALF_CIRCLE[3], duration: 0.4 },
  ],
  assertions: [
    { description: 'Knees stay bent', at: ['hold legs', 'sit up'], measure: 'knee', min: 110 },
    { description: 'Back stays round', at: ['hold legs', 'sit up'], measure: 'spine', min: 40 },
    {
      description: 'The head stays off the mat',
      at: ['hold legs', 'sit up'],
      measure: ({ head }) => head.y,
      min: 0.16,
    },
    {
      description: 'The roll ends upright',
      at: 'sit up',
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0.33,
    },
  ],
} satisfies Motion;
