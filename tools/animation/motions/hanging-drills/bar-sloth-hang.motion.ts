import type { ContactSpec, Keyframe, Motion, Pose } from '../../src/motion';
import { createBarScene } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const GRIPS: ContactSpec[] = [
  { type: 'gripL', z: -0.32 },
  { type: 'gripR', z: -0.2 },
];
const LEFT_TIPTOE: ContactSpec = { type: 'ballL', x: 0.05, z: 0.52 };
const UNDER_BAR: Pose = { yaw: 90, spine: 30, neck: 20, armSpread: -12, pronation: -90, ankle: 40 };
const HANG: Pose = {
  ...UNDER_BAR,
  pitch: -112,
  shoulder: [99, 87],
  hip: [66, 50],
  knee: [72, 56],
  legSpread: 5,
  legTurn: 45,
};

const FEET_DOWN: Keyframe = {
  duration: 0.45,
  contacts: [...GRIPS, { type: 'footL', x: 0.05, z: 0.52 }, { type: 'footR', x: -0.05, z: 0.52 }],
  pose: { ...UNDER_BAR, pitch: -78, spine: 12, shoulder: [106, 94], hip: 24, knee: 100, ankle: 4 },
};
const LEG_RISING: Keyframe = {
  duration: 0.45,
  contacts: [...GRIPS, 'footL'],
  pose: {
    ...UNDER_BAR,
    pitch: -92,
    spine: 16,
    shoulder: [96, 84],
    hip: [-4, 45],
    knee: [88, 15],
    ankle: [2, 40],
    legSpread: [0, 12],
    legTurn: [0, 20],
  },
};
const LEG_OVER: Keyframe = {
  duration: 0.3,
  contacts: [...GRIPS, LEFT_TIPTOE],
  pose: {
    ...HANG,
    pitch: -110,
    shoulder: [98, 86],
    hip: [-26, 68],
    knee: [80, 40],
    ankle: [10, 40],
    legSpread: [0, 12],
    legTurn: [0, 40],
  },
};
const ONE_LEG_HOOKED: Keyframe = {
  duration: 0.3,
  contacts: [...GRIPS, LEFT_TIPTOE, 'barCalfR'],
  pose: { ...HANG, hip: [-28, 50], knee: [76, 56], legSpread: [0, 5], legTurn: [0, 45] },
};
const SECOND_LEG_RISING: Keyframe = {
  duration: 0.7,
  contacts: [...GRIPS, 'barCalfR'],
  pose: { ...HANG, hip: [66, 50], knee: [30, 56], legSpread: [14, 5], legTurn: [25, 45] },
};
const LEGS_CROSSED: Keyframe = {
  duration: 0.4,
  contacts: [...GRIPS, 'barCalf'],
  pose: { ...HANG, pitch: -119, shoulder: [70, 60], elbow: 45, armSpread: -6, armTurn: -15 },
};

export default {
  scene: createBarScene(),
  views: ['oblique'],
  azimuths: { oblique: -42 },
  poster: 'cross legs',
  sequence: ['hands ready', 'one leg', 'cross legs'],
  keyframes: [
    ...holdKeyframe({ ...FEET_DOWN, label: 'hands ready' }),
    LEG_RISING,
    LEG_OVER,
    { ...ONE_LEG_HOOKED, label: 'one leg' },
    SECOND_LEG_RISING,
    { ...LEGS_CROSSED, label: 'cross legs' },
    { ...LEGS_CROSSED, label: 'hang', duration: 1.5 },
    { ...SECOND_LEG_RISING, duration: 0.4 },
    { ...ONE_LEG_HOOKED, label: 'feet first', duration: 0.8 },
    LEG_OVER,
    { ...LEG_RISING, duration: 0.3 },
    ...holdKeyframe({ ...FEET_DOWN, label: 'finish' }),
  ],
  assertions: [
    {
      description: 'The body lies along the bar',
      at: ['cross legs', 'hang'],
      measure: ({ head, hip }) => Math.max(Math.abs(head.x), Math.abs(hip.x)),
      max: 0.08,
    },
    {
      description: 'The ankles cross over the bar',
      at: ['cross legs', 'hang'],
      measure: ({ ankleL, ankleR }) => ankleR.x - ankleL.x,
      min: 0.03,
    },
    {
      description: 'The back faces the ground',
      at: ['cross legs', 'hang'],
      measure: ({ shoulder, hip }) => Math.abs(shoulder.y - hip.y),
      max: 0.15,
    },
  ],
} satisfies Motion;
