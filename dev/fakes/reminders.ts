import type { DailyReminder, NotificationPermission } from '@/services/reminders';

export function createFakeReminders() {
  const fake = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the permission request. */
    requestResult: 'granted' as NotificationPermission,
    scheduledReminder: null as DailyReminder | null,
    systemSettingsOpenCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.requestResult;
      return fake.permission;
    },
    async schedule(reminder: DailyReminder) {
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
