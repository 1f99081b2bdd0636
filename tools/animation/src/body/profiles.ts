/**
 * The shape of a 1.55 m figure, in metres. The colliders and the drawn mesh both derive from it.
 */

import { clamp } from '../math/numbers';
import { evaluateSpline, fitMonotoneSpline } from '../math/spline';

export const LENGTHS_M = { thigh: 0.385, shin: 0.375, upperArm: 0.26, forearm: 0.23, palm: 0.08 };

/** An elliptical cross-section at `distance` along a bone, shifted forward by `offset`. */
export interface Section {
  distance: number;
  halfDepth: number;
  halfWidth: number;
  offset: number;
}

export interface Profile {
  distances: number[];
  length: number;
  getSection: (distance: number) => Section;
}

type SectionRow = [distance: number, halfDepth: number, halfWidth: number, offset?: number];

function createProfile(...rows: SectionRow[]): Profile {
  const distances = rows.map(([distance]) => distance);
  const [depthSpline, widthSpline, offsetSpline] = [1, 2, 3].map((column) => {
    const values = rows.map((row) => row[column] ?? 0);
    const last = rows.length - 1;
    const endSecant = (values[last] - values[last - 1]) / (distances[last] - distances[last - 1]);
    const slopes = rows.map((_, index) => (index === last ? endSecant / 2 : undefined));
    return fitMonotoneSpline(distances, values, slopes);
  });
  return {
    distances,
    length: distances[distances.length - 1],
    getSection: (distance) => ({
      distance,
      halfDepth: evaluateSpline(depthSpline, distance),
      halfWidth: evaluateSpline(widthSpline, distance),
      offset: evaluateSpline(offsetSpline, distance),
    }),
  };
}

export const PROFILES = {
  trunk: createProfile(
    [0, 0.089, 0.14],
    [0.05, 0.086, 0.132, -0.002],
    [0.1, 0.082, 0.121, -0.003],
    [0.15, 0.078, 0.112, -0.004],
    [0.2, 0.079, 0.113, -0.003],
    [0.25, 0.084, 0.12, -0.001],
    [0.3, 0.089, 0.13, 0.001],
    [0.35, 0.089, 0.139],
    [0.4, 0.079, 0.147, -0.002],
    [0.45, 0.057, 0.125, -0.007],
    [0.49, 0.035, 0.045, -0.008],
  ),
  neck: createProfile([0, 0.035, 0.037], [0.05, 0.031, 0.031], [0.085, 0.034, 0.033]),
  thigh: createProfile(
    [0, 0.089, 0.071],
    [0.11, 0.079, 0.068],
    [0.25, 0.062, 0.056, 0.002],
    [LENGTHS_M.thigh, 0.045, 0.043],
  ),
  shin: createProfile(
    [0, 0.045, 0.043],
    [0.11, 0.047, 0.044, -0.008],
    [0.29, 0.027, 0.026, -0.002],
    [LENGTHS_M.shin, 0.023, 0.022],
  ),
  foot: createProfile(
    [0, 0.024, 0.022, -0.004],
    [0.04, 0.028, 0.026, -0.021],
    [0.08, 0.022, 0.029, -0.034],
    [0.12, 0.016, 0.029, -0.043],
  ),
  heel: createProfile([0, 0.022, 0.021], [0.06, 0.022, 0.02], [0.11, 0.026, 0.022]),
  sole: createProfile([0, 0.026, 0.022], [0.08, 0.018, 0.024]),
  toes: createProfile([0, 0.016, 0.029], [0.05, 0.008, 0.014, -0.004]),
  scapula: createProfile([0, 0.048, 0.044], [0.15, 0.055, 0.032]),
  upperArm: createProfile(
    [0, 0.05, 0.046],
    [0.05, 0.047, 0.043],
    [0.15, 0.039, 0.036],
    [LENGTHS_M.upperArm, 0.031, 0.031],
  ),
  forearm: createProfile(
    [0, 0.031, 0.031],
    [0.06, 0.031, 0.032],
    [0.19, 0.02, 0.023],
    [LENGTHS_M.forearm, 0.017, 0.021],
  ),
  palm: createProfile(
    [0, 0.017, 0.021],
    [0.035, 0.018, 0.033, -0.001],
    [LENGTHS_M.palm, 0.013, 0.035, -0.004],
  ),
  proximalFingers: createProfile([0, 0.013, 0.035], [0.038, 0.01, 0.031, -0.002]),
  distalFingers: createProfile([0, 0.01, 0.031], [0.034, 0.006, 0.018, -0.002]),
  thumb: createProfile([0, 0.014, 0.014], [0.065, 0.008, 0.008]),
};

export type ProfileName = keyof typeof PROFILES;

const LUMBAR_DEPTH_M = 0.016;
const LUMBAR_LENGTH_M = 0.36;
const LUMBAR_FLATTENING_DEG = 45;

/** Spine flexion removes the lumbar concavity, so that a tucked back is convex. */
export function getLumbarOffset(spineDeg: number, distance: number): number {
  const shape = Math.sin(Math.PI * clamp(distance / LUMBAR_LENGTH_M, 0, 1)) ** 2;
  return -LUMBAR_DEPTH_M * clamp(spineDeg / LUMBAR_FLATTENING_DEG, 0, 1) * shape;
}
