import { formatInstant, type ExportedGratitudeNote } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

export interface StoredTag {
  id: string;
  normalizedName: string;
  createdAt: number;
  updatedAt: number;
}

export function listStoredTags(sql: SqlExecutor): Promise<StoredTag[]> {
  return sql.query<StoredTag>(
    `SELECT id, normalized_name AS normalizedName, created_at AS createdAt, updated_at AS updatedAt
     FROM tags`,
  );
}

/** Maps the id of each of `records` that `table` holds to its `updated_at`. */
export async function readEditTimes(
  sql: SqlExecutor,
  table: 'entries' | 'mood_logs',
  records: { id: string }[],
): Promise<Map<string, number>> {
  // One JSON value crosses the native boundary much faster than a row for each record.
  const [row] = await sql.query<{ pairsJson: string }>(
    `SELECT json_group_array(json_array(id, updated_at)) AS pairsJson
     FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  return new Map(JSON.parse(row?.pairsJson ?? '[]') as [string, number][]);
}

export async function listStoredGratitudeNotes(sql: SqlExecutor): Promise<ExportedGratitudeNote[]> {
  const rows = await sql.query<{ id: string; day: string; updatedAt: number; itemsJson: string }>(
    `SELECT id, day, updated_at AS updatedAt,
       json_array(first_item, second_item, third_item) AS itemsJson
     FROM gratitude_notes`,
  );
  return rows.map(({ id, day, updatedAt, itemsJson }) => ({
    id,
    day,
    items: JSON.parse(itemsJson) as ExportedGratitudeNote['items'],
    updatedAt: formatInstant(updatedAt),
  }));
}
