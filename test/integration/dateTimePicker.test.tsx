import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePicker } from '@/platform/dateTimePicker';

import { DeviceClock } from '../../modules/device-clock';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, flushPendingWork, press, setAppStatus, startEntry } from '../support/app';
import { listStoredItems } from '../support/device';
import { datePickerModule, timePickerModule } from '../support/mockPickerModules';
import { testOnAndroid } from '../support/platform';
import { takeReportedOperations } from '../support/reportedErrors';

// The library's JavaScript runs unchanged. Only its native modules are mocks.
jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  jest.requireActual('../support/mockPickerModules').mockTurboModuleRegistry(),
);

let device;

/** Chooses the instant `isoDateTime` in the open picker, and confirms it. */
async function confirmValue(pickerModule, label, isoDateTime) {
  const timestamp = Date.parse(isoDateTime);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
    await press('Done');
  } else {
    await act(async () => pickerModule.confirm(timestamp));
    await flushPendingWork();
  }
}

beforeEach(async () => {
  DeviceClock.getUtcOffsetSeconds.mockReturnValue(3 * 3_600);
  device = await openAppWithAdapters(
    ({ reportError }) => ({
      dateTimePicker: createDateTimePicker(reportError),
    }),
    { settings: { primaryCalendar: 'gregorian' } },
  );
  await startEntry('Picked');
});

test('the picked day and time are stored with the entry', async () => {
  await press(/Change date/);
  await confirmValue(datePickerModule, 'Date', '2027-02-01T12:00+03:00');
  await press(/Change time/);
  await confirmValue(timePickerModule, 'Time', '2020-01-08T00:15+03:00');

  await press('Save');

  expect(await listStoredItems(device, '2027-02-01')).toMatchObject([
    { moment: { timestamp: Date.parse('2027-02-01T00:15+03:00') } },
  ]);
});

test('a time later than now is refused', async () => {
  await press(/Change time/);

  await confirmValue(timePickerModule, 'Time', '2020-01-08T23:00+03:00');

  expect(screen.getByText('An entry can’t be dated in the future.')).toBeOnTheScreen();
});

testOnAndroid('a cancelled dialog can be opened again', async () => {
  await press(/Change date/);
  await act(() => datePickerModule.dismiss());

  await press(/Change date/);

  expect(datePickerModule.isOpen()).toBe(true);
});

testOnAndroid('the lock closes the dialog', async () => {
  await press(/Change date/);

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');

  expect(datePickerModule.isOpen()).toBe(false);
});

testOnAndroid('a dialog that the lock closed applies its value after the unlock', async () => {
  await press(/Change date/);
  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  await enterPasscode();

  await confirmValue(datePickerModule, 'Date', '2027-02-01T12:00+03:00');

  expect(screen.getByText('1 February 2027')).toBeVisible();
});

testOnAndroid('a dialog that fails to open is reported', async () => {
  jest.spyOn(datePickerModule, 'open').mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

  await press(/Change date/);

  expect(takeReportedOperations()).toEqual(['openDateTimePicker']);
});
