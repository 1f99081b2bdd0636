import { getReportRange, validateRange } from './reportRange';

it.each([
  ['2027-01-01', '2027-01-01', undefined],
  ['2026-01-01', '2027-01-01', undefined],
  ['2026-01-01', '2027-01-02', 'invalidLength'],
  ['2027-01-02', '2027-01-01', 'invalidLength'],
  [undefined, '2027-01-01', 'dateMissing'],
])('validates %s to %s as %s', (fromDate, toDate, expectedError) => {
  expect(validateRange({ fromDate, toDate })).toBe(expectedError);
});

it('keeps the year preset within the limit on a leap day', () => {
  expect(validateRange(getReportRange('year', '2028-02-29'))).toBeUndefined();
});
