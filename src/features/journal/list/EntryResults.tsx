import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/status/EmptyState';
import { useAppNavigation } from '@/hooks/navigation';

import { EntryList } from './EntryList';
import type { EntryPagesQuery } from './useEntryPages';
import { WriteButton } from './WriteButton';

interface EntryResultsProps {
  query: EntryPagesQuery;
  onClearFilter: () => void;
}

/** The loading, error or no-match state, or the matching entries. */
export function EntryResults({ query, onClearFilter }: EntryResultsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pages = query.data?.pages ?? [];
  const [firstPage] = pages;

  if (query.isError && !query.isFetchNextPageError) {
    return (
      <ScreenScroll>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScreenScroll>
    );
  }
  if (!firstPage) return <LoadingState />;
  if (firstPage.entries.length === 0) {
    return (
      <ScreenScroll>
        {/* The wrapper keeps the message at the top, above the keyboard. */}
        <View className="pt-4">
          <EmptyState
            illustration="search"
            title={t('journal.noMatchTitle')}
            message={t('journal.noMatchMessage')}
          >
            <Button label={t('journal.showAll')} variant="secondary" onPress={onClearFilter} />
          </EmptyState>
        </View>
      </ScreenScroll>
    );
  }
  return (
    <>
      <EntryList
        // The results of another filter start at the top.
        key={JSON.stringify(firstPage.filter)}
        query={query}
        pages={pages}
        searchTerms={firstPage.searchTerms}
      />
      <WriteButton onPress={() => navigation.navigate('EntryEditor', {})} />
    </>
  );
}
