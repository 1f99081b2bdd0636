import type { Skeleton } from '../body/Skeleton';
import { SIDE_SIGNS } from '../body/channels';
import { createRange, lerp, smoothstep } from '../math/numbers';
import type { DistanceField } from '../scene/solids';

import type { Camera } from './Camera';
import { BACKGROUND_INDEX, createPaint, type Paint, type Raster, VERTEX_STRIDE } from './Raster';
import { type BodyPart, buildBodyMesh } from './bodyMesh';
import type { Ring } from './lofts';

interface Costume {
  suit: number;
  skin: number;
  farSkin: number;
}

const GYMNAST_COSTUME: Costume = { suit: 0xff3b30, skin: 0xf4f2ed, farSkin: 0xa9a7a2 };
const PARTNER_COSTUME: Costume = { suit: 0x565a63, skin: 0x8f9096, farSkin: 0x6f7076 };

/** A keyline appears only where a part is at least this far in front of another. */
const KEYLINE_DEPTH_BIAS_M = 0.028;
/** A keyline face that is flatter than this lies behind its own part, not on the silhouette. */
const KEYLINE_MIN_SLOPE = 0.8;
const MAX_RING_COUNT = 64;
const THIN_PART_RADIUS_M = 0.042;

function createUnitCircle(vertexCount: number): { cosine: number; sine: number }[] {
  const angles = createRange(0, vertexCount).map((index) => (2 * Math.PI * index) / vertexCount);
  return angles.map((angle) => ({ cosine: Math.cos(angle), sine: Math.sin(angle) }));
}

const FINE_CIRCLE = createUnitCircle(24);
const COARSE_CIRCLE = createUnitCircle(12);
const vertices = new Float64Array(MAX_RING_COUNT * FINE_CIRCLE.length * VERTEX_STRIDE);

/** Projects `rings` into `vertices`, and returns the number of array elements per ring. */
function projectRings(camera: Camera, rings: Ring[]): number {
  const isThin = rings.every(({ section }) => section.halfDepth < THIN_PART_RADIUS_M);
  const circle = isThin ? COARSE_CIRCLE : FINE_CIRCLE;
  let offset = 0;
  for (const { bone, section } of rings) {
    const point = bone.origin.clone();
    for (const { cosine, sine } of circle) {
      bone.transformPoint(
        section.offset + section.halfDepth * cosine,
        -section.distance,
        -section.halfWidth * sine,
        point,
      );
      camera.projectVertex(point.x, point.y, point.z, vertices, offset);
      offset += VERTEX_STRIDE;
    }
  }
  return circle.length * VERTEX_STRIDE;
}

function drawLoft(
  raster: Raster,
  camera: Camera,
  rings: Ring[],
  getPaint: (ring: Ring) => Paint,
): void {
  const ringStride = projectRings(camera, rings);
  for (let index = 0; index < rings.length - 1; index++) {
    const paint = getPaint(rings[index]);
    for (let column = 0; column < ringStride; column += VERTEX_STRIDE) {
      const current = index * ringStride + column;
      const next = index * ringStride + ((column + VERTEX_STRIDE) % ringStride);
      raster.fillTriangle(vertices, current, current + ringStride, next + ringStride, paint);
      raster.fillTriangle(vertices, current, next + ringStride, next, paint);
    }
  }
}

function mixColours(start: number, end: number, fraction: number): number {
  return [0, 8, 16].reduce(
    (colour, shift) =>
      colour |
      (Math.round(lerp((start >> shift) & 0xff, (end >> shift) & 0xff, fraction)) << shift),
    0,
  );
}

/** The limbs on the side that faces away from the camera are darker. */
function getSkinColour(
  { side }: BodyPart,
  skeleton: Skeleton,
  camera: Camera,
  costume: Costume,
): number {
  if (!side) return costume.skin;
  const { x, z } = skeleton.spine[4].zAxis;
  const aversion = -SIDE_SIGNS[side] * (x * camera.sine + z * camera.cosine);
  return mixColours(costume.skin, costume.farSkin, smoothstep(aversion, 0.25, 0.9));
}

/** Draws `skeletons`, of which the first is the gymnast, over the scenery in `raster`. */
export function drawFigures(
  raster: Raster,
  sceneCamera: Camera,
  skeletons: Skeleton[],
  ground: DistanceField,
): void {
  const camera = sceneCamera.createFigureCamera();
  const firstFigureIndex = raster.colourCount;
  const meshes = skeletons.map((skeleton) => buildBodyMesh(skeleton, ground));
  for (const [index, parts] of meshes.entries()) {
    const costume = index === 0 ? GYMNAST_COSTUME : PARTNER_COSTUME;
    for (const part of parts) {
      const colours = [costume.suit, getSkinColour(part, skeletons[index], camera, costume)];
      const [suit, skin] = colours.map((colour) =>
        createPaint(raster.registerColour(colour, firstFigureIndex), 'solid'),
      );
      drawLoft(raster, camera, part.surface, ({ section }) =>
        section.distance < part.suitLength ? suit : skin,
      );
    }
  }
  // The back faces of an inflated mesh outline each part where it overlaps another.
  const keyline: Paint = {
    colourIndex: BACKGROUND_INDEX,
    mode: 'keyline',
    minCoveredIndex: firstFigureIndex,
    depthBias: KEYLINE_DEPTH_BIAS_M,
    minDepthGradient: KEYLINE_MIN_SLOPE / camera.scale,
  };
  for (const part of meshes.flat()) drawLoft(raster, camera, part.keyline, () => keyline);
}
