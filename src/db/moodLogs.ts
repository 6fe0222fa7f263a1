import { formatInstant, type ExportedMoodLog } from '@/domain/exportFormat';
import type { MoodLog, MoodScore } from '@/domain/records';
import { isBlank, sanitizeText } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapInstant, mapValue } from './columns';
import { findRow, type Table } from './table';
import { buildTagIdsExpression, upsertTaggedRows } from './tagLinks';
import { getNextEditTime, type Transaction } from './write';

export const MOOD_LOG_TABLE: Table<ExportedMoodLog, 'mood_logs'> = {
  name: 'mood_logs',
  keyColumn: 'id',
  fields: {
    id: mapValue('id'),
    loggedAt: mapInstant('timestamp'),
    utcOffsetMinutes: mapValue('utc_offset_minutes'),
    day: mapValue('day'),
    score: mapValue('score'),
    tagIds: { selectExpression: `json(${buildTagIdsExpression('mood_logs')})` },
    note: { ...mapValue('note'), encodeValue: (note) => (note && !isBlank(note) ? note : null) },
    updatedAt: mapInstant('updated_at'),
    deletedAt: mapInstant('deleted_at'),
  },
};

/** The tags of `rows` must be stored. */
export function upsertMoodLogs(sql: SqlExecutor, rows: ExportedMoodLog[]): Promise<void> {
  return upsertTaggedRows(sql, MOOD_LOG_TABLE, rows);
}

/** Inserts `moodLog`, or replaces and restores the log with its id. */
export async function saveMoodLog(transaction: Transaction, moodLog: MoodLog): Promise<void> {
  const { moment, note, ...fields } = moodLog;
  const storedRow = await findRow(transaction, MOOD_LOG_TABLE, moodLog.id);
  await upsertMoodLogs(transaction, [
    {
      ...fields,
      loggedAt: formatInstant(moment.timestamp),
      utcOffsetMinutes: moment.utcOffsetMinutes,
      day: moment.day,
      note: note && sanitizeText(note),
      updatedAt: getNextEditTime(transaction, storedRow),
      deletedAt: null,
    },
  ]);
}

/** Creates a log with `score`, by default at the time of the transaction. */
export async function logMood(
  transaction: Transaction,
  score: MoodScore,
  moment = transaction.now,
): Promise<MoodLog> {
  const id = transaction.createId();
  const moodLog: MoodLog = { id, moment, score, tagIds: [], note: null };
  await saveMoodLog(transaction, moodLog);
  return moodLog;
}
