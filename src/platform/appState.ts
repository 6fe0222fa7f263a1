import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from '@/services/appState';

/** iOS reports `unknown` during launch. Treating it as inactive keeps the content covered. */
function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppState = {
  getStatus: () => convertStatus(NativeAppState.currentState),

  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
