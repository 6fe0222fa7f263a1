import type { DailyReminder, NotificationPermission } from '@/services/reminders';

import { showSystemDialog, showSystemScreen, type ScriptedAppState } from './systemUi';

export function createFakeReminders(appState: ScriptedAppState) {
  const fake = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the permission request. */
    requestResult: 'granted' as NotificationPermission,
    /** As on a phone, a trigger replaces only the trigger with the same id. */
    triggersById: new Map<string, DailyReminder>(),
    /** While set, `schedule` and `cancel` reject with it. */
    schedulerError: null as Error | null,

    /** The only trigger, or null. Reading it throws when the user would get two reminders. */
    get scheduledReminder(): DailyReminder | null {
      const triggers = [...fake.triggersById.values()];
      if (triggers.length > 1) {
        throw new Error(`The scheduler holds ${triggers.length} triggers; expected at most 1.`);
      }
      return triggers[0] ?? null;
    },

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        await showSystemDialog(appState);
        fake.permission = fake.requestResult;
      }
      return fake.permission;
    },
    async schedule(reminder: DailyReminder) {
      if (fake.schedulerError) throw fake.schedulerError;
      fake.triggersById.set(reminder.id, reminder);
    },
    async cancel() {
      if (fake.schedulerError) throw fake.schedulerError;
      fake.triggersById.clear();
    },
    openSystemSettings: async () => showSystemScreen(appState),
  };
  return fake;
}
