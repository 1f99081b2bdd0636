import type { Motion, Pose } from '../../src/motion';
import { TOUCHDOWN } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

import { createLanding, JOINED_LANDING_ASSERTION, SOFT_LANDING_ASSERTION } from './phases';
import { STRADDLE_SIT, UPRIGHT_STRADDLE_SIT } from './straddle';

const BOX_HEIGHT_M = 0.8;
const SEAT_LIFT: Pose = {
  ...STRADDLE_SIT,
  pitch: 32,
  spine: 32,
  neck: -35,
  hip: 76,
  knee: 42,
  shoulder: 54,
  wrist: 100,
  shrug: -0.02,
};

export default {
  scene: [
    { type: 'box', start: 0, end: 0.8, height: BOX_HEIGHT_M },
    { type: 'mat', start: 0.83, end: 2.4, height: 0.08 },
  ],
  views: ['oblique'],
  // The default azimuth foreshortens the shoulders' travel past the hands.
  azimuths: { oblique: 40 },
  poster: 'push',
  sequence: ['hands ahead', 'travel', 'push', 'soft landing'],
  keyframes: [
    ...holdKeyframe({
      label: 'hands ahead',
      duration: 0,
      contacts: [{ type: 'hand', x: 0.54 }, 'seat'],
      pose: STRADDLE_SIT,
    }),
    { label: 'travel', duration: 0.45, contacts: ['hand'], pose: SEAT_LIFT },
    {
      duration: 0.35,
      contacts: ['hand', 'seat'],
      pose: { ...STRADDLE_SIT, pitch: 8, hip: 78, shoulder: 32, wrist: 92, shrug: 0.025 },
    },
    {
      duration: 0.3,
      contacts: ['seat'],
      pose: { ...STRADDLE_SIT, pitch: 10, hip: 80, shoulder: 42, elbow: 50, wrist: 30 },
    },
    {
      label: 'hands at end',
      duration: 0.3,
      contacts: [{ type: 'hand', x: 0.74 }, 'seat'],
      pose: STRADDLE_SIT,
    },
    {
      label: 'push',
      duration: 0.3,
      contacts: ['hand'],
      pose: { ...SEAT_LIFT, pitch: 38, shoulder: 52, elbow: 5, wrist: 103 },
    },
    {
      duration: 0.15,
      contacts: [],
      pose: {
        ...UPRIGHT_STRADDLE_SIT,
        pitch: 26,
        spine: 18,
        neck: -22,
        hip: 54,
        legSpread: 38,
        knee: 35,
        shoulder: 58,
        armSpread: 10,
      },
    },
    ...createLanding(1.3, 0.183, { ...TOUCHDOWN, pitch: 18, hip: 54, knee: 40, ankle: 16 }),
  ],
  assertions: [
    {
      description: 'Hands reach the far end',
      at: 'hands at end',
      measure: ({ wrist }) => wrist.x,
      min: 0.62,
    },
    {
      description: 'Shoulders pass the hands',
      at: 'push',
      measure: ({ shoulder, wrist }) => shoulder.x - wrist.x,
      min: 0.08,
    },
    {
      description: 'The seat lifts off the box',
      at: 'travel',
      measure: ({ hip }) => hip.y - BOX_HEIGHT_M,
      min: 0.15,
    },
    JOINED_LANDING_ASSERTION,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
