/** Receives a fraction from 0 to 1. The work awaits it, and stops when it rejects. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export type BatchRunner = <Item>(
  items: Item[],
  batchSize: number,
  task: (batch: Item[], startIndex: number) => void | Promise<void>,
) => Promise<void>;

/** Returns the function to await with the size of each finished batch of `totalItemCount` items. */
export function createProgressCounter(totalItemCount: number, onProgress?: ProgressListener) {
  let finishedItemCount = 0;
  return async function reportBatch(itemCount: number): Promise<void> {
    finishedItemCount += itemCount;
    await onProgress?.(finishedItemCount / totalItemCount);
  };
}

/** Returns a runner that reports, after each batch, its progress through `totalItemCount` items. */
export function createBatchRunner(
  totalItemCount: number,
  onProgress?: ProgressListener,
): BatchRunner {
  const reportBatch = createProgressCounter(totalItemCount, onProgress);
  return async (items, batchSize, task) => {
    for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
      const batch = items.slice(startIndex, startIndex + batchSize);
      await task(batch, startIndex);
      await reportBatch(batch.length);
    }
  };
}
