import { useEffect, useState } from 'react';

import { useForegroundCount } from '@/hooks/useForegroundCount';
import type { NotificationPermission } from '@/services/reminders';
import { useServices } from '@/services/ServicesContext';

/** Reads the permission again on each foreground, because the system settings can change it. */
export function useNotificationPermission() {
  const { reminders, reportError } = useServices();
  const foregroundCount = useForegroundCount();
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  useEffect(() => {
    reminders
      .getPermission()
      .then(setPermission, (error: unknown) => reportError(error, 'getNotificationPermission'));
  }, [foregroundCount, reminders, reportError]);

  /** A failed request counts as a denial, because the system settings are the remedy for both. */
  async function requestPermission(): Promise<void> {
    try {
      setPermission(await reminders.requestPermission());
    } catch (error) {
      reportError(error, 'requestNotificationPermission');
      setPermission('denied');
    }
  }

  return { isDenied: permission === 'denied', requestPermission };
}
