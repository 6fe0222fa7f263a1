import { useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '@/lib/batches';
import { createCancellableListener } from '@/lib/cancellableProgress';

/** The progress and cancellation of one long task at a time, for a `ProgressView`. */
export function useTaskProgress() {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
  }

  /**
   * Returns the listener to pass to the task. It rejects with a `CancelledError` after
   * `cancelTask`, the next `startTask` or unmounting.
   */
  function startTask(): ProgressListener {
    cancelTask();
    controllerRef.current = new AbortController();
    setFraction(0);
    return createCancellableListener(controllerRef.current.signal, setFraction);
  }

  return { fraction, startTask, cancelTask };
}
