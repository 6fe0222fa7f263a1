import { getLockoutSeconds, getRemainingLockoutSeconds } from '@/domain/lockout';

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
