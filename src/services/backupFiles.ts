import type { BackupFileHead } from '@/domain/backupFile';

import type { SqlConnection, SqlExecutor } from './databaseFile';

/** The operations that need SQLCipher. Each rejects a `recoveryKey` that is not 30 digits. */
export interface BackupCipher {
  /** Writes one consistent snapshot of the database of `sql` to a new file. Writers do not wait. */
  exportDatabase(sql: SqlExecutor, uri: string, recoveryKey: string): Promise<void>;
  /** With a wrong `recoveryKey`, the first read rejects. */
  open(uri: string, recoveryKey: string): Promise<SqlConnection>;
  /** Attaches the file to `sql` as the schema `backup`. */
  attach(sql: SqlExecutor, uri: string, recoveryKey: string): Promise<void>;
}

/** Working copies of backups in the app's cache. The user's own files are never opened. */
export interface BackupFiles extends BackupCipher {
  /** Resolves to the URI for a new working file. */
  createUri(fileName: string): Promise<string>;
  /** Copies the file that the user picks to `uri`. Resolves to false when the user cancels. */
  pickFile(uri: string): Promise<boolean>;
  readHead(uri: string): Promise<BackupFileHead>;
  /** Opens the system share sheet. It resolves the same way when the user cancels. */
  share(uri: string): Promise<void>;
  /** Opens the system print dialog for `html`, and writes no file. Cancelling is not an error. */
  printPage(html: string): Promise<void>;
  /** Resolves for a missing file too. */
  delete(uri: string): Promise<void>;
  deleteAll(): Promise<void>;
}
