import type { RecordType } from '@/domain/dayRecords';

import { buildFilterConditions, type Condition, type RecordFilter } from './recordFilter';
import { getDayEndKey, getDayStartKey, type RecordKey } from './recordKeys';
import { RECORD_SOURCES, type RecordSource } from './recordSources';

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
export function listKeyFields({ deletedAfter }: RecordFilter): (keyof RecordKey)[] {
  return deletedAfter === undefined
    ? ['day', 'timestamp', 'id']
    : ['deletedAt', 'day', 'timestamp', 'id'];
}

function buildKeyCondition(
  { columns }: RecordSource,
  fields: (keyof RecordKey)[],
  operator: '<' | '>',
  key: RecordKey,
): Condition {
  const keyColumns = fields.map((field) => columns[field]).join(', ');
  return {
    expression: `(${keyColumns}) ${operator} (${fields.map(() => '?').join(', ')})`,
    parameters: fields.map((field) => key[field] ?? null),
  };
}

function buildKeyConditions(source: RecordSource, query: BoundedFilter): Condition[] {
  const fields = listKeyFields(query);
  const { range } = query;
  const olderThan = query.olderThan ?? (range && getDayEndKey(range.lastDay));
  const newerThan = query.newerThan ?? (range && getDayStartKey(range.firstDay));
  return [
    olderThan && buildKeyCondition(source, fields, '<', olderThan),
    newerThan && buildKeyCondition(source, fields, '>', newerThan),
  ].filter((condition) => condition !== undefined);
}

/** Up to this many matches are looked up and sorted. For more, scanning the index by day is faster. */
const MAX_SORTED_MATCH_COUNT = 300;

export function buildSelect(
  type: RecordType,
  query: BoundedFilter,
  resultColumns: string,
): Condition {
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

/** Sorts a SELECT that has each of `listKeyFields` as a result column. */
export function buildOrderClause(query: BoundedFilter): string {
  const direction = query.order === 'oldestFirst' ? 'ASC' : 'DESC';
  const sortTerms = listKeyFields(query).map((field) => `${field} ${direction}`);
  return `ORDER BY ${sortTerms.join(', ')}`;
}

/** Leaves out the types that a search did not match. */
export function listTypes({ types = RECORD_TYPES, matches }: RecordFilter): RecordType[] {
  return types.filter((type) => !matches || matches.numbersByType[type].length > 0);
}
