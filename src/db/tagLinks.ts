import type { SqlExecutor } from '@/services/databaseFile';

import { buildRowIdSelect, upsertRows, type Table } from './table';

export const LINK_TABLES = {
  entries: { linkTable: 'entry_tags', ownerColumn: 'entry_row_id' },
  mood_logs: { linkTable: 'mood_log_tags', ownerColumn: 'mood_log_row_id' },
} as const;

export type TaggedTable = keyof typeof LINK_TABLES;

/** Returns a SQL expression for the tag ids of the current row of `table`, as a JSON array. */
export function buildTagIdsExpression(table: TaggedTable): string {
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  return `(SELECT json_group_array(tags.id)
           FROM ${linkTable} JOIN tags ON tags.row_id = tag_row_id
           WHERE ${ownerColumn} = ${table}.row_id)`;
}

interface TaggedRow {
  id: string;
  tagIds: string[];
}

/** Returns a JSON object of each tag id in `rows` and the ids of the rows that have it. */
function serializeOwnerIds(rows: TaggedRow[]): string {
  const ownerIdsByTagId = new Map<string, string[]>();
  for (const { id, tagIds } of rows) {
    for (const tagId of tagIds) {
      const ownerIds = ownerIdsByTagId.get(tagId);
      if (ownerIds) ownerIds.push(id);
      else ownerIdsByTagId.set(tagId, [id]);
    }
  }
  return JSON.stringify(Object.fromEntries(ownerIdsByTagId));
}

/** Upserts `rows` and replaces their tag links. Ignores a tag id that names no stored tag. */
export async function upsertTaggedRows<Row extends TaggedRow>(
  sql: SqlExecutor,
  table: Table<Row, TaggedTable>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name } = table;
  const { linkTable, ownerColumn } = LINK_TABLES[name];
  // Before the upsert, a new row costs this statement only one lookup.
  await sql.query(`DELETE FROM ${linkTable} WHERE ${ownerColumn} IN (${buildRowIdSelect(name)})`, [
    JSON.stringify(rows.map((row) => row.id)),
  ]);
  await upsertRows(sql, table, rows);
  if (rows.every(({ tagIds }) => tagIds.length === 0)) return;
  await sql.query(
    `INSERT OR IGNORE INTO ${linkTable} (${ownerColumn}, tag_row_id)
     SELECT ${name}.row_id, tags.row_id
     FROM json_each(?) AS tag_groups CROSS JOIN tags ON tags.id = tag_groups.key
     CROSS JOIN json_each(tag_groups.value) AS owners CROSS JOIN ${name} ON ${name}.id = owners.value`,
    [serializeOwnerIds(rows)],
  );
}
