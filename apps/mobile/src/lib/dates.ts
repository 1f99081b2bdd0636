/** A local date is a calendar date in the device's time zone, formatted as YYYY-MM-DD. */
import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function formatLocalDate(instant: MomentInput): string {
  return moment(instant).format(LOCAL_DATE_FORMAT);
}

export function parseLocalDate(localDate: string): Date {
  return moment(localDate, LOCAL_DATE_FORMAT).toDate();
}

export function getToday(): string {
  return formatLocalDate(new Date());
}

export function addDays(localDate: string, dayCount: number): string {
  return formatLocalDate(moment(localDate).add(dayCount, 'days'));
}

function formatWithYearIfNeeded(date: MomentInput, format: string): string {
  const isCurrentYear = moment(date).isSame(moment(), 'year');
  return moment(date).format(isCurrentYear ? format : `${format} YYYY`);
}

/** For example "Friday 8 January". */
export function formatLongDate(date: MomentInput): string {
  return formatWithYearIfNeeded(date, 'dddd D MMMM');
}

/** For example "8 Jan". */
export function formatShortDate(date: MomentInput): string {
  return formatWithYearIfNeeded(date, 'D MMM');
}

export function formatTime(instant: MomentInput): string {
  return moment(instant).format('HH:mm');
}
