export type StorageFailure = 'diskFull' | 'corrupt' | 'other';

/** SQLite and the file system report the cause only in the error message. */
export function classifyStorageError(error: unknown): StorageFailure {
  const message = String(error);
  if (/disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i.test(message))
    return 'diskFull';
  if (/not a database|disk image is malformed/i.test(message)) return 'corrupt';
  return 'other';
}
