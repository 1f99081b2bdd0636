import type { Motion, Pose } from '../../src/motion';
import { HAND_SUPPORT, LANDING, STRETCH, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import { SOFT_LANDING_ASSERTION, TWO_FOOT_TAKEOFF_ASSERTION } from '../vault-drills/phases';

import { HANDSPRING_SCENE, HANDSPRING_TAKEOFF } from './handspringVault';

const SIDE_SUPPORT: Pose = { ...HAND_SUPPORT, twist: 90, neck: -18, shoulder: 177, armSpread: 8 };

export default {
  scene: HANDSPRING_SCENE,
  views: ['side', 'oblique'],
  poster: 'second hand',
  sequence: ['take-off', 'first hand', 'side handstand', 'flight', 'soft landing'],
  keyframes: [
    ...HANDSPRING_TAKEOFF,
    {
      label: 'quarter turn',
      duration: 0.15,
      contacts: [],
      pose: {
        ...STRETCH,
        pitch: 84,
        twist: 32,
        spineTwist: 14,
        neck: -18,
        hip: 12,
        shoulder: 162,
        wrist: 40,
      },
    },
    {
      label: 'first hand',
      duration: 0.15,
      contacts: [{ type: 'handL', x: 0.38, z: -0.06, heading: -90 }],
      pose: {
        ...SIDE_SUPPORT,
        pitch: 132,
        twist: 76,
        spineTwist: 12,
        sideBend: -12,
        hip: 4,
        armSpread: [14, 8],
        wrist: [85, 60],
      },
    },
    {
      label: 'second hand',
      duration: 0.15,
      contacts: ['handL', { type: 'handR', x: 0.78, z: -0.06, heading: -90 }],
      pose: { ...SIDE_SUPPORT, pitch: 166, sideBend: -8, armSpread: [4, 12], shrug: [-0.02, 0.02] },
    },
    {
      label: 'side handstand',
      duration: 0.067,
      contacts: ['hand'],
      pose: { ...SIDE_SUPPORT, pitch: 184 },
    },
    {
      label: 'push',
      duration: 0.133,
      contacts: ['handR'],
      pose: {
        ...SIDE_SUPPORT,
        pitch: 212,
        sideBend: 8,
        armSpread: [10, 14],
        shrug: [0, 0.03],
        wrist: [60, 85],
      },
    },
    {
      label: 'flight',
      duration: 0.217,
      contacts: [],
      pose: { ...STRETCH, pitch: 280, twist: 90, armSpread: 30 },
    },
    {
      label: 'touchdown',
      duration: 0.217,
      contacts: [{ type: 'ballL', x: 2.04, z: 0.08 }, 'ballR'],
      pose: {
        ...TOUCHDOWN,
        pitch: 350,
        tilt: 12,
        twist: 90,
        hip: [24, 32],
        knee: [18, 32],
        legSpread: [7, 1],
        ankle: 20,
        armSpread: 50,
      },
    },
    {
      label: 'soft landing',
      duration: 0.22,
      contacts: ['foot'],
      pose: { ...LANDING, pitch: 360, tilt: 30, twist: 90, legSpread: 5 },
    },
    ...createFinish({ pitch: 360, tilt: 2, twist: 90, legSpread: 4 }, 0.8),
  ],
  assertions: [
    TWO_FOOT_TAKEOFF_ASSERTION,
    {
      description: 'Hands land one after the other',
      at: 'first hand',
      measure: ({ wristL, wristR }) => wristR.y - wristL.y,
      min: 0.1,
    },
    { description: 'Elbows stay straight', at: ['first hand', 'push'], measure: 'elbow', max: 5 },
    {
      description: 'Feet pass over the hands',
      at: 'side handstand',
      measure: ({ ankle, wrist }) => Math.hypot(ankle.x - wrist.x, ankle.z - wrist.z),
      max: 0.2,
    },
    {
      description: 'The landing is side-on',
      at: 'soft landing',
      measure: ({ shoulderL, shoulderR }) => Math.abs(shoulderL.z - shoulderR.z),
      max: 0.05,
    },
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
