export const BYTES_PER_MEGABYTE = 1_000_000;

// A file within these limits imports with a JavaScript heap of 512 MB.
export const MAX_JSON_IMPORT_BYTE_COUNT = 105 * BYTES_PER_MEGABYTE;
export const MAX_CSV_IMPORT_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;
export const MAX_CSV_IMPORT_ROW_COUNT = 100_000;
/** For a Day One export and a Daylio backup. */
export const MAX_FOREIGN_ENTRY_COUNT = 100_000;

/** One photo of an archive is in memory at a time. */
export const MAX_ARCHIVED_PHOTO_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

/** An archive can have any size. Beside its JSON it holds media, which barely compress. */
export function getMaxInflatedByteCount(archiveByteCount: number): number {
  return MAX_JSON_IMPORT_BYTE_COUNT + 10 * archiveByteCount;
}
