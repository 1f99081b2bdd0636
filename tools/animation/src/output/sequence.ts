/** The sequence picture: several instants side by side on a transparent background. */

import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { type Box2, Vector2 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { getColliderCentres } from '../body/colliders';
import { clamp, computeSum, spaceEvenly } from '../math/numbers';
import { Camera, getViewpoint, type Viewpoint } from '../render/Camera';
import { renderSmoothStill } from '../render/frame';
import { measureActionBounds, uniteBounds } from '../render/framing';
import { buildScenery } from '../render/sceneryMesh';
import { isFloorMat, type Scenery } from '../scene/scenery';
import { createSolid } from '../scene/solids';
import { getLabelFrameIndex, listLabels } from '../solver/labels';
import type { SolvedMotion } from '../solver/types';

const SIZE = { width: 1080, height: 400 };
const MAX_EXPOSURE_COUNT = 5;
const MIN_GAP_PX = 8;
const SECONDARY_OPACITY = 0.6;
const GROUND_COLOUR = '#26282C';
const GROUND_TOP_M = 0.05;
const GROUND_THICKNESS_M = 0.08;
/**
 * An exposure includes the apparatus within this distance of the gymnast, cropped to this margin.
 */
const APPARATUS_RANGE_M = 0.25;
const APPARATUS_MARGIN_M = 0.65;

interface Exposure {
  label: string;
  frameIndex: number;
  viewpoint: Viewpoint;
  bounds: Box2;
  scenery: Scenery[];
}

function selectLabels({ motion, gymnast }: SolvedMotion): string[] {
  const labels = listLabels(gymnast);
  const positions = spaceEvenly(0, labels.length - 1, Math.min(labels.length, MAX_EXPOSURE_COUNT));
  return motion.sequence ?? positions.map((position) => labels[Math.round(position)]);
}

function selectApparatus(scene: Scenery[], skeleton: Skeleton): Scenery[] {
  const centres = getColliderCentres(skeleton);
  return scene.filter((item) => {
    const { getDistance } = createSolid(item);
    const isNear = centres.some((centre) => getDistance(centre, 0) < APPARATUS_RANGE_M);
    return item.type === 'bar' || (isNear && !isFloorMat(item));
  });
}

function planExposure(solved: SolvedMotion, label: string): Exposure {
  const { motion, gymnast } = solved;
  const frameIndex = getLabelFrameIndex(gymnast, label);
  const skeleton = new Skeleton(gymnast.frames[frameIndex].values);
  const viewpoint = getViewpoint(motion, motion.views[0], skeleton.centreOfMass.x);
  const scenery = selectApparatus(motion.scene, skeleton);
  const bounds = measureActionBounds(solved, frameIndex, viewpoint);
  const { min, max } = bounds.clone().expandByVector(new Vector2(APPARATUS_MARGIN_M, 0));
  const camera = new Camera(viewpoint);
  for (const point of scenery
    .flatMap((item) => buildScenery(item, 0))
    .flatMap(({ points }) => points)) {
    const { x, y } = camera.projectToPlane(point);
    bounds.expandByPoint(new Vector2(clamp(x, min.x, max.x), Math.min(y, max.y)));
  }
  return { label, frameIndex, viewpoint, bounds, scenery };
}

export function drawSequence(solved: SolvedMotion): Canvas {
  const labels = selectLabels(solved);
  const primaryLabel = labels.includes(solved.motion.poster)
    ? solved.motion.poster
    : labels[Math.floor(labels.length / 2)];
  const exposures = labels.map((label) => planExposure(solved, label));
  const { min, max } = uniteBounds(exposures.map(({ bounds }) => bounds));
  const totalWidth = computeSum(exposures.map(({ bounds }) => bounds.max.x - bounds.min.x));
  const gapCount = exposures.length + 1;
  const scale = Math.min(
    (SIZE.width - gapCount * MIN_GAP_PX) / totalWidth,
    SIZE.height / (max.y - min.y),
  );
  const gap = (SIZE.width - totalWidth * scale) / gapCount;
  const centreY = (min.y + max.y) / 2;

  const canvas = createCanvas(SIZE.width, SIZE.height);
  const context = canvas.getContext('2d');
  context.fillStyle = GROUND_COLOUR;
  context.fillRect(
    0,
    SIZE.height / 2 + (centreY - GROUND_TOP_M) * scale,
    SIZE.width,
    GROUND_THICKNESS_M * scale,
  );
  let left = gap;
  for (const { label, frameIndex, viewpoint, bounds, scenery } of exposures) {
    const size = { width: Math.ceil((bounds.max.x - bounds.min.x) * scale), height: SIZE.height };
    const camera = new Camera(
      viewpoint,
      size,
      bounds.getCenter(new Vector2()).setY(centreY),
      scale,
    );
    context.globalAlpha = label === primaryLabel ? 1 : SECONDARY_OPACITY;
    context.drawImage(
      renderSmoothStill(solved, frameIndex, camera, { isolatedScenery: scenery }),
      Math.round(left),
      0,
    );
    left += size.width + gap;
  }
  return canvas;
}
