import type { RecordType } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildNumberCondition, SEARCH_SOURCES } from './searchSources';

/** Bounds the text in memory, and the time for which JavaScript runs without a pause. */
const PAGE_SIZE = 50;

export interface RecordText {
  number: number;
  text: string | null;
}

/**
 * Calls `readPage` with one JSON array of `numbers` after another, and `visit` with each text.
 * It stops between two pages once `isFinished` returns true.
 */
export async function visitTextPages(
  numbers: number[],
  readPage: (numbersJson: string) => Promise<RecordText[]>,
  visit: (text: string, number: number) => void,
  isFinished = () => false,
): Promise<void> {
  for (let startIndex = 0; startIndex < numbers.length && !isFinished(); startIndex += PAGE_SIZE) {
    const rows = await readPage(JSON.stringify(numbers.slice(startIndex, startIndex + PAGE_SIZE)));
    for (const { text, number } of rows) if (text !== null) visit(text, number);
  }
}

export function selectRecordTexts(
  sql: SqlExecutor,
  type: RecordType,
  numbersJson: string,
): Promise<RecordText[]> {
  const { table, numberExpression, textExpression } = SEARCH_SOURCES[type];
  return sql.query<RecordText>(
    `SELECT ${numberExpression} AS number, ${textExpression} AS text FROM ${table}
     WHERE ${buildNumberCondition(type)}`,
    [numbersJson],
  );
}
