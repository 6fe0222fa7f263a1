import { readFileSync } from 'node:fs';

import { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { Platform } from 'react-native';

import { reminders } from '@/platform/reminders';

import { createFakeAppState } from '../../dev/fakes/appState';
import { installNotifeeModule } from '../support/mockNotifee';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../support/mockNotifee').mockNotifee(),
);

const WIDGET_MANIFEST_PATH = `${__dirname}/../../modules/home-widget/android/src/main/AndroidManifest.xml`;

const REMINDER = {
  id: 'daily-reminder',
  time: '21:00',
  firstTimestamp: Date.now() + 3_600_000,
  title: 'Reminder',
  body: 'Time for a minute to yourself.',
  channelName: 'Daily reminder',
};

let system;

beforeEach(() => {
  system = installNotifeeModule(createFakeAppState());
});

async function scheduleReminder() {
  await reminders.schedule(REMINDER);
  return system.triggersById.get(REMINDER.id);
}

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  system.authorizationStatus = AuthorizationStatus[status];

  expect(await reminders.getPermission()).toBe(expectedPermission);
});

test('the notification has the text of the reminder', async () => {
  const { notification } = await scheduleReminder();

  expect(notification).toMatchObject({ title: REMINDER.title, body: REMINDER.body });
});

test('schedules a daily trigger from the first timestamp', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: REMINDER.firstTimestamp,
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('uses an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

if (Platform.OS === 'android') {
  test('posts to a channel with the translated name', async () => {
    const { notification } = await scheduleReminder();

    expect(system.nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, name: 'Daily reminder' }),
    );
  });

  test('a tap opens a declared activity that no icon change disables', async () => {
    const { notification } = await scheduleReminder();

    const [, activityName] = /<activity\s+android:name="(.+?)"/.exec(
      readFileSync(WIDGET_MANIFEST_PATH, 'utf8'),
    );
    expect(notification.android.pressAction.launchActivity).toBe(activityName);
  });
}
