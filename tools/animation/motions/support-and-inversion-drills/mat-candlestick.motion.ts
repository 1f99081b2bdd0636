import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

const SITTING: Pose = {
  pitch: -34,
  spine: 48,
  neck: 20,
  hip: 100,
  knee: 112,
  ankle: 22,
  shoulder: 55,
  elbow: 10,
  armSpread: 16,
};
const CANDLESTICK: Pose = {
  pitch: -178,
  spine: 46,
  neck: 72,
  hip: 2,
  ankle: 60,
  shoulder: -44,
  elbow: 105,
  armSpread: 8,
  armTurn: -30,
  pronation: -170,
  wrist: 40,
};
const PROPPED_CONTACTS: ContactSpec[] = [
  'shoulders',
  'elbow',
  { type: 'hold', target: 'trunk', face: 'back', along: 0.14 },
];
const ON_BACK: Keyframe = {
  duration: 0.6,
  contacts: ['trunk'],
  pose: {
    ...SITTING,
    pitch: -112,
    spine: 52,
    neck: 45,
    knee: 100,
    ankle: 50,
    shoulder: 15,
    elbow: 70,
    armSpread: 22,
    pronation: -90,
  },
};
const PROPPED_TUCK: Keyframe = {
  duration: 0.65,
  contacts: PROPPED_CONTACTS,
  pose: { ...CANDLESTICK, hip: 70, knee: 90 },
};

export default {
  scene: [{ type: 'mat', start: -1.4, end: 1 }],
  views: ['side'],
  poster: 'toes up',
  sequence: ['sit', 'roll back', 'hands prop', 'toes up'],
  keyframes: [
    ...holdKeyframe({ label: 'sit', duration: 0, contacts: ['seat', 'foot'], pose: SITTING }),
    { ...ON_BACK, label: 'roll back' },
    { ...PROPPED_TUCK, label: 'hands prop' },
    ...holdKeyframe(
      { label: 'toes up', duration: 0.8, contacts: PROPPED_CONTACTS, pose: CANDLESTICK },
      1.4,
    ),
    { ...PROPPED_TUCK, label: 'knees bend' },
    ON_BACK,
    ...holdKeyframe({ duration: 0.6, contacts: ['seat', 'foot'], pose: SITTING }),
  ],
  assertions: [
    { description: 'The back is round in the roll', at: 'roll back', measure: 'spine', min: 40 },
    {
      description: 'Elbows rest on the mat',
      at: ['hands prop', 'knees bend'],
      measure: ({ elbow }) => elbow.y,
      max: 0.1,
    },
    {
      description: 'Legs are vertical',
      at: 'toes up',
      measure: ({ ankle, hip }) => Math.abs(ankle.x - hip.x),
      max: 0.08,
    },
    { description: 'Knees are straight', at: 'toes up', measure: 'knee', max: 5 },
  ],
} satisfies Motion;
