import type { RecordType } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildFilterConditions, type Condition, type RecordFilter } from './recordFilter';
import { getDayEndKey, getDayStartKey, type RecordKey } from './recordKeys';
import { RECORD_SOURCES, type RecordRow, type RecordSource } from './recordSources';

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

/** The fields that order the list, which are also the leading columns of each table's index. */
function listKeyFields({ deletedAfter }: RecordFilter): (keyof RecordKey)[] {
  return deletedAfter === undefined
    ? ['day', 'timestamp', 'id']
    : ['deletedAt', 'day', 'timestamp', 'id'];
}

function buildKeyConditions({ columns }: RecordSource, query: RecordQuery): Condition[] {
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

function buildSelect(type: RecordType, query: RecordQuery): Condition {
  const source = RECORD_SOURCES[type];
  const text = type === 'entry' && !query.hasWholeBody ? ENTRY_PREVIEW : source.columns.text;
  const columns = Object.entries({ ...source.columns, text }).map(
    ([name, expression]) => `${expression} AS ${name}`,
  );
  const conditions = [
    ...buildKeyConditions(source, query),
    ...buildFilterConditions(source, query),
  ];
  return {
    expression: `SELECT '${type}' AS type, ${columns.join(', ')} FROM ${source.table}
      WHERE ${conditions.map(({ expression }) => expression).join(' AND ')} AND ${source.condition}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** The one query behind every list of records. SQLite merges the tables' indexes up to `limit`. */
export async function selectRecordRows(sql: SqlExecutor, query: RecordQuery): Promise<RecordRow[]> {
  const selects = (query.types ?? RECORD_TYPES).map((type) => buildSelect(type, query));
  if (selects.length === 0) return [];
  const direction = query.order === 'oldestFirst' ? 'ASC' : 'DESC';
  const sortTerms = listKeyFields(query).map((field) => `${field} ${direction}`);
  return sql.query<RecordRow>(
    `${selects.map(({ expression }) => expression).join(' UNION ALL ')}
     ORDER BY ${sortTerms.join(', ')} LIMIT ?`,
    [...selects.flatMap(({ parameters }) => parameters), query.limit],
  );
}
