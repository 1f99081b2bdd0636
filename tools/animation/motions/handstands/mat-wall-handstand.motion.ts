import type { Keyframe, Motion } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY, HANDSTAND_STEP_DOWN } from '../common/handstand';

const WALL_X = 1.68;
const HEELS_ON_WALL: Keyframe = {
  duration: 0.5,
  contacts: ['hand', { type: 'heel', on: 'wall' }],
  pose: { ...HANDSTAND, pitch: 189, shoulder: 181, shrug: 0.02, ankle: 45 },
};
/** The arms point down here, so that the fingers clear the wall. */
const LOW_REACH: Keyframe = {
  duration: 0.33,
  contacts: ['footL'],
  pose: {
    pitch: 76,
    spine: 14,
    neck: -15,
    hip: [112, 4],
    knee: [50, 0],
    ankle: [-14, 50],
    shoulder: 140,
    wrist: 30,
  },
};
const [HANDS_DOWN, ...KICK_UP] = HANDSTAND_ENTRY.slice(4);
const [LUNGE, ...FINISH] = HANDSTAND_STEP_DOWN.slice(3);

export default {
  scene: [
    { type: 'mat', start: -0.5, end: WALL_X },
    { type: 'wall', x: WALL_X },
  ],
  views: ['side', 'oblique'],
  azimuths: { oblique: -40 },
  poster: 'hold',
  sequence: ['lunge', 'hands down', 'split', 'hold'],
  keyframes: [
    ...HANDSTAND_ENTRY.slice(0, 4),
    LOW_REACH,
    { ...HANDS_DOWN, duration: 0.28 },
    ...KICK_UP,
    { ...HEELS_ON_WALL, label: 'heels touch' },
    { ...HEELS_ON_WALL, label: 'hold', duration: 1.2 },
    ...HANDSTAND_STEP_DOWN.slice(0, 3),
    LOW_REACH,
    { ...LUNGE, duration: 0.35 },
    ...FINISH,
  ],
  assertions: [
    {
      description: 'Hands are a short distance from the wall',
      at: 'hands down',
      measure: ({ wrist }) => WALL_X - wrist.x,
      min: 0.25,
      max: 0.4,
    },
    { description: 'Elbows are locked', at: ['hands down', 'hold'], measure: 'elbow', max: 5 },
    {
      description: 'The back does not sag',
      at: ['heels touch', 'hold'],
      measure: 'spine',
      min: -8,
    },
    { description: 'Eyes are on the mat', at: ['kick', 'hold'], measure: 'neck', max: -15 },
  ],
} satisfies Motion;
