import moment from 'moment';

import { formatLocalDate } from '../../lib/dates';
import type { RecordFilters } from '../../state/records/recordFilters';

export const DATE_PRESETS = ['thisWeek', 'thisMonth', 'lastMonth'] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];
type DateRange = Pick<RecordFilters, 'fromDate' | 'toDate'>;

export const UNBOUNDED_DATE_RANGE: DateRange = { fromDate: undefined, toDate: undefined };

export function getPresetRange(preset: DatePreset, today: string): DateRange {
  const unit = preset === 'thisWeek' ? 'isoWeek' : 'month';
  const dateInRange = moment(today).subtract(preset === 'lastMonth' ? 1 : 0, 'month');
  return {
    fromDate: formatLocalDate(moment(dateInRange).startOf(unit)),
    toDate: formatLocalDate(moment(dateInRange).endOf(unit)),
  };
}

export function findMatchingPreset(
  { fromDate, toDate }: DateRange,
  today: string,
): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset, today);
    return range.fromDate === fromDate && range.toDate === toDate;
  });
}
