/** Receives a fraction from 0 to 1. The work awaits it, and stops when it rejects. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export type BatchRunner = <Item>(
  items: Item[],
  batchSize: number,
  task: (batch: Item[], startIndex: number) => void | Promise<void>,
) => Promise<void>;

/** Returns a runner that reports, after each batch, its progress through `totalItemCount` items. */
export function createBatchRunner(
  totalItemCount: number,
  onProgress?: ProgressListener,
): BatchRunner {
  let finishedItemCount = 0;
  return async (items, batchSize, task) => {
    for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
      const batch = items.slice(startIndex, startIndex + batchSize);
      await task(batch, startIndex);
      finishedItemCount += batch.length;
      await onProgress?.(finishedItemCount / totalItemCount);
    }
  };
}
