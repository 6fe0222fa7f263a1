import { millisecondsInDay } from 'date-fns/constants';

/** How long a deleted record can be restored. */
export const RETENTION_DAY_COUNT = 30;

/** A record deleted at or before the returned timestamp has expired at `nowTimestamp`. */
export function getRetentionCutoff(nowTimestamp: number): number {
  return nowTimestamp - RETENTION_DAY_COUNT * millisecondsInDay;
}

/** Counts a partial day as a day. The result stays within 1 to 30 when the clock has moved. */
export function countRetentionDaysLeft(deletedAt: number, nowTimestamp: number): number {
  const dayCount = Math.ceil((deletedAt - getRetentionCutoff(nowTimestamp)) / millisecondsInDay);
  return Math.min(RETENTION_DAY_COUNT, Math.max(1, dayCount));
}
