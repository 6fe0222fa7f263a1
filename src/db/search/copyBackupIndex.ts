import type { RecordType } from '@/domain/dayRecords';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { SEARCH_SOURCES, SEARCHED_TYPES } from './searchSources';
import { BLOCK_SIZE, buildAppendStatement } from './searchWordsTable';

/** The rows of the backup's index that one statement reads, which bounds the memory of its sort. */
const PAGE_SIZE = 2_000;

const CREATE_COPIED_RECORDS = `
  CREATE TEMP TABLE copied_records (
    record_type TEXT,
    backup_number INTEGER,
    record_number INTEGER,
    PRIMARY KEY (record_type, backup_number)
  ) WITHOUT ROWID`;

// The lists of a block are read only when it has a copied record.
const COPY_WORDS = buildAppendStatement(`
  SELECT word, words.record_type, record_number / ${BLOCK_SIZE} AS new_block, group_concat(record_number)
  FROM backup.search_words AS words
    CROSS JOIN json_each('[' || record_numbers || ']')
    CROSS JOIN copied_records ON copied_records.record_type = words.record_type AND backup_number = value
  WHERE word > ? AND word <= ? AND EXISTS (
    SELECT 1 FROM copied_records WHERE record_type = words.record_type
      AND backup_number BETWEEN block * ${BLOCK_SIZE} AND (block + 1) * ${BLOCK_SIZE} - 1)
  GROUP BY word, words.record_type, new_block`);

const SELECT_PAGE_END = `
  SELECT max(word) AS lastWord, count(*) AS rowCount
  FROM (SELECT word FROM backup.search_words WHERE word > ? ORDER BY word LIMIT ${PAGE_SIZE})`;

const FINISH_COPY = `
  DELETE FROM main.search_changes
  WHERE (record_type, record_number) IN (SELECT record_type, record_number FROM copied_records);
  DROP TABLE copied_records`;

/** Lists the newly queued records of `type` whose exact text is in the backup's index. */
function listCopiedRecords(sql: SqlExecutor, type: RecordType) {
  const { table, numberExpression, textExpression } = SEARCH_SOURCES[type];
  const selectTexts = (schema: string) =>
    `SELECT id, ${numberExpression} AS number, ${textExpression} AS text FROM ${schema}.${table}`;
  return sql.execute(`
    INSERT INTO copied_records SELECT '${type}', source.number, target.number
    FROM (${selectTexts('main')}) AS target CROSS JOIN (${selectTexts('backup')}) AS source USING (id, text)
    WHERE target.number IN (
      SELECT record_number FROM main.search_changes WHERE record_type = '${type}' AND indexed_text IS NULL)
      AND source.number NOT IN (
      SELECT record_number FROM backup.search_backlog WHERE record_type = '${type}')`);
}

async function countRows(sql: SqlExecutor, table: string): Promise<number> {
  const [row] = await sql.query<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${table}`);
  return row?.rowCount ?? 0;
}

async function copyWords(sql: SqlExecutor, onProgress?: ProgressListener): Promise<void> {
  const reportRows = createProgressCounter(await countRows(sql, 'backup.search_words'), onProgress);
  let previousWord = '';
  for (;;) {
    const [page] = await sql.query<{ lastWord: string | null; rowCount: number }>(SELECT_PAGE_END, [
      previousWord,
    ]);
    if (!page?.lastWord) return;
    await sql.query(COPY_WORDS, [previousWord, page.lastWord]);
    previousWord = page.lastWord;
    await reportRows(page.rowCount);
  }
}

/**
 * Indexes the records that a merge has added from the attached backup, by renumbering the lists of
 * its index. No text passes through JavaScript, whose memory would grow with the vocabulary. Other
 * changes stay queued for `updateSearchIndex`.
 */
export async function copyBackupIndex(
  sql: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<void> {
  await sql.execute(CREATE_COPIED_RECORDS);
  for (const type of SEARCHED_TYPES) await listCopiedRecords(sql, type);
  if ((await countRows(sql, 'copied_records')) > 0) await copyWords(sql, onProgress);
  await sql.execute(FINISH_COPY);
}
