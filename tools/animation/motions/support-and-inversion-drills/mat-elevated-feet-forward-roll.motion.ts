import type { Motion, Pose } from '../../src/motion';
import { HAND_SUPPORT, TUCK } from '../common/poses';
import { holdKeyframe } from '../common/sequences';
import forwardRoll from '../forward-rolls/mat-forward-roll.motion';

const PIKE: Pose = {
  ...HAND_SUPPORT,
  pitch: 162,
  spine: 12,
  hip: 110,
  knee: 36,
  shoulder: 170,
  ankle: -10,
};
const LOWERED: Pose = {
  ...TUCK,
  pitch: 154,
  spine: 50,
  neck: 66,
  hip: 62,
  knee: 0,
  shoulder: 96,
  elbow: 118,
  armSpread: 14,
  armTurn: -10,
  wrist: 78,
};
const ROLL_EXIT = forwardRoll.keyframes.slice(
  forwardRoll.keyframes.findIndex(({ label }) => label === 'round back'),
);

export default {
  scene: [
    { type: 'box', start: -1.45, end: -0.65, height: 0.6 },
    { type: 'mat', start: -0.65, end: 1.9 },
  ],
  views: ['side'],
  poster: 'arms bend',
  sequence: ['hips high', 'back of head', 'round back', 'reach forward'],
  keyframes: [
    ...holdKeyframe(
      {
        label: 'hips high',
        duration: 0,
        contacts: [
          { type: 'hand', x: 0 },
          { type: 'ball', x: -0.75 },
        ],
        pose: PIKE,
      },
      0.7,
    ),
    {
      label: 'arms bend',
      duration: 0.6,
      contacts: ['hand', 'ball'],
      pose: {
        ...LOWERED,
        spine: 26,
        neck: 30,
        hip: 88,
        knee: 16,
        ankle: 5,
        shoulder: 136,
        elbow: 66,
        armSpread: 12,
        wrist: 75,
      },
    },
    { label: 'back of head', duration: 0.5, contacts: ['hand', 'ball', 'head'], pose: LOWERED },
    {
      duration: 0.33,
      contacts: ['trunk'],
      pose: { ...LOWERED, pitch: 190, spine: 66, hip: 72, shoulder: 120, elbow: 104, wrist: 50 },
    },
    ...ROLL_EXIT,
  ],
  assertions: [
    {
      description: 'Hips start above the shoulders',
      at: 'hips high',
      measure: ({ hip, shoulder }) => Math.abs(hip.x - shoulder.x),
      max: 0.15,
    },
    { description: 'Arms lower the body', at: 'arms bend', measure: 'elbow', min: 45 },
    {
      description: 'The chin is tucked on the mat',
      at: ['back of head', 'round back'],
      measure: 'neck',
      min: 45,
    },
    { description: 'The roll is round', at: ['round back', 'heels in'], measure: 'spine', min: 50 },
  ],
} satisfies Motion;
