import { TIMED_RECORD_TYPES, type TimedRecord } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { deleteUnusedPhotos } from './photos';
import { parseTimedRecord, readPage, type Page, type RecordKey } from './records';
import type { Transaction } from './write';

const PAGE_SIZE = 30;

export type RecordReference = Pick<TimedRecord, 'type' | 'id'>;

export type DeletedRecord = TimedRecord & { deletedAt: number };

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
  // An edit time never decreases, also when the clock has moved back.
  const parameters = [deletedAt, transaction.now.timestamp, record.id];
  await transaction.query(
    `UPDATE mood_logs SET deleted_at = ?, updated_at = max(?, updated_at + 1) WHERE ${buildMoodLogCondition(record)}`,
    parameters,
  );
  if (record.type === 'entry') {
    await transaction.query(
      'UPDATE entries SET deleted_at = ?, updated_at = max(?, updated_at + 1) WHERE id = ?',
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
    await deleteUnusedPhotos(transaction);
  }
}

/** Reads the records deleted after the timestamp `cutoff`, latest deletion first. */
export function readDeletedPage(
  sql: SqlExecutor,
  cutoff: number,
  olderThan?: RecordKey,
): Promise<Page<DeletedRecord>> {
  const query = { types: TIMED_RECORD_TYPES, deletedAfter: cutoff, olderThan, limit: PAGE_SIZE };
  return readPage(sql, query, (row) => ({
    ...parseTimedRecord(row),
    deletedAt: Number(row.deletedAt),
  }));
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
  await deleteUnusedPhotos(transaction);
}

export function purgeAllDeletedRecords(transaction: Transaction): Promise<void> {
  return purgeExpiredRecords(transaction, Number.MAX_SAFE_INTEGER);
}
