import moment from 'moment';

import type { ListReviewQueueParams } from '../../api/generated/endpoints.schemas';
import { formatLocalDate } from '../../lib/dates';

export const PERIODS = ['today', 'week', 'all'] as const;

export interface QueueFilters {
  period: (typeof PERIODS)[number];
  isLatestOnly: boolean;
}

/** Matches the count on the dashboard. */
export const DEFAULT_QUEUE_FILTERS: QueueFilters = { period: 'all', isLatestOnly: false };

export function buildQueueParams(filters: QueueFilters, today: string): ListReviewQueueParams {
  const monday = formatLocalDate(moment(today).startOf('isoWeek'));
  const fromDateByPeriod = { today, week: monday, all: undefined };
  return { fromDate: fromDateByPeriod[filters.period], isLatestOnly: filters.isLatestOnly };
}
