import { preferencesSchema } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import type { ProgressListener } from '@/lib/batches';
import { splitProgress } from '@/lib/splitProgress';
import type { BackupFiles } from '@/services/backupFiles';
import type { SqlExecutor } from '@/services/databaseFile';

import { BACKUP_CACHE_KIBIBYTES, withBackup, type PreparedBackup } from './backupFile';
import { copyPhoto } from './copyPhoto';
import { PAGE_CACHE_KIBIBYTES, type Database } from '../database';
import {
  createDatabaseSource,
  mergeSource,
  planPreferences,
  planSourceMerge,
  type MergeSource,
  type MergeSummary,
  type PreferencePlan,
} from '../merge';
import { copyBackupIndex } from '../search';
import { updateSettings } from '../settings';
import type { Transaction } from '../write';

export interface BackupMergePlan {
  summary: MergeSummary;
  preferencePlan: PreferencePlan;
}

export interface BackupMergeChoices {
  restoresPreferences: boolean;
  addsDifferingVersions: boolean;
}

interface MergeTarget {
  database: Database;
  write: <Result>(task: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

export const DEFAULT_MERGE_CHOICES: BackupMergeChoices = {
  restoresPreferences: true,
  addsDifferingVersions: false,
};

const conflictRule = 'newerWins';

/** The journal's page cache during a merge, which writes most pages only once. */
const MERGE_CACHE_KIBIBYTES = 6_144;

function planBackupPreferences(sql: SqlExecutor, { settings }: PreparedBackup) {
  return planPreferences(sql, preferencesSchema.parse(settings));
}

function withBackupSource(
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  task: (source: MergeSource) => Promise<MergeSummary>,
): Promise<MergeSummary> {
  return withBackup(backupFiles, backup, async (sql) =>
    task(await createDatabaseSource(sql, copyPhoto)),
  );
}

export async function planBackupMerge(
  sql: SqlExecutor,
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  now: Moment,
  onProgress?: ProgressListener,
): Promise<BackupMergePlan> {
  const summary = await withBackupSource(backupFiles, backup, (source) =>
    planSourceMerge(sql, source, { conflictRule, now }, onProgress),
  );
  return { summary, preferencePlan: await planBackupPreferences(sql, backup) };
}

/** Merges `backup` into a journal that has records, by the rules of an import, in one `write`. */
export async function mergeBackup(
  { database, write }: MergeTarget,
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  { restoresPreferences, addsDifferingVersions }: BackupMergeChoices,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  async function writeChanges(transaction: Transaction): Promise<MergeSummary> {
    // For `copyPhoto` and `copyBackupIndex`. A retry after damage has a new connection.
    await backupFiles.attach(transaction, backup.uri, backup.recoveryKey);
    await transaction.execute(`
      PRAGMA backup.cache_size = -${BACKUP_CACHE_KIBIBYTES};
      PRAGMA main.cache_size = -${MERGE_CACHE_KIBIBYTES};
    `);
    if (restoresPreferences) {
      await updateSettings(transaction, (await planBackupPreferences(transaction, backup)).changes);
    }
    const [reportMerging, reportIndexing] = splitProgress(onProgress, 0.6);
    const summary = await withBackupSource(backupFiles, backup, (source) =>
      mergeSource(transaction, source, { conflictRule, addsDifferingVersions }, reportMerging),
    );
    await copyBackupIndex(transaction, reportIndexing);
    return summary;
  }

  try {
    return await write(writeChanges);
  } finally {
    // DETACH does not work inside a transaction, and fails when damage has closed the connection.
    const cleanUp = `PRAGMA main.cache_size = -${PAGE_CACHE_KIBIBYTES}; DETACH backup`;
    await Promise.allSettled([database.read((sql) => sql.execute(cleanUp))]);
  }
}
