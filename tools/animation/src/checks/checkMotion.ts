import { convertToFrames, findMaximum, FRAME_RATE_HZ } from '../math/numbers';
import { describeFrame } from '../solver/labels';
import type { SolvedFigure, SolvedMotion } from '../solver/types';

import { checkAssertion } from './assertions';
import { measureBalance } from './balance';
import {
  createSpotPredicate,
  measureFlights,
  measureSupportForces,
  measureSwingTorque,
  type SpotPredicate,
} from './forces';
import { measureGeometry } from './geometry';
import { measureJointAccelerations, measureJointAngles } from './joints';
import { LIMITS, type Measurement } from './limits';

/** Violations of one check that are closer in time than this are reported as one. */
const VIOLATION_GAP_FRAMES = convertToFrames(0.1);

function measureFigure(figure: SolvedFigure, isSpotted: SpotPredicate): Measurement[] {
  return [
    ...measureGeometry(figure),
    ...measureJointAngles(figure),
    ...measureJointAccelerations(figure),
    ...measureSupportForces(figure, isSpotted),
    ...measureSwingTorque(figure, isSpotted),
    ...measureBalance(figure, isSpotted),
    ...measureFlights(figure),
  ];
}

/** Returns the worst of each run of `violations`, which are in frame order. */
function findPeaks(violations: Measurement[]): Measurement[] {
  const runs: Measurement[][] = [];
  for (const [index, violation] of violations.entries()) {
    if (
      index === 0 ||
      violation.frameIndex - violations[index - 1].frameIndex > VIOLATION_GAP_FRAMES
    )
      runs.push([]);
    runs[runs.length - 1].push(violation);
  }
  return runs.map((run) => findMaximum(run, ({ value }) => value));
}

function checkFigure(figure: SolvedFigure, isSpotted: SpotPredicate): string[] {
  const measurements = measureFigure(figure, isSpotted);
  return Object.entries(LIMITS).flatMap(([name, { max, unit, advice }]) => {
    const violations = measurements.filter(({ check, value }) => check === name && value > max);
    const lines = findPeaks(violations).map(({ value, frameIndex, detail }) => {
      const time = (frameIndex / FRAME_RATE_HZ).toFixed(2);
      return `    ${value.toFixed(2)} at ${time} s (${describeFrame(figure, frameIndex)}) ${detail ?? ''}`;
    });
    return lines.length > 0 ? [[`${name} > ${max} ${unit}. ${advice}`, ...lines].join('\n')] : [];
  });
}

/** Returns one message for each failed physical check and each failed assertion. */
export function checkMotion({ motion, gymnast, partners }: SolvedMotion): string[] {
  return [
    ...checkFigure(gymnast, createSpotPredicate(partners)),
    ...partners.flatMap((partner, index) =>
      checkFigure(partner, createSpotPredicate([partner])).map(
        (message) => `partner ${index}: ${message}`,
      ),
    ),
    ...motion.assertions.flatMap((assertion) => checkAssertion(gymnast, assertion) ?? []),
  ];
}
