import type { Motion, Pose } from '../../src/motion';
import { STRETCH } from '../common/poses';
import { createFinish, FORWARD_ROLL_ENTRY } from '../common/sequences';
import { HEADSTAND, TRIPOD_CONTACTS } from '../handstands/headstand';

const PIKE: Pose = { ...HEADSTAND, spine: 22, elbow: 104, armSpread: 16, wrist: 75 };
const ARCH: Pose = { ...STRETCH, spine: -36, neck: -22, hip: -18, shoulder: 184 };

export default {
  scene: [{ type: 'mat', start: -0.6, end: 2.5 }],
  views: ['side', 'oblique'],
  poster: 'push',
  sequence: ['hips pass', 'hips open', 'push', 'touchdown', 'finish'],
  keyframes: [
    ...FORWARD_ROLL_ENTRY.slice(0, 3),
    {
      label: 'head down',
      duration: 0.7,
      contacts: ['ball', ...TRIPOD_CONTACTS],
      pose: {
        ...PIKE,
        pitch: 134,
        spine: 32,
        neck: -4,
        hip: 106,
        knee: 32,
        ankle: -10,
        shoulder: 84,
        elbow: 110,
      },
    },
    {
      label: 'piked headstand',
      duration: 0.45,
      contacts: TRIPOD_CONTACTS,
      pose: { ...PIKE, pitch: 170, spine: 18, neck: -14, hip: 114, shoulder: 104 },
    },
    {
      label: 'hips pass',
      duration: 0.3,
      contacts: TRIPOD_CONTACTS,
      pose: { ...PIKE, pitch: 194, spine: 10, neck: -18, hip: 120, shoulder: 118, elbow: 92 },
    },
    {
      label: 'hips open',
      duration: 0.2,
      contacts: ['hand'],
      pose: {
        ...PIKE,
        pitch: 212,
        spine: -8,
        neck: -18,
        hip: 50,
        shoulder: 128,
        elbow: 78,
        wrist: 88,
      },
    },
    {
      label: 'push',
      duration: 0.15,
      contacts: ['hand'],
      pose: { ...ARCH, pitch: 234, spine: -26, hip: -10, shoulder: 184, elbow: 12, wrist: 102 },
    },
    {
      label: 'arch',
      duration: 0.15,
      contacts: [],
      pose: { ...ARCH, pitch: 288, spine: -42, knee: 12 },
    },
    {
      label: 'touchdown',
      duration: 0.15,
      contacts: [{ type: 'ball', x: 1.66 }],
      pose: { ...ARCH, pitch: 338, spine: -32, hip: 2, knee: 38, ankle: 20 },
    },
    {
      duration: 0.2,
      contacts: ['foot'],
      pose: { ...STRETCH, pitch: 366, spine: -10, neck: -8, hip: 42, knee: 66, ankle: -30 },
    },
    ...createFinish({ pitch: 362 }, 0.6),
  ],
  assertions: [
    {
      description: 'Feet stay below the hips in the pike',
      at: ['piked headstand', 'hips pass'],
      measure: ({ hip, ankle }) => hip.y - ankle.y,
      min: 0.05,
    },
    {
      description: 'Hips pass the head before they open',
      at: 'hips pass',
      measure: ({ hip, head }) => hip.x - head.x,
      min: 0.12,
    },
    {
      description: 'Legs swing straight',
      at: ['piked headstand', 'push'],
      measure: 'knee',
      max: 5,
    },
    { description: 'Arms extend before the flight', at: 'push', measure: 'elbow', max: 20 },
    {
      description: 'The arch lasts until landing',
      at: ['push', 'touchdown'],
      measure: 'spine',
      max: -20,
    },
  ],
} satisfies Motion;
