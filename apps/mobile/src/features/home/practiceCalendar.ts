import moment from 'moment';

import { addDays, formatLocalDate } from '../../lib/dates';

/** Monday to Sunday of the week that contains `today`. */
export function listWeekDates(today: string): string[] {
  const monday = formatLocalDate(moment(today).startOf('isoWeek'));
  return Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
}

/** Counts consecutive dates up to today, or up to yesterday while today has no record yet. */
export function countStreakDays(practiceDates: Set<string>, today: string): number {
  const lastDate = practiceDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (practiceDates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}
