/** Searches for keyframe durations that satisfy the force and torque checks. */

import { Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { createSpotPredicate, measureSupportForces, measureSwingTorque } from '../checks/forces';
import { measureJointAccelerations } from '../checks/joints';
import { LIMITS } from '../checks/limits';
import { getBarError, getBarHeight } from '../contacts/bar';
import { type Environment, selectFamily } from '../contacts/types';
import { computeSum, FRAME_RATE_HZ, lerp } from '../math/numbers';
import type { Motion } from '../motion';
import { interpolateKeyframes } from '../solver/interpolation';
import { translateRoot } from '../solver/placement';
import { solveMotion } from '../solver/solveMotion';
import type { Frame, SolvedFigure, SolvedMotion } from '../solver/types';

/** The search aims below each limit, because it estimates the frames without solving them. */
const TARGET_LIMIT_RATIO = 0.7;
const CHANGE_PENALTY = 3;
const STEP_RATIOS = [0.5, 0.25, 0.25, 0.25, 0.12, 0.12, 0.05, 0.05];
const MIN_FRAME_COUNT = 3;
const MAX_ROUND_COUNT = 3;

function alignSwingsWithBar(frames: Frame[], environment: Environment): void {
  const skeleton = new Skeleton(frames[0].values);
  for (const frame of frames.filter(({ rootMode }) => rootMode === 'pose')) {
    const [contact] = selectFamily(frame.contacts, 'bar');
    const error = getBarError(skeleton.setPose(frame.values), contact, getBarHeight(environment));
    frame.values = translateRoot(frame.values, error);
  }
}

function estimateFigure(figure: SolvedFigure, frameCounts: number[]): SolvedFigure {
  const keyframes = figure.keyframes.map((keyframe, index) => ({
    ...keyframe,
    frameIndex: computeSum(frameCounts.slice(0, index + 1)),
  }));
  const estimate = interpolateKeyframes(keyframes);
  alignSwingsWithBar(estimate.frames, figure.getEnvironment(0));
  return { ...figure, ...estimate };
}

/** Returns, by frame, how far solving moved the centre of mass away from `estimate`. */
function measureRootOffsets(solved: SolvedFigure, estimate: SolvedFigure): Vector3[] {
  return solved.frames.map(({ values }, index) =>
    new Vector3().fromArray(values).sub(new Vector3().fromArray(estimate.frames[index].values)),
  );
}

/** Adds the `offsets` of `solved` to `estimate`, stretched to the timing of `estimate`. */
function applyRootOffsets(estimate: SolvedFigure, solved: SolvedFigure, offsets: Vector3[]): void {
  for (let index = 1; index < estimate.keyframes.length; index++) {
    const [start, end, sourceStart, sourceEnd] = [estimate, solved].flatMap(({ keyframes }) => [
      keyframes[index - 1].frameIndex,
      keyframes[index].frameIndex,
    ]);
    for (const [step, frame] of estimate.frames.slice(start, end).entries()) {
      if (frame.rootMode !== 'spline') continue;
      const position = lerp(sourceStart, sourceEnd, step / (end - start));
      const offset = offsets[Math.floor(position)]
        .clone()
        .lerp(offsets[Math.ceil(position)], position % 1);
      frame.values = translateRoot(frame.values, offset);
    }
  }
}

/** Returns each measurement that depends on timing as a fraction of its limit. */
function measureLimitRatios(figure: SolvedFigure, partners: SolvedFigure[]): number[] {
  const isSpotted = createSpotPredicate(partners);
  return [
    ...measureSupportForces(figure, isSpotted),
    ...measureSwingTorque(figure, isSpotted),
    ...measureJointAccelerations(figure),
  ].map(({ check, value }) => value / LIMITS[check].max);
}

function computeViolationCost(estimate: SolvedFigure, partners: SolvedFigure[]): number {
  const ratios = measureLimitRatios(estimate, partners);
  return computeSum(ratios.map((ratio) => Math.max(0, ratio - TARGET_LIMIT_RATIO) ** 2));
}

/** Returns the motion with the nearest durations that coordinate descent finds plausible. */
function searchDurations(solved: SolvedMotion): Motion {
  const { keyframes } = solved.gymnast;
  const authored = keyframes.map(
    ({ frameIndex }, index) => frameIndex - (keyframes[index - 1]?.frameIndex ?? 0),
  );

  const offsets = measureRootOffsets(solved.gymnast, estimateFigure(solved.gymnast, authored));

  function evaluateTiming(frameCounts: number[]) {
    const estimate = estimateFigure(solved.gymnast, frameCounts);
    applyRootOffsets(estimate, solved.gymnast, offsets);
    const changes = frameCounts
      .slice(1)
      .map((count, index) => Math.abs(Math.log(count / authored[index + 1])));
    return {
      frameCounts,
      cost:
        computeViolationCost(estimate, solved.partners) +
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

/** Alternates searching and solving, because the estimate holds only near the solved timing. */
export function retimeMotion(solved: SolvedMotion): SolvedMotion {
  let current = solved;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if (Math.max(...measureLimitRatios(current.gymnast, current.partners)) <= 1) break;
    current = solveMotion(searchDurations(current));
  }
  return current;
}
