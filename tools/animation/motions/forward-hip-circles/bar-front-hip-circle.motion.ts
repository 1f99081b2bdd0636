import type { Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';

import {
  CIRCLE_BAR_HEIGHT_M,
  FRONT_HIP_CIRCLE_ASSERTIONS,
  TALL_SUPPORT_ENTRY,
} from './frontHipCircle';

const CURL: Pose = { ...OVERGRIP, spine: 55, neck: 35, hip: 100, knee: 125, armTurn: 9 };

export default {
  scene: createBarScene(CIRCLE_BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'fall long',
  sequence: ['tall support', 'fall long', 'curl', 'turn wrists', 'finish'],
  keyframes: [
    ...TALL_SUPPORT_ENTRY,
    {
      label: 'fall long',
      duration: 0.62,
      contacts: ['grip', 'barFrontThigh'],
      pose: {
        ...OVERGRIP,
        pitch: 98,
        spine: -8,
        neck: -22,
        hip: 36,
        knee: 95,
        shoulder: 15,
        wrist: 10,
      },
    },
    {
      label: 'head under bar',
      duration: 0.28,
      contacts: ['grip', 'barFrontThigh'],
      pose: {
        ...OVERGRIP,
        pitch: 172,
        spine: 8,
        neck: -5,
        hip: 62,
        knee: 100,
        shoulder: 3,
        elbow: 64,
        wrist: -15,
      },
    },
    {
      label: 'curl',
      duration: 0.17,
      contacts: ['grip', 'barHips'],
      pose: { ...CURL, pitch: 248, shoulder: -17, elbow: 127, wrist: -15 },
    },
    {
      label: 'turn wrists',
      duration: 0.2,
      contacts: ['grip', 'barHips'],
      pose: { ...CURL, pitch: 340, neck: 20, shoulder: -20, elbow: 115, wrist: 50 },
    },
    {
      label: 'press up',
      duration: 0.25,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 384,
        spine: 30,
        neck: -5,
        hip: 60,
        knee: 85,
        shoulder: -5,
        elbow: 79,
        wrist: 60,
      },
    },
    ...createFrontSupport('finish', 0.55, 1),
  ],
  assertions: [
    ...FRONT_HIP_CIRCLE_ASSERTIONS,
    { description: 'Knees stay bent', at: ['fall long', 'turn wrists'], measure: 'knee', min: 80 },
    { description: 'The back curls under the bar', at: 'curl', measure: 'spine', min: 45 },
  ],
} satisfies Motion;
