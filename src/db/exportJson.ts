import type { ExportHeader, JournalExport } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { verifyEarlierReads } from './damage';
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

/** The fields that refer to another table, and the SQL value of each when it refers to nothing. */
const EMPTY_LINKS = { tagIds: 'json_array()', moodLogId: 'NULL' };

export type LinkField = keyof typeof EMPTY_LINKS;

export interface JsonPageOptions {
  /** Omits the records that were deleted at or before this timestamp. */
  retentionCutoff?: number;
  /** Ends the page at this key. */
  lastKey?: number;
  /** Written as empty, without reading the table that they refer to. */
  omittedLinks?: LinkField[];
}

function describeCollection<Row>(table: Table<Row>, pageSize: number) {
  function buildObjectExpression(omittedLinks: LinkField[]): string {
    const fields = { ...table.fields };
    for (const field of omittedLinks.filter((name) => name in fields)) {
      Object.assign(fields, { [field]: { selectExpression: EMPTY_LINKS[field] } });
    }
    return buildRowExpression({ ...table, fields });
  }
  const deletedAt = 'deletedAt' in table.fields ? 'deleted_at' : 'NULL';
  return { table: table.name, pageSize, deletedAt, buildObjectExpression };
}

// SQLite serializes the records, so a page crosses the native boundary as one value.
export const COLLECTIONS = {
  tags: describeCollection(TAG_TABLE, 1_000),
  moodLogs: describeCollection(MOOD_LOG_TABLE, 1_000),
  entries: describeCollection(ENTRY_TABLE, 100),
  gratitudeNotes: describeCollection(GRATITUDE_NOTE_TABLE, 1_000),
} satisfies Record<CollectionName, object>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Reads the records that follow `afterKey` in insertion order. Resolves to null after the last. */
export async function readJsonPage(
  sql: SqlExecutor,
  collectionName: CollectionName,
  afterKey = 0,
  options: JsonPageOptions = {},
): Promise<JsonPage | null> {
  const { table, pageSize, deletedAt, buildObjectExpression } = COLLECTIONS[collectionName];
  const { retentionCutoff = null, lastKey = Number.MAX_SAFE_INTEGER, omittedLinks = [] } = options;
  // A range of keys also reads the row after its end, which can be on a damaged page.
  const [keyCondition, keyParameters] =
    lastKey === afterKey + 1
      ? ['rowid = ?', [lastKey]]
      : ['rowid > ? AND rowid <= ?', [afterKey, lastKey]];
  const [page] = await sql.query<JsonPage>(
    `SELECT CAST(group_concat(record, ',' || char(10)) AS BLOB) AS json,
       count(*) AS recordCount,
       max(key) AS lastKey
     FROM (SELECT rowid AS key, ${buildObjectExpression(omittedLinks)} AS record FROM ${table}
           WHERE ${keyCondition} AND (${deletedAt} <= ?) IS NOT TRUE ORDER BY rowid LIMIT ?)
     HAVING count(*) > 0`,
    [...keyParameters, retentionCutoff, pageSize],
  );
  // This also keeps an export, which reads each row once, from filling the page cache.
  await verifyEarlierReads(sql);
  return page ?? null;
}
