import { MathUtils } from 'three';

export const { clamp, lerp, smoothstep, degToRad, radToDeg } = MathUtils;

export const FRAME_RATE_HZ = 60;
export const GRAVITY_M_PER_S2 = 9.81;

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the integers from `start` up to, but excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive. */
export function spaceEvenly(start: number, end: number, count: number): number[] {
  return createRange(0, count).map((index) => lerp(start, end, index / Math.max(1, count - 1)));
}

/** Returns the first element of the non-empty `items` that has the highest score. */
export function findMaximum<T>(items: readonly T[], getScore: (item: T) => number): T {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function convertToFrames(durationSec: number): number {
  return Math.round(durationSec * FRAME_RATE_HZ);
}
