import type { ProgressListener } from './batches';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Each step costs a render. */
const STEP_COUNT = 50;

/** A timer can wait for a whole frame on a phone, which is longer than most batches take. */
const YIELD_INTERVAL_MILLISECONDS = 100;

export class CancelledError extends Error {
  constructor() {
    super('The task stopped because its signal was aborted.');
  }
}

/**
 * Returns a listener that passes each new step to `onStep`, keeps the interface responsive during
 * synchronous work, and rejects with a `CancelledError` once `signal` is aborted.
 */
export function createCancellableListener(
  signal: AbortSignal,
  onStep: (fraction: number) => void,
): ProgressListener {
  let reportedStep = -1;
  let nextYieldTime = 0;

  return async (fraction) => {
    const step = Math.floor(fraction * STEP_COUNT);
    if (step !== reportedStep && !signal.aborted) {
      reportedStep = step;
      onStep(fraction);
    }
    if (performance.now() >= nextYieldTime) {
      await yieldToEventLoop();
      nextYieldTime = performance.now() + YIELD_INTERVAL_MILLISECONDS;
    }
    if (signal.aborted) throw new CancelledError();
  };
}
