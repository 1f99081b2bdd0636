import type { Motion, Pose } from '../../src/motion';
import { createBarScene, FRONT_SUPPORT, OVERGRIP, STRIDE_SUPPORT } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const LEFT_ARM_SUPPORT: Pose = {
  ...OVERGRIP,
  tilt: -24,
  neck: -8,
  armSpread: [16, 80],
  wrist: [45, 0],
  shrug: [0.02, 0],
};

export default {
  scene: createBarScene(),
  views: ['oblique'],
  azimuths: { oblique: 45 },
  poster: 'stride support',
  sequence: ['front support', 'lean', 'leg over', 'stride support'],
  keyframes: [
    // The hands start left of centre, so that the right leg clears the post.
    ...holdKeyframe({
      label: 'front support',
      duration: 0,
      contacts: [{ type: 'gripL', z: -0.47 }, { type: 'gripR', z: -0.03 }, 'barHips'],
      balance: true,
      pose: FRONT_SUPPORT,
    }),
    {
      label: 'lean',
      duration: 0.7,
      contacts: ['grip', 'barFrontThighL'],
      balance: true,
      pose: {
        ...FRONT_SUPPORT,
        tilt: -8,
        sideBend: 8,
        spine: 0,
        hip: [8, -8],
        legSpread: [8, 42],
        armSpread: [2, 16],
        shoulder: 8,
      },
    },
    {
      label: 'leg over',
      duration: 0.4,
      contacts: ['gripL', 'barFrontThighL'],
      balance: true,
      pose: {
        ...LEFT_ARM_SUPPORT,
        pitch: 17,
        hip: [4, 30],
        legSpread: [14, 72],
        shoulder: [6, 16],
        armSpread: [1, 80],
        wristSide: [-18, 0],
      },
    },
    {
      label: 'leg in front',
      duration: 0.35,
      contacts: ['gripL'],
      balance: true,
      pose: {
        ...LEFT_ARM_SUPPORT,
        pitch: 12,
        tilt: -10,
        hip: [-20, 76],
        legSpread: [4, 24],
        shoulder: [8, 14],
        armSpread: [12, 42],
        elbow: [0, 25],
      },
    },
    ...holdKeyframe(
      {
        label: 'stride support',
        duration: 0.45,
        contacts: ['grip', 'barBackThighR'],
        balance: true,
        pose: STRIDE_SUPPORT,
      },
      1.4,
    ),
  ],
  assertions: [
    {
      description: 'The chest moves over the support hand',
      at: 'leg over',
      measure: ({ chest, wristL }) => chest.z - wristL.z,
      max: 0.1,
    },
    {
      description: 'The support arm stays straight',
      at: ['lean', 'stride support'],
      measure: 'elbowL',
      max: 8,
    },
    {
      description: 'The right foot ends in front of the bar',
      at: 'stride support',
      measure: ({ ankleR }) => ankleR.x,
      min: 0.3,
    },
    {
      description: 'The left foot stays behind the bar',
      at: 'stride support',
      measure: ({ ankleL }) => ankleL.x,
      max: -0.3,
    },
  ],
} satisfies Motion;
