import { type Keyframe, mirrorPose, type Motion, type Pose, type Side } from '../../src/motion';
import { createBarScene, createFrontSupport, FRONT_SUPPORT } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const RIGHT_HAND_LIFTED: Pose = {
  ...FRONT_SUPPORT,
  tilt: -5,
  sideBend: -6,
  neck: 4,
  shoulder: [8, -26],
  elbow: [0, 88],
  armSpread: [8, 22],
  shrug: [0.03, 0.015],
  wrist: [45, 20],
};
const HAND_LIFTED: Record<Side, Pose> = { L: mirrorPose(RIGHT_HAND_LIFTED), R: RIGHT_HAND_LIFTED };

/** Lifts the hand of `side` while the other arm and the hips bear the weight. */
function createRelease(label: string, side: Side, pronation: Pose['pronation'] = 0): Keyframe {
  return {
    label,
    duration: 0.37,
    contacts: [side === 'R' ? 'gripL' : 'gripR', 'barHips'],
    balance: true,
    pose: { ...HAND_LIFTED[side], pronation },
  };
}

/** Returns the hand of `side` to the bar at `z`. `arms` overrides channels of the front support. */
function createRegrasp(side: Side, z: number, arms: Pose = {}): Keyframe {
  return {
    duration: 0.33,
    contacts: [side === 'R' ? 'gripL' : 'gripR', { type: `grip${side}`, z }, 'barHips'],
    balance: true,
    pose: { ...FRONT_SUPPORT, ...arms },
  };
}

export default {
  scene: createBarScene(),
  views: ['oblique'],
  azimuths: { oblique: 72 },
  poster: 'hand out',
  sequence: ['hand out', 'hand follows', 'turn right hand'],
  keyframes: [
    ...createFrontSupport('front support'),
    createRelease('hand out', 'R'),
    createRegrasp('R', 0.36, { armSpread: 16 }),
    createRelease('hand follows', 'L'),
    createRegrasp('L', -0.08),
    createRelease('second step', 'R'),
    createRegrasp('R', 0.5, { armSpread: 16 }),
    createRelease('second follow', 'L'),
    createRegrasp('L', 0.06),
    createRelease('turn right hand', 'R', [0, -90]),
    {
      ...createRegrasp('R', 0.5, { pronation: [0, -180], wrist: [45, 10] }),
      label: 'right undergrip',
    },
    createRelease('right hand back', 'R', [0, -90]),
    createRegrasp('R', 0.5),
    createRelease('turn left hand', 'L', [-90, 0]),
    {
      ...createRegrasp('L', 0.06, { pronation: [-180, 0], wrist: [10, 45] }),
      label: 'left undergrip',
    },
    createRelease('left hand back', 'L', [-90, 0]),
    ...holdKeyframe({ ...createRegrasp('L', 0.06), label: 'finish' }),
  ],
  assertions: [
    { description: 'The support arm is straight', at: 'hand out', measure: 'elbowL', max: 5 },
    {
      description: 'The hips travel along the bar',
      at: 'finish',
      measure: ({ hip }) => hip.z,
      min: 0.25,
    },
    {
      description: 'The right hand reaches undergrip',
      at: 'right undergrip',
      measure: 'pronationR',
      max: -160,
    },
    {
      description: 'The left hand reaches undergrip',
      at: 'left undergrip',
      measure: 'pronationL',
      max: -160,
    },
  ],
} satisfies Motion;
