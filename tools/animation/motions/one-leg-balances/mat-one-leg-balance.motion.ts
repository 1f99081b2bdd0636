import type { Motion } from '../../src/motion';

import {
  ARMS_OUT,
  ARMS_OUT_ASSERTION,
  BALANCE_ASSERTIONS,
  BALANCE_SCENE,
  createBalanceFinish,
  createBalanceHold,
  createBalanceStart,
  createOneLegKeyframe,
  TOE_BEHIND,
} from './balance';

export default {
  scene: BALANCE_SCENE,
  views: ['oblique', 'side'],
  poster: 'balance',
  sequence: ['ready', 'weight shift', 'balance', 'finish'],
  keyframes: [
    ...createBalanceStart(ARMS_OUT),
    createOneLegKeyframe('weight shift', 0.7, TOE_BEHIND),
    ...createBalanceHold({ ...ARMS_OUT, pitch: 20, spine: -22, hip: [20, -24], ankle: [0, 60] }),
    createOneLegKeyframe('leg lowers', 0.7, TOE_BEHIND),
    ...createBalanceFinish(ARMS_OUT),
  ],
  assertions: [
    ...BALANCE_ASSERTIONS,
    ARMS_OUT_ASSERTION,
    {
      description: 'The trunk stays upright',
      at: ['ready', 'finish'],
      measure: ({ shoulder, hip }) => Math.abs(shoulder.x - hip.x),
      max: 0.1,
    },
    {
      description: 'The free foot is clear of the mat',
      at: ['balance', 'hold'],
      measure: ({ toeR }) => toeR.y,
      min: 0.2,
    },
  ],
} satisfies Motion;
