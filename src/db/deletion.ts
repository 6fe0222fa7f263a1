import type { TimelineItem } from '@/domain/records';

import type { Transaction } from './write';

export type RecordReference = Pick<TimelineItem, 'type' | 'id'>;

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
