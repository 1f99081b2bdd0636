import { buildRecord } from '../../testing/builders';

import { matchesFilters } from './recordFilters';

const record = buildRecord({ localDate: '2027-01-08' });

it.each([
  [{ fromDate: '2027-01-08', toDate: '2027-01-08' }, true],
  [{ fromDate: '2027-01-09' }, false],
  [{ toDate: '2027-01-07' }, false],
  [{ apparatus: 'bar', skillId: 'bar-pullover', taskType: 'mainSkill' }, true],
  [{ apparatus: 'mat' }, false],
  [{ skillId: 'bar-hang' }, false],
  [{ taskType: 'combination' }, false],
])('applies %j', (filters, expected) => {
  expect(matchesFilters(record, 'bar', filters)).toBe(expected);
});
