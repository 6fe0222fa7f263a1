import type { RecordType } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { applyPhrases } from './applyPhrases';
import type { RecordFilter } from './recordFilter';
import { buildOrderClause, buildSelect, listTypes, type RecordQuery } from './recordQuery';
import { RECORD_SOURCES, type RecordRow } from './recordSources';
import { parseRecordTuple, RECORD_TUPLE_JSON, type RecordTuple } from './recordTuple';
import { selectJsonRows } from '../table';

const PREVIEW_LENGTH = 240;

/** Line breaks, spaces, and invisible direction and width marks. */
const BLANK_CHARACTERS = 'char(9, 10, 11, 12, 13, 32, 160, 8203, 8206, 8207, 8232, 8233, 12288)';

const ENTRY_PREVIEW = `substr(ltrim(body, ${BLANK_CHARACTERS}), 1, ${PREVIEW_LENGTH})`;

function buildRowColumns(type: RecordType, text = RECORD_SOURCES[type].columns.text): string {
  return Object.entries({ type: `'${type}'`, ...RECORD_SOURCES[type].columns, text })
    .map(([name, expression]) => `${expression} AS ${name}`)
    .join(', ');
}

const WHOLE_COLUMNS: Record<RecordType, string> = {
  entry: buildRowColumns('entry'),
  moodLog: buildRowColumns('moodLog'),
  gratitudeNote: buildRowColumns('gratitudeNote'),
};

const PREVIEW_COLUMNS = { ...WHOLE_COLUMNS, entry: buildRowColumns('entry', ENTRY_PREVIEW) };

export async function countRecords(sql: SqlExecutor, filter: RecordFilter): Promise<number> {
  const query = await applyPhrases(sql, { ...filter, limit: Infinity });
  const selects = listTypes(query).map((type) => buildSelect(type, query, 'count(*) AS count'));
  if (selects.length === 0) return 0;
  const rows = await sql.query<{ count: number }>(
    selects.map(({ expression }) => expression).join(' UNION ALL '),
    selects.flatMap(({ parameters }) => parameters),
  );
  return rows.reduce((total, { count }) => total + count, 0);
}

/** The one query behind every list of records. SQLite merges the tables' indexes up to `limit`. */
export async function selectRecordRows(
  sql: SqlExecutor,
  recordQuery: RecordQuery,
): Promise<RecordRow[]> {
  const query = await applyPhrases(sql, recordQuery);
  // A match can be anywhere in the body.
  const columns = query.hasWholeBody || query.matches ? WHOLE_COLUMNS : PREVIEW_COLUMNS;
  const selects = listTypes(query).map((type) => buildSelect(type, query, columns[type]));
  if (selects.length === 0) return [];
  // SQLite would compile the statement again for each binding of a LIMIT parameter.
  const tuples = await selectJsonRows<RecordTuple>(
    sql,
    `SELECT ${RECORD_TUPLE_JSON} AS row_json FROM (
       ${selects.map(({ expression }) => expression).join(' UNION ALL ')}
       ${buildOrderClause(query)} LIMIT ${query.limit})`,
    selects.flatMap(({ parameters }) => parameters),
  );
  return tuples.map(parseRecordTuple);
}
