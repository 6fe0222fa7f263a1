import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { commitWrite, type Transaction } from '@/db/write';
import { useServices } from '@/services/ServicesContext';

import { useJournal } from './JournalContext';

/** Returns the function that commits `task` and then invalidates every query. */
export function useWrite() {
  const services = useServices();
  const { database } = useJournal();
  const queryClient = useQueryClient();

  return useCallback(
    async <Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> => {
      const result = await commitWrite(database, services, task);
      void queryClient.invalidateQueries();
      return result;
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
