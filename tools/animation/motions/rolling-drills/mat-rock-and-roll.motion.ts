import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

const TIGHT_TUCK: Pose = {
  spine: 56,
  neck: 55,
  hip: 112,
  knee: 132,
  ankle: 45,
  shoulder: 40,
  elbow: 85,
  armSpread: 25,
  armTurn: -30,
  pronation: -70,
  fingers: 35,
};
const SITTING: Pose = { ...TIGHT_TUCK, pitch: -34, ankle: 14 };
const HOLD_SHINS: ContactSpec = { type: 'hold', target: 'shin', face: 'outer', along: 0.1 };
const ON_SHOULDERS: Keyframe = {
  duration: 0.45,
  contacts: ['trunk', HOLD_SHINS],
  pose: { ...TIGHT_TUCK, pitch: -158 },
};
const ON_BACK: Keyframe = {
  duration: 0.45,
  contacts: ['trunk', HOLD_SHINS],
  pose: { ...TIGHT_TUCK, pitch: -96 },
};
const ON_FEET: Keyframe = { duration: 0.5, contacts: ['seat', 'foot', HOLD_SHINS], pose: SITTING };

export default {
  scene: [{ type: 'mat', start: -1.4, end: 1 }],
  views: ['side'],
  poster: 'shoulders',
  keyframes: [
    ...holdKeyframe({ ...ON_FEET, label: 'hug knees' }),
    { ...ON_BACK, label: 'round back', duration: 0.55 },
    { ...ON_SHOULDERS, label: 'shoulders' },
    { ...ON_BACK, label: 'rock forward' },
    { ...ON_FEET, label: 'feet down' },
    ON_BACK,
    ON_SHOULDERS,
    ON_BACK,
    ...holdKeyframe(ON_FEET),
  ],
  assertions: [
    { description: 'Knees stay tucked', at: ['hug knees', 'feet down'], measure: 'hip', min: 100 },
    { description: 'Back stays round', at: ['hug knees', 'feet down'], measure: 'spine', min: 45 },
    {
      description: 'The head stays off the mat',
      at: ['hug knees', 'feet down'],
      measure: ({ head }) => head.y,
      min: 0.15,
    },
    {
      description: 'Hips lift at the end of the rock',
      at: 'shoulders',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.15,
    },
  ],
} satisfies Motion;
