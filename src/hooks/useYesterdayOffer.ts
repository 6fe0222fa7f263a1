import { findPreviousActiveDay } from '@/db/previousActiveDay';
import { addDays, type DayKey } from '@/domain/day';
import { isLateNight, isYesterdayMissed } from '@/domain/yesterday';

import { useClockValue, useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns yesterday while "About yesterday" is on offer, and otherwise null. */
export function useYesterdayOffer(): DayKey | null {
  const today = useToday();
  const isNight = useClockValue(isLateNight);
  const { data: previousActiveDay = null } = useDatabaseQuery(['previousActiveDay', today], (sql) =>
    findPreviousActiveDay(sql, today),
  );
  return isNight || isYesterdayMissed(today, previousActiveDay) ? addDays(today, -1) : null;
}
