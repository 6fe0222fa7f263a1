import { useSyncExternalStore } from 'react';

import type { AppStatus } from '@/services/appState';
import { useServices } from '@/services/ServicesContext';

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
