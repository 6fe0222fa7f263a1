import type { DayKey } from '@/domain/day';
import type { RecordType } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';

import type { RecordRow } from './recordSources';

/** A `RecordRow` as SQLite serializes it. Field names would be a third of a page's JSON. */
export type RecordTuple = [
  scalars: [
    type: RecordType,
    id: string,
    deletedAt: number | null,
    day: DayKey,
    timestamp: number,
    utcOffsetMinutes: number,
    moodScore: MoodScore | null,
    isFavorite: 0 | 1,
    title: string,
    text: string,
  ],
  tagIds: string[],
  photoIds: string[],
];

// `tagIds` and `photoIds` are JSON already. `text || ''` stays a string where a JSON function made it.
export const RECORD_TUPLE_JSON = `format('[%s,%s,%s]',
  json_array(type, id, deletedAt, day, timestamp, utcOffsetMinutes, moodScore, isFavorite, title, text || ''),
  tagIds, photoIds)`;

// Destructuring an array runs its iterator, which takes several times as long as indexing it.
export function parseRecordTuple(tuple: RecordTuple): RecordRow {
  const scalars = tuple[0];
  return {
    type: scalars[0],
    id: scalars[1],
    deletedAt: scalars[2],
    day: scalars[3],
    timestamp: scalars[4],
    utcOffsetMinutes: scalars[5],
    moodScore: scalars[6],
    isFavorite: scalars[7],
    title: scalars[8],
    text: scalars[9],
    tagIds: tuple[1],
    photoIds: tuple[2],
  };
}
