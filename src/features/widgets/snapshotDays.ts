import type { WidgetActivity } from '@/db/widgetActivity';
import { addDays, listDays, type DayKey, type DayRange } from '@/domain/day';
import { roundMoodScore, type MoodScore } from '@/domain/records';
import { isStreakCurrent } from '@/domain/streak';

const DAY_COUNT_FROM_TODAY = 60;

export interface DayStatus {
  day: DayKey;
  streak: number;
  mood: MoodScore | null;
}

/** Starts yesterday, which becomes the current day again after a flight west across midnight. */
export function getSnapshotRange(today: DayKey): DayRange {
  return { firstDay: addDays(today, -1), lastDay: addDays(today, DAY_COUNT_FROM_TODAY - 1) };
}

/** Returns what Today would show on each day of the snapshot range if nothing more were written. */
export function listDayStatuses(today: DayKey, activity: WidgetActivity): DayStatus[] {
  const statuses: DayStatus[] = [];
  let { current: streak, lastActiveDay } = activity.streak;

  for (const day of listDays(getSnapshotRange(today))) {
    if (lastActiveDay !== null && !isStreakCurrent(lastActiveDay, day)) streak = 0;
    if (activity.laterActiveDays.includes(day)) {
      streak += 1;
      lastActiveDay = day;
    }
    const dailyMood = activity.dailyMoods.find((mood) => mood.day === day);
    statuses.push({ day, streak, mood: dailyMood ? roundMoodScore(dailyMood.meanScore) : null });
  }
  return statuses;
}
