import { millisecondsInSecond } from 'date-fns/constants';

const FIRST_LOCKOUT_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_SECONDS = 30;
const MAX_LOCKOUT_SECONDS = 15 * 60;
const MAX_ATTEMPT_TIMESTAMP_COUNT = 10;

export interface LockoutRecord {
  failedAttemptCount: number;
  /**
   * The uptime clock at the last attempt. The user can change the wall clock, but not this one. A
   * negative value places the attempt before the boot, and stays valid across further reboots.
   */
  startUptimeMilliseconds: number;
  /** The wall clock at the most recent attempts, oldest first. */
  attemptTimestamps?: number[];
  /** The last attempt was counted, but its result was not stored. It may have been correct. */
  isLastAttemptPending?: boolean;
  /** Whether the wall clock has measured a reboot since the last successful unlock. */
  hasUsedWallClock?: boolean;
}

export interface ClockReading {
  timestamp: number;
  uptimeMilliseconds: number;
}

export const NO_FAILED_ATTEMPTS: LockoutRecord = {
  failedAttemptCount: 0,
  startUptimeMilliseconds: 0,
};

export function getLockoutSeconds(failedAttemptCount: number): number {
  if (failedAttemptCount < FIRST_LOCKOUT_ATTEMPT_COUNT) return 0;
  const doublingCount = failedAttemptCount - FIRST_LOCKOUT_ATTEMPT_COUNT;
  return Math.min(FIRST_LOCKOUT_SECONDS * 2 ** doublingCount, MAX_LOCKOUT_SECONDS);
}

export function addFailedAttempt(record: LockoutRecord, now: ClockReading): LockoutRecord {
  const attemptTimestamps = [...(record.attemptTimestamps ?? []), now.timestamp];
  return {
    ...record,
    failedAttemptCount: record.failedAttemptCount + 1,
    startUptimeMilliseconds: now.uptimeMilliseconds,
    attemptTimestamps: attemptTimestamps.slice(-MAX_ATTEMPT_TIMESTAMP_COUNT),
  };
}

/** After a reboot, `record` must first pass through `reconcileLockout`. */
export function getRemainingLockoutSeconds(
  record: LockoutRecord,
  uptimeMilliseconds: number,
): number {
  const elapsedSeconds =
    Math.max(0, uptimeMilliseconds - record.startUptimeMilliseconds) / millisecondsInSecond;
  return Math.max(0, Math.ceil(getLockoutSeconds(record.failedAttemptCount) - elapsedSeconds));
}

/**
 * Only the wall clock measures the time before a reboot. It is used once between two unlocks, so
 * changing the date and rebooting gains one attempt in total. The uptime always counts.
 */
function rebaseAfterReboot(record: LockoutRecord, now: ClockReading): LockoutRecord {
  const startTimestamp = record.hasUsedWallClock ? undefined : record.attemptTimestamps?.at(-1);
  const elapsedMilliseconds = now.timestamp - (startTimestamp ?? now.timestamp);
  return {
    ...record,
    startUptimeMilliseconds: Math.min(0, now.uptimeMilliseconds - elapsedMilliseconds),
    hasUsedWallClock: true,
  };
}

/**
 * Accounts for a reboot, and moves an expired lockout to before the boot so that no reboot revives
 * it. Returns `record` itself when there is nothing to store.
 */
export function reconcileLockout(record: LockoutRecord, now: ClockReading): LockoutRecord {
  const lockoutMilliseconds = getLockoutSeconds(record.failedAttemptCount) * millisecondsInSecond;
  const { startUptimeMilliseconds } = record;
  if (lockoutMilliseconds === 0 || startUptimeMilliseconds <= -lockoutMilliseconds) return record;
  if (now.uptimeMilliseconds < startUptimeMilliseconds) return rebaseAfterReboot(record, now);

  const isExpired = getRemainingLockoutSeconds(record, now.uptimeMilliseconds) === 0;
  return isExpired ? { ...record, startUptimeMilliseconds: -lockoutMilliseconds } : record;
}
