import type { RecordType } from '@/domain/dayRecords';
import {
  matchesTerm,
  parseSearchQuery,
  type SearchPhrase,
  type SearchTerm,
  type SearchTerms,
} from '@/domain/search';
import { getInvariantPart, listBases, PREFIXES } from '@/domain/searchAffixes';
import { createPhraseTest } from '@/domain/searchMatches';
import type { SqlExecutor } from '@/services/databaseFile';

import { selectRecordTexts, visitTextPages } from './recordTexts';
import { finishBacklog } from './searchBacklog';
import {
  buildNumberCondition,
  FIELD_SEPARATOR,
  SEARCH_SOURCES,
  SEARCHED_TYPES,
} from './searchSources';

type NumbersByType = Record<RecordType, number[]>;

/** Valid until the next write. */
export interface SearchMatches {
  /** What to highlight. */
  terms: SearchTerms;
  /** Includes deleted records, which a `RecordFilter` leaves out. */
  numbersByType: NumbersByType;
}

/** Few words start like a longer stem, so one range of the index finds all of its bases. */
const MAX_ENUMERATED_STEM_LENGTH = 4;

const SELECT_CANDIDATES = `
  WITH prefixes (prefix) AS (VALUES ${PREFIXES.map((prefix) => `('${prefix}')`).join()})
  SELECT word, record_type AS type, group_concat(record_numbers) AS joinedNumbers FROM (
    SELECT search_words.* FROM json_each(?) CROSS JOIN prefixes CROSS JOIN search_words
      ON word = prefix || value
    UNION ALL
    SELECT search_words.* FROM json_each(?) CROSS JOIN prefixes CROSS JOIN search_words
      ON word BETWEEN prefix || value AND prefix || value || char(0x10ffff)
  ) GROUP BY word, type`;

function mapTypes(getNumbers: (type: RecordType) => number[]): NumbersByType {
  return {
    entry: getNumbers('entry'),
    moodLog: getNumbers('moodLog'),
    gratitudeNote: getNumbers('gratitudeNote'),
  };
}

/** Reads the words that can match `term` behind each prefix, and keeps the records of those that do. */
async function findTermRecords(sql: SqlExecutor, term: SearchTerm): Promise<NumbersByType> {
  const isEnumerated = (stem: string) => stem.length <= MAX_ENUMERATED_STEM_LENGTH;
  const bases = term.stems.filter(isEnumerated).flatMap(listBases);
  const stemStarts = term.stems.filter((stem) => !isEnumerated(stem)).map(getInvariantPart);
  const starts = [
    ...stemStarts,
    ...term.starts.filter((start) => !stemStarts.some((stemStart) => start.startsWith(stemStart))),
  ];
  const candidates = await sql.query<{ word: string; type: RecordType; joinedNumbers: string }>(
    SELECT_CANDIDATES,
    [JSON.stringify(bases), JSON.stringify(starts)],
  );
  const rows = candidates.filter(({ word }) => matchesTerm(word, term));
  return mapTypes((type) => {
    const lists = rows.filter((row) => row.type === type).map((row) => row.joinedNumbers);
    return [...new Set(JSON.parse(`[${lists.join()}]`) as number[])];
  });
}

async function hasLiveRecord(sql: SqlExecutor, numbersByType: NumbersByType): Promise<boolean> {
  for (const type of SEARCHED_TYPES) {
    if (numbersByType[type].length === 0) continue;
    const { table, isLiveCondition } = SEARCH_SOURCES[type];
    const rows = await sql.query(
      `SELECT 1 FROM ${table} WHERE ${buildNumberCondition(type)} AND ${isLiveCondition} LIMIT 1`,
      [JSON.stringify(numbersByType[type])],
    );
    if (rows.length > 0) return true;
  }
  return false;
}

/** Finds the records of `term`. A short word without a match is tried as the start of a word. */
async function resolveTerm(sql: SqlExecutor, term: SearchTerm) {
  const records = await findTermRecords(sql, term);
  if (term.fallbackStarts.length === 0 || (await hasLiveRecord(sql, records)))
    return { term, records };
  const fallbackTerm = { ...term, starts: term.fallbackStarts };
  return { term: fallbackTerm, records: await findTermRecords(sql, fallbackTerm) };
}

function intersect(first: NumbersByType, second: NumbersByType): NumbersByType {
  return mapTypes((type) => {
    const secondNumbers = new Set(second[type]);
    return first[type].filter((number) => secondNumbers.has(number));
  });
}

/** The index has no word positions, so the text of each candidate is read. */
async function keepRecordsWithPhrase(
  sql: SqlExecutor,
  candidates: NumbersByType,
  phrase: SearchPhrase,
): Promise<NumbersByType> {
  const hasPhrase = createPhraseTest(phrase);
  const records = mapTypes(() => []);
  for (const type of SEARCHED_TYPES) {
    await visitTextPages(
      candidates[type],
      (numbersJson) => selectRecordTexts(sql, type, numbersJson),
      (text, number) => {
        if (text.split(FIELD_SEPARATOR).some(hasPhrase)) records[type].push(number);
      },
    );
  }
  return records;
}

/**
 * Searches the whole journal. Resolves to null when `query` has no words. It first calls
 * `finishBacklog`, and rejects as that does rather than leave out a record.
 */
export async function findMatches(sql: SqlExecutor, query: string): Promise<SearchMatches | null> {
  const phrases = parseSearchQuery(query);
  if (phrases.length > 0) await finishBacklog(sql);

  const terms: SearchTerms = [];
  let candidates: NumbersByType | null = null;
  for (const parsedPhrase of phrases) {
    const phrase: SearchPhrase = [];
    terms.push(phrase);
    for (const parsedTerm of parsedPhrase) {
      const { term, records } = await resolveTerm(sql, parsedTerm);
      phrase.push(term);
      candidates = candidates ? intersect(candidates, records) : records;
      const isEmpty = Object.values(candidates).every((numbers) => numbers.length === 0);
      if (isEmpty) return { terms, numbersByType: candidates };
    }
  }
  if (!candidates) return null;

  for (const phrase of terms) {
    if (phrase.length > 1) candidates = await keepRecordsWithPhrase(sql, candidates, phrase);
  }
  return { terms, numbersByType: candidates };
}
