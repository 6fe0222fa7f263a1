import { screen } from '@testing-library/react-native';

import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
  typeText,
} from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';

const DENIED_NOTICE = 'Notifications are off in system settings';

/** The auto-lock delay keeps Settings open across a visit to the system settings. */
async function openSettings(reminderTime: string | null = null) {
  const device = await openApp({ settings: { reminderTime, autoLockSeconds: 300 } });
  await openTab('Settings');
  return device;
}

function toggleReminder() {
  return press(/Daily reminder/, 'switch');
}

async function changeReminderTime(time: string) {
  await press(/Reminder time/);
  await typeText('Reminder time', time);
  await press('Done');
}

async function leaveAndReturn(device) {
  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
}

test('permission is not requested while the reminder is off', async () => {
  const device = await openSettings();

  await leaveAndReturn(device);

  expect(device.reminders.permission).toBe('undetermined');
});

test('turning the reminder on requests permission', async () => {
  const device = await openSettings();

  await toggleReminder();

  expect(device.reminders.permission).toBe('granted');
});

test('turning the reminder on schedules it', async () => {
  const device = await openSettings();

  await toggleReminder();

  expect(device.reminders.scheduledReminder).toMatchObject({
    time: '21:00',
    firstTimestamp: Date.parse('2027-02-12T21:00:00+03:00'),
  });
});

test('only the last of several times stays scheduled', async () => {
  const device = await openSettings('21:00');

  await changeReminderTime('22:15');
  await changeReminderTime('07:30');

  expect(device.reminders.scheduledReminder).toMatchObject({
    time: '07:30',
    firstTimestamp: Date.parse('2027-02-13T07:30:00+03:00'),
  });
});

test('turning the reminder off cancels it', async () => {
  const device = await openSettings('21:00');

  await toggleReminder();

  expect(device.reminders.scheduledReminder).toBeNull();
});

test('a language change reschedules it with the new text', async () => {
  const device = await openSettings('21:00');

  await press(/Language/);
  await press(/العربية/, 'radio');

  expect(device.reminders.scheduledReminder.title).toBe('تذكير');
});

test('a return to the foreground reschedules it in the new time zone', async () => {
  const device = await createOnboardedDevice({ settings: { reminderTime: '21:00' } });
  await launchApp(device);
  device.clock.setTimeZone('Europe/London');

  await leaveAndReturn(device);

  expect(device.reminders.scheduledReminder.firstTimestamp).toBe(Date.parse('2027-02-12T21:00Z'));
});

test('it is scheduled even if the app is no longer in the foreground', async () => {
  const device = await createOnboardedDevice({ settings: { reminderTime: '21:00' } });
  device.appState.setStatus('inactive');

  await launchApp(device);

  expect(device.reminders.scheduledReminder).toMatchObject({ time: '21:00' });
});

test('turning the reminder off and on again keeps its time, also across a restart', async () => {
  const device = await openSettings('07:30');
  await toggleReminder();
  await restartApp(device);
  await enterPasscode();
  await openTab('Settings');

  await toggleReminder();

  expect(device.reminders.scheduledReminder).toMatchObject({ time: '07:30' });
});

describe('when the scheduler fails', () => {
  const SCHEDULE_NOTICE = /the reminder may not arrive/;

  async function failSchedule() {
    const device = await openSettings();
    device.reminders.schedulerError = new Error('Scheduler failed');
    await toggleReminder();
    expect(takeReportedOperations()).toEqual(['scheduleReminder']);
    device.reminders.schedulerError = null;
    return device;
  }

  test('the row says that the reminder may not arrive', async () => {
    await failSchedule();

    expect(screen.getByText(SCHEDULE_NOTICE)).toBeOnTheScreen();
  });

  test('Try again schedules it', async () => {
    const device = await failSchedule();

    await press('Try again');

    expect(device.reminders.scheduledReminder).toMatchObject({ time: '21:00' });
  });

  test('Try again removes the notice', async () => {
    await failSchedule();

    await press('Try again');

    expect(screen.queryByText(SCHEDULE_NOTICE)).toBeNull();
  });

  test('the next foreground schedules it', async () => {
    const device = await failSchedule();

    await leaveAndReturn(device);

    expect(device.reminders.scheduledReminder).toMatchObject({ time: '21:00' });
  });

  test('a failure under the lock screen is shown after the unlock', async () => {
    const device = await createOnboardedDevice({ settings: { reminderTime: '21:00' } });
    device.reminders.schedulerError = new Error('Scheduler failed');
    await launchApp(device);

    await enterPasscode();

    expect(screen.getByText(/Your daily reminder wasn’t set/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['scheduleReminder']);
  });

  test('the row says that a reminder that was turned off may still arrive', async () => {
    const device = await openSettings('21:00');
    device.reminders.schedulerError = new Error('Scheduler failed');

    await toggleReminder();

    expect(screen.getByText(/it may still arrive/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['cancelReminder']);
  });
});

test('a failed permission request points to the system settings', async () => {
  const device = await openSettings();
  device.reminders.requestPermission = () => Promise.reject(new Error('No activity'));

  await toggleReminder();

  expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['requestNotificationPermission']);
});

describe('with permission denied', () => {
  async function denyPermission() {
    const device = await openSettings();
    device.reminders.requestResult = 'denied';
    await toggleReminder();
    return device;
  }

  test('the row says that notifications are off', async () => {
    await denyPermission();

    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
  });

  test('the link opens the system settings', async () => {
    const device = await denyPermission();

    await press('Open system settings');

    expect(device.appState.getStatus()).toBe('background');
  });

  test('a link that fails says where to allow notifications', async () => {
    const device = await denyPermission();
    device.reminders.openSystemSettings = () => Promise.reject(new Error('No such activity'));

    await press('Open system settings');

    expect(screen.getByText(/allow notifications in the Settings app/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['openNotificationSettings']);
  });

  test('the notice disappears on return after permission is granted', async () => {
    const device = await denyPermission();
    device.reminders.permission = 'granted';

    await leaveAndReturn(device);

    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();
  });
});
