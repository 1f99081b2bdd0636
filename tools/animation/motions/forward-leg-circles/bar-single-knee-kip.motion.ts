import type { Motion, Pose } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';

import { PULL_IN, WRIST_TURN, WRIST_TURN_CONTACTS } from './kneeHookRise';
import { RUN_UNDER, RUN_UNDER_BAR_HEIGHT_M } from './runUnder';
import { createStrideSupport } from './strideSupport';

const CURLED: Pose = { ...OVERGRIP, spine: 58, neck: 18 };

export default {
  scene: createBarScene(RUN_UNDER_BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'hook knee',
  sequence: ['stretch', 'thread', 'hook knee', 'press down', 'finish'],
  keyframes: [
    ...RUN_UNDER,
    {
      label: 'legs up',
      duration: 0.27,
      contacts: ['grip'],
      pose: { ...CURLED, pitch: -94, spine: 32, hip: [48, 88], knee: [10, 70], shoulder: 154 },
    },
    {
      label: 'thread',
      duration: 0.3,
      contacts: ['grip'],
      pose: {
        ...CURLED,
        pitch: -118,
        hip: [78, 132],
        knee: [0, 66],
        ankle: [60, 0],
        shoulder: 130,
        shrug: 0.03,
      },
    },
    {
      duration: 0.12,
      contacts: ['grip'],
      pose: { ...CURLED, pitch: -118, spine: 52, hip: [58, 122], knee: [0, 52], shoulder: 96 },
    },
    {
      label: 'hook knee',
      duration: 0.15,
      contacts: ['grip', 'barKneeR'],
      pose: { ...CURLED, pitch: -80, spine: 34, hip: [14, 80], knee: [0, 92], shoulder: 60 },
    },
    {
      label: 'press down',
      duration: 0.17,
      contacts: ['grip', 'barKneeR'],
      pose: { ...PULL_IN, pitch: -32, hip: [-14, 78], knee: [0, 108], shoulder: 44, elbow: 20 },
    },
    {
      duration: 0.25,
      contacts: WRIST_TURN_CONTACTS,
      pose: { ...WRIST_TURN, pitch: 0, hip: [-22, 68], shoulder: 22, elbow: 20 },
    },
    ...createStrideSupport('finish', 0.55),
  ],
  assertions: [
    {
      description: 'Arms are straight until the knee hooks',
      at: ['run under', 'hook knee'],
      measure: 'elbow',
      max: 8,
    },
    {
      description: 'The hips travel well past the bar',
      at: 'stretch',
      measure: ({ hip }) => hip.x,
      min: 0.55,
    },
    {
      description: 'The knee hooks on the return swing',
      at: 'hook knee',
      measure: ({ centreOfMass }) => centreOfMass.x,
      max: 0,
    },
    {
      description: 'The knee stays hooked on the rise',
      at: ['hook knee', 'press down'],
      measure: 'kneeR',
      min: 85,
    },
  ],
} satisfies Motion;
