import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { createBarScene } from '../common/bar';
import { createBarDistanceMeasure } from '../support-drills/measures';

import { createGrippedHipHang, HANDS_CLEAR, HIP_FOLD } from './hipHang';

const THIGH_HOLD: ContactSpec[] = [
  'barHips',
  { type: 'hold', target: 'thigh', face: 'back', along: 0.27 },
];
const KNEES_BENT: Pose = {
  ...HIP_FOLD,
  spine: 60,
  neck: 10,
  hip: 92,
  knee: 120,
  shoulder: 52,
  elbow: 56,
  armSpread: 10,
  armTurn: -40,
  pronation: -85,
  wrist: -60,
  fingers: 40,
};
const KNEES_STRAIGHT: Pose = { ...KNEES_BENT, knee: 12 };
const KNEES_LOOSE: Pose = { ...KNEES_BENT, knee: 70 };
const HANDS_BESIDE_THIGHS: Keyframe = {
  duration: 0.3,
  contacts: ['barHips'],
  balance: true,
  pose: {
    ...KNEES_LOOSE,
    pitch: 108,
    knee: 50,
    shoulder: 54,
    elbow: 62,
    armSpread: 16,
    armTurn: -12,
    wrist: -10,
  },
};

export default {
  scene: createBarScene(),
  views: ['side'],
  poster: 'bend',
  sequence: ['hold thighs', 'straighten', 'bend', 'hands back'],
  keyframes: [
    ...createGrippedHipHang('hip hang'),
    HANDS_CLEAR,
    { ...HANDS_BESIDE_THIGHS, duration: 0.35 },
    {
      label: 'hold thighs',
      duration: 0.3,
      contacts: THIGH_HOLD,
      balance: true,
      pose: { ...KNEES_LOOSE, pitch: 100 },
    },
    { duration: 0.65, contacts: THIGH_HOLD, pose: { ...KNEES_STRAIGHT, pitch: 128 } },
    { duration: 0.9, contacts: THIGH_HOLD, pose: { ...KNEES_BENT, pitch: 78 } },
    {
      label: 'straighten',
      duration: 0.95,
      contacts: THIGH_HOLD,
      pose: { ...KNEES_STRAIGHT, pitch: 150 },
    },
    { label: 'bend', duration: 0.95, contacts: THIGH_HOLD, pose: { ...KNEES_BENT, pitch: 64 } },
    { label: 'slow down', duration: 1, contacts: THIGH_HOLD, pose: { ...KNEES_LOOSE, pitch: 110 } },
    HANDS_BESIDE_THIGHS,
    { ...HANDS_CLEAR, duration: 0.35 },
    ...createGrippedHipHang('hands back', 0.3),
  ],
  assertions: [
    {
      description: 'The elbows stay at the bar',
      at: ['hold thighs', 'slow down'],
      measure: createBarDistanceMeasure('elbow'),
      max: 0.08,
    },
    { description: 'The knees straighten', at: 'straighten', measure: 'knee', max: 20 },
    { description: 'The knees bend', at: 'bend', measure: 'knee', min: 95 },
  ],
} satisfies Motion;
