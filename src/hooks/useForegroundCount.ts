import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Counts the returns to the foreground. An effect that depends on it runs again on each return. */
export function useForegroundCount(): number {
  const { appState } = useServices();
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(
    () =>
      appState.subscribe(() => {
        if (appState.getStatus() === 'active') setForegroundCount((count) => count + 1);
      }),
    [appState],
  );

  return foregroundCount;
}
