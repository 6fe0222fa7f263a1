import type { DayKey } from './day';
import type { Entry, GratitudeNote, MoodLog } from './records';

/** An entry as lists show it: `preview` is an excerpt of the body. */
export interface EntrySummary extends Omit<Entry, 'body'> {
  preview: string;
  isFavorite: boolean;
}

/** A record with a time of day. A mood log that an entry owns appears only as that entry. */
export type TimedRecord = ({ type: 'entry' } & EntrySummary) | ({ type: 'moodLog' } & MoodLog);

/** Anything that the user recorded on a day. */
export type DayRecord = TimedRecord | ({ type: 'gratitudeNote' } & GratitudeNote);

export type RecordType = DayRecord['type'];

export const TIMED_RECORD_TYPES: TimedRecord['type'][] = ['entry', 'moodLog'];

export function getRecordDay(record: DayRecord): DayKey {
  return record.type === 'gratitudeNote' ? record.day : record.moment.day;
}
