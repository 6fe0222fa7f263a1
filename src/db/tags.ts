import { TAG_DEFAULTS, type ExportedTag } from '@/domain/exportFormat';
import type { Tag } from '@/domain/records';
import { cleanTagName, normalizeTagName } from '@/domain/tags';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapBoolean, mapInstant, mapJson, mapValue } from './columns';
import { findRow, selectRows, upsertRows, type Table } from './table';
import { getNextEditTime, type Transaction } from './write';

export type TagContent = Pick<Tag, 'name' | 'emoji'> & Partial<Pick<Tag, 'kind' | 'starterKey'>>;

export const TAG_TABLE: Table<ExportedTag> = {
  name: 'tags',
  keyColumn: 'id',
  fields: {
    id: mapValue('id'),
    name: { ...mapValue('name'), encodeValue: cleanTagName },
    emoji: mapValue('emoji'),
    kind: mapValue('kind'),
    archived: mapBoolean('archived'),
    starterKey: mapValue('starter_key'),
    formerNames: mapJson('former_names'),
    formerIds: mapJson('former_ids'),
    createdAt: mapInstant('created_at'),
    updatedAt: mapInstant('updated_at'),
  },
  derivedColumns: { normalized_name: ({ name }) => normalizeTagName(name) },
};

/** Lists archived tags too, in order of creation. */
export async function listTags(sql: SqlExecutor): Promise<Tag[]> {
  const rows = await selectRows(sql, TAG_TABLE);
  return rows.map(({ id, name, emoji, kind, archived, starterKey, createdAt }) => ({
    id,
    name,
    emoji,
    kind,
    archived,
    starterKey,
    createdAt: Date.parse(createdAt),
  }));
}

/** Resolves to the id of the new tag. Rejects when another tag has the same normalized name. */
export async function createTag(transaction: Transaction, content: TagContent): Promise<string> {
  const id = transaction.createId();
  const createdAt = getNextEditTime(transaction);
  await upsertRows(transaction, TAG_TABLE, [
    { ...TAG_DEFAULTS, ...content, id, archived: false, createdAt, updatedAt: createdAt },
  ]);
  return id;
}

export async function getTagRow(sql: SqlExecutor, id: string): Promise<ExportedTag> {
  const row = await findRow(sql, TAG_TABLE, id);
  if (!row) throw new Error(`No tag has the id "${id}".`);
  return row;
}

export async function editTag(
  transaction: Transaction,
  id: string,
  getChanges: (storedRow: ExportedTag) => Partial<ExportedTag>,
): Promise<void> {
  const storedRow = await getTagRow(transaction, id);
  const row = { ...storedRow, ...getChanges(storedRow) };
  if (JSON.stringify(row) === JSON.stringify(storedRow)) return;
  const updatedAt = getNextEditTime(transaction, storedRow);
  await upsertRows(transaction, TAG_TABLE, [{ ...row, updatedAt }]);
}

/** A renamed tag is no longer a starter tag, and an import still recognizes its former name. */
export function updateTag(
  transaction: Transaction,
  { id, name, emoji, kind, archived }: Omit<Tag, 'starterKey' | 'createdAt'>,
): Promise<void> {
  return editTag(transaction, id, (storedRow) => {
    if (cleanTagName(name) === storedRow.name) return { emoji, kind, archived };
    const formerNames = [...new Set([...storedRow.formerNames, storedRow.name])];
    return { name, emoji, kind, archived, formerNames, starterKey: null };
  });
}

export function setTagArchived(
  transaction: Transaction,
  { id, archived }: Pick<Tag, 'id' | 'archived'>,
): Promise<void> {
  return editTag(transaction, id, () => ({ archived }));
}
