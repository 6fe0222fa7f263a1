import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { BackupFiles } from '@/services/backupFiles';
import type { SqlExecutor } from '@/services/databaseFile';

import type { PreparedBackup } from './backupFile';
import { listTableNames } from './manifest';
import { quoteName, runTableCopy } from '../bulkWrite';
import type { Database } from '../database';
import { saveSettings } from '../settings';

export async function isJournalEmpty(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM tags UNION ALL SELECT 1 FROM entries UNION ALL SELECT 1 FROM mood_logs
     UNION ALL SELECT 1 FROM gratitude_notes LIMIT 1`,
  );
  return rows.length === 0;
}

/** A new journal has no Premium, so it has the default theme and icon. */
export function getRestoredSettings({ settings }: PreparedBackup): Settings {
  const { biometricsOn, themeId, iconId } = DEFAULT_SETTINGS;
  return { ...settings, biometricsOn, themeId, iconId };
}

/**
 * Without triggers and foreign keys, SQLite copies the rows and the indexes of a table as they are
 * stored, one row at a time. The backup has the tables that triggers maintain.
 */
async function copyTables(sql: SqlExecutor): Promise<void> {
  const tableNames = (await listTableNames(sql)).filter((name) => name !== 'purchases');
  for (const name of tableNames.map(quoteName)) {
    await sql.execute(
      `DELETE FROM main.${name}; INSERT INTO main.${name} SELECT * FROM backup.${name}`,
    );
  }
}

/** Fills an empty journal from `backup` and saves `settings`, in one transaction. */
export function copyBackup(
  database: Database,
  backupFiles: BackupFiles,
  backup: PreparedBackup,
  settings: Settings,
): Promise<void> {
  // Not `transact`: the journal mode and foreign keys cannot change inside a transaction.
  return database.read(async (sql) => {
    if (!(await isJournalEmpty(sql))) throw new Error('The journal has records; expected none.');
    await backupFiles.attach(sql, backup.uri, backup.recoveryKey);
    try {
      // The WAL would have each page written twice. A rollback journal holds only the empty tables.
      await sql.execute('PRAGMA main.journal_mode = DELETE');
      await runTableCopy(sql, async () => {
        await copyTables(sql);
        await saveSettings(sql, settings);
      });
    } finally {
      // After damage the connection is a new one, which has nothing to detach.
      await Promise.allSettled([sql.execute('DETACH backup')]);
    }
    // The read opens the WAL. A checkpoint that has to open it can fail with SQLITE_LOCKED.
    await sql.execute('PRAGMA main.journal_mode = WAL; PRAGMA user_version');
  });
}
