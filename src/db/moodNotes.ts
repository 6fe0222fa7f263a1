import { TEXT_LIMITS, type MoodLog } from '@/domain/records';
import { isBlank, isWithinLimit } from '@/domain/text';

import { saveEntry } from './entries';
import { saveMoodLog } from './moodLogs';
import type { Transaction } from './write';

export function hasLongNote(moodLog: MoodLog): moodLog is MoodLog & { note: string } {
  const note = moodLog.note ?? '';
  return !isWithinLimit(note, TEXT_LIMITS.moodNote) && !isBlank(note);
}

/**
 * Stores `moodLog`. A long note is stored as the entry `entryId`, which then owns the log, and a
 * note that is short again removes that entry. The log keeps its id, so it is never counted twice.
 */
export async function saveMoodLogOrEntry(
  transaction: Transaction,
  { moodLog, entryId }: { moodLog: MoodLog; entryId: string },
): Promise<void> {
  await transaction.query('DELETE FROM entries WHERE id = ?', [entryId]);
  if (!hasLongNote(moodLog)) return saveMoodLog(transaction, moodLog);

  const { id, moment, tagIds, note } = moodLog;
  await saveMoodLog(transaction, { ...moodLog, note: null });
  await saveEntry(transaction, {
    id: entryId,
    moment,
    title: '',
    body: note,
    moodScore: null,
    tagIds,
    photoIds: [],
  });
  await transaction.query(
    'UPDATE entries SET mood_log_row_id = (SELECT row_id FROM mood_logs WHERE id = ?) WHERE id = ?',
    [id, entryId],
  );
}
