import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { truncateWal } from '@/db/wal';
import { commitWrite, type Transaction } from '@/db/write';
import { useServices } from '@/services/ServicesContext';

import { useJournal } from './JournalContext';

/**
 * Returns the function that commits `task` and then invalidates every query. Whether or not it
 * commits, the WAL is truncated, after the refetches so that the screen does not wait for it.
 */
export function useWrite() {
  const services = useServices();
  const { database } = useJournal();
  const queryClient = useQueryClient();

  return useCallback(
    <Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> => {
      const commit = commitWrite(database, services, task);
      const cleanUp = () => truncateWal(database, services.reportError);
      void commit.then(() => queryClient.invalidateQueries()).then(cleanUp, cleanUp);
      return commit;
    },
    [database, services, queryClient],
  );
}

/** A write whose failure shows the standard error toast. */
export function useDatabaseMutation<Variables = void, Result = void>(
  task: (transaction: Transaction, variables: Variables) => Promise<Result>,
) {
  const write = useWrite();
  return useMutation({
    mutationFn: (variables: Variables) => write((transaction) => task(transaction, variables)),
    meta: { showsSaveErrorToast: true },
  });
}
