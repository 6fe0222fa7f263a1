import type { SqlExecutor } from '@/services/databaseFile';

// The records that an import has stored and whose words are not in `search_words` yet.
const CREATE_TABLE = `
  CREATE TABLE search_backlog (
    record_type TEXT NOT NULL,
    record_number INTEGER NOT NULL,
    PRIMARY KEY (record_type, record_number)
  ) STRICT, WITHOUT ROWID;
`;

export async function createSearchBacklog(sql: SqlExecutor): Promise<void> {
  await sql.execute(CREATE_TABLE);
}
