import type { ExportedRecords } from '@/domain/exportFormat';
import { createBatchRunner, type ProgressListener } from '@/lib/batches';

import { planMerge, type ConflictRule, type MergeSummary } from './planMerge';
import { writeEntries, writeGratitudeNotes, writeMoodLogs, writeTags } from './writeBatches';
import type { Transaction } from '../write';

const SHORT_RECORD_BATCH_SIZE = 2_000;
const ENTRY_BATCH_SIZE = 250;

/** `records` must be valid: ids are unique, and every reference names a record of `records`. */
export async function mergeRecords(
  transaction: Transaction,
  records: ExportedRecords,
  conflictRule: ConflictRule,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  const { changes, summary } = await planMerge(transaction, records, conflictRule);
  const { tags, moodLogs, entries, gratitudeNotes } = changes;
  const recordCount = tags.length + moodLogs.length + entries.length + gratitudeNotes.length;
  const runBatches = createBatchRunner(recordCount, onProgress);

  await runBatches(tags, SHORT_RECORD_BATCH_SIZE, (batch) => writeTags(transaction, batch));
  await runBatches(moodLogs, SHORT_RECORD_BATCH_SIZE, (batch) => writeMoodLogs(transaction, batch));
  await runBatches(entries, ENTRY_BATCH_SIZE, (batch) => writeEntries(transaction, batch));
  await runBatches(gratitudeNotes, SHORT_RECORD_BATCH_SIZE, (batch) =>
    writeGratitudeNotes(transaction, batch),
  );
  return summary;
}
