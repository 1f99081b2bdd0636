import { type Box2, Vector2, type Vector3 } from 'three';

import { degToRad } from '../math/numbers';
import type { Motion, View } from '../motion';
import { findBar } from '../scene/scenery';

/** Where the camera stands. It is level and looks at the vertical line x = `targetX`, z = 0. */
export interface Viewpoint {
  azimuthDeg: number;
  eyeHeight: number;
  distance: number;
  targetX: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

function getObliqueAzimuth({ scene }: Motion): number {
  if (scene.some((item) => item.type === 'wall' && item.x > 0)) return -42;
  return scene.some(({ type }) => type === 'bar' || type === 'box') ? 52 : 42;
}

export function getViewpoint(motion: Motion, view: View, targetX: number): Viewpoint {
  const azimuthDeg = motion.azimuths?.[view];
  if (view === 'oblique') {
    return {
      azimuthDeg: azimuthDeg ?? getObliqueAzimuth(motion),
      eyeHeight: 1.8,
      distance: 11,
      targetX,
    };
  }
  // Looking along the bar shows it as one point, so that its position on the body is exact.
  const bar = findBar(motion.scene);
  return {
    azimuthDeg: azimuthDeg ?? 0,
    eyeHeight: bar?.height ?? 1.5,
    distance: 18,
    targetX: bar ? 0 : targetX,
  };
}

/** A perspective projection with lens shift, so that world verticals stay vertical in the image. */
export class Camera {
  readonly sine: number;
  readonly cosine: number;

  /**
   * @param centre The point of the view plane, in metres, at the centre of the image.
   * @param scale Pixels per metre in the view plane.
   * @param hasParallax False projects every point as if it lay in the view plane.
   */
  constructor(
    readonly viewpoint: Viewpoint,
    readonly size: ImageSize = { width: 0, height: 0 },
    readonly centre = new Vector2(),
    readonly scale = 1,
    private readonly hasParallax = true,
  ) {
    this.sine = Math.sin(degToRad(viewpoint.azimuthDeg));
    this.cosine = Math.cos(degToRad(viewpoint.azimuthDeg));
  }

  /** From the side, parallax would show a sliver of each far limb behind the near one. */
  createFigureCamera(): Camera {
    const { viewpoint, size, centre, scale } = this;
    return new Camera(viewpoint, size, centre, scale, viewpoint.azimuthDeg !== 0);
  }

  /**
   * Writes the pixel x, the pixel y and the nearness (about 1 per metre) to `output` at `offset`.
   */
  projectVertex(worldX: number, y: number, z: number, output: Float64Array, offset: number): void {
    const { distance, eyeHeight, targetX } = this.viewpoint;
    const x = worldX - targetX;
    const perspective = distance / (distance - x * this.sine - z * this.cosine);
    const magnification = this.hasParallax ? perspective : 1;
    const planeX = (x * this.cosine - z * this.sine) * magnification;
    const planeY = (y - eyeHeight) * magnification + eyeHeight;
    output[offset] = this.size.width / 2 + this.scale * (planeX - this.centre.x);
    output[offset + 1] = this.size.height / 2 - this.scale * (planeY - this.centre.y);
    output[offset + 2] = distance * perspective;
  }

  /** Returns the position of `point` in the view plane, in metres. */
  projectToPlane({ x, y, z }: Vector3): Vector2 {
    this.projectVertex(x, y, z, scratchVertex, 0);
    const pixelOffset = new Vector2(
      scratchVertex[0] - this.size.width / 2,
      this.size.height / 2 - scratchVertex[1],
    );
    return pixelOffset.divideScalar(this.scale).add(this.centre);
  }
}

const scratchVertex = new Float64Array(3);

export interface Fit {
  marginRatio: number;
  /** In metres. */
  minViewHeight: number;
}

/** Returns the camera whose image is centred on `bounds` and contains them. */
export function fitCamera(viewpoint: Viewpoint, bounds: Box2, size: ImageSize, fit: Fit): Camera {
  const extent = bounds.getSize(new Vector2()).multiplyScalar(fit.marginRatio);
  const scale = Math.min(
    size.width / extent.x,
    size.height / Math.max(extent.y, fit.minViewHeight),
  );
  return new Camera(viewpoint, size, bounds.getCenter(new Vector2()), scale);
}
