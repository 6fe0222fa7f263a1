import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ErrorState, LoadingState } from '@/components/status/EmptyState';
import type { JournalPage } from '@/db/journalList';
import { getMonthRange, type Calendar } from '@/domain/calendar';
import type { DayKey, DayRange } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import type { Adjustments } from '@/domain/hijri';
import type { JournalFilter } from '@/domain/journalFilter';
import { useLocale } from '@/i18n/LocaleProvider';

import { MonthBar, MonthDivider } from './MonthBar';
import type { JournalPagesQuery } from './useJournalPages';
import { usePageRequests } from './usePageRequests';
import { RecordList, type RecordListRow } from '../records/RecordList';

/** Puts a divider between months. The month bar names the first one. */
function buildRows(records: DayRecord[], calendar: Calendar, adjustments: Adjustments) {
  const rows: RecordListRow[] = [];
  let month: DayRange | undefined;
  for (const record of records) {
    const day = getRecordDay(record);
    if (!month || day < month.firstDay) {
      month = getMonthRange(day, calendar, adjustments);
      const content = <MonthDivider month={month} />;
      if (rows.length > 0) rows.push({ type: 'heading', id: month.firstDay, content });
    }
    rows.push(record);
  }
  return rows;
}

interface JournalListProps {
  query: JournalPagesQuery;
  pages: JournalPage[];
  filter: JournalFilter;
  onJump: (month: DayRange) => void;
}

/** The loaded records, under the month that is on screen. Nearing either end loads another page. */
export function JournalList({ query, pages, filter, onJump }: JournalListProps) {
  const { primaryCalendar, adjustments } = useLocale();
  const records = useMemo(() => pages.flatMap((page) => page.records), [pages]);
  const rows = useMemo(
    () => buildRows(records, primaryCalendar, adjustments),
    [records, primaryCalendar, adjustments],
  );
  const { requestNewer, requestOlder } = usePageRequests(query, records);
  const getMonth = (day: DayKey) => getMonthRange(day, primaryCalendar, adjustments);
  // The first day of the month, so that scrolling within a month renders nothing.
  const [visibleMonthDay, setVisibleMonthDay] = useState(records[0] && getRecordDay(records[0]));

  const { isFetching, error, fetchPreviousPage, fetchNextPage } = query;
  const newerPageError = query.isFetchPreviousPageError && !isFetching && (
    <ErrorState error={error} onRetry={fetchPreviousPage} />
  );
  if (!records[0]) return newerPageError || <LoadingState />;
  return (
    <>
      <MonthBar
        month={getMonth(visibleMonthDay ?? getRecordDay(records[0]))}
        filter={filter}
        onJump={onJump}
      />
      <RecordList
        rows={rows}
        filter={filter}
        searchTerms={pages[0]?.searchTerms}
        hasNewerRows={Boolean(pages[0]?.newerCursor)}
        onTopDayChange={(day) => setVisibleMonthDay(getMonth(day).firstDay)}
        onStartReached={requestNewer}
        onEndReached={requestOlder}
        ListHeaderComponent={newerPageError || null}
        ListFooterComponent={
          // The padding lets the last card scroll clear of the floating button.
          <View className="pb-20">
            {query.isFetchingNextPage && <LoadingState />}
            {query.isFetchNextPageError && !isFetching && (
              <ErrorState error={error} onRetry={fetchNextPage} />
            )}
          </View>
        }
      />
    </>
  );
}
