import type { Motion, Pose } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY } from '../common/handstand';
import { FINISH, STRETCH } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

const ARCH: Pose = { ...HANDSTAND, spine: -66, neck: -54, shoulder: 200 };

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3.2 }],
  views: ['side', 'oblique'],
  poster: 'arch',
  sequence: ['kick', 'wide split', 'lead foot', 'hips forward', 'finish'],
  keyframes: [
    ...HANDSTAND_ENTRY.slice(0, -1),
    {
      label: 'wide split',
      duration: 0.42,
      contacts: ['hand'],
      pose: { ...ARCH, pitch: 200, spine: -24, neck: -38, hip: [92, -32], shoulder: 178 },
    },
    {
      label: 'arch',
      duration: 0.35,
      contacts: ['hand'],
      pose: { ...ARCH, pitch: 244, spine: -56, hip: [82, -36], knee: [0, 28], shoulder: 194 },
    },
    {
      label: 'lead foot',
      duration: 0.3,
      contacts: ['hand', { type: 'ballR', x: 2.06 }],
      pose: { ...ARCH, pitch: 274, hip: [68, -36], knee: [0, 68], ankle: [60, 14], wrist: 98 },
    },
    {
      duration: 0.15,
      contacts: ['hand', 'footR'],
      pose: { ...ARCH, pitch: 283, hip: [55, -38], knee: [0, 68], ankle: [60, -29], wrist: 104 },
    },
    {
      label: 'hips forward',
      duration: 0.33,
      contacts: ['footR'],
      pose: {
        ...ARCH,
        pitch: 316,
        spine: -62,
        hip: [36, -36],
        knee: [0, 36],
        ankle: [60, -28],
        shoulder: 190,
        wrist: 20,
      },
    },
    {
      label: 'arms last',
      balance: true,
      duration: 0.35,
      contacts: ['footR'],
      pose: {
        ...STRETCH,
        pitch: 346,
        spine: -34,
        neck: -22,
        hip: [42, -18],
        legSpread: [0, -3],
        knee: [0, 8],
        ankle: [60, -12],
        shoulder: 182,
      },
    },
    ...holdKeyframe({
      label: 'finish',
      duration: 0.55,
      contacts: ['footR', 'ballL'],
      pose: { ...FINISH, pitch: 362, hip: [26, -1], legSpread: [0, -3], ankle: [54, -3] },
    }),
  ],
  assertions: [
    {
      description: 'Legs split wide over the hands',
      at: 'wide split',
      measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
      min: 1.2,
    },
    {
      description: 'Arms stay straight',
      at: ['hands down', 'arms last'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'The lead foot lands near the hands',
      at: 'lead foot',
      measure: ({ ankleR, wrist }) => ankleR.x - wrist.x,
      max: 0.7,
    },
    {
      description: 'Hips lead the head on the way up',
      at: ['lead foot', 'arms last'],
      measure: ({ hip, head }) => hip.x - head.x,
      min: 0.2,
    },
  ],
} satisfies Motion;
