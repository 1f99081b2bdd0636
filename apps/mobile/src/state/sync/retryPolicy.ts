import {
  type FailureCode,
  getFailureCode,
  getResponseStatus,
  MissingClipError,
} from '../../api/errors';

export const MAX_ATTEMPT_COUNT = 5;
export const PAUSE_DURATION_MS = 30_000;
const INITIAL_BACKOFF_MS = 2_000;

const PAUSING_STATUSES = [401, 429];
const PAUSING_CODES: FailureCode[] = [
  'account_disabled',
  'consent_required',
  'password_change_required',
];
const PERMANENT_STATUSES = [413, 415, 422];
const OUTAGE_STATUS = 503;

/**
 * - `pause`: no item can be sent now, and no attempt is counted.
 * - `outage`: a part of the server that this item needs is down. The item waits, and no attempt is
 *   counted. Other items continue, so that a full media volume does not delay text.
 * - `permanent`: the server will never accept this item unchanged.
 * - `transient`: one attempt is counted.
 */
export type FailureKind = 'pause' | 'outage' | 'permanent' | 'transient';

export async function classifyFailure(
  error: unknown,
  isServerReachable: () => Promise<boolean>,
): Promise<FailureKind> {
  const status = getResponseStatus(error) ?? 0;
  if (PERMANENT_STATUSES.includes(status) || error instanceof MissingClipError) return 'permanent';
  if (PAUSING_STATUSES.includes(status)) return 'pause';
  if (PAUSING_CODES.includes(getFailureCode(error))) return 'pause';
  if (!(await isServerReachable())) return 'pause';
  return status === OUTAGE_STATUS ? 'outage' : 'transient';
}

export function getBackoffMs(attemptCount: number): number {
  return INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1);
}
