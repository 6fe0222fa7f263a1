import type { DayKey } from './day';
import type { GratitudeNote, TimelineItem } from './records';

/** Anything that the user recorded on a day. */
export type DayRecord = TimelineItem | ({ type: 'gratitudeNote' } & GratitudeNote);

export function getRecordDay(record: DayRecord): DayKey {
  return record.type === 'gratitudeNote' ? record.day : record.moment.day;
}
