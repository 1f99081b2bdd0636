import type { ContactSpec, Motion, Pose } from '../../src/motion';

import {
  BALANCE_ASSERTIONS,
  BALANCE_SCENE,
  createBalanceFinish,
  createBalanceHold,
  createBalanceStart,
  createOneLegKeyframe,
} from './balance';

const HEEL_HOLD: ContactSpec[] = [{ type: 'holdR', target: 'shinR', face: 'left', along: 0.37 }];
const ONE_ARM_OUT: Pose = { yaw: 90, shoulder: [90, 10], armSpread: [80, 6], pronation: [0, -30] };
const KNEE_LIFT: Pose = {
  ...ONE_ARM_OUT,
  hip: [0, 65],
  knee: [0, 90],
  legSpread: [0, 26],
  legTurn: [0, 15],
  ankle: [0, 40],
  shoulder: [100, 42],
  armSpread: [80, -8],
};
const HEEL_GRASP: Pose = {
  yaw: 90,
  tilt: -4,
  spine: 22,
  neck: -10,
  hip: [0, 125],
  legSpread: [0, 42],
  legTurn: [0, 25],
  knee: [0, 122],
  ankle: [0, 45],
  shoulder: [130, 52],
  armSpread: [78, -6],
  elbow: [0, 12],
  pronation: [0, 35],
  fingers: [0, 50],
};
const Y_SHAPE: Pose = {
  ...HEEL_GRASP,
  pitch: -6,
  tilt: -22,
  spine: 6,
  sideBend: 14,
  neck: 0,
  hip: [-6, 148],
  legSpread: [20, 48],
  legTurn: 0,
  knee: 0,
  ankle: [0, 58],
  shoulder: [176, 106],
  armSpread: [34, 56],
  wrist: [0, 25],
};

export default {
  scene: BALANCE_SCENE,
  views: ['side', 'oblique'],
  azimuths: { oblique: 30 },
  poster: 'balance',
  sequence: ['ready', 'heel grasp', 'balance'],
  keyframes: [
    ...createBalanceStart(ONE_ARM_OUT),
    createOneLegKeyframe('knee lifts', 0.5, KNEE_LIFT),
    createOneLegKeyframe('heel grasp', 0.4, HEEL_GRASP, HEEL_HOLD),
    ...createBalanceHold(Y_SHAPE, HEEL_HOLD),
    createOneLegKeyframe('knee bends', 0.75, HEEL_GRASP, HEEL_HOLD),
    createOneLegKeyframe('leg lowers', 0.4, KNEE_LIFT),
    ...createBalanceFinish(ONE_ARM_OUT),
  ],
  assertions: [
    ...BALANCE_ASSERTIONS,
    {
      description: 'The held foot reaches shoulder height',
      at: ['balance', 'hold'],
      measure: ({ ankleR, shoulder }) => ankleR.y - shoulder.y,
      min: 0,
    },
    {
      description: 'The leg extends to the side',
      at: ['balance', 'hold'],
      measure: ({ ankleR, hip }) => hip.x - ankleR.x,
      min: 0.35,
    },
    {
      description: 'The free arm is raised',
      at: ['balance', 'hold'],
      measure: ({ wristL, head }) => wristL.y - head.y,
      min: 0.05,
    },
  ],
} satisfies Motion;
