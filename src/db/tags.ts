import type { Tag } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import { sanitizeText } from '@/domain/text';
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
  const name = sanitizeText(content.name).trim();
  const { timestamp } = transaction.now;
  await transaction.query(
    `INSERT INTO tags (id, name, normalized_name, emoji, archived, created_at, updated_at)
     VALUES (?, ?, ?, ?, 0, ?, ?)`,
    [id, name, normalizeSearchText(name), content.emoji, timestamp, timestamp],
  );
  return id;
}

export async function updateTag(
  transaction: Transaction,
  tag: Omit<Tag, 'createdAt'>,
): Promise<void> {
  const name = sanitizeText(tag.name).trim();
  await transaction.query(
    `UPDATE tags SET name = ?, normalized_name = ?, emoji = ?, archived = ?, updated_at = ?
     WHERE id = ?`,
    [
      name,
      normalizeSearchText(name),
      tag.emoji,
      Number(tag.archived),
      transaction.now.timestamp,
      tag.id,
    ],
  );
}
