export const BYTES_PER_MEGABYTE = 1_000_000;

// A file within these limits imports with a JavaScript heap of 512 MB.
export const MAX_JSON_IMPORT_BYTE_COUNT = 105 * BYTES_PER_MEGABYTE;
export const MAX_CSV_IMPORT_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;
export const MAX_CSV_IMPORT_ROW_COUNT = 100_000;
