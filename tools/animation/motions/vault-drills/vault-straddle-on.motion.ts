import type { Motion } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';
import { createVaultScene } from '../common/vault';

import { createJoggingTakeoff, TWO_FOOT_TAKEOFF_ASSERTION } from './phases';
import { STRADDLE_REACH, STRADDLE_SIT, STRADDLE_SUPPORT, UPRIGHT_STRADDLE_SIT } from './straddle';

const BOARD_END_M = -0.2;

export default {
  scene: createVaultScene({ boardEnd: BOARD_END_M }),
  views: ['oblique'],
  poster: 'sit tall',
  sequence: ['two-foot contact', 'hands on', 'arm support', 'sit tall'],
  keyframes: [
    ...createJoggingTakeoff(BOARD_END_M),
    {
      label: 'hands on',
      duration: 0.22,
      contacts: [{ type: 'hand', x: 0.64 }],
      pose: STRADDLE_REACH,
    },
    {
      label: 'arm support',
      duration: 0.3,
      contacts: ['hand'],
      pose: { ...STRADDLE_SUPPORT, pitch: 44, legSpread: 50, shoulder: 76, wrist: 86 },
    },
    ...holdKeyframe(
      { label: 'sit', duration: 0.4, contacts: ['hand', 'seat'], pose: STRADDLE_SIT },
      0.25,
    ),
    ...holdKeyframe({
      label: 'sit tall',
      duration: 0.6,
      contacts: ['seat'],
      pose: UPRIGHT_STRADDLE_SIT,
    }),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    {
      description: 'Straight arms bear the weight',
      at: ['hands on', 'arm support'],
      measure: 'elbow',
      max: 10,
    },
    {
      description: 'Legs are astride the box',
      at: ['arm support', 'sit'],
      measure: 'legSpread',
      min: 40,
    },
  ],
} satisfies Motion;
