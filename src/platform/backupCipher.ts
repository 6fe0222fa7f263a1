import { isRecoveryKey } from '@/domain/recoveryKey';
import type { BackupCipher } from '@/services/backupFiles';
import type { SqlConnection, SqlExecutor } from '@/services/databaseFile';

export interface SqlCipherHost {
  /** Opens a file without a key. */
  openConnection(uri: string): Promise<SqlConnection>;
  getFilePath(uri: string): string;
}

// A working file is discarded after any failure, so it needs no rollback journal and no fsync, behind
// which the fsync of a save would wait. The transaction is deferred: it holds one snapshot of the
// journal, and locks only the new file. Its first read loads the schema of that snapshot, because
// `sqlcipher_export` fails when another connection has changed it.
const EXPORT_SNAPSHOT = `
  PRAGMA backup.auto_vacuum = FULL;
  PRAGMA backup.journal_mode = OFF;
  PRAGMA backup.synchronous = OFF;
  BEGIN;
  SELECT count(*) FROM main.sqlite_schema;
  SELECT sqlcipher_export('backup');
  COMMIT;
  DETACH backup;
`;

/** With an empty key, SQLCipher would write plaintext. */
function checkRecoveryKey(recoveryKey: string): void {
  if (!isRecoveryKey(recoveryKey)) throw new Error('recoveryKey must be 30 decimal digits.');
}

export function createBackupCipher({ openConnection, getFilePath }: SqlCipherHost): BackupCipher {
  async function attach(sql: SqlExecutor, uri: string, recoveryKey: string): Promise<void> {
    checkRecoveryKey(recoveryKey);
    await sql.query('ATTACH ? AS backup KEY ?', [getFilePath(uri), recoveryKey]);
  }

  return {
    attach,

    async exportDatabase(sql, uri, recoveryKey) {
      await attach(sql, uri, recoveryKey);
      await sql.execute(EXPORT_SNAPSHOT);
    },

    async open(uri, recoveryKey) {
      checkRecoveryKey(recoveryKey);
      const connection = await openConnection(uri);
      await connection.execute(`PRAGMA key = '${recoveryKey}'`);
      return connection;
    },
  };
}
