import type { Motion, Pose } from '../../src/motion';
import { createFrontSupport, createThickMatBarScene, OVERGRIP } from '../common/bar';
import { CAST, CAST_ENTRY } from '../support-drills/cast';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.53;
const HOLLOW: Pose = { ...OVERGRIP, spine: 30, neck: 12, hip: 20, shoulder: 48 };

export default {
  scene: createThickMatBarScene(BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'turn wrists',
  sequence: ['cast', 'shoulders back', 'hollow', 'turn wrists', 'clear support'],
  keyframes: [
    ...CAST_ENTRY,
    {
      label: 'cast',
      duration: 0.43,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 94, spine: 14, shoulder: 70 },
    },
    {
      duration: 0.5,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: 14, spine: 26, neck: 0, hip: 8, shoulder: 46, wrist: 35 },
    },
    {
      label: 'shoulders back',
      duration: 0.17,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: -44, shoulder: 52, wrist: 10 },
    },
    {
      label: 'hollow',
      duration: 0.15,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: -112, hip: 26, shoulder: 56, wrist: -10 },
    },
    {
      duration: 0.15,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: -182, shoulder: 52, wrist: -15 },
    },
    {
      label: 'turn wrists',
      duration: 0.22,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: -240, spine: 20, neck: -5, hip: 8, shoulder: 58, wrist: 55 },
    },
    {
      label: 'clear support',
      duration: 0.35,
      contacts: ['grip'],
      pose: { ...CAST, pitch: -276, spine: 14, shoulder: 50 },
    },
    ...createFrontSupport('finish', 0.65, -1),
  ],
  assertions: [
    {
      description: 'The cast reaches horizontal',
      at: 'cast',
      measure: ({ ankle, shoulder }) => ankle.y - shoulder.y,
      min: 0,
    },
    {
      description: 'Hips stay clear of the bar',
      at: ['cast', 'clear support'],
      measure: createBarDistanceMeasure('hip', BAR_HEIGHT_M),
      min: 0.22,
    },
    {
      description: 'The body stays hollow',
      at: ['shoulders back', 'turn wrists'],
      measure: 'spine',
      min: 15,
    },
    { description: 'Arms stay straight', at: ['cast', 'finish'], measure: 'elbow', max: 5 },
    {
      description: 'Wrists are on top in the clear support',
      at: 'clear support',
      measure: 'wrist',
      min: 45,
    },
  ],
} satisfies Motion;
