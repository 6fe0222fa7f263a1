import { secondsInDay, secondsInHour } from 'date-fns/constants';

import { DAYS_PER_WEEK, getWeekdayIndex, MIN_DAY, type DayRange } from '@/domain/day';
import {
  DAY_PART_START_HOURS,
  DAY_PARTS,
  type DayPart,
  type RhythmCell,
  type ScoreTotal,
} from '@/domain/insights';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildLogQuery } from './logScope';

const HOURS_PER_DAY = secondsInDay / secondsInHour;

/** Counted from `MIN_DAY`, because SQLite's remainder of a time before 1970 is negative. */
const HOUR_OF_WEEK = `(local_seconds - unixepoch('${MIN_DAY}')) / ${secondsInHour}
  % ${DAYS_PER_WEEK * HOURS_PER_DAY}`;

function getDayPart(hour: number): DayPart {
  return DAY_PARTS.findLast((dayPart) => hour >= DAY_PART_START_HOURS[dayPart]) ?? 'night';
}

/** Groups the logs by the weekday and the time of day at which each was recorded, locally. */
export async function listRhythmCells(sql: SqlExecutor, range: DayRange): Promise<RhythmCell[]> {
  const { statement, parameters } = buildLogQuery({ range });
  const rows = await sql.query<ScoreTotal & { hourOfWeek: number }>(
    `SELECT ${HOUR_OF_WEEK} AS hourOfWeek, count(*) AS logCount, sum(score) AS scoreSum
     FROM (${statement}) GROUP BY hourOfWeek`,
    parameters,
  );
  const firstWeekdayIndex = getWeekdayIndex(MIN_DAY);
  const cells = new Map<string, RhythmCell>();
  for (const { hourOfWeek, logCount, scoreSum } of rows) {
    const weekdayIndex =
      (firstWeekdayIndex + Math.floor(hourOfWeek / HOURS_PER_DAY)) % DAYS_PER_WEEK;
    const dayPart = getDayPart(hourOfWeek % HOURS_PER_DAY);
    const key = `${weekdayIndex} ${dayPart}`;
    const cell = cells.get(key) ?? { weekdayIndex, dayPart, logCount: 0, scoreSum: 0 };
    cell.logCount += logCount;
    cell.scoreSum += scoreSum;
    cells.set(key, cell);
  }
  return [...cells.values()];
}
