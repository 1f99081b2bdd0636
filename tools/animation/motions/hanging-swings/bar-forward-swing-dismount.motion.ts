import type { Motion } from '../../src/motion';

import {
  ARCH,
  createLanding,
  FIRST_SWING,
  HIGH_BAR_SCENE,
  JUMP_TO_SWING,
  REGRIP_AND_DOWNSWING,
  TOE_KICK,
} from './longHang';

export default {
  scene: HIGH_BAR_SCENE,
  views: ['side', 'oblique'],
  poster: 'push away',
  sequence: ['long at the bottom', 'kick', 'push away', 'flight', 'landing'],
  keyframes: [
    ...JUMP_TO_SWING,
    ...FIRST_SWING,
    ...REGRIP_AND_DOWNSWING,
    {
      label: 'kick',
      duration: 0.27,
      contacts: ['grip'],
      pose: { ...TOE_KICK, pitch: -37, hip: 30, shoulder: 176 },
    },
    {
      label: 'stop legs',
      duration: 0.13,
      contacts: ['grip'],
      pose: { ...TOE_KICK, pitch: -39, spine: 7, hip: 20, shoulder: 182 },
    },
    {
      label: 'push away',
      duration: 0.17,
      contacts: ['grip'],
      pose: { ...ARCH, pitch: -29, spine: -11, hip: -3, shoulder: 192 },
    },
    {
      label: 'flight',
      duration: 0.18,
      contacts: [],
      pose: {
        ...ARCH,
        pitch: -13,
        spine: -14,
        hip: -5,
        knee: 8,
        ankle: 45,
        shoulder: 172,
        armSpread: 18,
      },
    },
    ...createLanding(1.02, 0.2, { pitch: 4 }),
  ],
  assertions: [
    { description: 'The legs kick up', at: 'kick', measure: 'hip', min: 25 },
    { description: 'The hips are open at the release', at: 'push away', measure: 'hip', max: 0 },
    {
      description: 'The hands push the bar behind the head',
      at: 'push away',
      measure: 'shoulder',
      min: 185,
    },
    {
      description: 'The body is upright in flight',
      at: ['flight', 'touchdown'],
      measure: ({ head, hip }) => head.y - hip.y,
      min: 0.55,
    },
  ],
} satisfies Motion;
