import type { Scenery } from '../../src/motion';
import { createVaultScene } from '../common/vault';

const ROLL_BOX_LENGTH_M = 1.2;

/** A vault scene with a long box, and a mat under it that extends to both sides. */
export function createRollScene(boardEnd: number): Scenery[] {
  return [
    ...createVaultScene({ boardEnd, height: 0.7, length: ROLL_BOX_LENGTH_M }),
    { type: 'mat', start: 0, end: ROLL_BOX_LENGTH_M, height: 0.08, halfWidth: 1.2 },
  ];
}

/** A vault scene whose landing mat is 0.2 m thick. */
export function createThickMatScene(options: Parameters<typeof createVaultScene>[0]): Scenery[] {
  return createVaultScene(options).map((item) =>
    item.type === 'mat' ? { ...item, height: 0.2, halfWidth: 0.8 } : item,
  );
}
