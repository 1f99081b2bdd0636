import type { Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import { HEADSTAND, TRIPOD_CONTACTS, TUCKED_HEADSTAND } from './headstand';

const KNEELING: Pose = {
  pitch: 63,
  spine: 20,
  neck: -5,
  hip: 93,
  knee: 134,
  ankle: -25,
  shoulder: 90,
  wrist: 83,
};
const HIPS_RAISED: Pose = {
  ...HEADSTAND,
  pitch: 126,
  spine: 36,
  neck: 0,
  hip: 78,
  knee: 4,
  ankle: 0,
  shoulder: 72,
  elbow: 104,
};
const WALKED_IN: Pose = { ...HEADSTAND, pitch: 156, spine: 24, neck: -10, hip: 112, ankle: 42 };

export default {
  scene: [{ type: 'mat', start: -1.1, end: 1.5 }],
  views: ['side', 'oblique'],
  poster: 'straight line',
  sequence: ['triangle', 'hips over', 'tuck', 'straight line'],
  keyframes: [
    ...holdKeyframe(
      { duration: 0, contacts: [{ type: 'hand', x: 0 }, 'knee', 'ball'], pose: KNEELING },
      0.3,
    ),
    {
      label: 'triangle',
      duration: 0.9,
      contacts: [...TRIPOD_CONTACTS, 'knee', 'ball'],
      pose: {
        ...HEADSTAND,
        pitch: 96,
        spine: 46,
        neck: 16,
        hip: 91,
        knee: 99,
        ankle: -25,
        shoulder: 56,
        elbow: 110,
        wrist: 66,
      },
    },
    { duration: 0.7, contacts: [...TRIPOD_CONTACTS, 'ball'], pose: HIPS_RAISED },
    {
      duration: 0.25,
      contacts: [...TRIPOD_CONTACTS, 'ballR'],
      pose: { ...HIPS_RAISED, pitch: 128, hip: [108, 80], knee: [72, 2], ankle: [10, 15] },
    },
    {
      duration: 0.25,
      contacts: [...TRIPOD_CONTACTS, { type: 'ballL', x: -0.5 }, 'ballR'],
      pose: {
        ...HIPS_RAISED,
        pitch: 130,
        hip: [122, 81],
        knee: [64, 0],
        ankle: [-12, 25],
        shoulder: 76,
      },
    },
    {
      duration: 0.25,
      contacts: [...TRIPOD_CONTACTS, 'ballL'],
      pose: {
        ...WALKED_IN,
        pitch: 145,
        hip: [120, 110],
        knee: [38, 42],
        ankle: [10, 25],
        shoulder: 82,
      },
    },
    {
      label: 'hips over',
      duration: 0.3,
      contacts: [...TRIPOD_CONTACTS, 'ballL', { type: 'ballR', x: -0.5 }],
      pose: WALKED_IN,
    },
    ...holdKeyframe(
      { label: 'tuck', duration: 0.9, contacts: TRIPOD_CONTACTS, pose: TUCKED_HEADSTAND },
      0.3,
    ),
    ...holdKeyframe(
      { label: 'straight line', duration: 1.4, contacts: TRIPOD_CONTACTS, pose: HEADSTAND },
      1,
    ),
  ],
  assertions: [
    {
      description: 'The head is ahead of the hands',
      at: ['triangle', 'straight line'],
      measure: ({ head, wrist }) => head.x - wrist.x,
      min: 0.22,
    },
    {
      description: 'Hips are above the shoulders before the feet lift',
      at: 'hips over',
      measure: ({ hip, shoulder }) => Math.abs(hip.x - shoulder.x),
      max: 0.12,
    },
    { description: 'Legs lift in a tuck', at: 'tuck', measure: 'knee', min: 120 },
    {
      description: 'The neck stays long',
      at: ['triangle', 'straight line'],
      measure: 'neck',
      min: -20,
      max: 20,
    },
    {
      description: 'Ankles finish above the head',
      at: 'straight line',
      measure: ({ ankle, head }) => Math.abs(ankle.x - head.x),
      max: 0.1,
    },
  ],
} satisfies Motion;
