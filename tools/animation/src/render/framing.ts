/** Automatic framing: the camera pans and zooms slowly so that the figures fill the image. */

import { Box2, Vector2, Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { COLLIDERS } from '../body/colliders';
import { clamp, computeSum, convertToFrames, createRange } from '../math/numbers';
import type { View } from '../motion';
import { findBar } from '../scene/scenery';
import type { SolvedMotion } from '../solver/types';

import {
  Camera,
  type Fit,
  fitCamera,
  getViewpoint,
  type ImageSize,
  type Viewpoint,
} from './Camera';

export const VIDEO_SIZE: ImageSize = { width: 960, height: 540 };
export const VIDEO_FIT: Fit = { marginRatio: 1.12, minViewHeight: 1.15 };

/** Fingers and toes extend this far beyond their colliders. */
const EXTREMITY_MARGIN_M = 0.035;
const GROUND_MARGIN_M = 0.04;
/** The figure may travel this far from the image centre before the camera pans. */
const PAN_SLACK_M = 0.5;
const SMOOTHING_RADIUS_FRAMES = convertToFrames(0.45);
const WINDOW_OFFSETS = createRange(-SMOOTHING_RADIUS_FRAMES, SMOOTHING_RADIUS_FRAMES + 1);
const WINDOW_WEIGHTS = WINDOW_OFFSETS.map(
  (offset) => 1 + Math.cos((Math.PI * offset) / SMOOTHING_RADIUS_FRAMES),
);

/** Returns the bounds of all figures in the view plane. */
export function measureFigureBounds(
  { gymnast, partners }: SolvedMotion,
  frameIndex: number,
  viewpoint: Viewpoint,
): Box2 {
  const camera = new Camera(viewpoint).createFigureCamera();
  const bounds = new Box2();
  for (const { frames } of [gymnast, ...partners]) {
    const skeleton = new Skeleton(frames[frameIndex].values);
    for (const { getCentre, radius } of COLLIDERS) {
      const centre = camera.projectToPlane(getCentre(skeleton));
      bounds.union(new Box2(centre, centre.clone()).expandByScalar(radius + EXTREMITY_MARGIN_M));
    }
  }
  return bounds;
}

/** Returns the bounds of the figures, the floor under the gymnast and the middle of the bar. */
export function measureActionBounds(
  solved: SolvedMotion,
  frameIndex: number,
  viewpoint: Viewpoint,
): Box2 {
  const camera = new Camera(viewpoint);
  const [x, , z] = solved.gymnast.frames[frameIndex].values;
  const bounds = measureFigureBounds(solved, frameIndex, viewpoint);
  const bar = findBar(solved.motion.scene);
  if (bar) bounds.expandByPoint(camera.projectToPlane(new Vector3(0, bar.height, 0)));
  return bounds.expandByPoint(camera.projectToPlane(new Vector3(x, -GROUND_MARGIN_M, z)));
}

function getWindow<T>(samples: T[], index: number): T[] {
  return WINDOW_OFFSETS.map((offset) => samples[clamp(index + offset, 0, samples.length - 1)]);
}

function smoothSamples(samples: number[]): number[] {
  const totalWeight = computeSum(WINDOW_WEIGHTS);
  return samples.map(
    (_, index) =>
      computeSum(getWindow(samples, index).map((value, tap) => value * WINDOW_WEIGHTS[tap])) /
      totalWeight,
  );
}

export function uniteBounds(boundsList: Box2[]): Box2 {
  return boundsList.reduce((union, bounds) => union.union(bounds), new Box2());
}

/** Dilates over the smoothing window first, so that each result still contains its input. */
function smoothBounds(boundsByFrame: Box2[]): Box2[] {
  const dilated = boundsByFrame.map((_, index) => uniteBounds(getWindow(boundsByFrame, index)));
  const halfWidths = smoothSamples(dilated.map(({ min, max }) => Math.max(-min.x, max.x)));
  const bottoms = smoothSamples(dilated.map(({ min }) => min.y));
  const tops = smoothSamples(dilated.map(({ max }) => max.y));
  return halfWidths.map(
    (halfWidth, index) =>
      new Box2(new Vector2(-halfWidth, bottoms[index]), new Vector2(halfWidth, tops[index])),
  );
}

function planPan(positions: number[]): number[] {
  const min = Math.min(...positions);
  const max = Math.max(...positions);
  const slack = Math.min(PAN_SLACK_M, (max - min) / 2);
  return smoothSamples(positions.map((x) => clamp(x, min + slack, max - slack)));
}

/**
 * Returns the camera of each frame. It is fixed in a scene with a bar, the reference of a swing.
 */
export function planCameras(solved: SolvedMotion, view: View): Camera[] {
  const { motion, gymnast } = solved;
  const isFixed = findBar(motion.scene) !== undefined;
  const targets = planPan(gymnast.frames.map(({ values }) => (isFixed ? 0 : values[0])));
  const viewpoints = targets.map((targetX) => getViewpoint(motion, view, targetX));
  const actionBounds = viewpoints.map((viewpoint, index) =>
    measureActionBounds(solved, index, viewpoint),
  );
  const framedBounds = isFixed
    ? actionBounds.fill(uniteBounds(actionBounds))
    : smoothBounds(actionBounds);
  return viewpoints.map((viewpoint, index) =>
    fitCamera(viewpoint, framedBounds[index], VIDEO_SIZE, VIDEO_FIT),
  );
}
