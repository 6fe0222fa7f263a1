import type { RecordType } from '@/domain/dayRecords';
import {
  matchesTerm,
  parseSearchQuery,
  type SearchPhrase,
  type SearchTerm,
  type SearchTerms,
} from '@/domain/search';
import { getInvariantPart, listBases, PREFIXES } from '@/domain/searchAffixes';
import type { SqlExecutor } from '@/services/databaseFile';

import { finishBacklog } from './searchBacklog';
import { buildNumberCondition, SEARCH_SOURCES, SEARCHED_TYPES } from './searchSources';

type NumbersByType = Record<RecordType, number[]>;

/** Valid until the next write. */
export interface SearchMatches {
  /** What to highlight. */
  terms: SearchTerms;
  /** The records that have every word. The record query checks phrases and leaves out deleted ones. */
  numbersByType: NumbersByType;
}

/** Few words start like a longer stem, so one range of the index finds all of its bases. */
const MAX_ENUMERATED_STEM_LENGTH = 4;

// One value crosses the native boundary much faster than the thousands of rows of a short query.
const SELECT_CANDIDATE_WORDS = `
  WITH prefixes (prefix) AS (VALUES ${PREFIXES.map((prefix) => `('${prefix}')`).join()})
  SELECT json_group_array(word) AS wordsJson FROM (
    SELECT word FROM json_each(?) CROSS JOIN prefixes CROSS JOIN search_words
      ON word = prefix || value
    UNION ALL
    SELECT word FROM json_each(?) CROSS JOIN prefixes CROSS JOIN search_words
      ON word BETWEEN prefix || value AND prefix || value || char(0x10ffff)
  )`;

const NUMBER_COLUMNS = SEARCHED_TYPES.map(
  (type) => `group_concat(record_numbers) FILTER (WHERE record_type = '${type}') AS ${type}`,
);

const SELECT_JOINED_NUMBERS = `
  SELECT ${NUMBER_COLUMNS.join()} FROM json_each(?) CROSS JOIN search_words ON word = value`;

function mapTypes(getNumbers: (type: RecordType) => number[]): NumbersByType {
  return {
    entry: getNumbers('entry'),
    moodLog: getNumbers('moodLog'),
    gratitudeNote: getNumbers('gratitudeNote'),
  };
}

/** Reads the indexed words that can match `term` behind each prefix, and keeps those that do. */
async function findTermWords(sql: SqlExecutor, term: SearchTerm): Promise<string[]> {
  const isEnumerated = (stem: string) => stem.length <= MAX_ENUMERATED_STEM_LENGTH;
  const bases = term.stems.filter(isEnumerated).flatMap(listBases);
  const stemStarts = term.stems.filter((stem) => !isEnumerated(stem)).map(getInvariantPart);
  const starts = [
    ...stemStarts,
    ...term.starts.filter((start) => !stemStarts.some((stemStart) => start.startsWith(stemStart))),
  ];
  const [row] = await sql.query<{ wordsJson: string }>(SELECT_CANDIDATE_WORDS, [
    JSON.stringify(bases),
    JSON.stringify(starts),
  ]);
  const candidates = new Set(JSON.parse(row?.wordsJson ?? '[]') as string[]);
  return [...candidates].filter((word) => matchesTerm(word, term));
}

async function findTermRecords(sql: SqlExecutor, term: SearchTerm): Promise<NumbersByType> {
  const [row] = await sql.query<Record<RecordType, string | null>>(SELECT_JOINED_NUMBERS, [
    JSON.stringify(await findTermWords(sql, term)),
  ]);
  return mapTypes((type) => [...new Set(JSON.parse(`[${row?.[type] ?? ''}]`) as number[])]);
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
  return candidates && { terms, numbersByType: candidates };
}
