import type { Motion, Pose } from '../../src/motion';

import {
  BALANCE_ASSERTIONS,
  BALANCE_SCENE,
  createBalanceFinish,
  createBalanceHold,
  createBalanceStart,
  createOneLegKeyframe,
} from './balance';

const ONE_ARM_UP: Pose = { yaw: 90, shoulder: [176, 0], armSpread: [10, 24], pronation: -90 };
const TOE_TO_SIDE: Pose = { ...ONE_ARM_UP, tilt: -10, legSpread: [7, 18], ankle: [0, 50] };

export default {
  scene: BALANCE_SCENE,
  views: ['side', 'oblique'],
  poster: 'balance',
  sequence: ['ready', 'leg leads', 'balance'],
  keyframes: [
    ...createBalanceStart(ONE_ARM_UP),
    createOneLegKeyframe('weight shift', 0.55, TOE_TO_SIDE),
    createOneLegKeyframe('leg leads', 0.45, {
      ...TOE_TO_SIDE,
      tilt: -32,
      sideBend: -6,
      legSpread: [32, 26],
    }),
    ...createBalanceHold({
      ...ONE_ARM_UP,
      tilt: -72,
      sideBend: -12,
      legSpread: [76, 22],
      ankle: [0, 60],
    }),
    createOneLegKeyframe('leg lowers', 1.05, TOE_TO_SIDE),
    ...createBalanceFinish(ONE_ARM_UP),
  ],
  assertions: [
    ...BALANCE_ASSERTIONS,
    {
      description: 'The free leg is horizontal',
      at: ['balance', 'hold'],
      measure: ({ ankleR, hipR }) => Math.abs(ankleR.y - hipR.y),
      max: 0.1,
    },
    {
      description: 'The trunk is nearly horizontal',
      at: ['balance', 'hold'],
      measure: ({ chest, hip }) => chest.y - hip.y,
      max: 0.12,
    },
    {
      description: 'The chest faces the front',
      at: ['ready', 'hold'],
      measure: ({ shoulderL, shoulderR }) => Math.abs(shoulderL.z - shoulderR.z),
      max: 0.05,
    },
  ],
} satisfies Motion;
