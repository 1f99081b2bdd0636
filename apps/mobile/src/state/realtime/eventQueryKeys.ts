import type { QueryKey } from '@tanstack/react-query';

import type { EventType, RealtimeEvent } from '../../api/generated/endpoints.schemas';
import { REVIEW_QUEUE_KEY } from '../instructor/queryKeys';
import { RECORD_DETAIL_KEY } from '../records/recordCache';

/** `recordKey` is the event's record id as a key suffix, or empty to match every record. */
type ListQueryKeys = (recordKey: string[]) => QueryKey[];

const listCommentKeys: ListQueryKeys = (recordKey) => [['feed'], ['comments', ...recordKey]];
const listEvaluationKeys: ListQueryKeys = () => [['evaluations'], ['dashboard']];
const listLearnerKeys: ListQueryKeys = (recordKey) => [
  ['dashboard'],
  REVIEW_QUEUE_KEY,
  [...RECORD_DETAIL_KEY, ...recordKey],
];

const QUERY_KEYS_BY_EVENT_TYPE: Record<EventType, ListQueryKeys> = {
  pong: () => [],
  'comment.created': listCommentKeys,
  'comment.deleted': listCommentKeys,
  'evaluation.created': listEvaluationKeys,
  'evaluation.updated': listEvaluationKeys,
  'learner.updated': listLearnerKeys,
  'notification.created': () => [['notifications']],
  'points.changed': () => [['home'], ['points']],
  'record.created': listLearnerKeys,
  'record.shared': () => [['feed']],
  'record.unshared': () => [['feed'], RECORD_DETAIL_KEY, ['notifications']],
  'skill.achieved': () => [['progress']],
  'skill.reverted': () => [['progress'], ['notifications']],
};

/** The queries that `event` outdates. An event type from a newer server outdates none. */
export function listOutdatedQueryKeys({ type, recordId }: RealtimeEvent): QueryKey[] {
  return QUERY_KEYS_BY_EVENT_TYPE[type]?.(recordId ? [recordId] : []) ?? [];
}

/** The queries that any missed event could have outdated. */
export const ALL_EVENT_QUERY_KEYS = Object.values(QUERY_KEYS_BY_EVENT_TYPE).flatMap(
  (listQueryKeys) => listQueryKeys([]),
);
