import { isOverdue, selectGoals } from './goalRules';

it.each([
  ['open', '2027-01-09', true],
  ['open', '2027-01-10', false],
  ['open', null, false],
  ['done', '2027-01-09', false],
])('on 10 January, state %s with target %s gives overdue %s', (state, targetDate, expected) => {
  expect(isOverdue({ state, targetDate }, '2027-01-10')).toBe(expected);
});

it('orders open goals by target date, with undated goals last', () => {
  const goals = [null, '2027-02-01', '2027-01-05'].map((targetDate) => ({
    state: 'open',
    targetDate,
  }));

  const targetDates = selectGoals(goals, 'open').map((goal) => goal.targetDate);

  expect(targetDates).toEqual(['2027-01-05', '2027-02-01', null]);
});
