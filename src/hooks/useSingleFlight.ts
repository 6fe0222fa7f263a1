import { useRef } from 'react';

/**
 * Returns a handler that ignores calls while an earlier call of `task` is pending, so a double tap
 * acts once. `task` must report its own failure: a rejection only ends the pending state.
 */
export function useSingleFlight<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): (...taskArguments: Arguments) => void {
  const isPendingRef = useRef(false);

  function endPendingState() {
    isPendingRef.current = false;
  }

  return (...taskArguments) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    task(...taskArguments).then(endPendingState, endPendingState);
  };
}
