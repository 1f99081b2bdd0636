import { interpolate } from 'react-native-reanimated';

const TIME_TOLERANCE_SEC = 0.001;

export function findMarkerIndex(markerTimesSec: number[], timeSec: number): number {
  return markerTimesSec.findLastIndex((markerSec) => markerSec <= timeSec + TIME_TOLERANCE_SEC);
}

interface TimelineOptions {
  durationSec: number;
  width: number;
  /** In ascending order. */
  markerTimesSec: number[];
  minMarkerDistance: number;
}

interface Timeline {
  markerOffsets: number[];
  getOffset: (timeSec: number) => number;
  getTimeSec: (offset: number) => number;
  /** Like `getTimeSec`, but an offset on a marker gives exactly that marker's time. */
  getSnappedTimeSec: (offset: number) => number;
}

/** Maps times to track offsets. The scale stretches between markers that would overlap. */
export function createTimeline(options: TimelineOptions): Timeline {
  const { durationSec, width, markerTimesSec, minMarkerDistance } = options;
  const markerOffsets: number[] = [];
  for (const [index, timeSec] of markerTimesSec.entries()) {
    const minOffset = (markerOffsets.at(-1) ?? -Infinity) + minMarkerDistance;
    const maxOffset = width - (markerTimesSec.length - 1 - index) * minMarkerDistance;
    markerOffsets.push(Math.min(Math.max((width * timeSec) / durationSec, minOffset), maxOffset));
  }
  const timesSec = [0, ...markerTimesSec, durationSec];
  const offsets = [0, ...markerOffsets, width];
  const getTimeSec = (offset: number): number => interpolate(offset, offsets, timesSec, 'clamp');

  return {
    markerOffsets,
    getOffset: (timeSec) => interpolate(timeSec, timesSec, offsets, 'clamp'),
    getTimeSec,
    getSnappedTimeSec(offset) {
      const markerIndex = markerOffsets.findIndex(
        (markerOffset) => Math.abs(markerOffset - offset) <= minMarkerDistance / 2,
      );
      return markerTimesSec[markerIndex] ?? getTimeSec(offset);
    },
  };
}
