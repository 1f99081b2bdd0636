import type { Motion } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';
import { HEADSTAND, TRIPOD_CONTACTS, TUCKED_HEADSTAND } from '../handstands/headstand';

import {
  BRIDGE,
  BRIDGE_EXIT,
  createBridgeLanding,
  createHeadClearanceAssertion,
  BRIDGE_ARMS_ASSERTION,
} from './bridge';

export default {
  scene: [{ type: 'mat', start: -0.8, end: 1.6 }],
  views: ['side'],
  poster: 'head lifts',
  sequence: ['headstand', 'hips pass', 'head lifts', 'bridge'],
  keyframes: [
    ...holdKeyframe({
      duration: 0,
      contacts: [{ type: 'hand', x: 0 }, 'head'],
      pose: TUCKED_HEADSTAND,
    }),
    ...holdKeyframe({
      label: 'headstand',
      duration: 0.9,
      contacts: TRIPOD_CONTACTS,
      pose: HEADSTAND,
    }),
    {
      label: 'hips pass',
      duration: 0.55,
      contacts: TRIPOD_CONTACTS,
      pose: { ...HEADSTAND, pitch: 192, neck: -12, hip: 30, shoulder: 102, elbow: 86 },
    },
    {
      label: 'head lifts',
      duration: 0.35,
      contacts: ['hand'],
      pose: {
        ...BRIDGE,
        pitch: 238,
        spine: -42,
        neck: -26,
        hip: -18,
        knee: 14,
        ankle: 58,
        legSpread: 2,
        shoulder: 164,
        elbow: 36,
        wrist: 88,
      },
    },
    ...createBridgeLanding(0, 0.28),
    ...BRIDGE_EXIT,
  ],
  assertions: [
    {
      description: 'Hips pass the head before the push',
      at: 'hips pass',
      measure: ({ hip, head }) => hip.x - head.x,
      min: 0.08,
    },
    {
      description: 'The loaded neck is not bent back',
      at: ['headstand', 'hips pass'],
      measure: 'neck',
      min: -20,
    },
    createHeadClearanceAssertion(['head lifts', 'bridge']),
    BRIDGE_ARMS_ASSERTION,
  ],
} satisfies Motion;
