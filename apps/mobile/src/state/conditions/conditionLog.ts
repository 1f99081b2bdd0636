import type { QueryClient } from '@tanstack/react-query';

import { saveConditionLog } from '../../api/generated/endpoints';
import type {
  ConditionLogPage,
  SaveConditionLogRequest,
} from '../../api/generated/endpoints.schemas';
import { addHeaders, type ApiClient } from '../../api/sendRequest';

export const RECENT_CONDITION_LOGS_KEY = ['conditions', 'recent'] as const;

export type ConditionLog = SaveConditionLogRequest;

/** A stored format, as a member of `SyncOperation`. */
export interface SaveConditionLogOperation {
  type: 'saveConditionLog';
  localDate: string;
  timeZone: string;
  log: ConditionLog;
}

/** Keeps the higher pain and its note, as the server does, since `previous` may be unsent. */
export function mergeConditionLogs(
  previous: ConditionLog | undefined,
  next: ConditionLog,
): ConditionLog {
  if (!previous) return next;
  if (next.pain < previous.pain) {
    return { ...next, pain: previous.pain, painNote: previous.painNote };
  }
  return { ...next, painNote: next.painNote ?? previous.painNote };
}

export async function sendConditionLog(
  { localDate, timeZone, log }: SaveConditionLogOperation,
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
): Promise<void> {
  const zonedApi = addHeaders(api, { 'Time-Zone': timeZone });
  const savedLog = await saveConditionLog(localDate, log, zonedApi);
  // A captive portal answers 200 too, and must not cause the item to leave the queue.
  if (!savedLog.id) throw new Error(`The response is not the condition log of ${localDate}`);
  await queryClient.cancelQueries({ queryKey: RECENT_CONDITION_LOGS_KEY });
  queryClient.setQueryData<ConditionLogPage>(RECENT_CONDITION_LOGS_KEY, (page) => ({
    items: [savedLog, ...(page?.items.filter(({ id }) => id !== savedLog.id) ?? [])],
    nextCursor: page?.nextCursor ?? null,
  }));
}
