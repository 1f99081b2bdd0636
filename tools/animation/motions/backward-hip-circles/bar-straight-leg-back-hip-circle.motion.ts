import type { Motion, Pose } from '../../src/motion';
import { createBarScene, createFrontSupport, OVERGRIP } from '../common/bar';
import { CAST, CAST_ENTRY } from '../support-drills/cast';
import { createBarDistanceMeasure } from '../support-drills/measures';

const BAR_HEIGHT_M = 1.2;
const SLIGHT_PIKE: Pose = {
  ...OVERGRIP,
  spine: 12,
  neck: 10,
  hip: 30,
  shoulder: 19,
  elbow: 8,
  shrug: 0.03,
};

export default {
  scene: createBarScene(BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'lean back',
  sequence: ['cast', 'hips to bar', 'lean back', 'legs over', 'turn wrists'],
  keyframes: [
    ...CAST_ENTRY,
    {
      label: 'cast',
      duration: 0.33,
      contacts: ['grip'],
      pose: { ...CAST, pitch: 78, shoulder: 55 },
    },
    {
      label: 'hips to bar',
      duration: 0.37,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...SLIGHT_PIKE, pitch: 8, spine: 12, neck: 0, hip: 10, wrist: 35, shoulder: 14 },
    },
    {
      label: 'lean back',
      duration: 0.25,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...SLIGHT_PIKE, pitch: -78 },
    },
    {
      label: 'legs over',
      duration: 0.25,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...SLIGHT_PIKE, pitch: -180, hip: 34, elbow: 12, wrist: -10 },
    },
    {
      label: 'turn wrists',
      duration: 0.3,
      contacts: ['grip', 'barFrontThigh'],
      pose: { ...SLIGHT_PIKE, pitch: -275, spine: 8, neck: -5, hip: 24, wrist: 45, shoulder: 13 },
    },
    ...createFrontSupport('finish', 0.55, -1),
  ],
  assertions: [
    {
      description: 'The cast lifts the feet to bar height',
      at: 'cast',
      measure: ({ ankle }) => ankle.y,
      min: BAR_HEIGHT_M,
    },
    { description: 'Knees stay locked', at: ['front support', 'finish'], measure: 'knee', max: 3 },
    { description: 'Arms stay straight', at: ['cast', 'finish'], measure: 'elbow', max: 15 },
    { description: 'The pike is slight', at: ['hips to bar', 'finish'], measure: 'hip', max: 45 },
    {
      description: 'Hips stay at the bar',
      at: ['hips to bar', 'finish'],
      measure: createBarDistanceMeasure('hip', BAR_HEIGHT_M),
      max: 0.18,
    },
  ],
} satisfies Motion;
