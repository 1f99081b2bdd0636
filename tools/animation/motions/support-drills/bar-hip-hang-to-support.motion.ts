import type { Keyframe, Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const HIP_HANG: Pose = { ...OVERGRIP, pitch: 122, spine: 54, neck: 5, hip: 86, shoulder: 172 };
const GRIPPED_HANG: Pose = {
  ...HIP_HANG,
  spine: 53,
  shoulder: -20,
  elbow: 123,
  wrist: -10,
  pitch: 121,
  hip: 86,
};
const HALF_RAISED: Pose = {
  ...OVERGRIP,
  pitch: 66,
  spine: 6,
  neck: -15,
  hip: 26,
  shoulder: -25,
  elbow: 83,
  wrist: 55,
};

function createBalancedKeyframe(label: string, duration: number, pose: Pose): Keyframe {
  return { label, duration, contacts: ['grip', 'barHips'], balance: true, pose };
}

export default {
  scene: createBarScene(1.2),
  views: ['side'],
  poster: 'turn wrists',
  sequence: ['hip hang', 'grip', 'turn wrists', 'front support'],
  keyframes: [
    ...holdKeyframe({
      label: 'hip hang',
      duration: 0,
      contacts: ['barHips'],
      balance: true,
      pose: HIP_HANG,
    }),
    {
      label: 'reach',
      duration: 0.55,
      contacts: ['barHips'],
      balance: true,
      pose: { ...HIP_HANG, shoulder: -5, elbow: 143, wrist: 20 },
    },
    createBalancedKeyframe('grip', 0.3, GRIPPED_HANG),
    createBalancedKeyframe('turn wrists', 0.7, HALF_RAISED),
    ...createFrontSupport('front support', 0.6),
    createBalancedKeyframe('fold down', 0.6, HALF_RAISED),
    createBalancedKeyframe('second hang', 0.7, GRIPPED_HANG),
    createBalancedKeyframe('second rise', 0.75, HALF_RAISED),
    ...createFrontSupport('finish', 0.6),
  ],
  assertions: [
    {
      description: 'The head starts below the hips',
      at: 'grip',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.3,
    },
    {
      description: 'Wrists roll on top before the arms press',
      at: 'turn wrists',
      measure: 'wrist',
      min: 40,
    },
    { description: 'Arms finish straight', at: 'front support', measure: 'elbow', max: 5 },
  ],
} satisfies Motion;
