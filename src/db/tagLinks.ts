import type { SqlExecutor } from '@/services/databaseFile';

import { buildRowIdSelect } from './table';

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

/** Ignores an id that names no stored tag. */
export async function replaceTagLinks(
  sql: SqlExecutor,
  table: TaggedTable,
  records: { id: string; tagIds: string[] }[],
): Promise<void> {
  if (records.length === 0) return;
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  await sql.query(`DELETE FROM ${linkTable} WHERE ${ownerColumn} IN (${buildRowIdSelect(table)})`, [
    JSON.stringify(records.map((record) => record.id)),
  ]);
  // Building an object with a key for each id would take longer than the statement.
  const members = records
    .filter(({ tagIds }) => tagIds.length > 0)
    .map(({ id, tagIds }) => `${JSON.stringify(id)}:${JSON.stringify(tagIds)}`);
  await sql.query(
    `INSERT OR IGNORE INTO ${linkTable} (${ownerColumn}, tag_row_id)
     SELECT ${table}.row_id, tags.row_id FROM json_each(?) AS owners
     CROSS JOIN ${table} ON ${table}.id = owners.key
     CROSS JOIN json_each(owners.value) AS tag_ids CROSS JOIN tags ON tags.id = tag_ids.value`,
    [`{${members.join()}}`],
  );
}
