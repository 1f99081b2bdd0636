import type { Motion } from '../../src/motion';

import {
  createLanding,
  FIRST_SWING,
  HIGH_BAR_SCENE,
  HOLLOW,
  JUMP_TO_SWING,
  LONG_HANG,
  REGRIP_AND_DOWNSWING,
  TOE_KICK,
} from './longHang';

export default {
  scene: HIGH_BAR_SCENE,
  views: ['side', 'oblique'],
  poster: 'toes forward',
  sequence: ['regrip', 'long at the bottom', 'toes forward'],
  keyframes: [
    ...JUMP_TO_SWING,
    ...FIRST_SWING,
    ...REGRIP_AND_DOWNSWING,
    { label: 'kick', duration: 0.37, contacts: ['grip'], pose: { ...TOE_KICK, pitch: -47 } },
    {
      label: 'toes forward',
      duration: 0.23,
      contacts: ['grip'],
      pose: { ...TOE_KICK, pitch: -56 },
    },
    { duration: 0.5, contacts: ['grip'], pose: { ...LONG_HANG, pitch: -10 } },
    { label: 'let go', duration: 0.58, contacts: ['grip'], pose: { ...HOLLOW, pitch: 24 } },
    ...createLanding(-0.58, 0.28),
  ],
  assertions: [
    { description: 'Arms stay straight', at: ['catch', 'let go'], measure: 'elbow', max: 8 },
    {
      description: 'The shoulders are open through the bottom',
      at: 'long at the bottom',
      measure: 'shoulder',
      min: 175,
    },
    {
      description: 'The toes kick ahead of the hips',
      at: 'kick',
      measure: ({ toe, hip }) => toe.x - hip.x,
      min: 0.75,
    },
    {
      description: 'The hands shift over the bar at the rear peak',
      at: 'regrip',
      measure: 'wrist',
      max: -20,
    },
  ],
} satisfies Motion;
