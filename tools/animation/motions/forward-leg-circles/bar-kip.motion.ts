import type { Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.5;

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'ankles to bar',
  sequence: ['full stretch', 'ankles to bar', 'slide', 'press down', 'front support'],
  keyframes: [
    ...holdKeyframe(
      {
        duration: 0,
        contacts: ['grip', { type: 'foot', x: -0.5 }],
        pose: { ...OVERGRIP, pitch: 14, hip: 18, ankle: 4, shoulder: 126 },
      },
      0.3,
    ),
    {
      duration: 0.4,
      contacts: ['grip', 'foot'],
      pose: { ...OVERGRIP, pitch: 34, spine: 6, hip: 70, knee: 52, ankle: -16, shoulder: 168 },
    },
    {
      label: 'jump',
      duration: 0.22,
      contacts: ['grip', 'ball'],
      pose: { ...OVERGRIP, pitch: 42, spine: 14, hip: 60, ankle: 50, shoulder: 175 },
    },
    {
      duration: 0.3,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: 24, spine: 18, hip: 82, shoulder: 178 },
    },
    {
      label: 'glide',
      duration: 0.23,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -18, spine: 16, neck: 8, hip: 60, shoulder: 170 },
    },
    {
      label: 'full stretch',
      duration: 0.3,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -50, neck: 10, hip: 14, shoulder: 166 },
    },
    {
      duration: 0.22,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -76, spine: 26, neck: 14, hip: 62, shoulder: 161 },
    },
    {
      label: 'ankles to bar',
      duration: 0.25,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -98, spine: 45, neck: 15, hip: 112, shoulder: 134 },
    },
    {
      duration: 0.17,
      contacts: ['grip'],
      pose: { ...OVERGRIP, pitch: -100, spine: 45, neck: 15, hip: 84, shoulder: 94 },
    },
    {
      label: 'slide',
      duration: 0.15,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...OVERGRIP, pitch: -88, spine: 42, neck: 18, hip: 54, shoulder: 56, wrist: -10 },
    },
    {
      label: 'press down',
      duration: 0.2,
      contacts: ['grip', 'barFrontThigh'],
      pose: {
        ...OVERGRIP,
        pitch: -36,
        spine: 42,
        neck: 12,
        hip: 36,
        shoulder: 42,
        elbow: 8,
        wrist: 30,
      },
    },
    {
      duration: 0.27,
      contacts: ['grip', 'barFrontThigh'],
      pose: {
        ...OVERGRIP,
        pitch: 14,
        spine: 30,
        hip: 26,
        shoulder: 30,
        elbow: 8,
        wrist: 55,
        shrug: 0.02,
      },
    },
    ...createFrontSupport('front support', 0.45),
  ],
  assertions: [
    {
      description: 'Hips open at the end of the swing',
      at: 'full stretch',
      measure: 'hip',
      max: 20,
    },
    {
      description: 'Ankles come to the bar',
      at: 'ankles to bar',
      measure: createBarDistanceMeasure('ankle', BAR_HEIGHT_M),
      max: 0.18,
    },
    { description: 'Knees stay straight', at: ['glide', 'front support'], measure: 'knee', max: 5 },
    {
      description: 'Arms stay straight',
      at: ['glide', 'front support'],
      measure: 'elbow',
      max: 15,
    },
  ],
} satisfies Motion;
