import { nativeApplicationVersion } from 'expo-application';
import { hide } from 'expo-splash-screen';
import { Appearance, findNodeHandle, Platform } from 'react-native';

import { createTaskQueue } from '@/lib/taskQueue';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { AppShell } from '@/services/appShell';

import { DevicePrivacy } from '../../modules/device-privacy';

const MOUNT_POLL_COUNT = 40;
const MOUNT_POLL_MILLISECONDS = 50;

const enqueueFocusChange = createTaskQueue();

/** Fabric mounts a view on the UI thread some time after React has committed it. */
async function setFocusBlockedAfterMount(viewTag: number, isBlocked: boolean): Promise<void> {
  for (let pollIndex = 0; pollIndex < MOUNT_POLL_COUNT; pollIndex += 1) {
    if (await DevicePrivacy.setFocusBlocked(viewTag, isBlocked)) return;
    await new Promise((resolve) => setTimeout(resolve, MOUNT_POLL_MILLISECONDS));
  }
  throw new Error(`No native view has the tag ${viewTag}.`);
}

export const appShell: AppShell = {
  version: nativeApplicationVersion ?? '',
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  privacyContact: process.env.EXPO_PUBLIC_PRIVACY_CONTACT,

  hideSplashScreen: () => hide(),

  setNativeColorScheme: (setting) =>
    Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting),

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

  async setFocusBlocked(view, isBlocked) {
    // iOS does not focus a transparent view.
    const viewTag = Platform.OS === 'android' ? findNodeHandle(view) : null;
    if (viewTag) await enqueueFocusChange(() => setFocusBlockedAfterMount(viewTag, isBlocked));
  },

  async dismissSystemSheets() {
    // On Android they are activities of other apps, which this app cannot finish.
    if (Platform.OS === 'ios') await DevicePrivacy.dismissSystemSheets();
  },
};
