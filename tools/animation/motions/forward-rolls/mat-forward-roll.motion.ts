import type { Motion } from '../../src/motion';
import { SQUAT, TUCK } from '../shared/poses';
import { createFinish, FORWARD_ROLL_ENTRY } from '../shared/sequences';

export default {
  scene: [{ type: 'mat', start: -0.6, end: 2.4 }],
  views: ['side', 'oblique'],
  poster: 'round back',
  sequence: ['hands flat', 'back of head', 'round back', 'heels in', 'reach forward'],
  keyframes: [
    ...FORWARD_ROLL_ENTRY,
    {
      label: 'back of head',
      duration: 0.27,
      contacts: ['ball', 'hand', 'head'],
      pose: {
        ...TUCK,
        pitch: 128,
        spine: 62,
        neck: 58,
        hip: 85,
        knee: 4,
        ankle: 45,
        shoulder: 96,
        armTurn: -10,
        elbow: 98,
        armSpread: 20,
        wrist: 80,
      },
    },
    {
      label: 'shoulders',
      duration: 0.2,
      contacts: ['trunk'],
      pose: {
        ...TUCK,
        pitch: 182,
        hip: 82,
        knee: 2,
        ankle: 62,
        shoulder: 118,
        elbow: 105,
        armSpread: 18,
        wrist: 50,
      },
    },
    {
      label: 'round back',
      duration: 0.2,
      contacts: ['trunk'],
      pose: { ...TUCK, pitch: 246, hip: 78, knee: 22, shoulder: 90, elbow: 45, armSpread: 14 },
    },
    {
      label: 'heels in',
      duration: 0.25,
      contacts: ['trunk', 'foot'],
      pose: {
        ...TUCK,
        pitch: 324,
        spine: 62,
        neck: 12,
        hip: 112,
        knee: 130,
        ankle: 18,
        shoulder: 108,
        elbow: 4,
        armSpread: 8,
      },
    },
    {
      label: 'reach forward',
      duration: 0.33,
      contacts: ['foot'],
      pose: { ...SQUAT, pitch: 370, spine: 48, hip: 120, knee: 142, ankle: -34, shoulder: 148 },
    },
    ...createFinish({ pitch: 362 }, 0.75),
  ],
  assertions: [
    {
      description: 'Hips rise above the head',
      at: 'hips high',
      measure: ({ hip, head }) => hip.y - head.y,
      min: 0.3,
    },
    {
      description: 'Chin stays tucked',
      at: ['back of head', 'round back'],
      measure: 'neck',
      min: 40,
    },
    {
      description: 'Back stays round',
      at: ['back of head', 'heels in'],
      measure: 'spine',
      min: 50,
    },
    {
      description: 'Hands reach past the feet',
      at: 'reach forward',
      measure: ({ wrist, toe }) => wrist.x - toe.x,
      min: 0.2,
    },
  ],
} satisfies Motion;
