import type { Keyframe, Motion, Pose } from '../../src/motion';
import { createBarScene, OVERGRIP } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

const HANG: Pose = { ...OVERGRIP, spine: 4, hip: 46, knee: 105, ankle: 40, shoulder: 172 };
const STANDING: Omit<Keyframe, 'duration'> = {
  contacts: ['grip', { type: 'foot', x: 0.03 }],
  pose: { ...OVERGRIP, hip: 14, knee: 26, ankle: -12, shoulder: 168 },
};

export default {
  scene: createBarScene(1.86),
  views: ['oblique'],
  azimuths: { oblique: 35 },
  poster: 'sway forward',
  sequence: ['thumbs round', 'feet up', 'sway forward', 'sway back', 'feet down'],
  keyframes: [
    ...holdKeyframe({ ...STANDING, label: 'thumbs round', duration: 0 }, 0.5),
    {
      duration: 0.25,
      contacts: ['grip', 'ball'],
      pose: { ...HANG, pitch: 3, hip: 26, knee: 48, ankle: 5 },
    },
    { label: 'feet up', duration: 0.35, contacts: ['grip'], pose: { ...HANG, pitch: -8, hip: 52 } },
    { duration: 0.45, contacts: ['grip'], pose: { ...HANG, pitch: -15, hip: 56 } },
    { duration: 0.97, contacts: ['grip'], pose: { ...HANG, pitch: -1, hip: 42 } },
    {
      label: 'sway forward',
      duration: 1,
      contacts: ['grip'],
      pose: { ...HANG, pitch: -18, hip: 58 },
    },
    { label: 'sway back', duration: 1, contacts: ['grip'], pose: { ...HANG, pitch: 0 } },
    {
      duration: 0.35,
      contacts: ['grip', { type: 'ball', x: 0.03 }],
      pose: { ...HANG, hip: 24, knee: 48, ankle: 5 },
    },
    ...holdKeyframe({ ...STANDING, label: 'feet down', duration: 0.35 }),
  ],
  assertions: [
    { description: 'Arms stay long', at: ['thumbs round', 'feet down'], measure: 'elbow', max: 8 },
    {
      description: 'The feet stay off the mat',
      at: ['feet up', 'sway back'],
      measure: ({ toe }) => toe.y,
      min: 0.2,
    },
    {
      description: 'The sway is gentle',
      at: ['feet up', 'sway back'],
      measure: ({ centreOfMass }) => Math.abs(centreOfMass.x),
      max: 0.25,
    },
  ],
} satisfies Motion;
