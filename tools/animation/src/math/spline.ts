import { clamp } from './numbers';

const RELAXATION_PASS_COUNT = 8;
/** A cubic segment is monotone while its end slopes are at most this multiple of its secant. */
const MONOTONE_SLOPE_RATIO = 3;

export interface Spline {
  knots: number[];
  values: number[];
  slopes: number[];
}

/**
 * Fits the cubic spline with the least acceleration that does not overshoot `values`.
 * `fixedSlopes` prescribes slopes by knot index; the two end slopes default to 0.
 */
export function fitMonotoneSpline(
  knots: number[],
  values: number[],
  fixedSlopes: (number | undefined)[] = [],
): Spline {
  const slopes = knots.map((_, index) => fixedSlopes[index] ?? 0);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (let index = 1; index < knots.length - 1; index++) {
      const leftSpan = knots[index] - knots[index - 1];
      const rightSpan = knots[index + 1] - knots[index];
      const leftSecant = (values[index] - values[index - 1]) / leftSpan;
      const rightSecant = (values[index + 1] - values[index]) / rightSpan;
      if (fixedSlopes[index] !== undefined || leftSecant * rightSecant <= 0) continue;

      const leftTerm = rightSpan * (3 * leftSecant - slopes[index - 1]);
      const rightTerm = leftSpan * (3 * rightSecant - slopes[index + 1]);
      const smoothSlope = (leftTerm + rightTerm) / (2 * (leftSpan + rightSpan));
      const limit = MONOTONE_SLOPE_RATIO * Math.min(Math.abs(leftSecant), Math.abs(rightSecant));
      const sign = Math.sign(leftSecant);
      slopes[index] = sign * clamp(sign * smoothSlope, 0, limit);
    }
  }
  return { knots, values, slopes };
}

/** Evaluates `spline` at `position`, which is clamped to the range of its knots. */
export function evaluateSpline({ knots, values, slopes }: Spline, position: number): number {
  if (knots.length === 1) return values[0];
  let index = 0;
  while (index < knots.length - 2 && knots[index + 1] <= position) index++;
  const span = knots[index + 1] - knots[index];
  const fraction = clamp((position - knots[index]) / span, 0, 1);
  const remainder = 1 - fraction;
  return (
    values[index] +
    (values[index + 1] - values[index]) * fraction * fraction * (3 - 2 * fraction) +
    span * fraction * remainder * (slopes[index] * remainder - slopes[index + 1] * fraction)
  );
}
