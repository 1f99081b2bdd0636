/** Layout values are fractional, so the maximum offset can fall short of the exact end. */
const END_TOLERANCE = 24;

export interface ScrollMetrics {
  contentHeight: number;
  viewportHeight: number;
  offset: number;
}

/** False until both heights are measured. Content that fits the viewport is at its end. */
export function isScrolledToEnd({ contentHeight, viewportHeight, offset }: ScrollMetrics): boolean {
  const isMeasured = contentHeight > 0 && viewportHeight > 0;
  return isMeasured && offset + viewportHeight >= contentHeight - END_TOLERANCE;
}
