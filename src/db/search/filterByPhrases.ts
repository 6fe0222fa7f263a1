import type { RecordType } from '@/domain/dayRecords';
import type { SearchTerms } from '@/domain/search';
import { createPhraseTest } from '@/domain/searchMatches';
import type { SqlExecutor } from '@/services/databaseFile';

import { selectRecordTexts, visitTextPages } from './recordTexts';
import { FIELD_SEPARATOR } from './searchSources';

/**
 * Returns those of `numbers` whose record has each of `phrases` within one field. It holds at least
 * the first `limit` of them, and later records may stay unread.
 */
export async function filterByPhrases(
  sql: SqlExecutor,
  { type, numbers }: { type: RecordType; numbers: number[] },
  phrases: SearchTerms,
  limit: number,
): Promise<number[]> {
  const phraseTests = phrases.map(createPhraseTest);
  const matchingNumbers: number[] = [];
  await visitTextPages(
    numbers,
    (numbersJson) => selectRecordTexts(sql, type, numbersJson),
    (text, number) => {
      const fields = text.split(FIELD_SEPARATOR);
      if (phraseTests.every((hasPhrase) => fields.some(hasPhrase))) matchingNumbers.push(number);
    },
    () => matchingNumbers.length >= limit,
  );
  return matchingNumbers;
}
