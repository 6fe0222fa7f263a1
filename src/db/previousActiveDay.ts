import type { DayKey } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

/** Resolves to the last active day before `day`, or null when there is none. */
export async function findPreviousActiveDay(sql: SqlExecutor, day: DayKey): Promise<DayKey | null> {
  const [row] = await sql.query<{ previousDay: DayKey | null }>(
    'SELECT max(day) AS previousDay FROM active_days WHERE day < ?',
    [day],
  );
  return row?.previousDay ?? null;
}
