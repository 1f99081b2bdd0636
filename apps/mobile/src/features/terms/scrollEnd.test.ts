import { isScrolledToEnd } from './scrollEnd';

it.each([
  ['content that fits the viewport', 400, 900, 0, true],
  ['a fractional offset at the end', 2000.4, 800, 1199.7, true],
  ['an offset in the middle', 2000, 800, 600, false],
  ['unmeasured content', 0, 800, 0, false],
])('handles %s', (_description, contentHeight, viewportHeight, offset, expected) => {
  expect(isScrolledToEnd({ contentHeight, viewportHeight, offset })).toBe(expected);
});
