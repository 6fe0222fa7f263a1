import type { ExportedRecords } from '@/domain/exportFormat';

type FileCause =
  | 'tooLarge'
  | 'unreadable'
  | 'notUtf8'
  | 'empty'
  | 'wrongFile'
  | 'truncated'
  | 'newerVersion'
  | 'oldDaylio';

export type RowCause =
  'malformedRow' | 'invalidDate' | 'ambiguousDate' | 'invalidTime' | 'missingMood' | 'noteTooLong';

export type RecordCause = 'invalidValue' | 'invalidRecordDate' | 'duplicateValue' | 'missingRecord';

/** Why a file cannot be imported, and where. It never holds journal text. Numbers start at 1. */
export type Refusal =
  | { cause: FileCause }
  | { cause: 'missingColumn' | 'duplicateColumn' | 'invalidField'; field: string }
  | { cause: RowCause; rowNumber: number }
  | { cause: RecordCause; collection: keyof ExportedRecords; recordNumber: number; field: string };

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The import file was refused: ${JSON.stringify(refusal)}.`);
  }
}
