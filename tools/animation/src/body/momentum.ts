/** Rotation about the z axis through the centre of mass, per unit of body mass. */

import { computeSum, FRAME_RATE_HZ } from '../math/numbers';

import { Skeleton } from './Skeleton';
import type { ChannelValues } from './channels';

export interface Spin {
  /** In m²/s. Forward rotation is positive. */
  momentum: number;
  /** In m². */
  inertia: number;
}

/** Returns the spin between each two consecutive elements of `poses`, which are one frame apart. */
export function computeSpins(poses: ChannelValues[]): Spin[] {
  const skeleton = new Skeleton(poses[0]);
  const massesByFrame = poses.map((values) => {
    const { masses, centreOfMass } = skeleton.setPose(values);
    return masses.map(({ position, fraction }) => ({
      x: position.x - centreOfMass.x,
      y: position.y - centreOfMass.y,
      fraction,
    }));
  });
  return massesByFrame.slice(1).map((masses, frameIndex) => {
    const previous = massesByFrame[frameIndex];
    const moments = masses.map(
      ({ x, y, fraction }, index) => fraction * (x * previous[index].y - y * previous[index].x),
    );
    return {
      momentum: computeSum(moments) * FRAME_RATE_HZ,
      inertia: computeSum(masses.map(({ x, y, fraction }) => fraction * (x * x + y * y))),
    };
  });
}
