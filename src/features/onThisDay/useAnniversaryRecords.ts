import { listAnniversaryRecords, listFeaturedRecords } from '@/db/anniversaries';
import type { Calendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useSettings } from '@/hooks/useSettings';

export function useAnniversaryRecords(today: DayKey, calendar: Calendar) {
  const options = { today, calendar, hijriOffset: useSettings().hijriOffset };
  return useScreenQuery(['anniversaryRecords', options], (sql) =>
    listAnniversaryRecords(sql, options),
  );
}

export function useFeaturedRecords(today: DayKey, calendar: Calendar) {
  const options = { today, calendar, hijriOffset: useSettings().hijriOffset };
  return useScreenQuery(['featuredRecords', options], (sql) => listFeaturedRecords(sql, options));
}
