import type { Motion } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';

import { createThighHold, createThighHoldAssertions, HAND_TRANSFER } from './tuckCircle';

export default {
  scene: createBarScene(),
  // The side view hides the bar behind the elbow.
  views: ['oblique', 'side'],
  azimuths: { oblique: 32 },
  poster: 'over the top',
  sequence: ['tip forward', 'hold thighs', 'legs long', 'heels in', 'over the top'],
  keyframes: [
    ...createFrontSupport('front support'),
    {
      label: 'tip forward',
      duration: 0.65,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 68,
        spine: 26,
        hip: 62,
        knee: 45,
        shoulder: -20,
        elbow: 95,
        wrist: 35,
      },
    },
    { duration: 0.2, contacts: ['barHips'], pose: { ...HAND_TRANSFER, pitch: 108 } },
    createThighHold('hold thighs', 0.42, { pitch: 165, knee: 115 }),
    createThighHold('swing back', 0.38, { pitch: 100, knee: 105 }),
    createThighHold('chest high', 0.4, { pitch: 20, knee: 40 }),
    createThighHold('legs long', 0.38, { pitch: 95, knee: 12 }),
    createThighHold('heels in', 0.27, { pitch: 205, knee: 130 }),
    createThighHold('over the top', 0.4, { pitch: 335, knee: 120 }),
    { duration: 0.2, contacts: ['barHips'], pose: { ...HAND_TRANSFER, pitch: 380, knee: 95 } },
    {
      label: 'catch bar',
      duration: 0.2,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 398,
        spine: 28,
        neck: -8,
        hip: 62,
        knee: 60,
        shoulder: -15,
        elbow: 85,
        wrist: 50,
      },
    },
    ...createFrontSupport('finish', 0.55, 1),
  ],
  assertions: [
    ...createThighHoldAssertions(['hold thighs', 'over the top']),
    { description: 'Knees extend as the head descends', at: 'legs long', measure: 'knee', max: 25 },
    { description: 'Knees bend as the head rises', at: 'heels in', measure: 'knee', min: 115 },
  ],
} satisfies Motion;
