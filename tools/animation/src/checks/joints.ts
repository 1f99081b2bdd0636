/** Checks of joint angles. */

import { type Channel, CHANNELS } from '../body/channels';
import { createRange, findMaximum } from '../math/numbers';
import type { SolvedFigure } from '../solver/types';

import type { Measurement } from './limits';

/** The channels that define a technique. The solver may set the others freely. */
export const TECHNIQUE_CHANNELS = CHANNELS.filter(({ name }) =>
  /^(pitch|spine|neck|shoulder|elbow|hip|legSpread|knee)/.test(name),
);
/** Hands and feet stop abruptly on impact, so their channels have no acceleration limit. */
const SMOOTH_CHANNELS = CHANNELS.filter(
  ({ name }) => !/^(wrist|ankle|pronation|fingers)/.test(name),
);

function measureWorstChannel(
  check: Measurement['check'],
  frameIndex: number,
  channels: Channel[],
  getValue: (channel: Channel) => number,
): Measurement {
  const worst = findMaximum(channels, getValue);
  return { check, frameIndex, value: getValue(worst), detail: worst.name };
}

export function measureJointAccelerations({ frames }: SolvedFigure): Measurement[] {
  return createRange(1, frames.length - 1).map((frameIndex) => {
    const [before, current, after] = frames
      .slice(frameIndex - 1, frameIndex + 2)
      .map(({ values }) => values);
    return measureWorstChannel('jointAcceleration', frameIndex, SMOOTH_CHANNELS, ({ index }) =>
      Math.abs(before[index] - 2 * current[index] + after[index]),
    );
  });
}

export function measureJointAngles({ frames, keyframes }: SolvedFigure): Measurement[] {
  return [
    ...frames.map(({ values }, frameIndex) =>
      measureWorstChannel('jointExcess', frameIndex, CHANNELS, ({ index, min, max }) =>
        Math.max(min - values[index], values[index] - max),
      ),
    ),
    ...keyframes.map(({ frameIndex, values, authoredValues }) =>
      measureWorstChannel('keyCorrection', frameIndex, TECHNIQUE_CHANNELS, ({ index }) =>
        Math.abs(values[index] - authoredValues[index]),
      ),
    ),
  ];
}
