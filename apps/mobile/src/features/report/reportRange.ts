import moment from 'moment';

import { formatLocalDate } from '../../lib/dates';

/** The server's limit, which its OpenAPI file cannot express. */
const MAX_DAY_COUNT = 366;
const MONTH_COUNT_BY_PRESET = { month: 1, term: 4, year: 12 };

type ReportPreset = keyof typeof MONTH_COUNT_BY_PRESET;

export const REPORT_PRESETS = Object.keys(MONTH_COUNT_BY_PRESET) as ReportPreset[];

/** Inclusive local dates. */
export interface ReportRange {
  fromDate: string | undefined;
  toDate: string | undefined;
}

export function getReportRange(preset: ReportPreset, today: string): ReportRange {
  const firstDay = moment(today).subtract(MONTH_COUNT_BY_PRESET[preset], 'months').add(1, 'day');
  return { fromDate: formatLocalDate(firstDay), toDate: today };
}

export function validateRange(range: ReportRange): 'dateMissing' | 'invalidLength' | undefined {
  if (!range.fromDate || !range.toDate) return 'dateMissing';
  const dayCount = moment(range.toDate).diff(range.fromDate, 'days') + 1;
  return dayCount < 1 || dayCount > MAX_DAY_COUNT ? 'invalidLength' : undefined;
}
