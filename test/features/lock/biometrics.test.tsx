import { act, screen } from '@testing-library/react-native';

import { findSettings } from '@/db/settings';

import { BIOMETRICS_ON, enterWrongPasscodes, leaveAndReturn, queryToday } from './lockActions';
import {
  createOnboardedDevice,
  enterPasscode,
  flushPendingWork,
  launchApp,
  openApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { readDatabase } from '../../support/device';
import { takeReportedOperations } from '../../support/reportedErrors';
import { interceptStorageCalls } from '../../support/storageCalls';

test('the automatic prompt unlocks', async () => {
  await openApp(BIOMETRICS_ON);

  expect(queryToday()).toBeVisible();
});

test('a launch prompts once', async () => {
  const device = await openApp(BIOMETRICS_ON);

  expect(device.biometrics.promptCount).toBe(1);
});

test('a failed prompt shows the keypad', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;

  await launchApp(device);

  expect(screen.getByText('Enter your passcode')).toBeVisible();
});

test('the inactive state of the Face ID prompt causes no second prompt', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;
  await launchApp(device);

  await setAppStatus(device, 'inactive');
  await setAppStatus(device, 'active');

  expect(device.biometrics.promptCount).toBe(1);
});

test('a success that arrives after leaving the app does not unlock', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  const result = createDeferred();
  device.biometrics.authenticate = () => result.promise;
  await launchApp(device);

  await leaveAndReturn(device);
  await act(async () => result.resolve(true));
  await flushPendingWork();

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  expect(queryToday()).toBeNull();
});

test('a cancelled prompt shows the keypad', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.waitsForTouch = true;
  await launchApp(device);

  device.biometrics.cancelPrompt();
  await flushPendingWork();

  expect(screen.getByText('Enter your passcode')).toBeVisible();
});

test('a recognized user gets in when secure storage cannot write', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;
  await launchApp(device);
  await enterWrongPasscodes(1);
  interceptStorageCalls(device).failCalls(/secureStorage.setItem/);
  device.biometrics.recognizesUser = true;

  await press('Fingerprint unlock');

  expect(queryToday()).toBeVisible();
  expect(takeReportedOperations()).toEqual(['updateLockout']);
});

describe('after another finger is enrolled', () => {
  async function launchAfterEnrollment() {
    const device = await createOnboardedDevice(BIOMETRICS_ON);
    device.biometrics.enrollBiometric();
    await launchApp(device);
    return device;
  }

  test('the lock screen asks for the passcode, and says why', async () => {
    await launchAfterEnrollment();

    expect(screen.getByText(/Biometrics changed. Enter your passcode/)).toBeVisible();
  });

  test('the keypad has no biometric key', async () => {
    await launchAfterEnrollment();

    expect(screen.queryByRole('button', { name: 'Fingerprint unlock' })).toBeNull();
  });

  test('a forgotten passcode cannot be replaced', async () => {
    await launchAfterEnrollment();

    await press('Forgot your passcode?');

    expect(screen.queryByRole('button', { name: 'Set a new passcode' })).toBeNull();
  });

  test('the passcode alone does not turn biometrics back on', async () => {
    const device = await launchAfterEnrollment();
    await enterPasscode();

    await restartApp(device);

    expect(device.biometrics.promptCount).toBe(0);
  });

  test('the passcode and a confirmation turn them back on', async () => {
    const device = await launchAfterEnrollment();
    await enterPasscode();
    await press('They’re all mine, turn it on');

    await restartApp(device);

    expect(queryToday()).toBeVisible();
  });

  test('declining stores them as off', async () => {
    const device = await launchAfterEnrollment();
    await enterPasscode();

    await press('Keep it off');

    expect((await readDatabase(device, findSettings)).biometricsOn).toBe(false);
  });

  test('the switch in Settings is off', async () => {
    await launchAfterEnrollment();
    await enterPasscode();
    await press('Close');

    await openTab('Settings');

    expect(screen.getByRole('switch', { name: /Fingerprint unlock/ })).not.toBeChecked();
  });
});

describe('secure storage of version 1.0.0', () => {
  async function launchReleasedStorage() {
    const device = await createOnboardedDevice(BIOMETRICS_ON);
    await device.secureStorage.removeItem('biometrics');
    await device.secureStorage.removeItem('passcodeCheck');
    await launchApp(device);
    return device;
  }

  test('still unlocks with biometrics', async () => {
    await launchReleasedStorage();

    expect(queryToday()).toBeVisible();
  });

  test('refuses a finger that is enrolled after that unlock', async () => {
    const device = await launchReleasedStorage();

    device.biometrics.enrollBiometric();
    await leaveAndReturn(device);

    expect(screen.getByText(/Biometrics changed/)).toBeVisible();
  });
});

test('valid biometrics replace a forgotten passcode from the lock screen', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;
  await launchApp(device);
  await press('Forgot your passcode?');
  device.biometrics.recognizesUser = true;
  await press('Set a new passcode');
  await enterPasscode('246810');
  await enterPasscode('246810');
  device.biometrics.recognizesUser = false;
  await restartApp(device);

  await enterPasscode('246810');

  expect(queryToday()).toBeVisible();
});

test('an unrecognized finger does not replace the passcode', async () => {
  const device = await createOnboardedDevice(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;
  await launchApp(device);
  await press('Forgot your passcode?');

  await press('Set a new passcode');

  expect(screen.getByText('Enter your passcode')).toBeVisible();
});
