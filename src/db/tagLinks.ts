import type { SqlExecutor } from '@/services/databaseFile';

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

export async function replaceTagLinks(
  sql: SqlExecutor,
  table: TaggedTable,
  recordId: string,
  tagIds: string[],
): Promise<void> {
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  const ownerRowId = `(SELECT row_id FROM ${table} WHERE id = ?)`;
  await sql.query(`DELETE FROM ${linkTable} WHERE ${ownerColumn} = ${ownerRowId}`, [recordId]);
  await sql.query(
    `INSERT INTO ${linkTable} (${ownerColumn}, tag_row_id)
     SELECT ${ownerRowId}, row_id FROM tags WHERE id IN (SELECT value FROM json_each(?))`,
    [recordId, JSON.stringify(tagIds)],
  );
}
