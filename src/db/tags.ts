import type { Tag } from '@/domain/records';
import { cleanTagName, normalizeTagName } from '@/domain/tags';
import type { SqlExecutor } from '@/services/databaseFile';

import type { Transaction } from './write';

export type TagContent = Pick<Tag, 'name' | 'emoji'>;

/** Lists archived tags too, in order of creation. */
export async function listTags(sql: SqlExecutor): Promise<Tag[]> {
  const rows = await sql.query<Omit<Tag, 'archived'> & { archived: number }>(
    'SELECT id, name, emoji, archived, created_at AS createdAt FROM tags ORDER BY row_id',
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** Resolves to the id of the new tag. Rejects when another tag has the same normalized name. */
export async function createTag(transaction: Transaction, content: TagContent): Promise<string> {
  const id = transaction.createId();
  const name = cleanTagName(content.name);
  const { timestamp } = transaction.now;
  await transaction.query(
    `INSERT INTO tags (id, name, normalized_name, emoji, archived, created_at, updated_at)
     VALUES (?, ?, ?, ?, 0, ?, ?)`,
    [id, name, normalizeTagName(name), content.emoji, timestamp, timestamp],
  );
  return id;
}

export async function updateTag(
  transaction: Transaction,
  tag: Omit<Tag, 'createdAt'>,
): Promise<void> {
  const name = cleanTagName(tag.name);
  await transaction.query(
    `UPDATE tags SET name = ?, normalized_name = ?, emoji = ?, archived = ?, updated_at = ?
     WHERE id = ?`,
    [
      name,
      normalizeTagName(name),
      tag.emoji,
      Number(tag.archived),
      transaction.now.timestamp,
      tag.id,
    ],
  );
}

export async function setTagArchived(
  transaction: Transaction,
  { id, archived }: Pick<Tag, 'id' | 'archived'>,
): Promise<void> {
  await transaction.query('UPDATE tags SET archived = ?, updated_at = ? WHERE id = ?', [
    Number(archived),
    transaction.now.timestamp,
    id,
  ]);
}
