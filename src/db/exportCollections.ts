import type { SqlExecutor } from '@/services/databaseFile';

import { fallBackOnDamage } from './damage';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  readJsonPage,
  type CollectionName,
  type JsonPage,
  type LinkField,
} from './exportJson';

/** What an export lacks because the database is damaged. */
export interface ExportDamage {
  unreadableCount: number;
  /** Exported records whose tags or mood, if they had any, could not be read. */
  incompleteCount: number;
}

export interface CollectionReader {
  retentionCutoff: number;
  /** The counts of this collection are added to it. */
  damage: ExportDamage;
  onPage: (page: JsonPage) => Promise<void>;
}

/** The attempts at one record, from whole to bare. */
const LINK_OMISSIONS: LinkField[][] = [[], ['tagIds'], ['moodLogId'], ['tagIds', 'moodLogId']];

const DAMAGED = Symbol('damaged');

function attemptRead<Result>(read: () => Promise<Result>): Promise<Result | typeof DAMAGED> {
  return fallBackOnDamage<Result | typeof DAMAGED>(read, () => DAMAGED);
}

/** Lists a table's keys from the table, else from its index of ids, else as all up to the largest. */
async function listKeys(sql: SqlExecutor, name: CollectionName): Promise<number[]> {
  const { table } = COLLECTIONS[name];
  const selectKeys = async (statement: string) =>
    (await sql.query<{ key: number }>(statement)).map(({ key }) => key);
  const readTable = () => selectKeys(`SELECT rowid AS key FROM ${table} NOT INDEXED`);
  const readIndex = () =>
    selectKeys(`SELECT rowid AS key FROM ${table} WHERE id > '' ORDER BY +rowid`);
  async function listPossibleKeys() {
    const [maxKey = 0] = await selectKeys(`SELECT max(rowid) AS key FROM ${table} NOT INDEXED`);
    return Array.from({ length: maxKey }, (_, index) => index + 1);
  }
  return fallBackOnDamage(readTable, () => fallBackOnDamage(readIndex, listPossibleKeys));
}

/** Counts the records of every collection, soft-deleted ones included. */
export async function countStoredRecords(sql: SqlExecutor): Promise<number> {
  let recordCount = 0;
  for (const name of COLLECTION_NAMES) {
    const statement = `SELECT count(*) AS rowCount FROM ${COLLECTIONS[name].table}`;
    recordCount += await fallBackOnDamage(
      async () => (await sql.query<{ rowCount: number }>(statement))[0]?.rowCount ?? 0,
      async () => (await listKeys(sql, name)).length,
    );
  }
  return recordCount;
}

async function salvageRecord(
  sql: SqlExecutor,
  name: CollectionName,
  key: number,
  reader: CollectionReader,
): Promise<void> {
  const { retentionCutoff, damage, onPage } = reader;
  for (const omittedLinks of LINK_OMISSIONS) {
    const options = { retentionCutoff, lastKey: key, omittedLinks };
    const page = await attemptRead(() => readJsonPage(sql, name, key - 1, options));
    if (page === DAMAGED) continue;
    if (page === null) return;
    if (omittedLinks.length > 0) damage.incompleteCount += 1;
    return onPage(page);
  }
  damage.unreadableCount += 1;
}

/** Reads the ascending `keys`, and halves each range that is damaged down to single records. */
async function salvageRecords(
  sql: SqlExecutor,
  name: CollectionName,
  keys: number[],
  reader: CollectionReader,
): Promise<void> {
  const [firstKey] = keys;
  if (firstKey === undefined) return;
  if (keys.length === 1) return salvageRecord(sql, name, firstKey, reader);

  if (keys.length <= COLLECTIONS[name].pageSize) {
    const options = { retentionCutoff: reader.retentionCutoff, lastKey: keys.at(-1) };
    const page = await attemptRead(() => readJsonPage(sql, name, firstKey - 1, options));
    if (page === null) return;
    if (page !== DAMAGED) return reader.onPage(page);
  }
  const middleIndex = Math.floor(keys.length / 2);
  await salvageRecords(sql, name, keys.slice(0, middleIndex), reader);
  await salvageRecords(sql, name, keys.slice(middleIndex), reader);
}

/** Passes every readable record of a collection to `reader.onPage`, in insertion order. */
export async function readCollection(
  sql: SqlExecutor,
  name: CollectionName,
  reader: CollectionReader,
): Promise<void> {
  const { retentionCutoff, onPage } = reader;
  let afterKey = 0;
  const readNextPage = () =>
    attemptRead(() => readJsonPage(sql, name, afterKey, { retentionCutoff }));

  let page = await readNextPage();
  while (page !== null && page !== DAMAGED) {
    await onPage(page);
    afterKey = page.lastKey;
    page = await readNextPage();
  }
  if (page === null) return;
  const remainingKeys = (await listKeys(sql, name)).filter((key) => key > afterKey);
  await salvageRecords(sql, name, remainingKeys, reader);
}
