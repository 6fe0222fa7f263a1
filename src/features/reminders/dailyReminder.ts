import type { TFunction } from 'i18next';

import { addDays } from '@/domain/day';
import type { TimeOfDay } from '@/domain/moment';
import { getCurrentMoment, resolveLocalTime, type Clock } from '@/services/clock';
import type { DailyReminder } from '@/services/reminders';

/** Constant, so that a new time replaces the trigger that any earlier version scheduled. */
const REMINDER_ID = 'daily-reminder';

export function createDailyReminder(clock: Clock, time: TimeOfDay, t: TFunction): DailyReminder {
  const now = getCurrentMoment(clock);
  const isStillAheadToday = resolveLocalTime(clock, now.day, time).timestamp > now.timestamp;
  const firstDay = isStillAheadToday ? now.day : addDays(now.day, 1);
  return {
    id: REMINDER_ID,
    time,
    firstTimestamp: resolveLocalTime(clock, firstDay, time).timestamp,
    title: t('reminders.notificationTitle'),
    body: t('reminders.notificationBody'),
    channelName: t('reminders.title'),
  };
}
