import type {
  ExportedEntry,
  ExportedGratitudeNote,
  ExportedMoodLog,
  ExportedTag,
  ExportHeader,
  JournalExport,
} from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildTagIdsExpression } from './tagLinks';

export type CollectionName = Exclude<keyof JournalExport, keyof ExportHeader>;

export interface JsonPage {
  /** JSON objects, separated by a comma and a line break, as UTF-8. */
  json: Uint8Array;
  recordCount: number;
  /** The `afterKey` of the next page. */
  lastKey: number;
}

/** The SQL equivalent of `formatInstant`. A null column gives null. */
function buildInstantExpression(column: string): string {
  // strftime takes twice as long.
  return `replace(datetime(${column} / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z'`;
}

function buildObjectExpression<Exported>(fields: Record<keyof Exported, string>): string {
  const pairs = Object.entries<string>(fields).map(([name, value]) => `'${name}', ${value}`);
  return `json_object(${pairs.join(', ')})`;
}

// SQLite serializes the records, so a page crosses the native boundary as one value.
const COLLECTIONS = {
  tags: {
    table: 'tags',
    pageSize: 1_000,
    objectExpression: buildObjectExpression<ExportedTag>({
      id: 'id',
      name: 'name',
      emoji: 'emoji',
      archived: `json(iif(archived, 'true', 'false'))`,
      createdAt: buildInstantExpression('created_at'),
      updatedAt: buildInstantExpression('updated_at'),
    }),
  },
  moodLogs: {
    table: 'mood_logs',
    pageSize: 1_000,
    objectExpression: buildObjectExpression<ExportedMoodLog>({
      id: 'id',
      loggedAt: buildInstantExpression('timestamp'),
      utcOffsetMinutes: 'utc_offset_minutes',
      day: 'day',
      score: 'score',
      tagIds: `json(${buildTagIdsExpression('mood_logs')})`,
      note: 'note',
      updatedAt: buildInstantExpression('updated_at'),
      deletedAt: buildInstantExpression('deleted_at'),
    }),
  },
  entries: {
    table: 'entries',
    pageSize: 100,
    objectExpression: buildObjectExpression<ExportedEntry>({
      id: 'id',
      writtenAt: buildInstantExpression('timestamp'),
      utcOffsetMinutes: 'utc_offset_minutes',
      entryDate: 'day',
      title: 'title',
      body: 'body',
      moodLogId: '(SELECT id FROM mood_logs WHERE mood_logs.row_id = mood_log_row_id)',
      tagIds: `json(${buildTagIdsExpression('entries')})`,
      createdAt: buildInstantExpression('created_at'),
      updatedAt: buildInstantExpression('updated_at'),
      deletedAt: buildInstantExpression('deleted_at'),
    }),
  },
  gratitudeNotes: {
    table: 'gratitude_notes',
    pageSize: 1_000,
    objectExpression: buildObjectExpression<ExportedGratitudeNote>({
      id: 'id',
      day: 'day',
      items: 'json_array(first_item, second_item, third_item)',
      updatedAt: buildInstantExpression('updated_at'),
    }),
  },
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
