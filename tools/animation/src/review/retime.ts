/** Searches for keyframe durations that satisfy the force and torque checks. */

import { Skeleton } from '../body/Skeleton';
import { createSpotPredicate, measureSupportForces, measureSwingTorque } from '../checks/forces';
import { measureJointAccelerations } from '../checks/joints';
import { LIMITS } from '../checks/limits';
import { getBarError, getBarHeight } from '../contacts/bar';
import { selectFamily } from '../contacts/types';
import { computeSum, FRAME_RATE_HZ } from '../math/numbers';
import type { Motion } from '../motion';
import { interpolateKeyframes } from '../solver/interpolation';
import { translateRoot } from '../solver/placement';
import type { SolvedFigure, SolvedMotion } from '../solver/types';

/** The search aims below each limit, because it estimates the frames without solving them. */
const TARGET_LIMIT_RATIO = 0.7;
const CHANGE_PENALTY = 3;
const STEP_RATIOS = [0.25, 0.25, 0.12, 0.12, 0.12, 0.05, 0.05];
const MIN_FRAME_COUNT = 3;

function estimateFigure(figure: SolvedFigure, frameCounts: number[]): SolvedFigure {
  const keyframes = figure.keyframes.map((keyframe, index) => ({
    ...keyframe,
    frameIndex: computeSum(frameCounts.slice(0, index + 1)),
  }));
  const estimate = interpolateKeyframes(keyframes);
  const skeleton = new Skeleton(keyframes[0].values);
  for (const frame of estimate.frames.filter(({ rootMode }) => rootMode === 'pose')) {
    const [contact] = selectFamily(frame.contacts, 'bar');
    const error = getBarError(
      skeleton.setPose(frame.values),
      contact,
      getBarHeight(figure.getEnvironment(0)),
    );
    frame.values = translateRoot(frame.values, error);
  }
  return { ...figure, ...estimate };
}

function computeViolationCost({ gymnast, partners }: SolvedMotion, frameCounts: number[]): number {
  const estimate = estimateFigure(gymnast, frameCounts);
  const isSpotted = createSpotPredicate(partners);
  const measurements = [
    ...measureSupportForces(estimate, isSpotted),
    ...measureSwingTorque(estimate, isSpotted),
    ...measureJointAccelerations(estimate),
  ];
  return computeSum(
    measurements.map(
      ({ check, value }) => Math.max(0, value / LIMITS[check].max - TARGET_LIMIT_RATIO) ** 2,
    ),
  );
}

/** Returns the motion with the nearest durations that coordinate descent finds plausible. */
export function retimeMotion(solved: SolvedMotion): Motion {
  const { keyframes } = solved.gymnast;
  const authored = keyframes.map(
    ({ frameIndex }, index) => frameIndex - (keyframes[index - 1]?.frameIndex ?? 0),
  );

  function evaluateTiming(frameCounts: number[]) {
    const changes = frameCounts
      .slice(1)
      .map((count, index) => Math.abs(Math.log(count / authored[index + 1])));
    return {
      frameCounts,
      cost:
        computeViolationCost(solved, frameCounts) +
        CHANGE_PENALTY * computeSum(changes.map((change) => change * (change + 0.1))),
    };
  }

  let best = evaluateTiming(authored);
  for (const ratio of STEP_RATIOS) {
    for (let index = 1; index < authored.length; index++) {
      const count = best.frameCounts[index];
      const step = Math.ceil(count * ratio);
      for (const candidateCount of [count + step, Math.max(MIN_FRAME_COUNT, count - step)]) {
        const candidate = evaluateTiming(best.frameCounts.with(index, candidateCount));
        if (candidate.cost < best.cost) best = candidate;
      }
    }
  }
  return {
    ...solved.motion,
    keyframes: solved.motion.keyframes.map((keyframe, index) => ({
      ...keyframe,
      duration: best.frameCounts[index] / FRAME_RATE_HZ,
    })),
  };
}
