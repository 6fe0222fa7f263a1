import { AppState as NativeAppState, Platform, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from '@/services/appState';

import { DevicePrivacy } from '../../modules/device-privacy';

function convertStatus(status: AppStateStatus): AppStatus {
  // React Native reports an Android pause as `background`, and a permission dialog causes one.
  if (status === 'background' && Platform.OS === 'android') {
    return DevicePrivacy.isActivityStopped() ? 'background' : 'inactive';
  }
  // iOS reports `unknown` during launch. Treating it as inactive keeps the content covered.
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppState = {
  getStatus: () => convertStatus(NativeAppState.currentState),

  subscribe(listener) {
    const changeSubscription = NativeAppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    const stopSubscription =
      Platform.OS === 'android'
        ? DevicePrivacy.addListener('onActivityStop', () => listener('background'))
        : undefined;
    return () => {
      changeSubscription.remove();
      stopSubscription?.remove();
    };
  },
};
