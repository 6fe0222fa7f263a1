import { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

import { reminders } from '@/platform/reminders';

// Only the native module is a mock, so notifee's own argument validation runs.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    cancelNotification: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    openNotificationSettings: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';

const REMINDER = {
  time: '21:00',
  firstTimestamp: Date.now() + 3_600_000,
  title: 'Reminder',
  body: 'Time for a minute to yourself.',
  channelName: 'Daily reminder',
};

async function scheduleReminder(reminder = REMINDER) {
  await reminders.schedule(reminder);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  const authorizationStatus = AuthorizationStatus[status];
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await reminders.getPermission()).toBe(expectedPermission);
});

test('returns the answer to the permission request', async () => {
  const authorizationStatus = AuthorizationStatus.DENIED;
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await reminders.requestPermission()).toBe('denied');
});

test('schedules a daily trigger from the first timestamp', async () => {
  const { notification, trigger } = await scheduleReminder();

  expect(notification).toMatchObject({ title: REMINDER.title, body: REMINDER.body });
  expect(trigger).toMatchObject({
    timestamp: REMINDER.firstTimestamp,
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('uses an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test('a new time reuses the notification id, which replaces the trigger', async () => {
  const first = await scheduleReminder();
  const second = await scheduleReminder({ ...REMINDER, firstTimestamp: Date.now() + 60_000 });

  expect(second.notification.id).toBe(first.notification.id);
});

test('rejects when the native scheduler fails', async () => {
  nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('Scheduler failed'));

  await expect(reminders.schedule(REMINDER)).rejects.toThrow('Scheduler failed');
});

test('cancels the notification that it scheduled', async () => {
  const { notification } = await scheduleReminder();

  await reminders.cancel();

  const cancel = isAndroid
    ? nativeModule.cancelAllNotificationsWithIds
    : nativeModule.cancelNotification;
  expect(cancel.mock.lastCall.flat()).toContain(notification.id);
});

test('opens the system settings of the platform', async () => {
  await reminders.openSystemSettings();

  const openSettings = isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings;
  expect(openSettings).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('reports a blocked channel as denied', async () => {
    const authorizationStatus = AuthorizationStatus.AUTHORIZED;
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    nativeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.getPermission()).toBe('denied');
  });

  test('posts to a channel with the translated name', async () => {
    const { notification } = await scheduleReminder();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, name: 'Daily reminder' }),
    );
  });

  test('a tap opens the current launcher activity', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });
}
