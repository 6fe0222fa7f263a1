import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useMonthTitles } from '@/components/calendar/useMonthTitles';
import { ErrorState, LoadingState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import type { EntryPage } from '@/db/entryPages';
import { getMonthRange, type Calendar } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import type { Adjustments } from '@/domain/hijri';
import type { SearchTerms } from '@/domain/search';
import { useLocale } from '@/i18n/LocaleProvider';

import type { EntryPagesQuery } from './useEntryPages';
import { RecordList, type RecordListRow } from '../records/RecordList';

function MonthHeading({ month }: { month: DayRange }) {
  const { title, subtitle } = useMonthTitles(month);
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {subtitle}
      </AppText>
    </View>
  );
}

function buildRows(
  pages: EntryPage[],
  calendar: Calendar,
  adjustments: Adjustments,
): RecordListRow[] {
  const rows: RecordListRow[] = [];
  let month: DayRange | undefined;
  for (const entry of pages.flatMap((page) => page.entries)) {
    if (!month || entry.moment.day < month.firstDay) {
      month = getMonthRange(entry.moment.day, calendar, adjustments);
      rows.push({ type: 'heading', id: month.firstDay, content: <MonthHeading month={month} /> });
    }
    rows.push({ type: 'entry', ...entry });
  }
  return rows;
}

interface EntryListProps {
  query: EntryPagesQuery;
  pages: EntryPage[];
  searchTerms: SearchTerms;
}

/** The loaded entries under month headings. Reaching the end loads the next page. */
export function EntryList({ query, pages, searchTerms }: EntryListProps) {
  const { primaryCalendar, adjustments } = useLocale();
  const rows = useMemo(
    () => buildRows(pages, primaryCalendar, adjustments),
    [pages, primaryCalendar, adjustments],
  );

  // FlashList reports each end once. Keeping the request as state lets it wait for a reload in
  // progress, and resume after the screen loses focus.
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const { fetchNextPage, hasNextPage, isEnabled, isFetching, isError } = query;
  const canFetch = hasNextPage && isEnabled && !isFetching && !isError;
  useEffect(() => {
    if (canFetch && pages.length < requestedPageCount) void fetchNextPage({ cancelRefetch: false });
  }, [canFetch, pages.length, requestedPageCount, fetchNextPage]);

  return (
    <RecordList
      rows={rows}
      searchTerms={searchTerms}
      onEndReached={() => setRequestedPageCount(pages.length + 1)}
      ListFooterComponent={
        // The padding lets the last card scroll clear of the floating button.
        <View className="pb-20">
          {query.isFetchingNextPage && <LoadingState />}
          {query.isFetchNextPageError && !isFetching && (
            <ErrorState error={query.error} onRetry={fetchNextPage} />
          )}
        </View>
      }
    />
  );
}
