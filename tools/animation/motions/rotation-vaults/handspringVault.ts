import { createRunningTakeoff, SPRINT_PACE, TAKEOFF } from '../vault-drills/phases';

import { createThickMatScene } from './scenes';

const BOARD_END_M = -0.75;

export const HANDSPRING_SCENE = createThickMatScene({ boardEnd: BOARD_END_M });
export const HANDSPRING_TAKEOFF = createRunningTakeoff(BOARD_END_M, SPRINT_PACE, {
  ...TAKEOFF,
  pitch: 32,
  hip: 20,
  shoulder: 138,
});
