import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useIsLocked } from '@/hooks/JournalContext';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useSettings } from '@/hooks/useSettings';
import { createTaskQueue } from '@/lib/taskQueue';
import { createRequiredContext } from '@/services/requiredContext';
import { useServices } from '@/services/ServicesContext';

import { createDailyReminder } from './dailyReminder';

type SyncFailure = 'scheduleReminder' | 'cancelReminder';

interface ReminderSync {
  /** The operation that left the scheduler different from the setting. */
  failure: SyncFailure | null;
  syncReminder(): void;
}

const [ReminderSyncContext, useReminderSync] =
  createRequiredContext<ReminderSync>('ReminderSyncContext');
export { useReminderSync };

/**
 * Keeps the scheduled notification equal to the setting. It runs again on each foreground, which
 * follows time zone changes and retries a failure.
 */
export function ReminderProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { clock, reminders, reportError } = useServices();
  const { reminderTime } = useSettings();
  const isLocked = useIsLocked();
  const foregroundCount = useForegroundCount();
  const [enqueue] = useState(createTaskQueue);
  const [failure, setFailure] = useState<SyncFailure | null>(null);

  function syncReminder() {
    void enqueue(async () => {
      try {
        if (reminderTime === null) await reminders.cancel();
        else await reminders.schedule(createDailyReminder(clock, reminderTime, t));
        setFailure(null);
      } catch (error) {
        const operation = reminderTime === null ? 'cancelReminder' : 'scheduleReminder';
        reportError(error, operation);
        setFailure(operation);
      }
    });
  }

  const handleInputChange = useEffectEvent(syncReminder);
  useEffect(() => handleInputChange(), [foregroundCount, reminderTime, t]);

  // After onboarding or a launch, the notice in Settings is not on the screen.
  useEffect(() => {
    if (failure !== 'scheduleReminder' || isLocked) return;
    showToast({ message: t('reminders.notScheduledToast'), isError: true });
  }, [failure, isLocked, t]);

  return <ReminderSyncContext value={{ failure, syncReminder }}>{children}</ReminderSyncContext>;
}
