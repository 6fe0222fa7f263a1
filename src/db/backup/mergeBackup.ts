import { preferencesSchema } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import type { ProgressListener } from '@/lib/batches';
import { splitProgress } from '@/lib/splitProgress';
import type { BackupFiles } from '@/services/backupFiles';
import type { SqlExecutor } from '@/services/databaseFile';

import { withBackup, type PreparedBackup } from './backupFile';
import { copyPhoto } from './copyPhoto';
import type { Database } from '../database';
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

/** 1 MiB, because a merge reads the backup from start to end. */
const SMALL_PAGE_CACHE = 'cache_size = -1024';

function planBackupPreferences(sql: SqlExecutor, { settings }: PreparedBackup) {
  return planPreferences(sql, preferencesSchema.parse(settings));
}

function withBackupSource(
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  task: (source: MergeSource) => Promise<MergeSummary>,
): Promise<MergeSummary> {
  return withBackup(backupFiles, backup, async (sql) => {
    await sql.execute(`PRAGMA ${SMALL_PAGE_CACHE}`);
    return task(await createDatabaseSource(sql, copyPhoto));
  });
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
    await transaction.execute(`PRAGMA backup.${SMALL_PAGE_CACHE}`);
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
    await Promise.allSettled([database.read((sql) => sql.execute('DETACH backup'))]);
  }
}
