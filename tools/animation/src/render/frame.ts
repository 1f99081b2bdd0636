import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';

import { Skeleton } from '../body/Skeleton';
import { isFloorMat, type Scenery } from '../scene/scenery';
import { createGroundField } from '../scene/solids';
import type { SolvedMotion } from '../solver/types';

import { Camera } from './Camera';
import { createPaint, Raster, VERTEX_STRIDE } from './Raster';
import type { Face } from './faces';
import { drawFigures } from './figures';
import { buildFloor, buildScenery } from './sceneryMesh';

const BACKGROUND_COLOUR = 0x0b0c0d;
/** The floor is drawn this far to each side of the camera's target. */
const FLOOR_REACH_M = 7;

export interface FrameOptions {
  /** Draws only this scenery, on a transparent background without a floor. */
  isolatedScenery?: Scenery[];
}

/** Floor mats, walls and the bar's posts are backdrops, so their order decides what covers what. */
function getDrawOrder(item: Scenery): number {
  if (isFloorMat(item)) return 0;
  if (item.type === 'wall') return 1;
  return item.type === 'bar' ? 3 : 2;
}

function drawFace(raster: Raster, camera: Camera, { points, colour, isBackdrop }: Face): void {
  const vertices = new Float64Array(points.length * VERTEX_STRIDE);
  points.forEach(({ x, y, z }, index) =>
    camera.projectVertex(x, y, z, vertices, index * VERTEX_STRIDE),
  );
  const paint = createPaint(raster.registerColour(colour), isBackdrop ? 'backdrop' : 'solid');
  for (let index = 2; index < points.length; index++) {
    raster.fillTriangle(vertices, 0, (index - 1) * VERTEX_STRIDE, index * VERTEX_STRIDE, paint);
  }
}

/** Renders one frame into `raster` and returns its RGBA bytes. */
export function renderFrame(
  raster: Raster,
  { motion, gymnast, partners }: SolvedMotion,
  frameIndex: number,
  camera: Camera,
  { isolatedScenery }: FrameOptions = {},
): Uint8ClampedArray {
  const skeletons = [gymnast, ...partners].map(
    ({ frames }) => new Skeleton(frames[frameIndex].values),
  );
  const { targetX } = camera.viewpoint;
  const scenery = (isolatedScenery ?? motion.scene).toSorted(
    (left, right) => getDrawOrder(left) - getDrawOrder(right),
  );
  const faces = [
    ...(isolatedScenery ? [] : buildFloor(targetX - FLOOR_REACH_M, targetX + FLOOR_REACH_M)),
    ...scenery.flatMap((item) => buildScenery(item, skeletons[0].boardDeflection)),
  ];

  raster.clear(isolatedScenery ? undefined : BACKGROUND_COLOUR);
  for (const face of faces) drawFace(raster, camera, face);
  drawFigures(
    raster,
    camera,
    skeletons,
    createGroundField(gymnast.getEnvironment(frameIndex).solids),
  );
  return raster.resolvePixels();
}

export function renderStill(
  solved: SolvedMotion,
  frameIndex: number,
  camera: Camera,
  options?: FrameOptions,
): Canvas {
  const { width, height } = camera.size;
  const pixels = renderFrame(new Raster(camera.size), solved, frameIndex, camera, options);
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
  return canvas;
}

/** Renders at twice the resolution and scales down, for pictures that stay on the screen. */
export function renderSmoothStill(
  solved: SolvedMotion,
  frameIndex: number,
  camera: Camera,
  options?: FrameOptions,
): Canvas {
  const { width, height } = camera.size;
  const largeCamera = new Camera(
    camera.viewpoint,
    { width: 2 * width, height: 2 * height },
    camera.centre,
    2 * camera.scale,
  );
  const canvas = createCanvas(width, height);
  canvas
    .getContext('2d')
    .drawImage(renderStill(solved, frameIndex, largeCamera, options), 0, 0, width, height);
  return canvas;
}
