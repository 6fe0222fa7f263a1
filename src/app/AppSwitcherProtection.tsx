import { useEffect } from 'react';

import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useServices } from '@/services/ServicesContext';

/** Drives the native side of the app switcher's cover, in every session state. */
export function AppSwitcherProtection() {
  const { appShell, reportError } = useServices();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    appShell
      .protectAppSwitcher()
      .catch((error: unknown) => reportError(error, 'protectAppSwitcher'));
  }, [appShell, reportError]);

  // The session locks on the event that raises `foregroundCount`, so the lock screen is committed
  // before this effect runs.
  useEffect(() => {
    appShell.hidePauseCover().catch((error: unknown) => reportError(error, 'hidePauseCover'));
  }, [appShell, reportError, foregroundCount]);

  return null;
}
