import { listAnniversaryDays, type AnniversaryOptions } from '@/domain/anniversaries';
import type { DayKey } from '@/domain/day';
import type { DayRecord } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';

import { listDayRecords } from './dayRecords';

async function findEarliestActiveDay(sql: SqlExecutor): Promise<DayKey | null> {
  const [row] = await sql.query<{ day: DayKey | null }>('SELECT min(day) AS day FROM active_days');
  return row?.day ?? null;
}

/** Lists the records of On This Day, newest day first. */
export async function listAnniversaryRecords(
  sql: SqlExecutor,
  options: Omit<AnniversaryOptions, 'earliestDay'>,
): Promise<DayRecord[]> {
  const earliestDay = await findEarliestActiveDay(sql);
  if (earliestDay === null) return [];
  return listDayRecords(sql, listAnniversaryDays({ ...options, earliestDay }));
}
