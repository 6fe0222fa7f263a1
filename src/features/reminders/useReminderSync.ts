import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useSettings } from '@/hooks/useSettings';
import { createTaskQueue } from '@/lib/taskQueue';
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
  const foregroundCount = useForegroundCount();
  const [enqueue] = useState(createTaskQueue);

  useEffect(() => {
    enqueue(() =>
      reminderTime === null
        ? reminders.cancel()
        : reminders.schedule(createDailyReminder(clock, reminderTime, t)),
    ).catch(() => undefined);
  }, [clock, enqueue, foregroundCount, reminders, reminderTime, t]);
}
