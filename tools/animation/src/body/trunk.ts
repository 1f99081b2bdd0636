import { clamp } from '../math/numbers';

import type { Bone } from './Bone';
import type { Skeleton } from './Skeleton';
import { AXIAL_INDEX } from './channels';
import { getLumbarOffset, PROFILES } from './profiles';

/**
 * Returns the frame of the trunk's section at `distance` above the hips, extrapolated at the ends.
 */
export function getTrunkFrame({ spine, values }: Skeleton, distance: number): Bone {
  const { distances, length } = PROFILES.trunk;
  const innerDistance = clamp(distance, 0, length);
  const upperIndex = Math.max(
    1,
    distances.findIndex((value) => value >= innerDistance),
  );
  const lowerDistance = distances[upperIndex - 1];
  const fraction = (innerDistance - lowerDistance) / (distances[upperIndex] - lowerDistance);
  const frame = spine[upperIndex - 1].createChild();
  for (const vector of ['origin', 'xAxis', 'yAxis', 'zAxis'] as const) {
    frame[vector].lerp(spine[upperIndex][vector], fraction);
  }
  return frame.attachTo(
    frame,
    getLumbarOffset(values[AXIAL_INDEX.spine], distance),
    distance - innerDistance,
  );
}
