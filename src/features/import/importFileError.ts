import type { ExportedRecords } from '@/domain/exportFormat';

type FileCause =
  | 'unreadable'
  | 'expired'
  | 'journalUnreadable'
  | 'notUtf8'
  | 'empty'
  | 'wrongFile'
  | 'backupFile'
  | 'pdfFile'
  | 'imageFile'
  | 'zipFile'
  | 'corruptArchive'
  | 'corruptPhoto'
  | 'encryptedArchive'
  | 'unsupportedArchive'
  | 'truncated'
  | 'newerVersion'
  | 'oldDaylio';

type RowCause =
  | 'malformedRow'
  | 'missingCell'
  | 'strayQuote'
  | 'truncatedRow'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'futureDate'
  | 'invalidTime'
  | 'missingMood'
  | 'moodTooLong'
  | 'noteTooLong';

export type RecordCause = 'invalidValue' | 'invalidRecordDate' | 'duplicateValue' | 'missingRecord';

/** Why a file cannot be imported, and where. It never holds journal text. Numbers start at 1. */
export type ImportErrorDetails =
  | { cause: FileCause }
  | { cause: 'tooLarge' | 'inflatesTooLarge'; maxMegabytes: number }
  | { cause: 'tooManyRows'; maxRowCount: number }
  | { cause: 'tooManyEntries'; maxEntryCount: number }
  | { cause: 'missingColumn' | 'duplicateColumn' | 'invalidField'; field: string }
  | { cause: RowCause; rowNumber: number }
  | { cause: RecordCause; collection: keyof ExportedRecords; recordNumber: number; field: string };

export class ImportFileError extends Error {
  constructor(readonly details: ImportErrorDetails) {
    super(`The file cannot be imported: ${JSON.stringify(details)}.`);
  }
}

export function hasErrorCause(error: unknown, cause: FileCause): boolean {
  return error instanceof ImportFileError && error.details.cause === cause;
}
