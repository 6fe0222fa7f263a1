import { BackupFileError, checkBackupHead } from '@/domain/backupFile';
import type { BackupCounts } from '@/domain/backupRecord';
import type { Settings } from '@/domain/settings';
import { DamagedDatabaseError } from '@/domain/storageFailure';
import type { BackupFiles } from '@/services/backupFiles';
import type { SqlConnection, SqlExecutor } from '@/services/databaseFile';

import { countBackupRecords, finishBackup, verifyManifest, type Manifest } from './manifest';
import { hasValidStructure, verifyPages } from './verifyPages';
import { verifyEarlierReads } from '../damage';
import { MIGRATIONS } from '../migrations';
import { runMigrations } from '../migrations/runMigrations';
import { createReopeningConnection } from '../reopeningConnection';
import { getSettings } from '../settings';

/** A backup is read from start to end, so a larger page cache would only add to the memory. */
export const BACKUP_CACHE_KIBIBYTES = 1_024;

/** A working file and the key that opens it. */
export interface BackupFile {
  uri: string;
  recoveryKey: string;
}

/** A verified working file that has the current schema. */
export interface PreparedBackup extends BackupFile, Manifest {
  counts: BackupCounts;
  settings: Settings;
}

/** Runs `task` on a connection of its own. Damage rejects with a `DamagedDatabaseError`. */
export async function withConnection<Result>(
  open: () => Promise<SqlConnection>,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = createReopeningConnection(await open(), open);
  try {
    return await task(connection);
  } finally {
    await connection.close();
  }
}

/** The key is checked on the first page, so damage to that page cannot be told from a wrong key. */
async function verifyKey(sql: SqlExecutor): Promise<void> {
  try {
    await sql.query('PRAGMA user_version');
  } catch (error) {
    if (!/not a database/.test(String(error))) throw error;
    throw new BackupFileError('wrongKey', error);
  }
}

export function withBackup<Result>(
  backupFiles: BackupFiles,
  { uri, recoveryKey }: BackupFile,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return withConnection(
    () => backupFiles.open(uri, recoveryKey),
    async (sql) => {
      await verifyKey(sql);
      await sql.execute(`PRAGMA cache_size = -${BACKUP_CACHE_KIBIBYTES}`);
      return task(sql);
    },
  );
}

/** `journalSql` must be a connection of its own: the export holds it for the whole copy. */
export async function writeBackup(
  backupFiles: BackupFiles,
  journalSql: SqlExecutor,
  file: BackupFile,
  { fileName, timestamp }: Omit<Manifest, 'schemaVersion'>,
): Promise<void> {
  await backupFiles.exportDatabase(journalSql, file.uri, file.recoveryKey);
  await verifyEarlierReads(journalSql);
  await withBackup(backupFiles, file, async (sql) => {
    // The export copies an inconsistent journal as it is, with valid HMACs.
    if (!(await hasValidStructure(sql))) throw new DamagedDatabaseError('quick_check failed');
    await finishBackup(sql, fileName, timestamp);
  });
}

/**
 * Verifies the whole working file and migrates it. Rejects with a `BackupFileError` for a file or
 * a key that cannot be used.
 */
export async function prepareBackup(
  backupFiles: BackupFiles,
  file: BackupFile,
): Promise<PreparedBackup> {
  const head = await backupFiles.readHead(file.uri);
  checkBackupHead(head);
  try {
    return await withBackup(backupFiles, file, async (sql) => {
      const manifest = await verifyManifest(sql);
      await verifyPages(sql, head.byteCount);
      await runMigrations(sql, MIGRATIONS);
      const [counts, settings] = [await countBackupRecords(sql), await getSettings(sql)];
      return { ...file, ...manifest, counts, settings };
    });
  } catch (error) {
    throw error instanceof DamagedDatabaseError ? new BackupFileError('damaged', error) : error;
  }
}
