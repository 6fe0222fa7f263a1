import { listAnniversaryDays, type AnniversaryOptions } from '@/domain/anniversaries';
import type { DayKey } from '@/domain/day';
import type { DayRecord } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { listRecords, readRecordPage, type Page, type RecordKey } from './records';

const PAGE_SIZE = 50;

/** In order of preference: the user's own words come first. */
export const FEATURED_TYPES = ['entry', 'gratitudeNote', 'moodLog'] as const;

type RecordOptions = Omit<AnniversaryOptions, 'earliestDay'>;

/** Lists the anniversaries of today since the journal's first record. */
export async function listCandidateDays(
  sql: SqlExecutor,
  options: RecordOptions,
): Promise<DayKey[]> {
  const [row] = await sql.query<{ day: DayKey | null }>('SELECT min(day) AS day FROM active_days');
  return row?.day ? listAnniversaryDays({ ...options, earliestDay: row.day }) : [];
}

/** Reads the records of On This Day, newest first. */
export async function readAnniversaryPage(
  sql: SqlExecutor,
  options: RecordOptions,
  olderThan?: RecordKey,
): Promise<Page<DayRecord>> {
  const days = await listCandidateDays(sql, options);
  return readRecordPage(sql, { days, olderThan, limit: PAGE_SIZE });
}

/** Finds the newest record of On This Day, of the first of `FEATURED_TYPES` that has one. */
export async function findFeaturedRecord(
  sql: SqlExecutor,
  options: RecordOptions,
): Promise<DayRecord | null> {
  const days = await listCandidateDays(sql, options);
  for (const type of FEATURED_TYPES) {
    const [record] = await listRecords(sql, { days, types: [type], limit: 1 });
    if (record) return record;
  }
  return null;
}
