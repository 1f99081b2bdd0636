import { createTimeline, findMarkerIndex } from './timeline';

function buildTimeline(markerTimesSec) {
  return createTimeline({ durationSec: 4, width: 400, minMarkerDistance: 30, markerTimesSec });
}

it('is linear without markers', () => {
  expect(buildTimeline([]).getTimeSec(100)).toBe(1);
});

it('clamps a drag past either end', () => {
  expect([-50, 450].map(buildTimeline([1]).getTimeSec)).toEqual([0, 4]);
});

it('separates markers that would overlap', () => {
  expect(buildTimeline([1, 1.1, 3]).markerOffsets).toEqual([100, 130, 300]);
});

it('keeps separated markers on the track', () => {
  expect(buildTimeline([3.9, 4]).markerOffsets).toEqual([370, 400]);
});

it('reaches a moved marker at its time', () => {
  expect(buildTimeline([1, 1.1]).getOffset(1.1)).toBeCloseTo(130);
});

it('snaps a tap on a marker to its time', () => {
  expect(buildTimeline([1, 3]).getSnappedTimeSec(290)).toBe(3);
});

it.each([
  [0.5, -1],
  [1, 0],
  [2.5, 1],
])('at %s s the current marker has index %s', (timeSec, expectedIndex) => {
  expect(findMarkerIndex([1, 2, 3], timeSec)).toBe(expectedIndex);
});
