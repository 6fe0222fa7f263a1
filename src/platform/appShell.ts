import { nativeApplicationVersion } from 'expo-application';
import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';

import type { AppShell } from '@/services/appShell';

import { DevicePrivacy } from '../../modules/device-privacy';

export const appShell: AppShell = {
  version: nativeApplicationVersion ?? '',

  hideSplashScreen: () => hide(),

  async protectAppSwitcher() {
    // iOS takes its snapshot after `inactive`, when the app draws its own cover.
    if (Platform.OS === 'android') await DevicePrivacy.hideRecentsThumbnail();
  },

  async dismissSystemSheets() {
    // On Android they are activities of other apps, and opening one is what locks this app.
    if (Platform.OS === 'ios') await DevicePrivacy.dismissSystemSheets();
  },
};
