import { sortLearners } from './learnerOrder';

const LEARNERS = [
  ['Yui', 's2', null, 0, 5],
  ['Ren', 's10', '2027-01-08', 0, 20],
  ['Hana', 's9', '2026-12-20', 2, 10],
].map(([displayName, loginId, latestRecordDate, unevaluatedRecordCount, points]) => ({
  displayName,
  loginId,
  latestRecordDate,
  unevaluatedRecordCount,
  points,
}));

it.each([
  ['name', ['Hana', 'Ren', 'Yui']],
  ['loginId', ['Yui', 'Hana', 'Ren']],
  ['unevaluated', ['Hana', 'Ren', 'Yui']],
  ['newestRecord', ['Ren', 'Hana', 'Yui']],
  ['oldestRecord', ['Yui', 'Hana', 'Ren']],
  ['points', ['Ren', 'Hana', 'Yui']],
])('sorts by %s', (order, expectedNames) => {
  expect(sortLearners(LEARNERS, order).map(({ displayName }) => displayName)).toEqual(
    expectedNames,
  );
});
