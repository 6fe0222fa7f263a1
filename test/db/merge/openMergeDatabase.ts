import { mergeRecords, type ConflictRule } from '@/db/merge';
import type { ExportedRecords } from '@/domain/exportFormat';

import { buildRecords, readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';

export async function openMergeDatabase(storedRecords: Partial<ExportedRecords> = {}) {
  const testDatabase = await openTestDatabase();
  const merge = (records: Partial<ExportedRecords>, rule: ConflictRule = 'newerWins') =>
    testDatabase.write((transaction) => mergeRecords(transaction, buildRecords(records), rule));
  await merge(storedRecords);
  return { ...testDatabase, merge, readRecords: () => testDatabase.read(readExportedRecords) };
}
