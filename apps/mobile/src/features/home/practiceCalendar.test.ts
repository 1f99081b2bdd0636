import { countStreakDays, listWeekDates } from './practiceCalendar';

const PRACTICE_DATES = new Set(['2026-12-29', '2026-12-31', '2027-01-01', '2027-01-02']);

it('counts consecutive dates up to today', () => {
  expect(countStreakDays(PRACTICE_DATES, '2027-01-02')).toBe(3);
});

it('keeps the streak while today has no record yet', () => {
  expect(countStreakDays(PRACTICE_DATES, '2027-01-03')).toBe(3);
});

it('ends the streak after a date without a record', () => {
  expect(countStreakDays(PRACTICE_DATES, '2027-01-04')).toBe(0);
});

it('starts the week of a Sunday on the previous Monday', () => {
  expect(listWeekDates('2027-01-10')[0]).toBe('2027-01-04');
});
