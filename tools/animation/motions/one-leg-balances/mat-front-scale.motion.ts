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
  azimuths: { oblique: 46 },
  poster: 'balance',
  sequence: ['ready', 'leg leads', 'balance'],
  keyframes: [
    ...createBalanceStart(ARMS_OUT),
    createOneLegKeyframe('weight shift', 0.5, TOE_BEHIND),
    createOneLegKeyframe('leg leads', 0.5, {
      ...ARMS_OUT,
      pitch: 36,
      spine: -22,
      neck: -10,
      hip: [38, -20],
      ankle: [2, 60],
    }),
    ...createBalanceHold({
      ...ARMS_OUT,
      shoulder: -60,
      armSpread: 72,
      pronation: -70,
      pitch: 86,
      spine: -26,
      neck: -38,
      hip: [90, -10],
      ankle: [4, 60],
    }),
    createOneLegKeyframe('leg lowers', 1.05, TOE_BEHIND),
    ...createBalanceFinish(ARMS_OUT),
  ],
  assertions: [
    ...BALANCE_ASSERTIONS,
    ARMS_OUT_ASSERTION,
    {
      description: 'The free leg reaches hip height',
      at: ['balance', 'hold'],
      measure: ({ ankleR, hip }) => ankleR.y - hip.y,
      min: 0,
    },
    {
      description: 'The trunk is nearly horizontal',
      at: ['balance', 'hold'],
      measure: ({ shoulder, hip }) => shoulder.y - hip.y,
      min: 0,
      max: 0.16,
    },
    { description: 'The head is up', at: ['balance', 'hold'], measure: 'neck', max: -25 },
  ],
} satisfies Motion;
