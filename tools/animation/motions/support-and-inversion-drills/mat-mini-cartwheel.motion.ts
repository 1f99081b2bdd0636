import { mirrorPose, type Motion, type Pose } from '../../src/motion';
import { FINISH, HAND_SUPPORT, STAND_ARMS_UP, STRETCH } from '../common/poses';
import { createStandingStart, holdKeyframe } from '../common/sequences';

// The legs travel around the hands rather than over them, so the turn is in yaw, not in twist.
const LUNGE: Pose = { ...STRETCH, yaw: -5, pitch: 24, hip: [56, 2], knee: [34, 6], ankle: [-2, 0] };
const REACH: Pose = {
  ...STRETCH,
  yaw: -24,
  pitch: 70,
  spine: 18,
  spineTwist: 12,
  neck: -18,
  hip: [104, 22],
  knee: [56, 20],
  legTurn: [-15, 0],
  ankle: [-22, 45],
  shoulder: 150,
  wrist: 30,
};
const PIKED_SUPPORT: Pose = {
  ...HAND_SUPPORT,
  yaw: -90,
  pitch: 152,
  spine: 14,
  hip: 68,
  knee: 30,
  legSpread: 34,
  shoulder: 160,
  armSpread: 5,
};
const ONE_HAND: Pose = {
  ...PIKED_SUPPORT,
  yaw: -46,
  pitch: 112,
  spine: 20,
  spineTwist: 22,
  sideBend: -8,
  hip: [122, 42],
  knee: [40, 20],
  legSpread: [6, 18],
  legTurn: [-20, 0],
  ankle: [-5, 55],
  shoulder: 148,
  wrist: [80, 55],
};
const TWO_HANDS: Pose = {
  ...PIKED_SUPPORT,
  yaw: -68,
  pitch: 140,
  spineTwist: 14,
  hip: [98, 52],
  knee: 26,
  legSpread: [22, 30],
  shoulder: 154,
};

/** Returns the pose of the second half of the movement that corresponds to `pose` in the first. */
function reflectPose(pose: Pose): Pose {
  return { ...mirrorPose(pose), yaw: -180 - (pose.yaw ?? 0) };
}

export default {
  scene: [{ type: 'mat', start: -0.5, end: 2.7, halfWidth: 0.8 }],
  // From the side, the legs point at the camera and the low arc resembles a straddled handstand.
  views: ['oblique'],
  azimuths: { oblique: 24 },
  poster: 'second hand',
  sequence: ['step in', 'first hand', 'legs across', 'first foot', 'finish'],
  keyframes: [
    ...createStandingStart(0, STAND_ARMS_UP),
    {
      duration: 0.4,
      contacts: ['footR'],
      pose: { ...STRETCH, hip: [38, -5], knee: [15, 0], ankle: [40, -5] },
    },
    {
      label: 'step in',
      duration: 0.4,
      contacts: [{ type: 'footL', x: 0.62, z: -0.05 }, 'ballR'],
      pose: LUNGE,
    },
    { duration: 0.3, contacts: ['footL'], pose: REACH },
    {
      label: 'first hand',
      duration: 0.25,
      contacts: ['ballL', { type: 'handL', x: 0.92, z: -0.5, heading: -90 }],
      pose: ONE_HAND,
    },
    {
      label: 'second hand',
      duration: 0.18,
      contacts: ['handL', { type: 'handR', x: 1.26, z: -0.5, heading: -90 }],
      pose: TWO_HANDS,
    },
    { label: 'legs across', duration: 0.15, contacts: ['hand'], pose: PIKED_SUPPORT },
    { duration: 0.15, contacts: ['hand'], pose: reflectPose(TWO_HANDS) },
    {
      label: 'first foot',
      duration: 0.18,
      contacts: ['handR', { type: 'ballR', x: 1.56, z: -0.05 }],
      pose: reflectPose(ONE_HAND),
    },
    { duration: 0.25, contacts: ['footR'], pose: reflectPose(REACH) },
    {
      label: 'second foot',
      duration: 0.33,
      contacts: ['footR', { type: 'ballL', x: 2.18 }],
      pose: reflectPose(LUNGE),
    },
    ...holdKeyframe({
      label: 'finish',
      duration: 0.4,
      contacts: ['footR', 'ballL'],
      pose: reflectPose({ ...LUNGE, ...FINISH, pitch: 10, hip: [40, -12], knee: [24, 4] }),
    }),
  ],
  assertions: [
    {
      description: 'Hands land one after the other',
      at: 'first hand',
      measure: ({ wristL, wristR }) => wristR.y - wristL.y,
      min: 0.04,
    },
    {
      description: 'Arms are straight in support',
      at: ['first hand', 'first foot'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'Legs pass in a low arc',
      at: 'legs across',
      measure: ({ ankle, hip }) => ankle.y - hip.y,
      max: 0.2,
    },
    {
      description: 'Feet land one at a time',
      at: 'first foot',
      measure: ({ toeL, toeR }) => toeL.y - toeR.y,
      min: 0.25,
    },
  ],
} satisfies Motion;
