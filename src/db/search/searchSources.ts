import type { RecordType } from '@/domain/dayRecords';

/** Separates the fields in the text of a record, so that no phrase spans two of them. */
export const FIELD_SEPARATOR = '\u001e';

/** The searched text of one record type. The index identifies a record by its type and a number. */
interface SearchSource {
  table: string;
  /** The triggers of the word index hold copies of these two expressions. */
  numberExpression: string;
  textExpression: string;
  /** The indexed column that a number leads to, and its value for the number `value`. */
  keyColumn: string;
  keyExpression: string;
  isLiveCondition: string;
}

const ROW_ID_SOURCE = {
  numberExpression: 'row_id',
  keyColumn: 'row_id',
  keyExpression: 'value',
  isLiveCondition: '+deleted_at IS NULL',
};

export const SEARCH_SOURCES: Record<RecordType, SearchSource> = {
  entry: {
    ...ROW_ID_SOURCE,
    table: 'entries',
    textExpression: 'title || char(10, 30, 10) || body',
  },
  moodLog: { ...ROW_ID_SOURCE, table: 'mood_logs', textExpression: 'note' },
  // VACUUM can change the rowids of this table, so the number is the Julian day.
  gratitudeNote: {
    table: 'gratitude_notes',
    numberExpression: 'CAST(julianday(day) + 0.5 AS INTEGER)',
    textExpression: 'concat_ws(char(10, 30, 10), first_item, second_item, third_item)',
    keyColumn: 'day',
    keyExpression: 'date(value)',
    isLiveCondition: 'true',
  },
};

export const SEARCHED_TYPES = Object.keys(SEARCH_SOURCES) as RecordType[];

/** Returns a SQL condition on the table of `type`, whose one parameter is a JSON array of numbers. */
export function buildNumberCondition(type: RecordType): string {
  const { keyColumn, keyExpression } = SEARCH_SOURCES[type];
  return `${keyColumn} IN (SELECT ${keyExpression} FROM json_each(?))`;
}
