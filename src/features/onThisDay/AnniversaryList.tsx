import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage, NextPageButton } from '@/components/status/NextPageButton';
import { AppText } from '@/components/text/AppText';
import { countYearsBetween, type Calendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import { RecordList, type RecordListRow } from '@/features/journal';
import { useLocale } from '@/i18n/LocaleProvider';

import { useAnniversaryDays } from './useAnniversaryRecords';

function YearHeading({ yearCount, year }: { yearCount: number; year: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <AppText role="heading" variant="title" className="shrink">
        {t('onThisDay.yearsAgo', { count: yearCount })}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {year}
      </AppText>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

interface AnniversaryListProps {
  /** Newest day first. */
  query: UseInfiniteQueryResult<DayRecord[]>;
  today: DayKey;
  calendar: Calendar;
}

/** Groups the loaded records by their year in `calendar`. */
export function AnniversaryList({ query, today, calendar }: AnniversaryListProps) {
  const { adjustments, formatDateParts } = useLocale();
  const { data: days } = useAnniversaryDays(today, calendar);

  const rows: RecordListRow[] = [];
  let previousYear: string | undefined;
  for (const record of query.data ?? []) {
    const day = getRecordDay(record);
    const { year } = formatDateParts(day, calendar);
    if (year !== previousYear) {
      const yearCount = countYearsBetween(day, today, calendar, adjustments);
      rows.push({
        type: 'heading',
        id: year,
        content: <YearHeading yearCount={yearCount} year={year} />,
      });
      previousYear = year;
    }
    rows.push(record);
  }

  return (
    <RecordList
      rows={rows}
      filter={{ days }}
      hasYear
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageButton query={query} />}
    />
  );
}
