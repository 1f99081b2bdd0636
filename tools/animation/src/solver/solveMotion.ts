import { Skeleton } from '../body/Skeleton';
import type { Environment } from '../contacts/types';
import { convertToFrames, FRAME_RATE_HZ } from '../math/numbers';
import type { Keyframe, Motion, Partner } from '../motion';
import { findBar } from '../scene/scenery';
import { createPartnerSolid, createSolids, type Solid } from '../scene/solids';

import { conserveAngularMomentum, isJump, removeRollingSlip, smoothFrames } from './corrections';
import { interpolateKeyframes } from './interpolation';
import { solveKeyframes } from './keyframes';
import { getLabelFrameIndex } from './labels';
import { projectPose } from './projectPose';
import type { Frame, SolvedFigure, SolvedMotion } from './types';

const MAX_FRAME_ITERATIONS = 16;
const ROOT_COMPLIANCE_M: Record<Frame['rootMode'], number[]> = {
  ballistic: [0, 0, 0],
  spline: [0.012, 0.012, 0.012],
  pose: [0.1, 0.1, 0.012],
};

function projectFrames(frames: Frame[], getEnvironment: SolvedFigure['getEnvironment']): Frame[] {
  return frames.map((frame, frameIndex) => ({
    ...frame,
    values: projectPose(frame.values, {
      contacts: frame.contacts,
      environment: getEnvironment(frameIndex),
      rootCompliance: ROOT_COMPLIANCE_M[frame.rootMode],
      maxIterations: MAX_FRAME_ITERATIONS,
    }),
  }));
}

function solveFigure(
  keyframes: Keyframe[],
  getEnvironment: SolvedFigure['getEnvironment'],
): SolvedFigure {
  const draft = interpolateKeyframes(solveKeyframes(keyframes, getEnvironment));
  const projected = projectFrames(draft.frames, getEnvironment);
  removeRollingSlip(projected, getEnvironment(0).solids);
  const smoothed = smoothFrames(projected);
  for (const flight of draft.flights.filter(isJump)) conserveAngularMomentum(smoothed, flight);
  return { ...draft, frames: projectFrames(smoothed, getEnvironment), getEnvironment };
}

/** Converts a partner's times to durations, and holds its last keyframe until the clip ends. */
function schedulePartner({ keyframes }: Partner, gymnast: SolvedFigure): Keyframe[] {
  const frameIndices = keyframes.map(({ at }) =>
    typeof at === 'string' ? getLabelFrameIndex(gymnast, at) : convertToFrames(at),
  );
  const remainingFrames = gymnast.frames.length - 1 - frameIndices[frameIndices.length - 1];
  if (frameIndices[0] !== 0 || remainingFrames < 0) {
    throw new Error("A partner's keyframes must start at 0 and end within the gymnast's");
  }
  const scheduled = keyframes.map((keyframe, index) => ({
    ...keyframe,
    duration: (frameIndices[index] - (frameIndices[index - 1] ?? 0)) / FRAME_RATE_HZ,
  }));
  const finalHold = {
    ...scheduled[scheduled.length - 1],
    duration: remainingFrames / FRAME_RATE_HZ,
  };
  return remainingFrames > 0 ? [...scheduled, finalHold] : scheduled;
}

function solveSupportSolid({ keyframes }: Partner, environment: Environment): Solid {
  const [{ values }] = solveKeyframes([{ ...keyframes[0], duration: 0 }], () => environment);
  return createPartnerSolid(new Skeleton(values));
}

export function solveMotion(motion: Motion): SolvedMotion {
  const { scene, keyframes, partners = [] } = motion;
  const environment = { solids: createSolids(scene), barHeight: findBar(scene)?.height };
  const supportSolids = partners
    .filter(({ isSupport }) => isSupport)
    .map((partner) => solveSupportSolid(partner, environment));
  const gymnastEnvironment = { ...environment, solids: [...environment.solids, ...supportSolids] };
  const gymnast = solveFigure(keyframes, () => gymnastEnvironment);

  function getPartnerEnvironment(frameIndex: number): Environment {
    return { ...environment, gymnast: new Skeleton(gymnast.frames[frameIndex].values) };
  }

  return {
    motion,
    gymnast,
    partners: partners.map((partner) =>
      solveFigure(schedulePartner(partner, gymnast), getPartnerEnvironment),
    ),
  };
}
