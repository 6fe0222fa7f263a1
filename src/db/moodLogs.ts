import type { MoodLog, MoodScore } from '@/domain/records';
import { isBlank, sanitizeText } from '@/domain/text';

import { replaceTagLinks } from './tagLinks';
import type { Transaction } from './write';

/** Inserts `moodLog`, or replaces and restores the log with its id. */
export async function saveMoodLog(transaction: Transaction, moodLog: MoodLog): Promise<void> {
  const { id, moment, score, note, tagIds } = moodLog;
  await transaction.query(
    `INSERT INTO mood_logs (id, day, timestamp, utc_offset_minutes, score, note, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET day = excluded.day, timestamp = excluded.timestamp,
       utc_offset_minutes = excluded.utc_offset_minutes, score = excluded.score,
       note = excluded.note, updated_at = excluded.updated_at, deleted_at = NULL`,
    [
      id,
      moment.day,
      moment.timestamp,
      moment.utcOffsetMinutes,
      score,
      note === null || isBlank(note) ? null : sanitizeText(note),
      transaction.now.timestamp,
    ],
  );
  await replaceTagLinks(transaction, 'mood_logs', id, tagIds);
}

/** Creates a log with `score` at the time of the transaction. */
export async function logMood(transaction: Transaction, score: MoodScore): Promise<MoodLog> {
  const id = transaction.createId();
  const moodLog: MoodLog = { id, moment: transaction.now, score, tagIds: [], note: null };
  await saveMoodLog(transaction, moodLog);
  return moodLog;
}
