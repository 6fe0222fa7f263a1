import type { TimeOfDay } from '@/domain/moment';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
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
  /** Replaces the scheduled reminder, so at most one exists. */
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
