import { useCallback, useLayoutEffect, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

/**
 * Returns a stable handler that ignores calls while an earlier call of `task` is pending, so a double
 * tap acts once. A rejection is passed to `reportError`; `task` tells the user itself.
 */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): (...taskArguments: Arguments) => void {
  const { reportError } = useServices();
  const isPendingRef = useRef(false);
  const taskRef = useRef(task);
  useLayoutEffect(() => {
    taskRef.current = task;
  });

  return useCallback(
    (...taskArguments) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      void taskRef
        .current(...taskArguments)
        .catch((error: unknown) => reportError(error, 'userAction'))
        .finally(() => (isPendingRef.current = false));
    },
    [reportError],
  );
}
