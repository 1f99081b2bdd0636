import type { ContactSpec, Keyframe, Motion, Pose, Side } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import { CROUCH } from './crouch';

const WALL_X = -1.1;
const SUPPORT: Pose = { spine: 10, neck: -28, armSpread: 2, wrist: 86, ankle: 10 };
const SLIDING_FEET: ContactSpec = { type: 'ball', on: 'wall', slide: true };

function createKeyframe(contacts: ContactSpec[], pose: Pose, label?: string): Keyframe {
  return { label, duration: 0.3, contacts, pose: { ...SUPPORT, ...pose } };
}

function createWallContact(side: Side, y: number): ContactSpec {
  return { type: `ball${side}`, on: 'wall', y };
}

const FOOT_STEPS: Keyframe[] = [
  createKeyframe(['hand', 'ballR'], { pitch: 126, shoulder: 138, hip: [112, 120], knee: [90, 24] }),
  createKeyframe(
    ['hand', 'ballR', createWallContact('L', 0.7)],
    { pitch: 128, shoulder: 140, hip: [88, 118], knee: [80, 16] },
    'first foot',
  ),
  createKeyframe(['hand', 'ballL'], { pitch: 135, shoulder: 146, hip: [90, 108], knee: [66, 88] }),
  createKeyframe(['hand', 'ballL', createWallContact('R', 1.05)], {
    pitch: 139,
    shoulder: 150,
    hip: [92, 65],
    knee: 60,
  }),
  createKeyframe(['hand', 'ballR'], { pitch: 143, shoulder: 154, hip: [76, 68], knee: [84, 55] }),
  createKeyframe(
    ['hand', 'ballR', createWallContact('L', 1.36)],
    { pitch: 145, shoulder: 158, hip: [26, 68], knee: [6, 54] },
    'feet climb',
  ),
  createKeyframe(['hand', 'ballL'], { pitch: 145, shoulder: 158, hip: [25, 58], knee: [4, 68] }),
  createKeyframe(['hand', 'ballL', createWallContact('R', 1.36)], {
    pitch: 145,
    shoulder: 158,
    hip: 23,
  }),
];

const HAND_STEPS: Keyframe[] = [
  createKeyframe([SLIDING_FEET, 'handR'], {
    pitch: 147,
    hip: 19,
    shoulder: [146, 167],
    elbow: [52, 0],
    wrist: [55, 80],
  }),
  createKeyframe([SLIDING_FEET, 'handR', { type: 'handL', x: -0.22 }], {
    pitch: 149,
    hip: 15,
    shoulder: [152, 178],
    wrist: [97, 71],
  }),
  createKeyframe([SLIDING_FEET, 'handL'], {
    pitch: 153,
    spine: 8,
    hip: 10,
    shoulder: [169, 146],
    elbow: [0, 52],
    wrist: [82, 55],
  }),
  createKeyframe(
    [SLIDING_FEET, 'handL', { type: 'handR', x: -0.44 }],
    { pitch: 158, spine: 6, hip: 6, ankle: 25, shoulder: [182, 156], wrist: [72, 98] },
    'hands walk',
  ),
  createKeyframe([SLIDING_FEET, 'handR'], {
    pitch: 162,
    spine: 5,
    hip: 4,
    ankle: 30,
    shoulder: [150, 173],
    elbow: [52, 0],
    wrist: [55, 84],
  }),
  createKeyframe([SLIDING_FEET, 'handR', { type: 'handL', x: -0.66 }], {
    pitch: 167,
    spine: 4,
    hip: 2,
    ankle: 38,
    shoulder: [161, 187],
    wrist: [100, 74],
  }),
  createKeyframe([SLIDING_FEET, 'handL'], {
    pitch: 169,
    spine: 3,
    ankle: 44,
    shoulder: [174, 155],
    elbow: [0, 52],
    wrist: [88, 55],
  }),
];

export default {
  scene: [
    { type: 'mat', start: WALL_X, end: 1 },
    { type: 'wall', x: WALL_X },
  ],
  views: ['side'],
  poster: 'feet climb',
  sequence: ['crouch', 'first foot', 'feet climb', 'tall'],
  keyframes: [
    ...holdKeyframe({
      label: 'crouch',
      duration: 0,
      contacts: [
        { type: 'hand', x: 0 },
        { type: 'ball', x: -0.56 },
      ],
      pose: { ...CROUCH, shoulder: 116 },
    }),
    {
      ...createKeyframe(['hand', 'ball'], {
        pitch: 118,
        spine: 14,
        shoulder: 135,
        hip: 126,
        knee: 42,
        ankle: -10,
      }),
      duration: 0.55,
    },
    ...FOOT_STEPS,
    ...HAND_STEPS,
    ...holdKeyframe(
      createKeyframe(
        [SLIDING_FEET, 'handL', { type: 'handR', x: -0.66 }],
        { pitch: 170, spine: 2, ankle: 48, shoulder: 177 },
        'tall',
      ),
      0.9,
    ),
  ],
  assertions: [
    {
      description: 'Arms are straight while the feet climb',
      at: ['crouch', 'feet climb'],
      measure: 'elbow',
      max: 5,
    },
    { description: 'The back never sags', at: ['crouch', 'tall'], measure: 'spine', min: -3 },
    {
      description: 'The body ends nearly vertical, leaning on the wall',
      at: 'tall',
      measure: ({ wrist, ankle }) => wrist.x - ankle.x,
      min: 0.1,
      max: 0.35,
    },
  ],
} satisfies Motion;
