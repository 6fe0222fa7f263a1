import type { DayKey } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { listGratitudeNotes } from './gratitude';
import { listTimelineItems } from './timeline';

/** Lists records in the order of `days`. A day has its entries, its gratitude note, then its mood logs. */
export async function listDayRecords(sql: SqlExecutor, days: DayKey[]): Promise<DayRecord[]> {
  const timelineItems = await listTimelineItems(sql, days);
  const gratitudeNotes = await listGratitudeNotes(sql, days);
  const records: DayRecord[] = [
    ...timelineItems.filter((item) => item.type === 'entry'),
    ...gratitudeNotes.map((note) => ({ type: 'gratitudeNote' as const, ...note })),
    ...timelineItems.filter((item) => item.type === 'moodLog'),
  ];
  return days.flatMap((day) => records.filter((record) => getRecordDay(record) === day));
}
