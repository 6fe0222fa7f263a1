import type { DayKey, DayRange } from '@/domain/day';
import type { RecordType } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';
import type { SqlValue } from '@/services/databaseFile';

import { RECORD_SOURCES, type RecordSource } from './recordSources';
import { buildNumberCondition, type SearchMatches } from '../search';
import { LINK_TABLES } from '../tagLinks';

/** A record must meet every field that is given, and one value of a list. No record meets `[]`. */
export interface RecordFilter {
  types?: RecordType[];
  range?: DayRange;
  days?: DayKey[];
  ids?: string[];
  tagIds?: string[];
  moodScores?: MoodScore[];
  isFavorite?: true;
  /** From `findMatches` in the same task. An entry's `preview` is then the text around its match. */
  matches?: SearchMatches;
  /** Selects the records that were deleted after this timestamp, in place of the live ones. */
  deletedAfter?: number;
}

export interface Condition {
  expression: string;
  parameters: SqlValue[];
}

const NEVER: Condition = { expression: 'false', parameters: [] };

function buildListCondition(column: string, values: SqlValue[]): Condition {
  return {
    expression: `${column} IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(values)],
  };
}

function buildDeletionCondition({ columns }: RecordSource, deletedAfter?: number): Condition {
  return deletedAfter === undefined
    ? { expression: `${columns.deletedAt} IS NULL`, parameters: [] }
    : { expression: `${columns.deletedAt} > ?`, parameters: [deletedAfter] };
}

function buildTagCondition({ table }: RecordSource, tagIds: string[]): Condition {
  if (table === 'gratitude_notes') return NEVER;
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  const { expression, parameters } = buildListCondition('tags.id', tagIds);
  return {
    expression: `EXISTS (SELECT 1 FROM ${linkTable} WHERE ${ownerColumn} = ${table}.row_id
      AND tag_row_id IN (SELECT row_id FROM tags WHERE ${expression}))`,
    parameters,
  };
}

function buildSearchCondition(type: RecordType, { numbersByType }: SearchMatches): Condition {
  return {
    expression: buildNumberCondition(type),
    parameters: [JSON.stringify(numbersByType[type])],
  };
}

/** Covers every field but `types`, which chooses the sources, and `range`, which bounds the keys. */
export function buildFilterConditions(type: RecordType, filter: RecordFilter): Condition[] {
  const source = RECORD_SOURCES[type];
  const { columns } = source;
  const { days, ids, tagIds, moodScores, isFavorite, matches, deletedAfter } = filter;
  return [
    buildDeletionCondition(source, deletedAfter),
    days && buildListCondition(columns.day, days),
    ids && buildListCondition(columns.id, ids),
    isFavorite && { expression: columns.isFavorite, parameters: [] },
    tagIds && buildTagCondition(source, tagIds),
    moodScores && buildListCondition(columns.moodScore, moodScores),
    matches && buildSearchCondition(type, matches),
  ].filter((condition) => condition !== undefined);
}
