import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';

/** Leaves a reload in progress alone: cancelling it would keep the outdated pages. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** Ends a list from `usePagedQuery` while it has more pages. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('journal.showMore')}
      variant="plain"
      isBusy={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
