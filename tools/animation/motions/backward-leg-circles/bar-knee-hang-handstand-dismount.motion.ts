import type { Motion, Pose } from '../../src/motion';
import { createBarScene } from '../common/bar';
import { SQUAT } from '../common/poses';
import { holdKeyframe } from '../common/sequences';
import { HANDS_AND_KNEES, KNEE_HANG } from '../hanging-drills/kneeHang';

const ON_HANDS: Pose = {
  ...KNEE_HANG,
  spine: -12,
  neck: -38,
  hip: 0,
  knee: 115,
  shoulder: 155,
  armSpread: 5,
  wrist: 80,
};

export default {
  scene: createBarScene(1.25),
  views: ['side', 'oblique'],
  poster: 'walk out',
  sequence: ['knees hooked', 'hands down', 'walk out', 'unhook', 'crouch'],
  keyframes: [
    ...holdKeyframe({ ...HANDS_AND_KNEES, label: 'knees hooked', duration: 0 }),
    {
      duration: 0.65,
      contacts: ['barKnee'],
      balance: true,
      pose: { ...KNEE_HANG, pitch: 190, spine: 8, hip: 24, shoulder: 95, elbow: 95, wrist: 40 },
    },
    {
      label: 'hands down',
      duration: 0.55,
      contacts: ['barKnee', { type: 'hand', x: 0.08 }],
      pose: { ...ON_HANDS, pitch: 175, knee: 125, shoulder: 142, elbow: 56 },
    },
    {
      duration: 0.25,
      contacts: ['barKnee', 'handL'],
      pose: { ...ON_HANDS, pitch: 170, knee: 125, shoulder: [138, 138], elbow: [50, 80] },
    },
    {
      duration: 0.2,
      contacts: ['barKnee', 'handL', { type: 'handR', x: 0.32 }],
      pose: { ...ON_HANDS, pitch: 165, knee: 122, shoulder: [136, 160], elbow: [38, 46] },
    },
    {
      duration: 0.25,
      contacts: ['barKnee', 'handR'],
      pose: { ...ON_HANDS, pitch: 159, shoulder: [138, 146], elbow: [72, 36] },
    },
    {
      duration: 0.22,
      contacts: ['barKnee', 'handR', { type: 'handL', x: 0.54 }],
      pose: { ...ON_HANDS, pitch: 153, knee: 110, shoulder: [166, 140], elbow: [10, 10] },
    },
    {
      duration: 0.22,
      contacts: ['barKnee', 'handL'],
      pose: { ...ON_HANDS, pitch: 152, knee: 108, shoulder: [166, 130], elbow: [4, 58] },
    },
    {
      label: 'walk out',
      duration: 0.22,
      contacts: ['barKnee', 'handL', { type: 'handR', x: 0.54 }],
      pose: { ...ON_HANDS, pitch: 150, knee: 105, shoulder: 164 },
    },
    {
      duration: 0.4,
      contacts: ['barKnee', 'hand'],
      pose: { ...ON_HANDS, pitch: 147, knee: 80, shoulder: 156 },
    },
    {
      label: 'unhook',
      duration: 0.2,
      contacts: ['hand'],
      pose: { ...ON_HANDS, pitch: 146, spine: 0, hip: 32, knee: 35, shoulder: 154 },
    },
    {
      duration: 0.18,
      contacts: ['hand'],
      pose: { ...ON_HANDS, pitch: 126, spine: 18, hip: 74, knee: 40, shoulder: 146, ankle: 35 },
    },
    {
      label: 'feet down',
      duration: 0.18,
      contacts: ['hand', { type: 'ball', x: -0.14 }],
      pose: {
        ...ON_HANDS,
        pitch: 94,
        spine: 32,
        neck: -30,
        hip: 104,
        knee: 60,
        shoulder: 138,
        ankle: -5,
      },
    },
    {
      duration: 0.28,
      contacts: ['hand', 'ball'],
      pose: {
        ...SQUAT,
        pitch: 65,
        spine: 40,
        hip: 120,
        knee: 112,
        ankle: -20,
        shoulder: 122,
        wrist: 70,
      },
    },
    ...holdKeyframe({
      label: 'crouch',
      duration: 0.6,
      contacts: ['ball'],
      balance: true,
      pose: { ...SQUAT, pitch: 26 },
    }),
  ],
  assertions: [
    {
      description: 'The knees stay hooked until the hands have walked out',
      at: ['knees hooked', 'walk out'],
      measure: 'knee',
      min: 95,
    },
    {
      description: 'The hands walk away from the bar',
      at: 'walk out',
      measure: ({ wrist }) => wrist.x,
      min: 0.4,
    },
    {
      description: 'Arms are straight while they bear the weight',
      at: ['walk out', 'feet down'],
      measure: 'elbow',
      max: 10,
    },
    {
      description: 'The head stays clear of the mat',
      at: ['knees hooked', 'crouch'],
      measure: ({ head }) => head.y,
      min: 0.28,
    },
  ],
} satisfies Motion;
