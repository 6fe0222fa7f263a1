import { normalizeTagName } from '@/domain/tags';
import type { SqlExecutor } from '@/services/databaseFile';

import { selectRows, selectRowsIn, upsertRows } from './table';
import { createTag, TAG_TABLE, type TagContent } from './tags';
import type { Transaction } from './write';

/** Lists the `starterTags` whose name no stored tag has. */
async function listUnusedNames(sql: SqlExecutor, starterTags: TagContent[]): Promise<TagContent[]> {
  const names = starterTags.map(({ name }) => normalizeTagName(name));
  const sameNameTags = await selectRowsIn(sql, TAG_TABLE, 'normalized_name', names);
  const usedNames = new Set(sameNameTags.map(({ name }) => normalizeTagName(name)));
  return starterTags.filter(({ name }) => !usedNames.has(normalizeTagName(name)));
}

/** Lists the changes that give a journal the current language's `starterTags`. */
async function planStarterTags(sql: SqlExecutor, starterTags: TagContent[]) {
  const [settings] = await sql.query<{ hasStarterFeelings: number }>(
    'SELECT has_starter_feelings AS hasStarterFeelings FROM settings',
  );
  const needsFeelings = settings?.hasStarterFeelings === 0;
  const storedRows = await selectRows(sql, TAG_TABLE, 'starter_key IS NOT NULL');

  const renamedRows = [];
  const addedTags = [];
  for (const tag of await listUnusedNames(sql, starterTags)) {
    const row = storedRows.find(({ starterKey }) => starterKey === tag.starterKey);
    if (row) {
      // A translation is not an edit, so `updatedAt` stays. An import still knows the former name.
      const formerNames = [...new Set([...row.formerNames, row.name])];
      renamedRows.push({ ...row, name: tag.name, formerNames });
    } else if (needsFeelings && tag.kind === 'feeling') {
      addedTags.push(tag);
    }
  }
  return { needsFeelings, renamedRows, addedTags };
}

export async function areStarterTagsOutdated(
  sql: SqlExecutor,
  starterTags: TagContent[],
): Promise<boolean> {
  const { needsFeelings, renamedRows } = await planStarterTags(sql, starterTags);
  return needsFeelings || renamedRows.length > 0;
}

/**
 * Gives each unedited starter tag its name in `starterTags`, and adds the feelings once to a journal
 * that began without them. A name that another tag has is left to that tag.
 */
export async function updateStarterTags(
  transaction: Transaction,
  starterTags: TagContent[],
): Promise<void> {
  const { renamedRows, addedTags } = await planStarterTags(transaction, starterTags);
  await upsertRows(transaction, TAG_TABLE, renamedRows);
  for (const tag of addedTags) await createTag(transaction, tag);
  await transaction.query('UPDATE settings SET has_starter_feelings = 1');
}
