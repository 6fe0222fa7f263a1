import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getUtcMidnight, type DayKey } from '@/domain/day';
import type { ExportedRecords } from '@/domain/exportFormat';

import { ImportFileError, type RecordCause } from '../../importFileError';

/** Returns a test that passes for null, and for every other value only the first time. */
function createUniquenessTest() {
  const seenValues = new Set<string>();
  return (value: string | null) => {
    if (value === null) return true;
    const isFirst = !seenValues.has(value);
    seenValues.add(value);
    return isFirst;
  };
}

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

  for (const collection of ['tags', 'moodLogs', 'entries', 'gratitudeNotes'] as const) {
    const isUniqueId = createUniquenessTest();
    checkEach(collection, 'id', 'duplicateValue', ({ id }) => isUniqueId(id));
  }
  const isUniqueDay = createUniquenessTest();
  checkEach('gratitudeNotes', 'day', 'duplicateValue', ({ day }) => isUniqueDay(day));
  const isOwnedOnce = createUniquenessTest();
  checkEach('entries', 'moodLogId', 'duplicateValue', ({ moodLogId }) => isOwnedOnce(moodLogId));

  const tagIds = new Set(records.tags.map((tag) => tag.id));
  for (const collection of ['moodLogs', 'entries'] as const) {
    checkEach(collection, 'tagIds', 'missingRecord', (record) =>
      record.tagIds.every((id) => tagIds.has(id)),
    );
  }
  const moodLogIds = new Set(records.moodLogs.map((moodLog) => moodLog.id));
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
