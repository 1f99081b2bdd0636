import type { Motion } from '../../src/motion';
import { createFrontSupport, createThickMatBarScene, FRONT_SUPPORT, OVERGRIP } from '../common/bar';
import {
  createThighHold,
  createThighHoldAssertions,
  HAND_TRANSFER,
} from '../forward-hip-circles/tuckCircle';

const BAR_HEIGHT_M = 1.23;

export default {
  scene: createThickMatBarScene(BAR_HEIGHT_M),
  // The side view hides the bar behind the elbow.
  views: ['oblique', 'side'],
  azimuths: { oblique: 32 },
  poster: 'shoulders back',
  sequence: ['legs back', 'hold thighs', 'shoulders back', 'chest rises', 'finish'],
  keyframes: [
    ...createFrontSupport('front support'),
    {
      label: 'legs back',
      duration: 0.7,
      contacts: ['grip', 'barHips'],
      pose: { ...FRONT_SUPPORT, pitch: 62, hip: -12, shoulder: -20, elbow: 50 },
    },
    {
      label: 'legs under',
      duration: 0.35,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: 42,
        spine: 28,
        hip: 58,
        knee: 25,
        shoulder: -15,
        elbow: 90,
        wrist: 40,
      },
    },
    { duration: 0.13, contacts: ['barHips'], pose: { ...HAND_TRANSFER, pitch: 26, knee: 40 } },
    createThighHold('hold thighs', 0.15, { pitch: -4, knee: 75 }),
    createThighHold('shoulders back', 0.28, { pitch: -100, knee: 110 }),
    createThighHold('knees over', 0.23, { pitch: -195, knee: 120 }),
    createThighHold('chest rises', 0.25, { pitch: -285, knee: 105 }),
    { duration: 0.2, contacts: ['barHips'], pose: { ...HAND_TRANSFER, pitch: -312 } },
    {
      label: 'catch bar',
      duration: 0.2,
      contacts: ['grip', 'barHips'],
      pose: {
        ...OVERGRIP,
        pitch: -320,
        spine: 26,
        neck: -8,
        hip: 60,
        knee: 45,
        shoulder: -15,
        elbow: 85,
        wrist: 50,
      },
    },
    ...createFrontSupport('finish', 0.55, -1),
  ],
  assertions: [
    ...createThighHoldAssertions(['hold thighs', 'chest rises'], BAR_HEIGHT_M),
    {
      description: 'The hands hold the thighs before the shoulders drop',
      at: 'hold thighs',
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0.3,
    },
    {
      description: 'Knees stay tucked',
      at: ['shoulders back', 'chest rises'],
      measure: 'knee',
      min: 95,
    },
    { description: 'Chin stays in', at: ['hold thighs', 'knees over'], measure: 'neck', min: 10 },
  ],
} satisfies Motion;
