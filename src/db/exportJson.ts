import type { ExportHeader, JournalExport } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { ENTRY_TABLE } from './entries';
import { GRATITUDE_NOTE_TABLE } from './gratitude';
import { MOOD_LOG_TABLE } from './moodLogs';
import { buildRowExpression, type Table } from './table';
import { TAG_TABLE } from './tags';

export type CollectionName = Exclude<keyof JournalExport, keyof ExportHeader>;

export interface JsonPage {
  /** JSON objects, separated by a comma and a line break, as UTF-8. */
  json: Uint8Array;
  recordCount: number;
  /** The `afterKey` of the next page. */
  lastKey: number;
}

function describeCollection<Row>(table: Table<Row>, pageSize: number) {
  return { table: table.name, pageSize, objectExpression: buildRowExpression(table) };
}

// SQLite serializes the records, so a page crosses the native boundary as one value.
const COLLECTIONS = {
  tags: describeCollection(TAG_TABLE, 1_000),
  moodLogs: describeCollection(MOOD_LOG_TABLE, 1_000),
  entries: describeCollection(ENTRY_TABLE, 100),
  gratitudeNotes: describeCollection(GRATITUDE_NOTE_TABLE, 1_000),
} satisfies Record<CollectionName, object>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Counts the records of every collection, soft-deleted ones included. */
export async function countStoredRecords(sql: SqlExecutor): Promise<number> {
  const counts = Object.values(COLLECTIONS).map(({ table }) => `(SELECT count(*) FROM ${table})`);
  const [row] = await sql.query<{ recordCount: number }>(
    `SELECT ${counts.join(' + ')} AS recordCount`,
  );
  return row?.recordCount ?? 0;
}

/** Reads the records that follow `afterKey` in insertion order. Resolves to null after the last. */
export async function readJsonPage(
  sql: SqlExecutor,
  collectionName: CollectionName,
  afterKey = 0,
): Promise<JsonPage | null> {
  const { table, pageSize, objectExpression } = COLLECTIONS[collectionName];
  const [page] = await sql.query<JsonPage>(
    `SELECT CAST(group_concat(record, ',' || char(10)) AS BLOB) AS json,
       count(*) AS recordCount,
       max(key) AS lastKey
     FROM (SELECT rowid AS key, ${objectExpression} AS record FROM ${table}
           WHERE rowid > ? ORDER BY rowid LIMIT ?)
     HAVING count(*) > 0`,
    [afterKey, pageSize],
  );
  // An export reads each row once, and would otherwise fill the page cache with the journal.
  await sql.execute('PRAGMA shrink_memory');
  return page ?? null;
}
