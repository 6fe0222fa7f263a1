import type { DayKey, DayRange } from './day';
import type { RecordType } from './dayRecords';
import type { MoodScore } from './records';
import { hasSearchWords } from './search';

/** A record must meet every field, and one value of each list. An empty list allows every record. */
export interface JournalFilter {
  text?: string;
  types?: RecordType[];
  moodScores?: MoodScore[];
  tagIds?: string[];
  isFavorite?: boolean;
  range?: DayRange;
  days?: DayKey[];
}

export function isFilterActive(filter: JournalFilter): boolean {
  const { text = '', types, moodScores, tagIds, isFavorite, range, days } = filter;
  const hasListValues = [types, moodScores, tagIds, days].some((values) => values?.length);
  return hasListValues || hasSearchWords(text) || isFavorite === true || range !== undefined;
}
