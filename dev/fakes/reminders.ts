import type { DailyReminder, NotificationPermission } from '@/services/reminders';

export function createFakeReminders() {
  const fake = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the permission request. */
    requestResult: 'granted' as NotificationPermission,
    scheduledReminder: null as DailyReminder | null,
    /** While set, `schedule` rejects with it. */
    scheduleError: null as Error | null,
    systemSettingsOpenCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.requestResult;
      return fake.permission;
    },
    async schedule(reminder: DailyReminder) {
      if (fake.scheduleError) throw fake.scheduleError;
      fake.scheduledReminder = reminder;
    },
    async cancel() {
      fake.scheduledReminder = null;
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
  };
  return fake;
}
