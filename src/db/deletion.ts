import type { TimelineItem } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  ENTRY_SUMMARY_COLUMNS,
  IS_STANDALONE_MOOD_LOG,
  MOOD_LOG_COLUMNS,
  parseRow,
  type EntrySummaryRow,
  type MoodLogRow,
} from './rows';
import type { Transaction } from './write';

export type RecordReference = Pick<TimelineItem, 'type' | 'id'>;

export type DeletedRecord = TimelineItem & { deletedAt: number };

/** Returns a condition on `mood_logs` that selects the record's own or owned log, given its id. */
function buildMoodLogCondition({ type }: RecordReference): string {
  return type === 'entry'
    ? 'row_id = (SELECT mood_log_row_id FROM entries WHERE id = ?)'
    : 'id = ?';
}

async function setDeletedAt(
  transaction: Transaction,
  record: RecordReference,
  deletedAt: number | null,
): Promise<void> {
  const parameters = [deletedAt, transaction.now.timestamp, record.id];
  await transaction.query(
    `UPDATE mood_logs SET deleted_at = ?, updated_at = ? WHERE ${buildMoodLogCondition(record)}`,
    parameters,
  );
  if (record.type === 'entry') {
    await transaction.query(
      'UPDATE entries SET deleted_at = ?, updated_at = ? WHERE id = ?',
      parameters,
    );
  }
}

/** Moves `record` to Recently deleted, with the mood log that it owns. */
export function softDeleteRecord(transaction: Transaction, record: RecordReference): Promise<void> {
  return setDeletedAt(transaction, record, transaction.now.timestamp);
}

export function restoreRecord(transaction: Transaction, record: RecordReference): Promise<void> {
  return setDeletedAt(transaction, record, null);
}

export async function purgeRecord(
  transaction: Transaction,
  record: RecordReference,
): Promise<void> {
  await transaction.query(`DELETE FROM mood_logs WHERE ${buildMoodLogCondition(record)}`, [
    record.id,
  ]);
  if (record.type === 'entry') {
    await transaction.query('DELETE FROM entries WHERE id = ?', [record.id]);
  }
}

/** Lists the entries and standalone mood logs deleted after the timestamp `cutoff`, latest first. */
export async function listDeletedRecords(
  sql: SqlExecutor,
  cutoff: number,
): Promise<DeletedRecord[]> {
  const entryRows = await sql.query<EntrySummaryRow & { deletedAt: number }>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS}, deleted_at AS deletedAt FROM entries WHERE deleted_at > ?`,
    [cutoff],
  );
  const moodLogRows = await sql.query<MoodLogRow & { deletedAt: number }>(
    `SELECT ${MOOD_LOG_COLUMNS}, deleted_at AS deletedAt FROM mood_logs
     WHERE deleted_at > ? AND ${IS_STANDALONE_MOOD_LOG}`,
    [cutoff],
  );
  return [
    ...entryRows.map((row) => ({ type: 'entry' as const, ...parseRow(row) })),
    ...moodLogRows.map((row) => ({ type: 'moodLog' as const, ...parseRow(row) })),
  ].sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Whether any record was deleted at or before the timestamp `cutoff`. */
export async function hasExpiredRecords(sql: SqlExecutor, cutoff: number): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM entries WHERE deleted_at <= ?
     UNION ALL SELECT 1 FROM mood_logs WHERE deleted_at <= ? LIMIT 1`,
    [cutoff, cutoff],
  );
  return rows.length > 0;
}

/** Purges the records deleted at or before `cutoff`. An owned log has its entry's `deleted_at`. */
export async function purgeExpiredRecords(transaction: Transaction, cutoff: number): Promise<void> {
  await transaction.query('DELETE FROM entries WHERE deleted_at <= ?', [cutoff]);
  await transaction.query('DELETE FROM mood_logs WHERE deleted_at <= ?', [cutoff]);
}

export function purgeAllDeletedRecords(transaction: Transaction): Promise<void> {
  return purgeExpiredRecords(transaction, Number.MAX_SAFE_INTEGER);
}
