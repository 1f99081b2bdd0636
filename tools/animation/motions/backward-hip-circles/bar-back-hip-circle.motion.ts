import type { ContactSpec, Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_IN_HIP_FOLD: ContactSpec[] = ['grip', { type: 'barHips', along: 0.04 }];

export default {
  scene: createBarScene(),
  views: ['side', 'oblique'],
  poster: 'knees over',
  sequence: ['cast', 'hips to bar', 'shoulders back', 'knees over', 'turn wrists'],
  keyframes: [
    ...createFrontSupport('front support'),
    {
      label: 'legs forward',
      duration: 0.5,
      contacts: ['grip', 'barHips'],
      balance: true,
      pose: { ...OVERGRIP, pitch: 30, spine: 24, hip: 55, elbow: 60, wrist: 45 },
    },
    {
      label: 'cast',
      duration: 0.5,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: 66, spine: 10, neck: -15, shoulder: 46, wrist: 70 },
    },
    {
      label: 'hips to bar',
      duration: 0.33,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 12,
        spine: 14,
        hip: 10,
        knee: 20,
        shoulder: 14,
        elbow: 24,
        wrist: 35,
        shrug: 0.02,
      },
    },
    {
      label: 'shoulders back',
      duration: 0.25,
      contacts: BAR_IN_HIP_FOLD,
      pose: {
        ...OVERGRIP,
        pitch: -72,
        spine: 22,
        neck: 15,
        hip: 52,
        knee: 85,
        shoulder: -4,
        elbow: 70,
      },
    },
    {
      label: 'knees over',
      duration: 0.23,
      contacts: BAR_IN_HIP_FOLD,
      pose: {
        ...OVERGRIP,
        pitch: -175,
        spine: 26,
        neck: 18,
        hip: 76,
        knee: 95,
        shoulder: -8,
        elbow: 84,
      },
    },
    {
      label: 'turn wrists',
      duration: 0.3,
      contacts: BAR_IN_HIP_FOLD,
      pose: {
        ...OVERGRIP,
        pitch: -278,
        spine: 16,
        hip: 58,
        knee: 65,
        shoulder: -14,
        elbow: 80,
        wrist: 40,
      },
    },
    ...createFrontSupport('finish', 0.5, -1),
  ],
  assertions: [
    {
      description: 'The cast lifts the hips off the bar',
      at: 'cast',
      measure: createBarDistanceMeasure('hip'),
      min: 0.25,
    },
    {
      description: 'The bar stays at the hips',
      at: ['shoulders back', 'turn wrists'],
      measure: createBarDistanceMeasure('hip'),
      max: 0.125,
    },
    {
      description: 'Knees are bent over the bar',
      at: ['shoulders back', 'knees over'],
      measure: 'knee',
      min: 70,
    },
    {
      description: 'The head is not thrown back',
      at: ['shoulders back', 'knees over'],
      measure: 'neck',
      min: 5,
    },
  ],
} satisfies Motion;
