import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RecordCard } from '@/components/records/RecordCard';
import type { DayRecord } from '@/domain/dayRecords';
import type { SearchTerms } from '@/domain/search';
import { MoodLogSheet } from '@/features/mood';
import type { DateFormat } from '@/i18n/formatter';

import { useRecordOpener } from './useRecordOpener';

export type RecordListRow = DayRecord | { type: 'heading'; id: string; content: ReactNode };

interface RecordListProps extends Pick<
  FlashListProps<RecordListRow>,
  'ListFooterComponent' | 'onEndReached'
> {
  rows: RecordListRow[];
  dateFormat?: DateFormat;
  searchTerms?: SearchTerms;
}

/** A scrolling list of record cards and headings. A card opens the editor of its record. */
export function RecordList({ rows, dateFormat, searchTerms, ...listProps }: RecordListProps) {
  const { openRecord, moodLogSheet } = useRecordOpener();

  function renderRow({ item }: { item: RecordListRow }) {
    if (item.type === 'heading') return <View className="px-5 pb-2 pt-1">{item.content}</View>;
    return (
      <View className="px-5 pb-3">
        <RecordCard
          record={item}
          dateFormat={dateFormat}
          searchTerms={searchTerms}
          onPress={() => openRecord(item)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.type}:${row.id}`}
        getItemType={(row) => row.type}
        // The default keeps the first visible row in position, which would hide a new top row.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
