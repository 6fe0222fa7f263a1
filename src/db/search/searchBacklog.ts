import type { SqlExecutor } from '@/services/databaseFile';
import type { ReportError } from '@/services/errorLog';

import { BLOCK_SIZE } from './searchWordsTable';
import { updateSearchIndex } from './updateSearchIndex';
import type { Database } from '../database';
import { runMaintenance } from '../maintenance';
import { runTransaction } from '../transaction';
import { truncateWal } from '../wal';

const DEFER_NEW_TEXT = `
  INSERT OR IGNORE INTO search_backlog
    SELECT record_type, record_number FROM search_changes WHERE indexed_text IS NULL;
  DELETE FROM search_changes WHERE indexed_text IS NULL;
`;

// Each block rewrites pages all over the index, so the many blocks of notes come before the entries.
const QUEUE_NEXT_BLOCK = `
  INSERT INTO search_changes SELECT record_type, record_number, NULL FROM search_backlog
    WHERE (record_type, record_number / ${BLOCK_SIZE})
      = (SELECT record_type, record_number / ${BLOCK_SIZE} FROM search_backlog
         ORDER BY record_type DESC, record_number DESC LIMIT 1);
  DELETE FROM search_backlog
    WHERE (record_type, record_number) IN (SELECT record_type, record_number FROM search_changes);
`;

/**
 * Lets the open transaction commit without indexing the text that it has added, which takes as long
 * as storing it. Text that it has replaced still leaves the index before the commit.
 */
export function deferIndexing(sql: SqlExecutor): Promise<void> {
  return sql.execute(DEFER_NEW_TEXT);
}

async function hasBacklog(sql: SqlExecutor): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM search_backlog LIMIT 1')).length > 0;
}

function indexNextBlock(sql: SqlExecutor): Promise<void> {
  return runTransaction(sql, async () => {
    await sql.execute(QUEUE_NEXT_BLOCK);
    await updateSearchIndex(sql);
  });
}

/** Indexes the whole backlog within one database task. `sql` must not be in a transaction. */
export async function finishBacklog(sql: SqlExecutor): Promise<void> {
  while (await hasBacklog(sql)) await indexNextBlock(sql);
}

/** Indexes the backlog, with other tasks running between its blocks, and then truncates the WAL. */
export async function indexBacklog(database: Database, reportError: ReportError): Promise<void> {
  await runMaintenance('indexBacklog', reportError, async () => {
    while (await database.read(hasBacklog)) await database.read(indexNextBlock);
  });
  await truncateWal(database, reportError);
}
