import type { Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';

import {
  CIRCLE_BAR_HEIGHT_M,
  FRONT_HIP_CIRCLE_ASSERTIONS,
  TALL_SUPPORT_ENTRY,
} from './frontHipCircle';

const PIKE: Pose = { ...OVERGRIP, spine: 55, neck: 32, hip: 98, armTurn: 9 };

export default {
  scene: createBarScene(CIRCLE_BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'pike',
  sequence: ['tall support', 'fall long', 'pike', 'turn wrists', 'finish'],
  keyframes: [
    ...TALL_SUPPORT_ENTRY,
    {
      label: 'fall long',
      duration: 0.7,
      contacts: ['grip', 'barFrontThigh'],
      pose: {
        ...OVERGRIP,
        pitch: 98,
        spine: -10,
        neck: -18,
        hip: 4,
        shoulder: 5,
        wrist: 10,
        shrug: -0.015,
      },
    },
    {
      label: 'head under bar',
      duration: 0.25,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...OVERGRIP, pitch: 168, spine: 8, hip: 36, shoulder: 16, elbow: 22, wrist: -15 },
    },
    {
      label: 'pike',
      duration: 0.22,
      contacts: ['grip', 'barHips'],
      pose: { ...PIKE, pitch: 262, shoulder: -16, elbow: 127, wrist: -15 },
    },
    {
      label: 'turn wrists',
      duration: 0.23,
      contacts: ['grip', 'barHips'],
      pose: { ...PIKE, pitch: 350, neck: 15, shoulder: -24, elbow: 116, wrist: 50 },
    },
    {
      label: 'press up',
      duration: 0.27,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 384,
        spine: 30,
        neck: -8,
        hip: 58,
        shoulder: -5,
        elbow: 77,
        wrist: 60,
      },
    },
    ...createFrontSupport('finish', 0.5, 1),
  ],
  assertions: [
    ...FRONT_HIP_CIRCLE_ASSERTIONS,
    { description: 'Knees stay locked', at: ['tall support', 'finish'], measure: 'knee', max: 3 },
    { description: 'Hips are open in the fall', at: 'fall long', measure: 'hip', max: 15 },
    { description: 'Hips pike under the bar', at: 'pike', measure: 'hip', min: 90 },
  ],
} satisfies Motion;
