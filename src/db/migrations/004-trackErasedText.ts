import type { SqlExecutor } from '@/services/databaseFile';

// `tables_to_rewrite` names each table from which text was erased since it was last rewritten.
const CREATE_TABLE = `
  CREATE TABLE tables_to_rewrite (name TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;

const SOURCES = [
  { table: 'entries', columns: ['title', 'body'], isSearched: true },
  { table: 'mood_logs', columns: ['note'], isSearched: true },
  {
    table: 'gratitude_notes',
    columns: ['first_item', 'second_item', 'third_item'],
    isSearched: true,
  },
  { table: 'tags', columns: ['name'], isSearched: false },
  { table: 'photo_thumbnails', columns: ['jpeg_base64'], isSearched: false },
];

/** An edit that keeps the whole earlier text, as an addition at its end does, erases nothing. */
function buildTriggers({ table, columns, isSearched }: (typeof SOURCES)[number]): string {
  const listTables = `INSERT INTO tables_to_rewrite
    VALUES ('${table}')${isSearched ? ", ('search_words')" : ''} ON CONFLICT DO NOTHING;`;
  const hadText = columns.map((name) => `old.${name} != ''`);
  const lostText = columns.map((name) => `instr(coalesce(new.${name}, ''), old.${name}) = 0`);
  return `
    CREATE TRIGGER ${table}_erase_delete AFTER DELETE ON ${table}
      WHEN ${hadText.join(' OR ')} BEGIN ${listTables} END;
    CREATE TRIGGER ${table}_erase_update AFTER UPDATE ON ${table}
      WHEN ${lostText.join(' OR ')} BEGIN ${listTables} END;
  `;
}

// Earlier versions did not record what they erased.
const LIST_FILLED_TABLES = [...SOURCES.map(({ table }) => table), 'search_words'].map(
  (table) => `INSERT INTO tables_to_rewrite SELECT '${table}' FROM ${table} LIMIT 1;`,
);

export async function trackErasedText(sql: SqlExecutor): Promise<void> {
  await sql.execute([CREATE_TABLE, ...SOURCES.map(buildTriggers), ...LIST_FILLED_TABLES].join(''));
}
