import type { ExportedTag } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { upsertRows } from './table';
import { LINK_TABLES } from './tagLinks';
import { editTag, getTagRow, TAG_TABLE } from './tags';
import type { Transaction } from './write';

/** Resolves to the row that `restoreDeletedTag` takes. Rejects when a record has the tag. */
export async function deleteUnusedTag(transaction: Transaction, id: string): Promise<ExportedTag> {
  const row = await getTagRow(transaction, id);
  await transaction.query('DELETE FROM tags WHERE id = ?', [id]);
  return row;
}

export function restoreDeletedTag(transaction: Transaction, row: ExportedTag): Promise<void> {
  return upsertRows(transaction, TAG_TABLE, [row]);
}

/** Moves the source's records to the target, which an import then finds by the source's id or name. */
export async function mergeTags(
  transaction: Transaction,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  for (const { linkTable } of Object.values(LINK_TABLES)) {
    await transaction.query(
      `UPDATE OR REPLACE ${linkTable} SET tag_row_id = (SELECT row_id FROM tags WHERE id = ?)
       WHERE tag_row_id = (SELECT row_id FROM tags WHERE id = ?)`,
      [targetId, sourceId],
    );
  }
  const source = await deleteUnusedTag(transaction, sourceId);
  await editTag(transaction, targetId, (target) => ({
    formerIds: [...target.formerIds, ...source.formerIds, source.id],
    formerNames: [...new Set([...target.formerNames, ...source.formerNames, source.name])],
  }));
}

/** Updates ids that were kept outside the database: a merged tag becomes its target, a deleted one goes. */
export async function resolveTagIds(sql: SqlExecutor, tagIds: string[]): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    `SELECT DISTINCT tags.id FROM json_each(?) AS kept, tags
     WHERE tags.id = kept.value OR kept.value IN (SELECT value FROM json_each(former_ids))`,
    [JSON.stringify(tagIds)],
  );
  return rows.map(({ id }) => id);
}
