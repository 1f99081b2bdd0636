import type { Landmarks } from '../../src/body/landmarks';
import { LOW_BAR_HEIGHT_M } from '../common/bar';

/** Returns an assertion measure: the distance in metres from `landmark` to the bar's axis. */
export function createBarDistanceMeasure(
  landmark: keyof Landmarks,
  barHeight = LOW_BAR_HEIGHT_M,
): (landmarks: Landmarks) => number {
  return ({ [landmark]: { x, y } }) => Math.hypot(x, y - barHeight);
}

export function measureAnkleGap({ ankleL, ankleR }: Landmarks): number {
  return ankleL.distanceTo(ankleR);
}
