import { findFeaturedRecord, listCandidateDays, readAnniversaryPage } from '@/db/anniversaries';
import type { Calendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLocale } from '@/i18n/LocaleProvider';

export function useAnniversaryRecords(today: DayKey, calendar: Calendar) {
  const options = { today, calendar, adjustments: useLocale().adjustments };
  return usePagedQuery(['anniversaryRecords', options], (sql, olderThan) =>
    readAnniversaryPage(sql, options, olderThan),
  );
}

export function useAnniversaryDays(today: DayKey, calendar: Calendar) {
  const options = { today, calendar, adjustments: useLocale().adjustments };
  return useScreenQuery(['anniversaryDays', options], (sql) => listCandidateDays(sql, options));
}

export function useFeaturedRecord(today: DayKey, calendar: Calendar) {
  const options = { today, calendar, adjustments: useLocale().adjustments };
  return useScreenQuery(['featuredRecord', options], (sql) => findFeaturedRecord(sql, options));
}
