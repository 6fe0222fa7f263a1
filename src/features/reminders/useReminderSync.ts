import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTaskQueue } from '@/domain/taskQueue';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';

import { createDailyReminder } from './dailyReminder';

/**
 * Keeps the scheduled notification equal to the setting. It runs again on each foreground, which
 * follows time zone changes and retries a failure.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const { reminderTime } = useSettings();
  const isActive = useAppStatus() === 'active';
  const [enqueue] = useState(createTaskQueue);

  useEffect(() => {
    if (!isActive) return;
    enqueue(() =>
      reminderTime === null
        ? reminders.cancel()
        : reminders.schedule(createDailyReminder(clock, reminderTime, t)),
    ).catch(() => undefined);
  }, [clock, enqueue, isActive, reminders, reminderTime, t]);
}
