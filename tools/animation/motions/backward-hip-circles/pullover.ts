import type { Keyframe } from '../../src/motion';
import { createFrontSupport, OVERGRIP } from '../common/bar';

/** From the hips meeting the bar to front support. */
export const PULLOVER_EXIT: Keyframe[] = [
  {
    label: 'hips to bar',
    duration: 0.23,
    contacts: ['grip', 'barHips'],
    pose: {
      ...OVERGRIP,
      pitch: -180,
      spine: 32,
      neck: 28,
      hip: 82,
      shoulder: -12,
      elbow: 92,
      wrist: -15,
    },
  },
  {
    label: 'legs over',
    duration: 0.28,
    contacts: ['grip', 'barHips'],
    pose: {
      ...OVERGRIP,
      pitch: -240,
      spine: 30,
      neck: 20,
      hip: 88,
      shoulder: -10,
      elbow: 100,
      wrist: -10,
    },
  },
  {
    label: 'turn wrists',
    duration: 0.35,
    contacts: ['grip', 'barHips'],
    balance: true,
    pose: {
      ...OVERGRIP,
      pitch: -288,
      spine: 18,
      neck: -5,
      hip: 42,
      shoulder: -18,
      elbow: 88,
      wrist: 55,
    },
  },
  ...createFrontSupport('front support', 0.55, -1),
];
