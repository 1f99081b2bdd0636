import type { Motion } from '../../src/motion';
import { TUCK } from '../common/poses';
import { holdKeyframe } from '../common/sequences';
import { BENT_ARM_SUPPORT, createRollEntry } from '../forward-rolls/rollEntry';
import { TUCK_SIT } from '../forward-rolls/rollExit';

export default {
  scene: [{ type: 'mat', start: -0.6, end: 2.5 }],
  views: ['side'],
  poster: 'hips high',
  sequence: ['hands flat', 'hips high', 'back of head', 'round back', 'sit'],
  keyframes: [
    ...createRollEntry(),
    {
      duration: 0.27,
      contacts: ['trunk'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 184, hip: 96, knee: 55, shoulder: 118 },
    },
    {
      label: 'round back',
      duration: 0.28,
      contacts: ['trunk'],
      pose: { ...TUCK, pitch: 250, hip: 100, knee: 95, elbow: 45, armSpread: 16 },
    },
    {
      duration: 0.42,
      contacts: ['seat', 'foot'],
      pose: {
        ...TUCK_SIT,
        pitch: 320,
        hip: 98,
        knee: 106,
        ankle: 32,
        shoulder: 105,
        armSpread: 10,
      },
    },
    ...holdKeyframe(
      {
        label: 'sit',
        duration: 0.5,
        contacts: ['seat', 'foot'],
        pose: {
          pitch: 340,
          spine: 32,
          neck: -8,
          hip: 120,
          knee: 112,
          ankle: 28,
          shoulder: 100,
          armSpread: 8,
        },
      },
      0.5,
    ),
  ],
  assertions: [
    {
      description: 'Hips rise before the roll',
      at: 'hips high',
      measure: ({ hip, shoulder }) => hip.y - shoulder.y,
      min: 0.2,
    },
    { description: 'Chin is tucked on contact', at: 'back of head', measure: 'neck', min: 60 },
    { description: 'Back is round', at: ['back of head', 'round back'], measure: 'spine', min: 55 },
    { description: 'The roll ends sitting', at: 'sit', measure: ({ hip }) => hip.y, max: 0.18 },
  ],
} satisfies Motion;
