import type { Motion, Pose } from '../../src/motion';
import { STRETCH } from '../common/poses';
import { createRunStep, JOG_PACE } from '../common/running';

import { BENT_ARM_SUPPORT } from './rollEntry';
import { TUCKED_ROLL_ASSERTIONS, TUCKED_ROLL_EXIT } from './rollExit';

const HURDLE: Pose = { pitch: 8, spine: 8, neck: -8, elbow: 25, armSpread: 10 };
const DIVE: Pose = { ...STRETCH, spine: 24, neck: -15, shoulder: 155 };

export default {
  scene: [{ type: 'mat', start: 0.45, end: 3.6, height: 0.12, halfWidth: 0.75 }],
  views: ['side', 'oblique'],
  poster: 'flight',
  sequence: ['take-off', 'flight', 'shoulders down', 'reach forward'],
  keyframes: [
    ...createRunStep('R', -3.38, JOG_PACE),
    ...createRunStep('L', -2.4, JOG_PACE),
    ...createRunStep('R', -1.42, JOG_PACE),
    {
      duration: 0.14,
      contacts: [],
      pose: { ...HURDLE, hip: [55, 25], knee: [60, 65], ankle: 30, shoulder: -25 },
    },
    {
      label: 'two feet',
      duration: 0.15,
      contacts: [{ type: 'ball', x: 0 }],
      pose: { ...HURDLE, hip: 42, knee: 26, ankle: 20, shoulder: -5 },
    },
    {
      duration: 0.1,
      contacts: ['ball'],
      pose: { ...HURDLE, pitch: 24, spine: 16, hip: 58, knee: 58, ankle: -16, shoulder: 65 },
    },
    {
      label: 'take-off',
      duration: 0.15,
      contacts: ['ball'],
      pose: { ...DIVE, pitch: 48, hip: 36, knee: 4, ankle: 40, shoulder: 148 },
    },
    {
      label: 'flight',
      duration: 0.18,
      contacts: [],
      pose: { ...DIVE, pitch: 88, hip: 34, wrist: 30 },
    },
    {
      label: 'hands land',
      duration: 0.18,
      contacts: [{ type: 'hand', x: 1.47 }],
      pose: {
        ...DIVE,
        pitch: 130,
        spine: 28,
        neck: 12,
        hip: 42,
        shoulder: 160,
        elbow: 10,
        wrist: 75,
      },
    },
    {
      duration: 0.17,
      contacts: ['hand'],
      pose: {
        ...BENT_ARM_SUPPORT,
        pitch: 150,
        spine: 48,
        neck: 64,
        hip: 44,
        shoulder: 116,
        elbow: 98,
        armSpread: 14,
      },
    },
    {
      label: 'shoulders down',
      duration: 0.15,
      contacts: ['hand', 'trunk'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 178, spine: 60, hip: 46, shoulder: 120 },
    },
    ...TUCKED_ROLL_EXIT,
  ],
  assertions: [
    {
      description: 'Both feet take off together',
      at: 'take-off',
      measure: ({ toeL, toeR }) => Math.abs(toeL.x - toeR.x),
      max: 0.02,
    },
    {
      description: 'Hands and feet are airborne',
      at: 'flight',
      measure: ({ wrist, toe }) => Math.min(wrist.y, toe.y),
      min: 0.3,
    },
    {
      description: 'Hips are slightly bent in flight',
      at: ['take-off', 'hands land'],
      measure: 'hip',
      min: 20,
      max: 60,
    },
    {
      description: 'Hips are above the shoulders on landing',
      at: 'hands land',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.25,
    },
    ...TUCKED_ROLL_ASSERTIONS,
  ],
} satisfies Motion;
