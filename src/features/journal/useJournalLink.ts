import type { JournalFilter } from '@/domain/journalFilter';
import { useAppNavigation } from '@/hooks/navigation';

/** Returns a function that opens the top of the Journal's list, with `filter` in place of its own. */
export function useJournalLink() {
  const navigation = useAppNavigation();
  return (filter: JournalFilter = {}) =>
    navigation.popTo('Tabs', { screen: 'Journal', params: { filter } });
}
