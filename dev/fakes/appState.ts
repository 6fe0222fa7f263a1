import type { AppStatus } from '@/services/appState';

import { createListeners } from './listeners';

export function createFakeAppState() {
  const { subscribe, emit } = createListeners<AppStatus>();
  let status: AppStatus = 'active';
  return {
    subscribe,
    getStatus: () => status,
    setStatus(nextStatus: AppStatus) {
      status = nextStatus;
      emit(status);
    },
  };
}
