import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Reminders } from '@/services/reminders';

const CHANNEL_ID = 'daily-reminder';

/**
 * notifee loads this class by name. Its `default` is the launcher activity, which under an alternate
 * icon is an alias without a class.
 */
const LAUNCH_ACTIVITY = 'app.maknun.homewidget.OpenAppActivity';

// notifee requires a handler. A tap only opens the app, so there is nothing to handle.
notifee.onBackgroundEvent(() => Promise.resolve());

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // Android can block the channel while it allows the app. iOS always reports false.
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export const reminders: Reminders = {
  getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),

  async requestPermission() {
    // On Android 13 and later each request pauses the app, also when it shows no dialog.
    if ((await reminders.getPermission()) === 'granted') return 'granted';
    return resolvePermission(
      await notifee.requestPermission({ alert: true, sound: true, badge: false }),
    );
  },

  async schedule({ id, firstTimestamp, title, body, channelName }) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        ios: { sound: 'default' },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default', launchActivity: LAUNCH_ACTIVITY },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstTimestamp,
        repeatFrequency: RepeatFrequency.DAILY,
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: () => notifee.cancelAllNotifications(),

  // notifee's method does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
};
