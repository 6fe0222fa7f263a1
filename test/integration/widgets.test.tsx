import { widgetStore } from '@/platform/widgetStore';

import { HomeWidget } from '../../modules/home-widget';
import { openAppWithAdapters } from '../support/adapters';
import { press, setAppStatus, typeText } from '../support/app';
import { listStoredItems } from '../support/device';
import { addMoodLog } from '../support/records';
import { takeReportedOperations } from '../support/reportedErrors';
import { findDayRow } from '../support/widgets';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

/** The parsed contents of the widgets directory. */
let files;

beforeEach(() => {
  files = null;
  HomeWidget.writeSnapshots.mockReset().mockImplementation(async (homeScreen, lockScreen) => {
    files = { homeScreen: JSON.parse(homeScreen), lockScreen: JSON.parse(lockScreen) };
  });
  HomeWidget.deleteSnapshots.mockImplementation(async () => {
    files = null;
  });
});

const openApp = (options?) => openAppWithAdapters(() => ({ widgetStore }), options);

test('a mood tap reaches the Home Screen file', async () => {
  await openApp();

  await press('Good');

  expect(findDayRow(files.homeScreen)).toMatchObject({ streak: 1, todayMood: 4 });
});

test('a mood tap puts no mood in the Lock Screen file', async () => {
  await openApp();

  await press('Good');

  expect(JSON.stringify(files.lockScreen)).not.toMatch(/mood/i);
});

test('both files have the row that a flight west across midnight returns to', async () => {
  await openApp({
    now: '2027-02-13T00:30:00+03:00',
    seed: (transaction) => addMoodLog(transaction, { day: '2027-02-12', score: 2 }),
  });

  expect(findDayRow(files.homeScreen, '2027-02-12')).toMatchObject({ streak: 1, todayMood: 2 });
  expect(findDayRow(files.lockScreen, '2027-02-12')).toMatchObject({ streak: 1 });
});

test('a native write error does not stop the mood from being saved', async () => {
  const device = await openApp();
  HomeWidget.writeSnapshots.mockRejectedValue(
    new Error("Call to function 'HomeWidget.writeSnapshots' has been rejected."),
  );

  await press('Good');

  expect(await listStoredItems(device)).toMatchObject([{ score: 4 }]);
  expect(takeReportedOperations()).toEqual(['writeWidgetSnapshots']);
});

test('a reset deletes the files', async () => {
  const device = await openApp();
  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');

  await press('Forgot your passcode?');
  await typeText(/to confirm/, 'erase');
  await press('Erase everything');

  expect(files).toBeNull();
});
