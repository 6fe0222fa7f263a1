import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getUtcMidnight, type DayKey } from '@/domain/day';
import type { ExportedRecords } from '@/domain/exportFormat';

import { ImportFileError, type RecordCause } from '../../importFileError';

function isLocalDay(day: DayKey, instant: string, utcOffsetMinutes: number): boolean {
  // Formatting the instant as a day takes several times as long.
  const timeOfDay =
    Date.parse(instant) + utcOffsetMinutes * millisecondsInMinute - getUtcMidnight(day);
  return timeOfDay >= 0 && timeOfDay < millisecondsInDay;
}

/** Checks the rules that span fields or records. Throws an `ImportFileError` for the first fault. */
export function checkRecordIntegrity(records: ExportedRecords): void {
  function checkEach<Collection extends keyof ExportedRecords>(
    collection: Collection,
    field: string,
    cause: RecordCause,
    isValid: (record: ExportedRecords[Collection][number]) => boolean,
  ) {
    const index = records[collection].findIndex((record) => !isValid(record));
    if (index >= 0)
      throw new ImportFileError({ cause, collection, recordNumber: index + 1, field });
  }

  /** Returns the distinct values. Only null may repeat. */
  function checkUnique<Collection extends keyof ExportedRecords>(
    collection: Collection,
    field: string,
    getValue: (record: ExportedRecords[Collection][number]) => string | null,
  ): Set<string> {
    const values = new Set<string>();
    checkEach(collection, field, 'duplicateValue', (record) => {
      const value = getValue(record);
      const previousCount = values.size;
      return value === null || values.add(value).size > previousCount;
    });
    return values;
  }

  const tagIds = checkUnique('tags', 'id', ({ id }) => id);
  const moodLogIds = checkUnique('moodLogs', 'id', ({ id }) => id);
  checkUnique('entries', 'id', ({ id }) => id);
  checkUnique('gratitudeNotes', 'id', ({ id }) => id);
  checkUnique('gratitudeNotes', 'day', ({ day }) => day);
  checkUnique('entries', 'moodLogId', ({ moodLogId }) => moodLogId);

  for (const collection of ['moodLogs', 'entries'] as const) {
    checkEach(collection, 'tagIds', 'missingRecord', (record) =>
      record.tagIds.every((id) => tagIds.has(id)),
    );
  }
  checkEach(
    'entries',
    'moodLogId',
    'missingRecord',
    ({ moodLogId }) => moodLogId === null || moodLogIds.has(moodLogId),
  );

  checkEach('moodLogs', 'day', 'invalidRecordDate', (moodLog) =>
    isLocalDay(moodLog.day, moodLog.loggedAt, moodLog.utcOffsetMinutes),
  );
  checkEach('entries', 'entryDate', 'invalidRecordDate', (entry) =>
    isLocalDay(entry.entryDate, entry.writtenAt, entry.utcOffsetMinutes),
  );
}
