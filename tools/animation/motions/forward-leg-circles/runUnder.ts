import type { Keyframe } from '../../src/motion';
import { OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

export const RUN_UNDER_BAR_HEIGHT_M = 1.5;

/** Two steps under the bar on straight arms, with the labels `run under` and `stretch`. */
export const RUN_UNDER: Keyframe[] = [
  ...holdKeyframe(
    {
      duration: 0,
      contacts: ['grip', { type: 'foot', x: -0.32 }],
      pose: { ...OVERGRIP, pitch: -5, ankle: 5, shoulder: 105 },
    },
    0.3,
  ),
  {
    duration: 0.33,
    contacts: ['grip', 'footL'],
    pose: {
      ...OVERGRIP,
      pitch: -10,
      hip: [8, 48],
      knee: [36, 66],
      ankle: [-24, 20],
      shoulder: 112,
    },
  },
  {
    duration: 0.23,
    contacts: ['grip', 'ballL', { type: 'footR', x: 0.2 }],
    pose: {
      ...OVERGRIP,
      pitch: -16,
      hip: [-10, 34],
      knee: [64, 44],
      ankle: [-35, 6],
      shoulder: 126,
    },
  },
  {
    label: 'run under',
    duration: 0.23,
    contacts: ['grip', 'ballR'],
    pose: {
      ...OVERGRIP,
      pitch: -28,
      neck: 10,
      hip: [62, 28],
      knee: [122, 110],
      ankle: [-5, -38],
      shoulder: 148,
    },
  },
  {
    duration: 0.2,
    contacts: ['grip', 'ballR', { type: 'footL', x: 0.92 }],
    pose: {
      ...OVERGRIP,
      pitch: -38,
      neck: 12,
      hip: [34, -6],
      knee: [64, 108],
      ankle: [10, -20],
      shoulder: 162,
    },
  },
  {
    label: 'stretch',
    duration: 0.3,
    contacts: ['grip', 'footL'],
    pose: {
      ...OVERGRIP,
      pitch: -52,
      neck: 14,
      hip: [-12, 20],
      knee: [52, 25],
      ankle: [-12, 50],
      shoulder: 164,
    },
  },
];
