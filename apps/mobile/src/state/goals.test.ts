import { isOverdue } from './goals';

it.each([
  ['open', '2027-01-09', true],
  ['open', '2027-01-10', false],
  ['open', null, false],
  ['done', '2027-01-09', false],
])('on 10 January, state %s with target %s gives overdue %s', (state, targetDate, expected) => {
  expect(isOverdue({ state, targetDate }, '2027-01-10')).toBe(expected);
});
