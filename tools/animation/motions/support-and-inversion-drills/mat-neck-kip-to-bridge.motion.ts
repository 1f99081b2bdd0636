import type { Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import {
  BRIDGE,
  BRIDGE_EXIT,
  createBridgeLanding,
  createHeadClearanceAssertion,
  BRIDGE_ARMS_ASSERTION,
} from './bridge';

const PIKE: Pose = {
  pitch: 162,
  spine: 66,
  neck: 66,
  hip: 90,
  ankle: 60,
  shoulder: 108,
  elbow: 132,
  armSpread: 14,
  wrist: 88,
};

export default {
  scene: [{ type: 'mat', start: -0.9, end: 1.5 }],
  views: ['side'],
  poster: 'push',
  sequence: ['pike', 'flick', 'push', 'bridge'],
  keyframes: [
    ...holdKeyframe(
      { label: 'pike', duration: 0, contacts: [{ type: 'hand', x: 0 }, 'shoulders'], pose: PIKE },
      0.6,
    ),
    {
      duration: 0.35,
      contacts: ['hand', 'shoulders'],
      pose: { ...PIKE, pitch: 170, hip: 96, shoulder: 114 },
    },
    {
      label: 'flick',
      duration: 0.22,
      contacts: ['hand', 'shoulders'],
      pose: { ...PIKE, pitch: 198, spine: 32, hip: 30, elbow: 134 },
    },
    {
      label: 'push',
      duration: 0.23,
      contacts: ['hand'],
      pose: {
        ...BRIDGE,
        pitch: 245,
        spine: -42,
        neck: -5,
        hip: -16,
        knee: 12,
        ankle: 55,
        legSpread: 2,
        shoulder: 154,
        elbow: 68,
        wrist: 86,
      },
    },
    ...createBridgeLanding(0, 0.23),
    ...BRIDGE_EXIT,
  ],
  assertions: [
    {
      description: 'Hips start high',
      at: 'pike',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.3,
    },
    { description: 'Legs flick straight', at: ['pike', 'flick'], measure: 'knee', max: 5 },
    createHeadClearanceAssertion(['push', 'bridge']),
    BRIDGE_ARMS_ASSERTION,
  ],
} satisfies Motion;
