import type { RecordType } from '@/domain/dayRecords';
import { foldTokens, isPlainWord, parseFoldedText, splitTokens } from '@/domain/searchWords';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { selectRecordTexts, visitTextPages, type RecordText } from './recordTexts';
import { BLOCK_SIZE, buildAppendStatement } from './searchWordsTable';

/** The changed records of one type and block. */
interface ChangedBlock {
  type: RecordType;
  block: number;
  numbers: number[];
}

// Rows are inserted faster in the order of the table.
const ADD_NUMBERS = buildAppendStatement('SELECT key, ?, ?, value FROM json_each(?) ORDER BY key');

const IS_AFFECTED_ROW = 'record_type = ? AND block = ? AND word IN (SELECT key FROM json_each(?))';

const REMOVE_NUMBERS = `
  UPDATE search_words SET record_numbers = (
    SELECT coalesce(group_concat(value), '') FROM json_each('[' || record_numbers || ']')
    WHERE value NOT IN (SELECT value FROM json_each(?))
  ) WHERE ${IS_AFFECTED_ROW}`;

const DELETE_EMPTY_ROWS = `DELETE FROM search_words WHERE record_numbers = '' AND ${IS_AFFECTED_ROW}`;

async function groupNumbersByToken(
  numbers: number[],
  readPage: (numbersJson: string) => Promise<RecordText[]>,
): Promise<Map<string, number[]>> {
  const numbersByToken = new Map<string, number[]>();
  await visitTextPages(numbers, readPage, (text, number) => {
    for (const token of splitTokens(text)) {
      const tokenNumbers = numbersByToken.get(token);
      if (!tokenNumbers) numbersByToken.set(token, [number]);
      else if (tokenNumbers[tokenNumbers.length - 1] !== number) tokenNumbers.push(number);
    }
  });
  return numbersByToken;
}

/**
 * Returns a JSON object of each spelling in the tokens and its numbers, joined by commas. A spelling
 * repeats when several tokens have it, and has no character that JSON escapes.
 */
function serializeSpellings(numbersByToken: Map<string, number[]>): string {
  const members: string[] = [];
  const addMember = (spelling: string, numbers: number[] = []) =>
    members.push(`"${spelling}":"${numbers.join()}"`);

  const unfoldedTokens: string[] = [];
  numbersByToken.forEach((numbers, token) => {
    if (isPlainWord(token)) addMember(token, numbers);
    else unfoldedTokens.push(token);
  });
  const foldedTokens = foldTokens(unfoldedTokens);
  unfoldedTokens.forEach((token, index) => {
    for (const word of parseFoldedText(foldedTokens[index] ?? '')) {
      for (const spelling of word) addMember(spelling, numbersByToken.get(token));
    }
  });
  return `{${members.join()}}`;
}

async function removeIndexedWords(sql: SqlExecutor, { type, block, numbers }: ChangedBlock) {
  const numbersByToken = await groupNumbersByToken(numbers, (numbersJson) =>
    sql.query<RecordText>(
      `SELECT record_number AS number, indexed_text AS text FROM search_changes
       WHERE record_type = ? AND record_number IN (SELECT value FROM json_each(?))
         AND indexed_text IS NOT NULL`,
      [type, numbersJson],
    ),
  );
  if (numbersByToken.size === 0) return;
  const rowParameters = [type, block, serializeSpellings(numbersByToken)];
  await sql.query(REMOVE_NUMBERS, [JSON.stringify(numbers), ...rowParameters]);
  await sql.query(DELETE_EMPTY_ROWS, rowParameters);
}

async function addCurrentWords(sql: SqlExecutor, { type, block, numbers }: ChangedBlock) {
  const numbersByToken = await groupNumbersByToken(numbers, (numbersJson) =>
    selectRecordTexts(sql, type, numbersJson),
  );
  if (numbersByToken.size === 0) return;
  await sql.query(ADD_NUMBERS, [type, block, serializeSpellings(numbersByToken)]);
}

async function listChangedBlocks(sql: SqlExecutor): Promise<ChangedBlock[]> {
  const rows = await sql.query<{ type: RecordType; block: number; numbersJson: string }>(
    `SELECT record_type AS type, record_number / ${BLOCK_SIZE} AS block,
       json_group_array(record_number) AS numbersJson
     FROM search_changes GROUP BY type, block`,
  );
  return rows.map(({ numbersJson, ...row }) => ({
    ...row,
    numbers: JSON.parse(numbersJson) as number[],
  }));
}

/** Indexes every record whose text triggers have queued in `search_changes`, and empties that table. */
export async function updateSearchIndex(
  sql: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<void> {
  const blocks = await listChangedBlocks(sql);
  if (blocks.length === 0) return onProgress?.(1);
  const recordCount = blocks.reduce((count, { numbers }) => count + numbers.length, 0);
  const reportRecords = createProgressCounter(recordCount, onProgress);
  for (const block of blocks) {
    await removeIndexedWords(sql, block);
    await addCurrentWords(sql, block);
    await reportRecords(block.numbers.length);
  }
  await sql.execute('DELETE FROM search_changes');
}
