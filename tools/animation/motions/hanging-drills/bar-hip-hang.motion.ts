import type { Keyframe, Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, FRONT_SUPPORT } from '../common/bar';
import { holdKeyframe } from '../common/sequences';
import { createBarDistanceMeasure } from '../support-drills/measures';

import { createGrippedHipHang, HANDS_CLEAR, HIP_FOLD } from './hipHang';

const BAR_HEIGHT_M = 1.2;
const HALF_FOLD: Keyframe = {
  duration: 0.6,
  contacts: ['grip', 'barHips'],
  balance: true,
  pose: {
    ...FRONT_SUPPORT,
    pitch: 78,
    spine: 22,
    neck: 0,
    hip: 44,
    knee: 8,
    shoulder: -18,
    elbow: 90,
    wrist: 50,
  },
};
const ARMS_PASSING: Keyframe = {
  duration: 0.33,
  contacts: ['barHips'],
  balance: true,
  pose: { ...HIP_FOLD, spine: 42, hip: 98, shoulder: 80, elbow: 100, armSpread: 40, fingers: 15 },
};

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['oblique'],
  azimuths: { oblique: 22 },
  poster: 'hang loose',
  sequence: ['front support', 'lean', 'fold', 'hang loose', 'hands back'],
  keyframes: [
    ...createFrontSupport('front support'),
    { ...HALF_FOLD, label: 'lean' },
    ...createGrippedHipHang('fold', 0.65),
    HANDS_CLEAR,
    ARMS_PASSING,
    ...holdKeyframe(
      {
        label: 'hang loose',
        duration: 0.35,
        contacts: ['barHips'],
        balance: true,
        pose: { ...HIP_FOLD, shoulder: 158, elbow: 15, fingers: 15 },
      },
      1.1,
    ),
    ARMS_PASSING,
    HANDS_CLEAR,
    ...createGrippedHipHang('hands back', 0.3),
    HALF_FOLD,
    ...createFrontSupport('finish', 0.6),
  ],
  assertions: [
    {
      description: 'The bar stays in the hip crease',
      at: ['fold', 'hands back'],
      measure: createBarDistanceMeasure('hip', BAR_HEIGHT_M),
      max: 0.16,
    },
    {
      description: 'The head and the feet hang on opposite sides',
      at: ['fold', 'hands back'],
      measure: ({ head, ankle }) => Math.min(head.x, -ankle.x),
      min: 0.05,
    },
    {
      description: 'The arms dangle below the head',
      at: 'hang loose',
      measure: ({ head, wrist }) => head.y - wrist.y,
      min: 0.25,
    },
  ],
} satisfies Motion;
