import { screen } from '@testing-library/react-native';

import { saveGratitudeNote } from '@/db/gratitude';
import { getColors } from '@/theme/colors';

import {
  advanceTime,
  createOnboardedDevice,
  flushPendingWork,
  launchApp,
  openApp,
  openTab,
  press,
  setAppStatus,
  typeText,
} from '../../support/app';
import { listStoredItems } from '../../support/device';
import { addEntry, addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { findDayRow, readWidgetSnapshots } from '../../support/widgets';

/** Launches the app and leaves it locked. */
async function launchLockedApp(options?) {
  const device = await createOnboardedDevice(options);
  await launchApp(device);
  return device;
}

function readTodayRow(device) {
  return findDayRow(readWidgetSnapshots(device).homeScreen);
}

test('streak 5 and mood 4 on Monday give no mood on Tuesday and streak 0 on Wednesday', async () => {
  const device = await launchLockedApp({
    now: '2027-02-15T20:00:00+03:00',
    async seed(transaction) {
      for (const dayOfMonth of [11, 12, 13, 14, 15]) {
        await addMoodLog(transaction, { day: `2027-02-${dayOfMonth}`, score: 4 });
      }
    },
  });

  expect(readWidgetSnapshots(device).homeScreen.days.slice(1, 4)).toMatchObject([
    { hijriDate: '8 Ramadan 1448', gregorianDate: '15 February 2027', streak: 5, todayMood: 4 },
    { hijriDate: '9 Ramadan 1448', gregorianDate: '16 February 2027', streak: 5, todayMood: null },
    { hijriDate: '10 Ramadan 1448', gregorianDate: '17 February 2027', streak: 0, todayMood: null },
  ]);
});

test.each([
  { activeDays: [10, 11, 12], expectedStreaks: [2, 3] },
  { activeDays: [10, 11], expectedStreaks: [2, 2] },
  { activeDays: [9, 10, 12], expectedStreaks: [2, 1] },
  { activeDays: [9, 10], expectedStreaks: [2, 0] },
])(
  'active on $activeDays, the 11th and 12th have streaks $expectedStreaks',
  async ({ activeDays, expectedStreaks }) => {
    const device = await launchLockedApp({
      async seed(transaction) {
        for (const dayOfMonth of activeDays) {
          await addMoodLog(transaction, { day: `2027-02-${String(dayOfMonth).padStart(2, '0')}` });
        }
      },
    });

    const rows = readWidgetSnapshots(device).lockScreen.days.slice(0, 2);
    expect(rows.map(({ streak }) => streak)).toEqual(expectedStreaks);
  },
);

test('the mood is the mean of the day’s logs and entry moods', async () => {
  const device = await launchLockedApp({
    async seed(transaction) {
      await addMoodLog(transaction, { score: 2 });
      await addEntry(transaction, { moodScore: 5 });
      await addMoodLog(transaction, { day: '2027-02-11', score: 1 });
    },
  });

  expect(readTodayRow(device).todayMood).toBe(4);
});

test('a record from a later time zone counts when its day arrives', async () => {
  const device = await launchLockedApp({
    async seed(transaction) {
      await addMoodLog(transaction, { score: 2 });
      await addMoodLog(transaction, { day: '2027-02-13', score: 5 });
    },
  });

  expect(readWidgetSnapshots(device).homeScreen.days.slice(1, 3)).toMatchObject([
    { streak: 1, todayMood: 2 },
    { streak: 2, todayMood: 5 },
  ]);
});

test('no file holds journal text', async () => {
  const device = await launchLockedApp({
    async seed(transaction) {
      await addEntry(transaction, { title: 'secret title', body: 'secret body', moodScore: 4 });
      await addMoodLog(transaction, { note: 'secret note', tagNames: ['Work'] });
      await saveGratitudeNote(transaction, { day: '2027-02-12', items: ['secret item', '', ''] });
    },
  });
  const { homeScreen, lockScreen } = device.widgetStore.files;

  expect(homeScreen + lockScreen).not.toMatch(/secret|Work/);
});

test('the files carry the chosen theme', async () => {
  const device = await launchLockedApp({ isPremium: true, settings: { themeId: 'night' } });

  expect(readWidgetSnapshots(device).homeScreen.lightPalette.skyTop).toBe(
    getColors('night', 'light').skyTop,
  );
});

test('midnight moves the rows forward by a day', async () => {
  const device = await launchLockedApp({ now: '2027-02-12T23:59:30+03:00' });

  await advanceTime(60_000);
  await flushPendingWork();

  expect(readWidgetSnapshots(device).homeScreen.days[0].day).toBe('2027-02-12');
});

test('a return to the foreground rewrites the files', async () => {
  const device = await launchLockedApp();
  await setAppStatus(device, 'background');
  device.clock.setDateTime('2027-02-12T22:00:00+03:00');

  await setAppStatus(device, 'active');

  expect(readWidgetSnapshots(device).homeScreen.writtenAt).toMatch(/^2027-02-12T19:00/);
});

test('undoing the only mood log removes the mood and the streak', async () => {
  const device = await openApp();
  await press('Good');

  await press('Undo');

  expect(readTodayRow(device)).toMatchObject({ streak: 0, todayMood: null });
});

test.each([
  ['Language', 'العربية', '٥ رمضان ١٤٤٨'],
  ['Primary calendar', 'Gregorian', '12 February 2027'],
  ['Hijri adjustment', '\\+1 day', '6 Ramadan 1448'],
])('changing %s rewrites the title', async (settingName, optionPattern, expectedTitle) => {
  const device = await openApp();
  await openTab('Settings');

  await press(new RegExp(settingName));
  await press(new RegExp(optionPattern), 'radio');

  expect(readTodayRow(device).medium.title).toBe(expectedTitle);
});

test('a reset removes the files', async () => {
  const device = await launchLockedApp();

  await press('Forgot your passcode?');
  await typeText(/to confirm/, 'erase');
  await press('Erase everything');

  expect(device.widgetStore.files).toBeNull();
});

describe('when the widget write fails', () => {
  async function logMoodWithFailingStore() {
    const device = await openApp();
    device.widgetStore.writeError = new Error('ENOSPC');
    await press('Good');
    expect(takeReportedOperations()).toEqual(['writeWidgetSnapshots']);
    return device;
  }

  test('the save succeeds', async () => {
    const device = await logMoodWithFailingStore();

    const items = await listStoredItems(device);
    expect(items).toMatchObject([{ score: 4 }]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('the next foreground writes the files', async () => {
    const device = await logMoodWithFailingStore();
    await setAppStatus(device, 'background');
    device.widgetStore.writeError = null;

    await setAppStatus(device, 'active');

    expect(readTodayRow(device).todayMood).toBe(4);
  });
});
