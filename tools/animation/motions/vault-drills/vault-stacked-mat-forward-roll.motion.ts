import type { Motion, Pose } from '../../src/motion';
import { SQUAT, TUCK } from '../common/poses';
import { createFinish, createStandingStart } from '../common/sequences';
import { NECK_SUPPORT } from '../rotation-vaults/springVault';

const HANDS_ON_STACK: Pose = {
  pitch: 74,
  spine: 32,
  neck: -15,
  hip: 92,
  knee: 36,
  ankle: -10,
  shoulder: 122,
  armSpread: 5,
  wrist: 74,
};

export default {
  scene: [{ type: 'mat', start: 0, end: 2.2, height: 0.3, layers: 5 }],
  views: ['side'],
  poster: 'hips high',
  sequence: ['bounce', 'hips high', 'round back', 'squat'],
  keyframes: [
    ...createStandingStart(-0.25),
    {
      label: 'hands on',
      duration: 0.8,
      contacts: ['ball', { type: 'hand', x: 0.22 }],
      pose: HANDS_ON_STACK,
    },
    {
      label: 'bounce',
      duration: 0.35,
      contacts: ['ball', 'hand'],
      pose: {
        ...HANDS_ON_STACK,
        pitch: 56,
        hip: 104,
        knee: 84,
        ankle: -25,
        shoulder: 110,
        wrist: 68,
      },
    },
    {
      duration: 0.23,
      contacts: ['ball', 'hand'],
      pose: {
        ...HANDS_ON_STACK,
        pitch: 86,
        spine: 38,
        neck: 5,
        hip: 80,
        knee: 5,
        ankle: 38,
        shoulder: 112,
        elbow: 12,
        wrist: 90,
      },
    },
    {
      label: 'hips high',
      duration: 0.2,
      contacts: ['hand'],
      pose: {
        ...NECK_SUPPORT,
        pitch: 122,
        spine: 48,
        neck: 48,
        hip: 92,
        knee: 20,
        shoulder: 122,
        elbow: 58,
        wrist: 84,
      },
    },
    {
      label: 'back of head',
      duration: 0.25,
      contacts: ['hand', 'head'],
      pose: { ...NECK_SUPPORT, pitch: 152, hip: 88, knee: 25, shoulder: 102 },
    },
    {
      duration: 0.167,
      contacts: ['trunk'],
      pose: {
        ...TUCK,
        pitch: 190,
        hip: 86,
        knee: 28,
        shoulder: 108,
        elbow: 100,
        armSpread: 12,
        wrist: 80,
      },
    },
    {
      label: 'round back',
      duration: 0.2,
      contacts: ['trunk'],
      pose: { ...TUCK, pitch: 250, hip: 98, knee: 80, armSpread: 16 },
    },
    {
      duration: 0.28,
      contacts: ['trunk', 'foot'],
      pose: {
        ...TUCK,
        pitch: 335,
        neck: 10,
        hip: 116,
        knee: 132,
        ankle: 10,
        shoulder: 125,
        elbow: 5,
        armSpread: 14,
      },
    },
    {
      label: 'squat',
      duration: 0.42,
      contacts: ['foot'],
      balance: true,
      pose: { ...SQUAT, pitch: 388 },
    },
    ...createFinish({ pitch: 362 }),
  ],
  assertions: [
    { description: 'Knees bend for the bounce', at: 'bounce', measure: 'knee', min: 60 },
    {
      description: 'Hips rise above the head',
      at: 'hips high',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.4,
    },
    { description: 'The back of the head touches', at: 'back of head', measure: 'neck', min: 55 },
    {
      description: 'The roll follows the centre line',
      at: ['hips high', 'squat'],
      measure: ({ hip }) => Math.abs(hip.z),
      max: 0.03,
    },
  ],
} satisfies Motion;
