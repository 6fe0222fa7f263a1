import type { RecordType } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildFilterConditions, type Condition, type RecordFilter } from './recordFilter';
import { getDayEndKey, getDayStartKey, type RecordKey } from './recordKeys';
import { parseRecordTuple, RECORD_TUPLE_JSON, type RecordTuple } from './recordTuple';
import { RECORD_SOURCES, type RecordRow, type RecordSource } from './recordSources';
import { selectJsonRows } from '../table';

const PREVIEW_LENGTH = 240;

/** Line breaks, spaces, and invisible direction and width marks. */
const BLANK_CHARACTERS = 'char(9, 10, 11, 12, 13, 32, 160, 8203, 8206, 8207, 8232, 8233, 12288)';

const ENTRY_PREVIEW = `substr(ltrim(body, ${BLANK_CHARACTERS}), 1, ${PREVIEW_LENGTH})`;

const RECORD_TYPES = Object.keys(RECORD_SOURCES) as RecordType[];

export interface RecordQuery extends RecordFilter {
  /** Defaults to `newestFirst`. */
  order?: 'newestFirst' | 'oldestFirst';
  /** Exclusive. It takes the place of the end of `range`. */
  olderThan?: RecordKey;
  /** Exclusive. It takes the place of the start of `range`. */
  newerThan?: RecordKey;
  limit: number;
  /** By default, an entry's `text` is only the start of its body. */
  hasWholeBody?: boolean;
}

type BoundedFilter = Omit<RecordQuery, 'limit'>;

/** The fields that order the list, which are also the leading columns of each table's index. */
function listKeyFields({ deletedAfter }: RecordFilter): (keyof RecordKey)[] {
  return deletedAfter === undefined
    ? ['day', 'timestamp', 'id']
    : ['deletedAt', 'day', 'timestamp', 'id'];
}

function buildKeyConditions({ columns }: RecordSource, query: BoundedFilter): Condition[] {
  const fields = listKeyFields(query);
  const keyColumns = fields.map((field) => columns[field]).join(', ');
  const buildComparison = (operator: '<' | '>', key: RecordKey): Condition => ({
    expression: `(${keyColumns}) ${operator} (${fields.map(() => '?').join(', ')})`,
    parameters: fields.map((field) => key[field] ?? null),
  });

  const { range } = query;
  const olderThan = query.olderThan ?? (range && getDayEndKey(range.lastDay));
  const newerThan = query.newerThan ?? (range && getDayStartKey(range.firstDay));
  return [
    olderThan && buildComparison('<', olderThan),
    newerThan && buildComparison('>', newerThan),
  ].filter((condition) => condition !== undefined);
}

/** Up to this many matches are looked up and sorted. For more, scanning the index by day is faster. */
const MAX_SORTED_MATCH_COUNT = 300;

function buildSelect(type: RecordType, query: BoundedFilter, resultColumns: string): Condition {
  const source = RECORD_SOURCES[type];
  const conditions = [...buildKeyConditions(source, query), ...buildFilterConditions(type, query)];
  const matchCount = query.matches?.numbersByType[type].length ?? Infinity;
  // NOT INDEXED still allows a lookup by rowid. The only index of gratitude notes serves both ways.
  const isLookup = matchCount <= MAX_SORTED_MATCH_COUNT && type !== 'gratitudeNote';
  return {
    expression: `SELECT ${resultColumns} FROM ${source.table} ${isLookup ? 'NOT INDEXED' : ''}
      WHERE ${conditions.map(({ expression }) => expression).join(' AND ')} AND ${source.condition}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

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

/** Leaves out the types that a search did not match. */
function listTypes({ types = RECORD_TYPES, matches }: RecordFilter): RecordType[] {
  return types.filter((type) => !matches || matches.numbersByType[type].length > 0);
}

export async function countRecords(sql: SqlExecutor, filter: RecordFilter): Promise<number> {
  const selects = listTypes(filter).map((type) => buildSelect(type, filter, 'count(*) AS count'));
  if (selects.length === 0) return 0;
  const rows = await sql.query<{ count: number }>(
    selects.map(({ expression }) => expression).join(' UNION ALL '),
    selects.flatMap(({ parameters }) => parameters),
  );
  return rows.reduce((total, { count }) => total + count, 0);
}

/** The one query behind every list of records. SQLite merges the tables' indexes up to `limit`. */
export async function selectRecordRows(sql: SqlExecutor, query: RecordQuery): Promise<RecordRow[]> {
  // A match can be anywhere in the body.
  const columns = query.hasWholeBody || query.matches ? WHOLE_COLUMNS : PREVIEW_COLUMNS;
  const selects = listTypes(query).map((type) => buildSelect(type, query, columns[type]));
  if (selects.length === 0) return [];
  const direction = query.order === 'oldestFirst' ? 'ASC' : 'DESC';
  const sortTerms = listKeyFields(query).map((field) => `${field} ${direction}`);
  // SQLite would compile the statement again for each binding of a LIMIT parameter.
  const tuples = await selectJsonRows<RecordTuple>(
    sql,
    `SELECT ${RECORD_TUPLE_JSON} AS row_json FROM (
       ${selects.map(({ expression }) => expression).join(' UNION ALL ')}
       ORDER BY ${sortTerms.join(', ')} LIMIT ${query.limit})`,
    selects.flatMap(({ parameters }) => parameters),
  );
  return tuples.map(parseRecordTuple);
}
