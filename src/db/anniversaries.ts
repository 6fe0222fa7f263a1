import { listAnniversaryDays, type AnniversaryOptions } from '@/domain/anniversaries';
import type { DayKey } from '@/domain/day';
import type { DayRecord } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { listDayRecords } from './dayRecords';
import { findNewestEntry } from './timeline';

type RecordOptions = Omit<AnniversaryOptions, 'earliestDay'>;

async function listCandidateDays(sql: SqlExecutor, options: RecordOptions): Promise<DayKey[]> {
  const [row] = await sql.query<{ day: DayKey | null }>('SELECT min(day) AS day FROM active_days');
  return row?.day ? listAnniversaryDays({ ...options, earliestDay: row.day }) : [];
}

/** Lists the records of On This Day, newest day first. */
export async function listAnniversaryRecords(
  sql: SqlExecutor,
  options: RecordOptions,
): Promise<DayRecord[]> {
  return listDayRecords(sql, await listCandidateDays(sql, options));
}

/** Lists the records that the Today card chooses from: the newest entry alone when one exists. */
export async function listFeaturedRecords(
  sql: SqlExecutor,
  options: RecordOptions,
): Promise<DayRecord[]> {
  const days = await listCandidateDays(sql, options);
  const entry = await findNewestEntry(sql, days);
  return entry ? [entry] : listDayRecords(sql, days);
}
