import { nativeApplicationVersion } from 'expo-application';
import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { AppShell } from '@/services/appShell';

import { DevicePrivacy } from '../../modules/device-privacy';

export const appShell: AppShell = {
  version: nativeApplicationVersion ?? '',
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  privacyContact: process.env.EXPO_PUBLIC_PRIVACY_CONTACT,

  hideSplashScreen: () => hide(),

  async protectAppSwitcher() {
    // iOS takes its snapshot after `inactive`, when the app draws its own cover.
    if (Platform.OS === 'android') await DevicePrivacy.hideRecentsThumbnail();
  },

  async hidePauseCover() {
    if (Platform.OS !== 'android') return;
    // Fabric hands a commit to the UI thread when the current JavaScript task ends.
    await yieldToEventLoop();
    await DevicePrivacy.hidePauseCover();
  },

  async dismissSystemSheets() {
    // On Android they are activities of other apps, which this app cannot finish.
    if (Platform.OS === 'ios') await DevicePrivacy.dismissSystemSheets();
  },
};
