import type { Motion, Pose } from '../../src/motion';
import { STRETCH } from '../common/poses';
import { createFinish, FORWARD_ROLL_ENTRY } from '../common/sequences';

const NECK_SUPPORT: Pose = {
  spine: 68,
  neck: 74,
  ankle: 60,
  shoulder: 114,
  elbow: 108,
  armSpread: 14,
  armTurn: -10,
  wrist: 100,
};

export default {
  scene: [{ type: 'mat', start: -0.6, end: 2.4 }],
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['deep pike', 'whip', 'push', 'touchdown', 'finish'],
  keyframes: [
    ...FORWARD_ROLL_ENTRY,
    {
      duration: 0.4,
      contacts: ['ball', 'hand', 'head'],
      pose: {
        ...NECK_SUPPORT,
        pitch: 136,
        neck: 66,
        hip: 90,
        ankle: 40,
        shoulder: 100,
        elbow: 112,
        wrist: 85,
      },
    },
    {
      label: 'deep pike',
      duration: 0.35,
      contacts: ['hand', 'shoulders'],
      pose: { ...NECK_SUPPORT, pitch: 160, hip: 96 },
    },
    {
      label: 'hips pass',
      duration: 0.3,
      contacts: ['hand', 'shoulders'],
      pose: { ...NECK_SUPPORT, pitch: 167, hip: 90 },
    },
    {
      label: 'whip',
      duration: 0.2,
      contacts: ['hand', 'shoulders'],
      pose: { ...NECK_SUPPORT, pitch: 194, spine: 34, hip: 34 },
    },
    {
      label: 'push',
      duration: 0.2,
      contacts: ['hand'],
      pose: {
        ...STRETCH,
        pitch: 244,
        spine: -32,
        neck: -5,
        hip: -14,
        shoulder: 176,
        elbow: 22,
        wrist: 95,
      },
    },
    {
      label: 'arch',
      duration: 0.14,
      contacts: [],
      pose: { ...STRETCH, pitch: 290, spine: -44, neck: -22, hip: -22, knee: 20, shoulder: 186 },
    },
    {
      label: 'touchdown',
      duration: 0.14,
      contacts: [{ type: 'ball', x: 1.6 }],
      pose: {
        ...STRETCH,
        pitch: 334,
        spine: -34,
        neck: -18,
        hip: 4,
        knee: 50,
        ankle: 15,
        shoulder: 184,
      },
    },
    {
      duration: 0.2,
      contacts: ['foot'],
      pose: {
        ...STRETCH,
        pitch: 366,
        spine: -10,
        neck: -10,
        hip: 50,
        knee: 76,
        ankle: -32,
        shoulder: 176,
      },
    },
    ...createFinish({ pitch: 362 }, 0.6),
  ],
  assertions: [
    {
      description: 'Feet stay low in the pike',
      at: 'deep pike',
      measure: ({ hip, ankle }) => hip.y - ankle.y,
      min: 0.1,
    },
    {
      description: 'Hips pass the shoulders before the whip',
      at: 'hips pass',
      measure: ({ hip, shoulder }) => hip.x - shoulder.x,
      min: 0.05,
    },
    {
      description: 'Knees are straight in the whip',
      at: ['deep pike', 'push'],
      measure: 'knee',
      max: 5,
    },
    { description: 'Arms straighten', at: 'push', measure: 'elbow', max: 25 },
    { description: 'The flight is arched', at: ['push', 'touchdown'], measure: 'spine', max: -20 },
  ],
} satisfies Motion;
