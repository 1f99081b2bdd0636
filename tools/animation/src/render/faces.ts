/** Flat-coloured polygons, from which scenery is built. */

import { Vector3 } from 'three';

import type { Footprint } from '../scene/scenery';

export interface Face {
  /** A convex polygon, counter-clockwise from outside. */
  points: Vector3[];
  colour: number;
  /** A backdrop covers the scenery drawn before it, and never hides a figure. */
  isBackdrop?: boolean;
}

export interface BlockColours {
  top: number;
  side: number;
  end: number;
}

/** Returns the corners of `footprint`, counter-clockwise from above. */
export function createRectangle(
  { start, end, halfWidth }: Footprint,
  startY: number,
  endY = startY,
): Vector3[] {
  return [
    new Vector3(start, startY, halfWidth),
    new Vector3(end, endY, halfWidth),
    new Vector3(end, endY, -halfWidth),
    new Vector3(start, startY, -halfWidth),
  ];
}

/** Joins two closed rings with the same vertex count by quadrilaterals. */
export function joinRings(
  lower: Vector3[],
  upper: Vector3[],
  getColour: (index: number) => number,
): Face[] {
  return lower.map((point, index) => {
    const next = (index + 1) % lower.length;
    return { points: [point, lower[next], upper[next], upper[index]], colour: getColour(index) };
  });
}

export function buildSides(
  lower: Vector3[],
  upper: Vector3[],
  { side, end }: BlockColours,
): Face[] {
  return joinRings(lower, upper, (index) => (index % 2 === 0 ? side : end));
}

export function buildBlock(lower: Vector3[], upper: Vector3[], colours: BlockColours): Face[] {
  return [...buildSides(lower, upper, colours), { points: upper, colour: colours.top }];
}

export function buildCuboid(
  footprint: Footprint,
  bottom: number,
  top: number,
  colours: BlockColours,
): Face[] {
  return buildBlock(createRectangle(footprint, bottom), createRectangle(footprint, top), colours);
}

export function markAsBackdrop(faces: Face[]): Face[] {
  return faces.map((face) => ({ ...face, isBackdrop: true }));
}

/** Calls `build` for each two consecutive elements of `items`, and concatenates the faces. */
export function buildBetween<T>(
  items: T[],
  build: (first: T, second: T, index: number) => Face[],
): Face[] {
  return items.slice(1).flatMap((second, index) => build(items[index], second, index));
}
