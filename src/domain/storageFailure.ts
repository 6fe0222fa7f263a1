export type StorageFailure = 'diskFull' | 'corrupt' | 'other';

/** SHMSIZE is the failure to create the WAL's index, the first write after a clean close. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|no space left|enough space/i;

/** An open database has a page that cannot be read. The rest of it still works. */
export class DamagedDatabaseError extends Error {
  constructor(cause: unknown) {
    super(`The database has a damaged page: ${String(cause)}`, { cause });
  }
}

/** SQLite and the file system report the cause only in the error's message or `code`. */
export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof DamagedDatabaseError) return 'corrupt';
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : '';
  const message = `${String(error)} ${String(code)}`;
  if (DISK_FULL_PATTERN.test(message)) return 'diskFull';
  if (/not a database|disk image is malformed/i.test(message)) return 'corrupt';
  return 'other';
}
