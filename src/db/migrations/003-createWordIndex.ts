import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { updateSearchIndex } from '../search';

// `record_numbers` is a list of integers joined by commas. `indexed_text` is the text whose words
// the index holds, and is null for a record that is not indexed yet.
const CREATE_TABLES = `
  DROP TABLE entry_search;

  CREATE TABLE search_words (
    word TEXT NOT NULL,
    record_type TEXT NOT NULL,
    block INTEGER NOT NULL,
    record_numbers TEXT NOT NULL,
    PRIMARY KEY (word, record_type, block)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE search_changes (
    record_type TEXT NOT NULL,
    record_number INTEGER NOT NULL,
    indexed_text TEXT,
    PRIMARY KEY (record_type, record_number)
  ) STRICT;
`;

// In the expressions, `$` stands for the row.
const SOURCES = [
  {
    type: 'entry',
    table: 'entries',
    number: '$.row_id',
    text: '$.title || char(10, 30, 10) || $.body',
    hasText: 'true',
  },
  {
    type: 'moodLog',
    table: 'mood_logs',
    number: '$.row_id',
    text: '$.note',
    hasText: '$.note IS NOT NULL',
  },
  {
    type: 'gratitudeNote',
    table: 'gratitude_notes',
    number: 'CAST(julianday($.day) + 0.5 AS INTEGER)',
    text: 'concat_ws(char(10, 30, 10), $.first_item, $.second_item, $.third_item)',
    hasText: 'true',
  },
];

/** Returns the statements that queue each stored record of a source, and each later change. */
function buildQueueStatements({ type, table, number, text, hasText }: (typeof SOURCES)[number]) {
  const bindRow = (row: string, expression: string) => expression.replaceAll('$', row);
  // The first change of a record since the last update of the index has its indexed text.
  const queueChange = (row: string, indexedText: string) =>
    bindRow(
      row,
      `INSERT INTO search_changes VALUES ('${type}', ${number}, ${indexedText}) ON CONFLICT DO NOTHING;`,
    );
  return `
    CREATE TRIGGER ${table}_search_insert AFTER INSERT ON ${table}
      WHEN ${bindRow('new', hasText)} BEGIN ${queueChange('new', 'NULL')} END;
    CREATE TRIGGER ${table}_search_delete AFTER DELETE ON ${table}
      WHEN ${bindRow('old', hasText)} BEGIN ${queueChange('old', text)} END;
    CREATE TRIGGER ${table}_search_update AFTER UPDATE ON ${table}
      WHEN ${bindRow('old', text)} IS NOT ${bindRow('new', text)} BEGIN ${queueChange('old', text)} END;
    ${bindRow(table, `INSERT INTO search_changes SELECT '${type}', ${number}, NULL FROM $ WHERE ${hasText};`)}
  `;
}

/** The index is derived data, so it is built by the current rules. */
export async function createWordIndex(
  sql: SqlExecutor,
  onProgress: ProgressListener,
): Promise<void> {
  await sql.execute(CREATE_TABLES + SOURCES.map(buildQueueStatements).join(''));
  await updateSearchIndex(sql, onProgress);
}
