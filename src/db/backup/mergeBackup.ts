import { preferencesSchema } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import type { ProgressListener } from '@/lib/batches';
import type { BackupFiles } from '@/services/backupFiles';
import type { SqlExecutor } from '@/services/databaseFile';

import { withBackup, type PreparedBackup } from './backupFile';
import {
  createDatabaseSource,
  mergeSource,
  planPreferences,
  planSourceMerge,
  type MergeSummary,
  type PreferencePlan,
} from '../merge';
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

export const DEFAULT_MERGE_CHOICES: BackupMergeChoices = {
  restoresPreferences: true,
  addsDifferingVersions: false,
};

const conflictRule = 'newerWins';

function planBackupPreferences(sql: SqlExecutor, { settings }: PreparedBackup) {
  return planPreferences(sql, preferencesSchema.parse(settings));
}

export async function planBackupMerge(
  sql: SqlExecutor,
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  now: Moment,
  onProgress?: ProgressListener,
): Promise<BackupMergePlan> {
  const summary = await withBackup(backupFiles, backup, async (backupSql) =>
    planSourceMerge(sql, await createDatabaseSource(backupSql), { conflictRule, now }, onProgress),
  );
  return { summary, preferencePlan: await planBackupPreferences(sql, backup) };
}

/** Merges `backup` into a journal that has records, by the rules of an import. */
export async function mergeBackup(
  transaction: Transaction,
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  { restoresPreferences, addsDifferingVersions }: BackupMergeChoices,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  if (restoresPreferences) {
    await updateSettings(transaction, (await planBackupPreferences(transaction, backup)).changes);
  }
  return withBackup(backupFiles, backup, async (backupSql) => {
    const source = await createDatabaseSource(backupSql);
    return mergeSource(transaction, source, { conflictRule, addsDifferingVersions }, onProgress);
  });
}
