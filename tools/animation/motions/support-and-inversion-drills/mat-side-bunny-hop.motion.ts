import {
  type ContactSpec,
  type Keyframe,
  mirrorPose,
  type Motion,
  type Pose,
  type Side,
} from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

import { CROUCH, LEG_PUSH, TUCKED_SUPPORT } from './crouch';

const MAT_HALF_WIDTH_M = 0.2;
const LEFT_CROUCH: Pose = {
  ...CROUCH,
  tilt: 26,
  twist: -6,
  sideBend: -14,
  spineTwist: 8,
  armSpread: [-8, 12],
};
const LEFT_PUSH: Pose = {
  ...LEG_PUSH,
  pitch: 114,
  tilt: 16,
  twist: -20,
  sideBend: -6,
  spineTwist: 14,
};
const POSES = {
  L: { crouch: LEFT_CROUCH, push: LEFT_PUSH },
  R: { crouch: mirrorPose(LEFT_CROUCH), push: mirrorPose(LEFT_PUSH) },
};
const FEET: Record<Side, ContactSpec[]> = {
  L: [
    { type: 'ballL', x: 0.08, z: -0.4 },
    { type: 'ballR', x: 0.03, z: -0.3 },
  ],
  R: [
    { type: 'ballL', x: 0.03, z: 0.3 },
    { type: 'ballR', x: 0.08, z: 0.4 },
  ],
};

/** Each label ends in `endSide`. */
function createHop(startSide: Side, endSide: Side): Keyframe[] {
  return [
    {
      label: `spring ${endSide}`,
      duration: 0.35,
      contacts: ['hand', 'ball'],
      pose: POSES[startSide].push,
    },
    { label: `hips high ${endSide}`, duration: 0.33, contacts: ['hand'], pose: TUCKED_SUPPORT },
    {
      label: `land ${endSide}`,
      duration: 0.33,
      contacts: ['hand', ...FEET[endSide]],
      pose: POSES[endSide].push,
    },
    ...holdKeyframe({
      label: `crouch ${endSide}`,
      duration: 0.4,
      contacts: ['hand', 'ball'],
      pose: POSES[endSide].crouch,
    }),
  ];
}

export default {
  scene: [{ type: 'mat', start: -0.5, end: 1.2, height: 0.1, halfWidth: MAT_HALF_WIDTH_M }],
  views: ['oblique'],
  azimuths: { oblique: 85 },
  poster: 'land R',
  sequence: ['hands flat', 'spring R', 'hips high R', 'crouch R'],
  keyframes: [
    ...holdKeyframe({
      label: 'hands flat',
      duration: 0,
      contacts: [
        { type: 'handL', x: 0.47, z: -0.13, heading: 0 },
        { type: 'handR', x: 0.47, z: 0.13, heading: 0 },
        ...FEET.L,
      ],
      pose: LEFT_CROUCH,
    }),
    ...createHop('L', 'R'),
    ...createHop('R', 'L'),
  ],
  assertions: [
    { description: 'Elbows stay straight', at: ['hands flat', 'land L'], measure: 'elbow', max: 5 },
    { description: 'Legs cross in a tuck', at: 'hips high R', measure: 'knee', min: 100 },
    {
      description: 'Both feet land beyond the mat',
      at: 'land R',
      measure: ({ toeL, toeR }) => Math.min(toeL.z, toeR.z),
      min: MAT_HALF_WIDTH_M,
    },
  ],
} satisfies Motion;
