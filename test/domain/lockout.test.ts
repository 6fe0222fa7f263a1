import {
  addFailedAttempt,
  getLockoutSeconds,
  getRemainingLockoutSeconds,
  reconcileLockout,
} from '@/domain/lockout';

test.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [8, 240],
  [9, 480],
  [10, 900],
  [5_000, 900],
])('%d failed attempts lock input for %d s', (failedAttemptCount, expected) => {
  expect(getLockoutSeconds(failedAttemptCount)).toBe(expected);
});

test('the last fraction of a second still counts as locked', () => {
  const record = { failedAttemptCount: 5, startUptimeMilliseconds: 1_000 };

  expect(getRemainingLockoutSeconds(record, 30_999)).toBe(1);
});

describe('a 900 s lockout after a reboot', () => {
  const createReading = (wallSeconds, uptimeSeconds) => ({
    timestamp: wallSeconds * 1_000,
    uptimeMilliseconds: uptimeSeconds * 1_000,
  });
  const NINE_ATTEMPTS = { failedAttemptCount: 9, startUptimeMilliseconds: 0 };
  const LOCKOUT = addFailedAttempt(NINE_ATTEMPTS, createReading(0, 5_000));

  function getRemainingSeconds(record, now) {
    return getRemainingLockoutSeconds(reconcileLockout(record, now), now.uptimeMilliseconds);
  }

  test.each([
    [300, 60, 600],
    [86_400, 60, 0],
    [-86_400, 60, 840],
  ])('at wall time %d s and uptime %d s has %d s left', (wallSeconds, uptimeSeconds, expected) => {
    expect(getRemainingSeconds(LOCKOUT, createReading(wallSeconds, uptimeSeconds))).toBe(expected);
  });

  test('stays expired when its end was seen, whatever the wall clock says', () => {
    const expiredRecord = reconcileLockout(LOCKOUT, createReading(900, 5_900));

    expect(getRemainingSeconds(expiredRecord, createReading(-86_400, 60))).toBe(0);
  });

  test('is not ended by the wall clock a second time', () => {
    const firstReboot = createReading(86_400, 60);
    const record = addFailedAttempt(reconcileLockout(LOCKOUT, firstReboot), firstReboot);

    expect(getRemainingSeconds(record, createReading(2 * 86_400, 40))).toBe(860);
  });

  test('counts only the uptime for a record of version 1.0.0', () => {
    const record = { failedAttemptCount: 10, startUptimeMilliseconds: 5_000_000 };

    expect(getRemainingSeconds(record, createReading(86_400, 60))).toBe(840);
  });
});
