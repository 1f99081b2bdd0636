/** Short movements that exercise the contacts on the bar. */

import {
  createBarScene,
  createFrontSupport,
  FRONT_SUPPORT,
  HIGH_BAR_HEIGHT_M,
  OVERGRIP,
  STRIDE_SUPPORT,
  UNDERGRIP,
} from '../../motions/common/bar';
import type { Motion } from '../../src/motion';

import { createMotion, createStillMotion } from './support';

export const BAR_EXAMPLES: Record<string, Motion> = {
  'knee hang': createStillMotion(createBarScene(1.55), ['barKnee'], {
    pitch: 180,
    hip: 12,
    knee: 125,
    ankle: 55,
    shoulder: 170,
    armSpread: 8,
  }),
  'hip hang': createStillMotion(createBarScene(1.2), ['barHips'], {
    pitch: 112,
    spine: 55,
    neck: 10,
    hip: 98,
    ankle: 50,
    shoulder: 165,
    armSpread: 8,
  }),
  'hip hang holding the thighs': createStillMotion(
    createBarScene(),
    ['barHips', { type: 'hold', target: 'thigh', face: 'outer', along: 0.28 }],
    {
      pitch: 105,
      spine: 50,
      neck: 20,
      hip: 98,
      knee: 100,
      ankle: 50,
      shoulder: 25,
      elbow: 80,
      armSpread: 14,
      armTurn: -18,
      pronation: -70,
      fingers: 50,
    },
  ),
  'stride support in undergrip': createStillMotion(createBarScene(), ['grip', 'barBackThighR'], {
    ...STRIDE_SUPPORT,
    ...UNDERGRIP,
  }),
  'sole on the bar': createStillMotion(createBarScene(), ['grip', { type: 'barSoleR', z: 0.42 }], {
    ...OVERGRIP,
    pitch: 48,
    tilt: -8,
    spine: 30,
    neck: -30,
    hip: [35, 130],
    legSpread: [0, 42],
    legTurn: [0, -15],
    knee: [0, 118],
    ankle: [60, -20],
    shoulder: 55,
    wrist: 45,
  }),
  'lengthwise hang': createStillMotion(
    createBarScene(1.2),
    [{ type: 'gripL', z: -0.32 }, { type: 'gripR', z: -0.2 }, 'barCalf'],
    {
      yaw: 90,
      pitch: -100,
      spine: 30,
      neck: 20,
      shoulder: [112, 100],
      armSpread: -12,
      pronation: -90,
      hip: [72, 60],
      knee: [54, 48],
      legSpread: 6,
      legTurn: 38,
      ankle: 40,
    },
    false,
  ),
  'grip change and hand travel': createMotion(createBarScene(), [
    ...createFrontSupport('support'),
    {
      duration: 0.4,
      contacts: ['gripL', 'barHips'],
      balance: true,
      pose: {
        ...FRONT_SUPPORT,
        shoulder: [5, -12],
        elbow: [0, 55],
        armSpread: [8, 16],
        pronation: [0, -90],
      },
    },
    {
      duration: 0.4,
      contacts: ['gripL', { type: 'gripR', z: 0.3 }, 'barHips'],
      balance: true,
      pose: { ...FRONT_SUPPORT, armSpread: [8, 16], pronation: [0, -180] },
    },
  ]),
  'swing on a high bar': createMotion(
    createBarScene(HIGH_BAR_HEIGHT_M),
    // A brief first interval starts the swing at rest.
    [25, 25, -25, 25].map((pitch, index) => ({
      duration: index === 1 ? 0.02 : 1.05,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch, shoulder: 178 },
    })),
  ),
};
