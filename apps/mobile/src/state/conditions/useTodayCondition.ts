import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listConditionLogs } from '../../api/generated/endpoints';
import { getTimeZone } from '../../lib/dates';
import { useToday } from '../../lib/useToday';
import { useAccount } from '../account';
import type { SyncItem } from '../sync/syncItem';

import { type ConditionLog, mergeConditionLogs, RECENT_CONDITION_LOGS_KEY } from './conditionLog';

interface TodayCondition {
  log: ConditionLog | undefined;
  /** Undefined if nothing is unsent. */
  syncState: SyncItem['syncState'] | undefined;
  /** Resolves once `log` is stored on the device. */
  saveLog: (log: ConditionLog) => Promise<void>;
}

/** The learner's condition log of the current local date, sent or not. */
export function useTodayCondition(): TodayCondition {
  const { api, syncQueue } = useAccount();
  const today = useToday();
  const itemId = `condition-${today}`;
  const item = useStore(syncQueue, (state) => state.itemsById[itemId]);
  const { data: page } = useQuery({
    queryKey: RECENT_CONDITION_LOGS_KEY,
    queryFn: () => listConditionLogs({ limit: 1 }, api),
    meta: { persist: 'account' },
  });
  const log =
    item?.operation.type === 'saveConditionLog'
      ? item.operation.log
      : page?.items.find(({ date }) => date === today);

  return {
    log,
    syncState: item?.syncState,
    saveLog: (nextLog) =>
      syncQueue.getState().enqueueOperation(itemId, {
        type: 'saveConditionLog',
        localDate: today,
        timeZone: getTimeZone(),
        log: mergeConditionLogs(log, nextLog),
      }),
  };
}
