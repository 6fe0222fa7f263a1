import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayHeading } from '@/components/records/DayHeading';
import { RecordRow } from '@/components/records/RecordRow';
import type { DayKey } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import type { JournalFilter } from '@/domain/journalFilter';
import type { SearchTerms } from '@/domain/search';
import { MoodLogSheet } from '@/features/mood';

import { useListKey } from './useListKey';
import { useRecordOpener } from './useRecordOpener';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20, minimumViewTime: 0 };

export type RecordListRow = DayRecord | { type: 'heading'; id: string; content: ReactNode };

interface RecordListProps extends Pick<
  FlashListProps<RecordListRow>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onStartReached' | 'onEndReached'
> {
  rows: RecordListRow[];
  /** For a list whose headings do not name the year in both calendars. */
  hasYear?: boolean;
  searchTerms?: SearchTerms;
  /** What selected `rows`, for the older and newer buttons of an opened entry. */
  filter?: JournalFilter;
  /** Whether more rows can be loaded above the first one. */
  hasNewerRows?: boolean;
  onTopDayChange?: (day: DayKey) => void;
}

function getRowDay(row: RecordListRow | undefined) {
  return row && row.type !== 'heading' ? getRecordDay(row) : null;
}

/**
 * A scrolling list of headings and one card a day. Each record draws its own slice of the card, so a
 * long day is not rendered whole. A row opens its record.
 */
export function RecordList({
  rows,
  hasYear,
  searchTerms,
  filter,
  hasNewerRows = false,
  onTopDayChange,
  ...listProps
}: RecordListProps) {
  const { openRecord, moodLogSheet } = useRecordOpener(filter);
  const { listKey, handleScroll } = useListKey(rows[0]?.id, hasNewerRows);

  function reportTopDay({ viewableItems }: { viewableItems: ViewToken<RecordListRow>[] }) {
    const topDay = viewableItems.map(({ item }) => getRowDay(item)).find((day) => day !== null);
    if (topDay) onTopDayChange?.(topDay);
  }

  function renderRow({ item, index }: { item: RecordListRow; index: number }) {
    if (item.type === 'heading') return <View className="px-5 pb-2 pt-1">{item.content}</View>;
    const day = getRecordDay(item);
    const startsDay = getRowDay(rows[index - 1]) !== day;
    const endsDay = getRowDay(rows[index + 1]) !== day;
    const topClasses = startsDay ? 'rounded-t-card border-t' : '';
    const bottomClasses = endsDay ? 'rounded-b-card border-b pb-1' : '';
    return (
      <View className={`px-5 ${endsDay ? 'pb-3' : ''}`}>
        <View className={`border-x border-border bg-surface px-4 ${topClasses} ${bottomClasses}`}>
          {startsDay ? (
            <DayHeading day={day} hasYear={hasYear} />
          ) : (
            <View className="h-px bg-border" />
          )}
          <RecordRow record={item} searchTerms={searchTerms} onPress={() => openRecord(item)} />
        </View>
      </View>
    );
  }

  return (
    <>
      <FlashList
        key={listKey}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.type}:${row.id}`}
        getItemType={(row) => row.type}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportTopDay}
        onScroll={handleScroll}
        onStartReachedThreshold={1.5}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
