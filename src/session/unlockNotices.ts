import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { LockoutRecord } from '@/domain/lockout';
import type { Clock } from '@/services/clock';

/** A wrong passcode this soon before the unlock, without leaving the app, is the user's own typo. */
const TYPO_WINDOW_MILLISECONDS = millisecondsInMinute;

export interface FailedAttemptsNotice {
  type: 'failedAttempts';
  count: number;
  /** Undefined for attempts that version 1.0.0 counted. */
  lastTimestamp: number | undefined;
}

export type UnlockNotice = FailedAttemptsNotice | { type: 'enrollmentChanged' | 'passcodeCheck' };

/** The queue of what the user is told after an unlock. */
export function createUnlockNotices(clock: Clock) {
  const store = createStore<UnlockNotice[]>(() => []);
  let foregroundAttemptUptimes: number[] = [];

  function addNotice(notice: UnlockNotice): void {
    store.setState((notices) => [...notices, notice], true);
  }

  /** `record` is the lockout as it was before the successful attempt. */
  function addFailedAttempts(record: LockoutRecord): void {
    const windowStart = clock.getUptimeMilliseconds() - TYPO_WINDOW_MILLISECONDS;
    const typoCount = foregroundAttemptUptimes.filter((uptime) => uptime >= windowStart).length;
    const ignoredCount = Math.max(typoCount, record.isLastAttemptPending ? 1 : 0);
    const count = record.failedAttemptCount - ignoredCount;
    if (count <= 0) return;
    addNotice({
      type: 'failedAttempts',
      count,
      lastTimestamp: record.attemptTimestamps?.at(-1 - ignoredCount),
    });
  }

  return {
    store,
    addNotice,
    addFailedAttempts,
    dismissNotice: (notice: UnlockNotice) =>
      store.setState((notices) => notices.filter((other) => other !== notice), true),
    /** Keeps an unread count of attempts. The other notices depend on how the user unlocked. */
    dismissOffers: () =>
      store.setState((notices) => notices.filter(({ type }) => type === 'failedAttempts'), true),
    recordForegroundAttempt(): void {
      foregroundAttemptUptimes.push(clock.getUptimeMilliseconds());
    },
    clearForegroundAttempts(): void {
      foregroundAttemptUptimes = [];
    },
  };
}
