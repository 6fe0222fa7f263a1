import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

/** Each step costs a render. */
const PROGRESS_STEP_COUNT = 50;

/** A timer can wait for a whole frame on a phone, which is longer than a page takes. */
const YIELD_INTERVAL_MILLISECONDS = 100;

export interface ProgressOptions {
  /** Aborting it rejects the export with an `ExportCancelledError`. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class ExportCancelledError extends Error {
  constructor() {
    super('The signal of the export was aborted.');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ExportCancelledError();
}

/** Returns the function to await after each page of records. */
export function createProgressReporter(totalCount: number, options: ProgressOptions) {
  let completedCount = 0;
  let reportedStep = -1;
  let nextYieldTime = 0;

  return async function reportPage(recordCount: number): Promise<void> {
    completedCount += recordCount;
    const fraction = completedCount / totalCount;
    const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
    if (step > reportedStep) {
      reportedStep = step;
      options.onProgress?.(fraction);
    }
    if (performance.now() >= nextYieldTime) {
      // File writes are synchronous, so a timer lets React render and Cancel run.
      await yieldToEventLoop();
      nextYieldTime = performance.now() + YIELD_INTERVAL_MILLISECONDS;
    }
    throwIfCancelled(options.signal);
  };
}
