import type { Motion } from '../../src/motion';

import { createLanding, FIRST_SWING, HIGH_BAR_SCENE, HOLLOW, JUMP_TO_SWING } from './longHang';

export default {
  scene: HIGH_BAR_SCENE,
  views: ['side', 'oblique'],
  poster: 'let go',
  sequence: ['first kick', 'swing back', 'let go', 'landing'],
  keyframes: [
    ...JUMP_TO_SWING,
    ...FIRST_SWING,
    {
      label: 'press down',
      duration: 0.37,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: 22, spine: 6, hip: 0, shoulder: 168, wrist: -15 },
    },
    {
      label: 'let go',
      duration: 0.22,
      contacts: ['grip'],
      pose: { ...HOLLOW, pitch: 19, spine: 10, neck: -10, hip: 6, shoulder: 148, wrist: -20 },
    },
    ...createLanding(-0.7, 0.35),
  ],
  assertions: [
    {
      description: 'Straight arms press the bar down',
      at: ['swing back', 'let go'],
      measure: 'elbow',
      max: 8,
    },
    {
      description: 'The shoulder angle closes before the release',
      at: 'let go',
      measure: 'shoulder',
      max: 155,
    },
    {
      description: 'The release is at the rear peak',
      at: 'let go',
      measure: ({ centreOfMass }) => centreOfMass.x,
      max: -0.62,
    },
    {
      description: 'The body drops upright',
      at: ['let go', 'touchdown'],
      measure: ({ head, hip }) => head.y - hip.y,
      min: 0.48,
    },
    { description: 'The knees bend on landing', at: 'landing', measure: 'knee', min: 65 },
  ],
} satisfies Motion;
