import { groupBy } from '../../lib/collections';
import type { LocalRecord } from '../../state/records/localRecord';

export type DayRow =
  | { type: 'day'; key: string; localDate: string }
  | { type: 'record'; key: string; record: LocalRecord };

/** Flattens `records` into list rows, with a heading before the records of each local date. */
export function buildDayRows(records: LocalRecord[]): DayRow[] {
  return [...groupBy(records, (record) => record.localDate)].flatMap(
    ([localDate, dayRecords]): DayRow[] => [
      { type: 'day', key: localDate, localDate },
      ...dayRecords.map((record): DayRow => ({ type: 'record', key: record.id, record })),
    ],
  );
}
