import type { RecordType } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  buildOrderClause,
  buildSelect,
  listKeyFields,
  listTypes,
  type RecordQuery,
} from './recordQuery';
import { RECORD_SOURCES } from './recordSources';
import { filterByPhrases, SEARCH_SOURCES } from '../search';
import { selectJsonRows } from '../table';

/** Lists the search numbers of the records of `type` that meet `query`, in its order. */
function selectNumbers(sql: SqlExecutor, type: RecordType, query: RecordQuery): Promise<number[]> {
  const { columns } = RECORD_SOURCES[type];
  const keyColumns = listKeyFields(query).map((field) => `${columns[field]} AS ${field}`);
  const resultColumns = `${SEARCH_SOURCES[type].numberExpression} AS row_json, ${keyColumns.join()}`;
  const { expression, parameters } = buildSelect(type, query, resultColumns);
  return selectJsonRows(sql, `${expression} ${buildOrderClause(query)}`, parameters);
}

/**
 * Narrows `query.matches` to records that have the words of each phrase next to each other. The
 * index has no word positions, so texts are read in the order of the list until `query.limit` match.
 */
export async function applyPhrases(sql: SqlExecutor, query: RecordQuery): Promise<RecordQuery> {
  const { matches, limit } = query;
  const phrases = matches?.terms.filter((phrase) => phrase.length > 1);
  if (!matches || !phrases?.length) return query;

  const numbersByType = { ...matches.numbersByType };
  for (const type of listTypes(query)) {
    const numbers = await selectNumbers(sql, type, query);
    numbersByType[type] = await filterByPhrases(sql, { type, numbers }, phrases, limit);
  }
  return { ...query, matches: { ...matches, numbersByType } };
}
