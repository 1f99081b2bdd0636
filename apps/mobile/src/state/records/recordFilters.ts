import type { Apparatus, TaskType } from '../../api/generated/endpoints.schemas';

import type { RecordContent } from './localRecord';

/** `fromDate` and `toDate` are inclusive local dates. */
export interface RecordFilters {
  fromDate?: string;
  toDate?: string;
  apparatus?: Apparatus;
  skillId?: string;
  taskType?: TaskType;
}

export function hasActiveFilter(filters: RecordFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function matchesFilters(
  record: RecordContent,
  recordApparatus: Apparatus | undefined,
  { fromDate, toDate, apparatus, skillId, taskType }: RecordFilters,
): boolean {
  return (
    (!fromDate || record.localDate >= fromDate) &&
    (!toDate || record.localDate <= toDate) &&
    (!apparatus || recordApparatus === apparatus) &&
    (!skillId || record.skillId === skillId) &&
    (!taskType || record.taskType === taskType)
  );
}
