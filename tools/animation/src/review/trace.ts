/** A table of solved keyframes, from which an author corrects poses and durations. */

import type { Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { AXIAL_INDEX, CHANNELS } from '../body/channels';
import { getLandmarks } from '../body/landmarks';
import { convertToFrames, FRAME_RATE_HZ, GRAVITY_M_PER_S2 } from '../math/numbers';
import type { Motion } from '../motion';
import { describeFrame } from '../solver/labels';
import type { Flight, SolvedFigure, SolvedKeyframe } from '../solver/types';

const MIN_REPORTED_CORRECTION_DEG = 7;

function formatPoint({ x, y }: Vector3): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

/** Lists the channels that the solver changed, in the syntax of a pose. */
function formatCorrections({ values, authoredValues }: SolvedKeyframe): string {
  const corrected = CHANNELS.filter(
    ({ index }) => Math.abs(values[index] - authoredValues[index]) >= MIN_REPORTED_CORRECTION_DEG,
  );
  const entries = [...new Set(corrected.map(({ baseName }) => baseName))].map((name) => {
    const [left, right = left] = CHANNELS.filter(({ baseName }) => baseName === name).map(
      ({ index }) => Math.round(values[index]),
    );
    return Math.abs(left - right) <= 1 ? `${name}: ${left}` : `${name}: [${left}, ${right}]`;
  });
  return entries.length > 0 ? `solved { ${entries.join(', ')} }` : '';
}

function getMeanRate(
  { frames }: SolvedFigure,
  channel: number,
  start: number,
  end: number,
): number {
  const change = frames[end].values[channel] - frames[start].values[channel];
  return (change * FRAME_RATE_HZ) / Math.max(1, end - start);
}

function formatKeyframe(figure: SolvedFigure, index: number): string {
  const keyframe = figure.keyframes[index];
  const start = figure.keyframes[Math.max(0, index - 1)].frameIndex;
  const [vx, vy, pitchRate] = [AXIAL_INDEX.x, AXIAL_INDEX.y, AXIAL_INDEX.pitch].map((channel) =>
    getMeanRate(figure, channel, start, keyframe.frameIndex),
  );
  const { centreOfMass, hip, wrist, toeL, toeR } = getLandmarks(new Skeleton(keyframe.values));
  return [
    describeFrame(figure, keyframe.frameIndex).padEnd(20),
    `${(keyframe.frameIndex / FRAME_RATE_HZ).toFixed(2)}s`,
    `com ${formatPoint(centreOfMass)},${centreOfMass.z.toFixed(2)}`,
    `v ${vx.toFixed(1)},${vy.toFixed(1)} ${pitchRate.toFixed(0)}°/s`,
    `hip ${formatPoint(hip)}`,
    `wrist ${formatPoint(wrist)}`,
    `toe ${[...new Set([toeL, toeR].map(formatPoint))].join('|')}`,
    formatCorrections(keyframe),
  ].join('  ');
}

function formatFlight(figure: SolvedFigure, { start, end }: Flight): string {
  const vx = getMeanRate(figure, AXIAL_INDEX.x, start, end);
  const meanVy = getMeanRate(figure, AXIAL_INDEX.y, start, end);
  const halfChange = (GRAVITY_M_PER_S2 * (end - start)) / FRAME_RATE_HZ / 2;
  const vyRange = `${(meanVy + halfChange).toFixed(1)} to ${(meanVy - halfChange).toFixed(1)}`;
  return `flight from ${describeFrame(figure, start)}: vx ${vx.toFixed(1)}, vy ${vyRange}`;
}

export function formatTrace(figure: SolvedFigure): string {
  return [
    ...figure.keyframes.map((_, index) => formatKeyframe(figure, index)),
    ...figure.flights.map((flight) => formatFlight(figure, flight)),
  ].join('\n');
}

export function formatDurationChanges(authored: Motion, retimed: Motion): string {
  const changes = authored.keyframes.flatMap(({ duration }, index) => {
    const suggested = retimed.keyframes[index].duration;
    const isChanged = index > 0 && convertToFrames(suggested) !== convertToFrames(duration);
    return isChanged ? [`#${index} ${duration} -> ${suggested.toFixed(2)}`] : [];
  });
  return changes.join(', ') || 'none';
}
