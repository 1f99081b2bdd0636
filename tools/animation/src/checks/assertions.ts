import { Skeleton } from '../body/Skeleton';
import { CHANNELS, type ChannelValues } from '../body/channels';
import { getLandmarks } from '../body/landmarks';
import { createRange, findMaximum } from '../math/numbers';
import type { Assertion } from '../motion';
import { describeFrame, getLabelFrameIndex } from '../solver/labels';
import type { SolvedFigure } from '../solver/types';

function evaluateMeasure(measure: Assertion['measure'], values: ChannelValues): number[] {
  if (typeof measure === 'function') return [measure(getLandmarks(new Skeleton(values)))];
  const channels = CHANNELS.filter(
    ({ name, baseName }) => measure === name || measure === baseName,
  );
  if (channels.length === 0) throw new Error(`Unknown channel "${measure}" in an assertion`);
  return channels.map(({ index }) => values[index]);
}

/** Returns a failure message, or undefined if `gymnast` meets `assertion`. */
export function checkAssertion(gymnast: SolvedFigure, assertion: Assertion): string | undefined {
  const { description, at, measure, min = -Infinity, max = Infinity } = assertion;
  if (min === -Infinity && max === Infinity) {
    throw new Error(`Assertion "${description}" needs min or max`);
  }
  const [start, end = start] = [at].flat().map((label) => getLabelFrameIndex(gymnast, label));
  if (end < start) throw new Error(`Assertion "${description}" has its labels in reverse order`);

  const samples = createRange(start, end + 1).flatMap((frameIndex) =>
    evaluateMeasure(measure, gymnast.frames[frameIndex].values).map((value) => ({
      frameIndex,
      value,
    })),
  );
  const { value, frameIndex } = findMaximum(samples, (sample) =>
    Math.max(min - sample.value, sample.value - max),
  );
  if (value >= min && value <= max) return undefined;
  const bound = value < min ? `< ${min}` : `> ${max}`;
  return `assertion "${description}": ${value.toFixed(2)} ${bound} at ${describeFrame(gymnast, frameIndex)}`;
}
