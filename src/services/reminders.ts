import type { TimeOfDay } from '@/domain/moment';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
  id: string;
  time: TimeOfDay;
  /** The timestamp of the next occurrence of `time`. */
  firstTimestamp: number;
  title: string;
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the trigger that has the same `id`, and no other. */
  schedule(reminder: DailyReminder): Promise<void>;
  /** Removes every trigger and every delivered notification. */
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
