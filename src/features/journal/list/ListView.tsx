import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import type { EntryFilter } from '@/db/entryPages';
import type { MoodScore } from '@/domain/records';
import { hasSearchWords } from '@/domain/search';
import { useAppNavigation } from '@/hooks/navigation';

import { EntryResults } from './EntryResults';
import { MoodFilter } from './MoodFilter';
import { SearchField } from './SearchField';
import { TagFilter } from './TagFilter';
import { useEntryPages } from './useEntryPages';

function isFilterEmpty({ searchText, tagIds, moodScores }: EntryFilter): boolean {
  return !hasSearchWords(searchText) && tagIds.length === 0 && moodScores.length === 0;
}

function EmptyJournal() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        illustration="book"
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
      >
        <Button
          label={t('journal.writeFirstEntry')}
          icon="create-outline"
          onPress={() => navigation.navigate('EntryEditor', {})}
        />
      </EmptyState>
    </ScreenScroll>
  );
}

export function ListView() {
  const [searchText, setSearchText] = useState('');
  const [tagIds, setTagIds] = useState<string[]>([]);
  const [moodScores, setMoodScores] = useState<MoodScore[]>([]);
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const query = useEntryPages({ searchText, tagIds, moodScores });

  function clearFilter() {
    setSearchText('');
    setTagIds([]);
    setMoodScores([]);
    // The field holds its own text, which a new key resets.
    setSearchFieldKey(searchFieldKey + 1);
  }

  const firstPage = query.data?.pages[0];
  if (firstPage?.entries.length === 0 && isFilterEmpty(firstPage.filter) && !query.isError) {
    return <EmptyJournal />;
  }
  return (
    <View className="flex-1">
      <View className="gap-3 px-5 py-2">
        <SearchField
          key={searchFieldKey}
          isBusy={query.isPlaceholderData}
          onSearch={setSearchText}
        />
        <View className="flex-row flex-wrap gap-2">
          <MoodFilter moodScores={moodScores} onChange={setMoodScores} />
          <TagFilter tagIds={tagIds} onChange={setTagIds} />
        </View>
      </View>
      <EntryResults query={query} onClearFilter={clearFilter} />
    </View>
  );
}
