import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { BIOMETRICS_ON, enterWrongPasscodes, leaveAndReturn, queryToday } from './lockActions';
import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openApp,
  press,
  restartApp,
} from '../../support/app';

describe('wrong passcodes', () => {
  async function launchWithWrongPasscodes(attemptCount) {
    const device = await createOnboardedDevice();
    await launchApp(device);
    await enterWrongPasscodes(attemptCount);
    return device;
  }

  test('from before a restart are counted after the unlock', async () => {
    await restartApp(await launchWithWrongPasscodes(3));

    await enterPasscode();

    expect(screen.getByText('3 wrong passcodes while you were away')).toBeVisible();
  });

  test.each([
    [millisecondsInHour, /Last tried today at 7:40 PM/],
    [millisecondsInDay, /Last tried on 5 Ramadan at 7:40 PM/],
  ])('from %d ms ago show %s', async (awayMilliseconds, expected) => {
    await leaveAndReturn(await launchWithWrongPasscodes(1), awayMilliseconds);

    await enterPasscode();

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('just before the right one are not mentioned', async () => {
    await launchWithWrongPasscodes(2);

    await enterPasscode();

    expect(queryToday()).toBeVisible();
  });

  test('just before the right one change neither the count nor the time', async () => {
    await leaveAndReturn(await launchWithWrongPasscodes(2), millisecondsInHour);
    await enterWrongPasscodes(1);

    await enterPasscode();

    expect(screen.getByText('2 wrong passcodes while you were away')).toBeVisible();
    expect(screen.getByText(/at 7:40 PM/)).toBeVisible();
  });

  test('on a lock screen that stayed open are mentioned', async () => {
    const device = await launchWithWrongPasscodes(1);
    device.clock.sleep(5 * millisecondsInMinute);

    await enterPasscode();

    expect(screen.getByText('1 wrong passcode while you were away')).toBeVisible();
  });

  test('are mentioned once', async () => {
    const device = await launchWithWrongPasscodes(1);
    await leaveAndReturn(device);
    await enterPasscode();
    await press('OK');

    await leaveAndReturn(device);
    await enterPasscode();

    expect(queryToday()).toBeVisible();
  });

  test('that version 1.0.0 counted are mentioned after a biometric unlock', async () => {
    const device = await createOnboardedDevice(BIOMETRICS_ON);
    const record = { failedAttemptCount: 2, startUptimeMilliseconds: 1_000 };
    await device.secureStorage.setItem('lockout', JSON.stringify(record));

    await launchApp(device);

    expect(screen.getByText('2 wrong passcodes while you were away')).toBeVisible();
  });
});

describe('the passcode check', () => {
  const queryOffer = () => screen.queryByText('Still remember your passcode?');

  async function unlockAfterDays(dayCount) {
    const device = await openApp(BIOMETRICS_ON);
    await leaveAndReturn(device, dayCount * millisecondsInDay);
    return device;
  }

  test.each([
    [29, false],
    [30, true],
  ])('after %d days of biometric unlocks is offered: %s', async (dayCount, expected) => {
    await unlockAfterDays(dayCount);

    expect(queryOffer() !== null).toBe(expected);
  });

  test('is not offered again after a skip', async () => {
    const device = await unlockAfterDays(30);
    await press('Not now');

    await leaveAndReturn(device, millisecondsInDay);

    expect(queryOffer()).toBeNull();
  });

  test('confirms the right passcode', async () => {
    await unlockAfterDays(30);
    await press('Check passcode');

    await enterPasscode();

    expect(screen.getByText('That’s the right passcode')).toBeVisible();
  });

  test('lets biometrics replace a forgotten passcode', async () => {
    await unlockAfterDays(30);
    await press('Check passcode');

    await press('Forgot your passcode?');

    expect(screen.getByText(/Choose six digits/)).toBeVisible();
  });
});
