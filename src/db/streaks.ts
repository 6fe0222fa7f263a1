import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { calculateStreak, type Streak } from '@/domain/streak';
import type { SqlExecutor } from '@/services/databaseFile';

export interface StreakSummary extends Streak {
  lastActiveDay: DayKey | null;
}

/** Lists the days in `range` that have an entry, a mood log or a gratitude note, ascending. */
export async function listActiveDays(sql: SqlExecutor, range: DayRange): Promise<DayKey[]> {
  // One JSON value crosses the native boundary much faster than a row for each day.
  const [row] = await sql.query<{ daysJson: string }>(
    `SELECT json_group_array(day) AS daysJson
     FROM (SELECT day FROM active_days WHERE day BETWEEN ? AND ? ORDER BY day)`,
    [range.firstDay, range.lastDay],
  );
  return JSON.parse(row?.daysJson ?? '[]') as DayKey[];
}

async function calculateStreakSummary(sql: SqlExecutor, today: DayKey): Promise<StreakSummary> {
  const activeDays = await listActiveDays(sql, { firstDay: MIN_DAY, lastDay: today });
  return { ...calculateStreak(activeDays, today), lastActiveDay: activeDays.at(-1) ?? null };
}

/** A trigger empties the cache whenever a day becomes active or inactive. */
async function findCachedSummary(sql: SqlExecutor, today: DayKey): Promise<StreakSummary | null> {
  const [cachedSummary] = await sql.query<StreakSummary>(
    `SELECT current_length AS current, longest_length AS longest, last_active_day AS lastActiveDay
     FROM streak_cache WHERE calculated_on_day = ?`,
    [today],
  );
  return cachedSummary ?? null;
}

export async function refreshStreakCache(sql: SqlExecutor, today: DayKey): Promise<void> {
  if (await findCachedSummary(sql, today)) return;
  const { current, longest, lastActiveDay } = await calculateStreakSummary(sql, today);
  await sql.query(
    `REPLACE INTO streak_cache
       (row_id, calculated_on_day, current_length, longest_length, last_active_day)
     VALUES (1, ?, ?, ?, ?)`,
    [today, current, longest, lastActiveDay],
  );
}

export async function getStreakSummary(sql: SqlExecutor, today: DayKey): Promise<StreakSummary> {
  return (await findCachedSummary(sql, today)) ?? calculateStreakSummary(sql, today);
}
