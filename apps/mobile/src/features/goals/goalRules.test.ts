import { selectGoals } from './goalRules';

it('orders open goals by target date, with undated goals last', () => {
  const goals = [null, '2027-02-01', '2027-01-05'].map((targetDate) => ({
    state: 'open',
    targetDate,
  }));

  const targetDates = selectGoals(goals, 'open').map((goal) => goal.targetDate);

  expect(targetDates).toEqual(['2027-01-05', '2027-02-01', null]);
});
