import { millisecondsInSecond } from 'date-fns/constants';

const FIRST_LOCKOUT_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_SECONDS = 30;
const MAX_LOCKOUT_SECONDS = 15 * 60;

export interface LockoutRecord {
  failedAttemptCount: number;
  /** The uptime clock at the last attempt. The user can change the wall clock, but not this one. */
  startUptimeMilliseconds: number;
}

export function getLockoutSeconds(failedAttemptCount: number): number {
  if (failedAttemptCount < FIRST_LOCKOUT_ATTEMPT_COUNT) return 0;
  const doublingCount = failedAttemptCount - FIRST_LOCKOUT_ATTEMPT_COUNT;
  return Math.min(FIRST_LOCKOUT_SECONDS * 2 ** doublingCount, MAX_LOCKOUT_SECONDS);
}

/** `uptimeMilliseconds` must not be below `record.startUptimeMilliseconds`. */
export function getRemainingLockoutSeconds(
  record: LockoutRecord,
  uptimeMilliseconds: number,
): number {
  const elapsedSeconds =
    (uptimeMilliseconds - record.startUptimeMilliseconds) / millisecondsInSecond;
  return Math.max(0, Math.ceil(getLockoutSeconds(record.failedAttemptCount) - elapsedSeconds));
}
