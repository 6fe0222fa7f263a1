import { AuthorizationStatus } from '@notifee/react-native';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { reminders } from '@/platform/reminders';

import { showSystemScreen } from '../../dev/fakes/systemUi';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, openTab, press, setAppStatus, typeText } from '../support/app';
import { DEFAULT_NOW } from '../support/device';
import { installNotifeeModule } from '../support/mockNotifee';
import { testOnAndroid } from '../support/platform';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../support/mockNotifee').mockNotifee(),
);

const DENIED_NOTICE = 'Notifications are off in system settings';

let device;
let system;

beforeEach(async () => {
  // notifee compares a trigger's timestamp with Date.now().
  jest.setSystemTime(Date.parse(DEFAULT_NOW));
  device = await openAppWithAdapters(({ appState }) => {
    system = installNotifeeModule(appState);
    Linking.openSettings.mockImplementation(async () => showSystemScreen(appState));
    return { reminders };
  });
  await openTab('Settings');
});

const toggleReminder = () => press(/Daily reminder/, 'switch');

function listTriggerTimestamps() {
  return [...system.triggersById.values()].map(({ trigger }) => trigger.timestamp);
}

test('accepting the permission dialog schedules the reminder', async () => {
  await toggleReminder();

  expect(listTriggerTimestamps()).toEqual([Date.parse('2027-02-12T21:00:00+03:00')]);
});

test('the permission dialog leaves Settings open', async () => {
  await toggleReminder();

  expect(screen.getByRole('switch', { name: /Daily reminder/ })).toBeChecked();
});

test('a new time leaves one trigger', async () => {
  await toggleReminder();

  await press(/Reminder time/);
  await typeText('Reminder time', '07:30');
  await press('Done');

  expect(listTriggerTimestamps()).toEqual([Date.parse('2027-02-13T07:30:00+03:00')]);
});

test('turning the reminder off leaves no trigger', async () => {
  await toggleReminder();

  await toggleReminder();

  expect(listTriggerTimestamps()).toEqual([]);
});

test('a granted permission does not pause the app again', async () => {
  system.authorizationStatus = AuthorizationStatus.AUTHORIZED;

  await toggleReminder();

  expect(system.dialogCount).toBe(0);
});

test('allowing notifications in the system settings returns to Settings without the notice', async () => {
  system.isRequestAccepted = false;
  await toggleReminder();
  await press('Open system settings');
  system.authorizationStatus = AuthorizationStatus.AUTHORIZED;

  await setAppStatus(device, 'active');
  await enterPasscode();

  expect(screen.getByRole('switch', { name: /Daily reminder/ })).toBeChecked();
  expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
});

test('a rejection by the native scheduler is shown under the switch', async () => {
  system.nativeModule.createTriggerNotification.mockRejectedValue(new Error('SQLiteFullException'));

  await toggleReminder();

  expect(screen.getByText(/Your phone didn’t accept this time/)).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['scheduleReminder']);
});

testOnAndroid('a blocked channel shows that notifications are off', async () => {
  system.isChannelBlocked = true;

  await toggleReminder();

  expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
});
