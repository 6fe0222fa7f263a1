import { mergeRecords, planMerge } from '@/db/merge';
import type { ExportedRecords } from '@/domain/exportFormat';
import { getCurrentMoment } from '@/services/clock';

import { buildRecords, readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';

type MergeOptions = Parameters<typeof mergeRecords>[2];

export async function openMergeDatabase(storedRecords: Partial<ExportedRecords> = {}) {
  const testDatabase = await openTestDatabase();
  const getOptions = (options: Partial<MergeOptions>) => ({
    conflictRule: 'newerWins' as const,
    ...options,
  });
  const merge = (records: Partial<ExportedRecords>, options: Partial<MergeOptions> = {}) =>
    testDatabase.write((transaction) =>
      mergeRecords(transaction, buildRecords(records), getOptions(options)),
    );
  const preview = (records: Partial<ExportedRecords>) =>
    testDatabase.read((sql) =>
      planMerge(sql, buildRecords(records), {
        ...getOptions({}),
        now: getCurrentMoment(testDatabase.clock),
      }),
    );
  await merge(storedRecords);
  return {
    ...testDatabase,
    merge,
    preview,
    readRecords: () => testDatabase.read(readExportedRecords),
  };
}
