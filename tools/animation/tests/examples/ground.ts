/** Short movements that exercise the contacts and scenery on the ground. */

import { HANDSTAND } from '../../motions/common/handstand';
import { STAND, STRETCH, TUCK } from '../../motions/common/poses';
import type { Motion, Pose } from '../../src/motion';

import { createMotion, createStillMotion, MAT } from './support';

const LYING: Pose = { ...STRETCH, yaw: 90, pitch: -90 };
const LONG_SIT: Pose = { pitch: -20, spine: 20, hip: 66, shoulder: 90, ankle: 30 };
const SEAL: Pose = {
  pitch: 68,
  spine: -25,
  neck: -10,
  hip: -8,
  shoulder: 42,
  wrist: 88,
  ankle: 62,
};
const STRADDLE_SUPPORT: Pose = {
  pitch: 62,
  spine: 28,
  neck: -40,
  hip: 62,
  legSpread: 56,
  ankle: 60,
  shoulder: 72,
  armSpread: -4,
  wrist: 100,
};
const BENT_OVER: Pose = {
  yaw: 90,
  pitch: 72,
  spine: 40,
  neck: 50,
  hip: 92,
  knee: 16,
  legSpread: 12,
  shoulder: 80,
  elbow: 30,
};

export const GROUND_EXAMPLES: Record<string, Motion> = {
  kneeling: createStillMotion([MAT], ['knee', 'ball'], { ...STAND, knee: 94, ankle: 62 }, false),
  headstand: createStillMotion([MAT], [{ type: 'hand', x: 0 }, 'head'], {
    pitch: 174,
    neck: -5,
    ankle: 60,
    shoulder: 84,
    elbow: 88,
    armSpread: 18,
    wrist: 90,
  }),
  candlestick: createStillMotion(
    [MAT],
    ['shoulders', 'elbow', { type: 'hold', target: 'trunk', face: 'back', along: 0.14 }],
    {
      pitch: -176,
      spine: 46,
      neck: 76,
      hip: 0,
      ankle: 60,
      shoulder: -42,
      elbow: 105,
      armSpread: 8,
      armTurn: -30,
      pronation: -170,
      wrist: 40,
    },
    false,
  ),
  'frog stand': createStillMotion([MAT], [{ type: 'hand', x: 0 }, 'kneeOnArm'], {
    pitch: 100,
    spine: 35,
    neck: -45,
    hip: 128,
    knee: 135,
    legSpread: 20,
    ankle: 55,
    shoulder: 88,
    elbow: 46,
    armSpread: 10,
    wrist: 95,
  }),
  bridge: createStillMotion(
    [MAT],
    ['foot', 'hand'],
    {
      pitch: -80,
      spine: -62,
      neck: -35,
      hip: -28,
      knee: 62,
      ankle: -10,
      legSpread: 6,
      shoulder: 198,
      armSpread: 6,
      wrist: 100,
    },
    false,
  ),
  'heels on a wall': createStillMotion(
    [MAT, { type: 'wall', x: 0.2 }],
    [
      { type: 'hand', x: 0 },
      { type: 'heel', on: 'wall' },
    ],
    { ...HANDSTAND, pitch: 188, shoulder: 178 },
    false,
  ),
  'feet on a wall': createStillMotion(
    [MAT, { type: 'wall', x: -0.9 }],
    [
      { type: 'hand', x: 0 },
      { type: 'ball', on: 'wall' },
    ],
    { ...HANDSTAND, pitch: 150, hip: 12, shoulder: 152, ankle: 20 },
    false,
  ),
  'seat astride a box': createStillMotion(
    [{ type: 'box', start: -0.5, end: 0.5, height: 0.8 }],
    ['seat', 'hand'],
    {
      pitch: 8,
      spine: 22,
      neck: -20,
      hip: 70,
      legSpread: 52,
      legTurn: 20,
      knee: 60,
      ankle: 50,
      shoulder: 60,
      wrist: 60,
    },
    false,
  ),
  'hands on a crosswise box': createStillMotion(
    [{ type: 'box', start: 0, end: 0.35, height: 0.8, crosswise: true }],
    [{ type: 'hand', x: 0.2 }],
    HANDSTAND,
  ),
  'hands on a tyre': createStillMotion(
    [{ type: 'tyre', x: 0, height: 0.55 }],
    [{ type: 'hand', x: 0.02, on: 'tyre' }],
    STRADDLE_SUPPORT,
  ),
  'hands on a partner': {
    ...createStillMotion([MAT], [{ type: 'hand', x: 0, on: 'partner' }], STRADDLE_SUPPORT),
    partners: [
      {
        isSupport: true,
        keyframes: [{ at: 0, contacts: ['foot'], balance: true, pose: BENT_OVER }],
      },
    ],
  },
  'feet on a platform, hands on stacked mats': createStillMotion(
    [
      { type: 'platform', start: -1.5, end: -0.6, height: 0.7 },
      { type: 'mat', start: -0.6, end: 1, height: 0.2, layers: 4 },
    ],
    [
      { type: 'hand', x: 0 },
      { type: 'ball', x: -0.85 },
    ],
    { ...HANDSTAND, pitch: 160, spine: 10, hip: 105, shoulder: 170, ankle: 20 },
    false,
  ),
  'sideways roll': createMotion(
    [MAT],
    [0, 90, 180, 270, 360].map((twist) => ({
      duration: 0.5,
      contacts: ['trunk'],
      pose: { ...LYING, twist },
    })),
  ),
  'roll down a slope': createMotion(
    [{ type: 'slope', start: -1, end: 1.5, startHeight: 0.5, endHeight: 0.05 }],
    [220, 260, 300].map((pitch) => ({
      duration: 0.3,
      contacts: ['trunk'],
      pose: { ...TUCK, pitch, armSpread: 12 },
    })),
  ),
  'lying down from a long sit': createMotion(
    [MAT],
    [
      { duration: 0, contacts: ['seat', 'heel'], pose: LONG_SIT },
      {
        duration: 1,
        contacts: ['trunk', { type: 'heel', slide: true }],
        pose: { ...LONG_SIT, pitch: -90, spine: 0, hip: -4 },
      },
    ],
  ),
  'hand step with dragged feet': createMotion(
    [MAT],
    [
      { duration: 0, contacts: [{ type: 'hand', x: 0 }, 'ball'], pose: SEAL },
      {
        duration: 0.3,
        contacts: ['handL', { type: 'ball', slide: true }],
        pose: { ...SEAL, shoulder: [36, 25], elbow: [0, 60], wrist: [94, 50] },
      },
      {
        duration: 0.3,
        contacts: ['handL', { type: 'handR', x: 0.2 }, { type: 'ball', slide: true }],
        pose: { ...SEAL, shoulder: [31, 55] },
      },
    ],
  ),
};
