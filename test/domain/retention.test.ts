import { countRetentionDaysLeft } from '@/domain/retention';

const DELETED_AT = Date.parse('2027-01-01T12:00Z');

test.each([
  ['at the deletion', '2027-01-01T12:00Z', 30],
  ['just under a day later', '2027-01-02T11:59Z', 30],
  ['a day later', '2027-01-02T12:00Z', 29],
  ['in the last minute', '2027-01-31T11:59Z', 1],
  ['after the clock moved back', '2026-06-01T12:00Z', 30],
])('the days left %s (%s) are %i', (_description, now, expectedDayCount) => {
  expect(countRetentionDaysLeft(DELETED_AT, Date.parse(now))).toBe(expectedDayCount);
});
