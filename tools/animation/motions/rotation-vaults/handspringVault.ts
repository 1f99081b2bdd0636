import { createVaultScene } from '../shared/vault';
import { createRunningTakeoff, SPRINT_PACE, TAKEOFF } from '../vault-drills/phases';

const BOARD_END_M = -0.75;

export const HANDSPRING_SCENE = createVaultScene({ boardEnd: BOARD_END_M });
export const HANDSPRING_TAKEOFF = createRunningTakeoff(BOARD_END_M, SPRINT_PACE, {
  ...TAKEOFF,
  pitch: 32,
  hip: 20,
  shoulder: 138,
});
