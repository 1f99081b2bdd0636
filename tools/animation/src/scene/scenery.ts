/**
 * Scenery as motion files declare it. Lengths are in metres; `start` and `end` are x coordinates.
 */

import { clamp, lerp } from '../math/numbers';

interface Extent {
  start: number;
  end: number;
}

export type Mat = Extent & { type: 'mat'; height?: number; halfWidth?: number; layers?: number };
export type Slope = Extent & {
  type: 'slope';
  startHeight: number;
  endHeight: number;
  halfWidth?: number;
};
export type Platform = Extent & { type: 'platform'; height: number };
export type Board = Extent & { type: 'board' };
/** `start` and `end` bound the top. A crosswise box has its long axis along z. */
export type Box = Extent & { type: 'box'; height: number; crosswise?: boolean };
/** The wall faces the origin. */
export type Wall = { type: 'wall'; x: number };
export type Tyre = { type: 'tyre'; x: number; height: number };
/** The bar runs along z at x = 0. */
export type Bar = { type: 'bar'; height: number };

export type Scenery = Mat | Slope | Platform | Board | Box | Wall | Tyre | Bar;

export const MAT_HEIGHT_M = 0.05;
export const MAT_HALF_WIDTH_M = 0.6;
export const PLATFORM_HALF_WIDTH_M = 1;
export const BOARD_HALF_WIDTH_M = 0.3;
export const BAR_RADIUS_M = 0.015;
export const TYRE_RING_RADIUS_M = 0.36;
export const TYRE_TUBE_RADIUS_M = 0.12;

const BOX_TOP_HALF_WIDTH_M = 0.175;
const BOX_HALF_LENGTH_M = 0.45;
const BOX_FLARE_M = 0.185;

export interface Footprint extends Extent {
  halfWidth: number;
}

/** Returns the horizontal section of `box` at height `y`. */
export function getBoxFootprint({ start, end, height, crosswise }: Box, y: number): Footprint {
  const flare = BOX_FLARE_M * (1 - clamp(y / height, 0, 1));
  return crosswise
    ? { start: start - flare, end: end + flare, halfWidth: BOX_HALF_LENGTH_M }
    : { start, end, halfWidth: BOX_TOP_HALF_WIDTH_M + flare };
}

export function getMatFootprint({
  start,
  end,
  halfWidth = MAT_HALF_WIDTH_M,
}: Mat | Slope): Footprint {
  return { start, end, halfWidth };
}

function getFraction({ start, end }: Extent, x: number): number {
  return clamp((x - start) / (end - start), 0, 1);
}

export function getBoardHeight(board: Board, x: number, deflection: number): number {
  return 0.035 + (0.155 - deflection) * Math.sin(1.8 * getFraction(board, x));
}

export function getSlopeHeight(slope: Slope, x: number): number {
  return lerp(slope.startHeight, slope.endHeight, getFraction(slope, x));
}

/** Whether `item` is a mat so thin that it counts as part of the floor in a picture. */
export function isFloorMat(item: Scenery): boolean {
  return item.type === 'mat' && (item.height ?? MAT_HEIGHT_M) <= 2 * MAT_HEIGHT_M;
}

export function findBar(scene: Scenery[]): Bar | undefined {
  return scene.find((item) => item.type === 'bar');
}
