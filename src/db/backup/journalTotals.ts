import { preferencesSchema } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { getSettings } from '../settings';

// An edit raises `updated_at`, and a purge lowers a count. An import can correct a score, a tag link
// or a photo without an edit. The sums are text, because they exceed JavaScript's integers.
const SELECT_TOTALS = `
  SELECT format('%d %d', count(*), sum(updated_at)) AS total FROM entries
  UNION ALL SELECT format('%d %d %d', count(*), sum(updated_at), sum(score * row_id)) FROM mood_logs
  UNION ALL SELECT format('%d %d', count(*), sum(updated_at)) FROM gratitude_notes
  UNION ALL SELECT format('%d %d', count(*), sum(updated_at)) FROM tags
  UNION ALL SELECT format('%d %d', count(*), sum(tag_row_id)) FROM entry_tags
  UNION ALL SELECT format('%d %d', count(*), sum(tag_row_id)) FROM mood_log_tags
  UNION ALL SELECT format('%d %d', count(*), sum(row_id)) FROM photos WHERE NOT is_draft
`;

/** Resolves to text that changes with the records and the preferences, and with nothing else. */
export async function readJournalTotals(sql: SqlExecutor): Promise<string> {
  const rows = await sql.query<{ total: string }>(SELECT_TOTALS);
  const preferences = preferencesSchema.parse(await getSettings(sql));
  return JSON.stringify([rows.map(({ total }) => total), preferences]);
}

export async function countActiveDays(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.query<{ dayCount: number }>(
    'SELECT count(*) AS dayCount FROM active_days',
  );
  return row?.dayCount ?? 0;
}
