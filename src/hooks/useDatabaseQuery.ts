import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { SqlExecutor } from '@/services/databaseFile';

import { useJournal } from './JournalContext';

type ReadTask<Data> = (sql: SqlExecutor) => Promise<Data>;
type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Runs `read` again after every write. `queryKey` must hold each value that `read` uses. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: ReadTask<Data>,
  options?: QueryOptions<Data>,
) {
  const { database } = useJournal();
  return useQuery({ queryKey, queryFn: () => database.read(read), ...options });
}

/** A `useDatabaseQuery` that waits for its screen to be focused, so a hidden tab delays no write. */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  read: ReadTask<Data>,
  options?: QueryOptions<Data>,
) {
  return useDatabaseQuery(queryKey, read, { subscribed: useIsFocused(), ...options });
}
