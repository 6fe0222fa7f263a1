import { getTimeOfDay, type Moment } from './moment';

/** SQLCipher's page size. A whole backup has a multiple of it. */
export const BACKUP_PAGE_BYTE_COUNT = 4_096;

/** The first 256 bytes of ciphertext have 162 different values on average, and text has under 100. */
const SAMPLE_BYTE_COUNT = 256;
const MIN_DISTINCT_VALUE_COUNT = 125;

/** Compressed formats, whose bytes can be as varied as ciphertext. */
const COMPRESSED_SIGNATURE =
  /^(?:%PDF|PK\x03\x04|\x1f\x8b\x08|\xff\xd8\xff|\x89PNG|GIF8|RIFF|.{4}ftyp)/s;

export type BackupFileCause =
  'empty' | 'otherFile' | 'truncated' | 'wrongKey' | 'damaged' | 'newerVersion';

export class BackupFileError extends Error {
  constructor(
    readonly code: BackupFileCause,
    cause?: unknown,
  ) {
    super(`The backup file cannot be restored: ${code}.`, { cause });
  }
}

export interface BackupFileHead {
  byteCount: number;
  /** The first page, or the whole of a shorter file. */
  bytes: Uint8Array;
}

/** A backup has no signature, so it is recognized by its random bytes. */
export function isCiphertext(headBytes: Uint8Array): boolean {
  const sample = headBytes.subarray(0, SAMPLE_BYTE_COUNT);
  return (
    new Set(sample).size >= MIN_DISTINCT_VALUE_COUNT &&
    !COMPRESSED_SIGNATURE.test(String.fromCharCode(...sample))
  );
}

/** Throws a `BackupFileError` for each fault that shows without the key. */
export function checkBackupHead({ byteCount, bytes }: BackupFileHead): void {
  if (byteCount === 0) throw new BackupFileError('empty');
  if (!isCiphertext(bytes)) throw new BackupFileError('otherFile');
  if (byteCount % BACKUP_PAGE_BYTE_COUNT !== 0) throw new BackupFileError('truncated');
}

/** The name sorts by local time, and mentions neither the app nor a journal. */
export function formatBackupFileName(moment: Moment, randomHex: string): string {
  return `${moment.day}-${getTimeOfDay(moment).replace(':', '')}-${randomHex}.bin`;
}
