import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { ScreenScroll } from '@/components/layout/Screen';
import { ErrorState, LoadingState } from '@/components/status/EmptyState';
import type { DayRange } from '@/domain/day';
import { isFilterActive, type JournalFilter } from '@/domain/journalFilter';
import { useAppNavigation } from '@/hooks/navigation';

import { JournalList } from './JournalList';
import { EmptyJournal, NoMatch } from './ListStates';
import { useJournalPages, type ListRequest } from './useJournalPages';
import { WriteButton } from './WriteButton';
import { FilterBar } from '../filters/FilterBar';

interface ListViewProps {
  initialFilter: JournalFilter;
  isVisible: boolean;
}

export function ListView({ initialFilter, isVisible }: ListViewProps) {
  const navigation = useAppNavigation();
  const [request, setRequest] = useState<ListRequest>({ filter: initialFilter });
  const [filterBarKey, setFilterBarKey] = useState(0);
  const query = useJournalPages(request, isVisible);

  const changeFilter = useCallback(
    (changes: JournalFilter) => setRequest(({ filter }) => ({ filter: { ...filter, ...changes } })),
    [],
  );

  function clearFilter() {
    setRequest({ filter: {} });
    // The search field holds its own text, which a new key resets.
    setFilterBarKey(filterBarKey + 1);
  }

  function jumpToMonth({ lastDay }: DayRange) {
    const sequenceNumber = (request.jump?.sequenceNumber ?? 0) + 1;
    setRequest({ filter: request.filter, jump: { day: lastDay, sequenceNumber } });
  }

  const openEditor = () => navigation.navigate('EntryEditor', {});
  const pages = query.data?.pages ?? [];
  const [firstPage] = pages;
  const hasFailed = query.isError && !query.isFetchNextPageError && !query.isFetchPreviousPageError;
  const hasNoRecords =
    pages.every(({ records }) => records.length === 0) &&
    !firstPage?.newerCursor &&
    !pages.at(-1)?.olderCursor;

  function renderResults() {
    if (hasFailed) {
      return (
        <ScreenScroll>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScreenScroll>
      );
    }
    if (!firstPage) return <LoadingState />;
    const { filter } = firstPage.request;
    if (hasNoRecords) {
      const isFavoritesOnly = !isFilterActive({ ...filter, isFavorite: false });
      return <NoMatch isFavoritesOnly={isFavoritesOnly} onClearFilter={clearFilter} />;
    }
    return (
      <>
        <JournalList
          key={JSON.stringify(firstPage.request)}
          query={query}
          pages={pages}
          filter={filter}
          onJump={jumpToMonth}
        />
        <WriteButton onPress={openEditor} />
      </>
    );
  }

  if (firstPage && hasNoRecords && !hasFailed && !isFilterActive(firstPage.request.filter)) {
    return <EmptyJournal onWrite={openEditor} />;
  }
  return (
    <View className="flex-1">
      <FilterBar
        key={filterBarKey}
        filter={request.filter}
        isBusy={query.isPlaceholderData}
        onChange={changeFilter}
      />
      {renderResults()}
    </View>
  );
}
