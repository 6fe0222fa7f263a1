import { screen } from '@testing-library/react-native';

import { BIOMETRICS_ON, enterWrongPasscodes, leaveAndReturn } from './lockActions';
import { enterPasscode, openApp, openTab, press } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { openInterceptedApp } from '../../support/storageCalls';

const queryNewPasscodeStep = () => screen.queryByText(/Choose six digits/);

async function startPasscodeChange() {
  await openTab('Settings');
  await press('Change passcode');
}

test('valid biometrics pass it', async () => {
  await openApp(BIOMETRICS_ON);

  await startPasscodeChange();

  expect(queryNewPasscodeStep()).toBeVisible();
});

test('a finger that was enrolled while the app was unlocked does not pass it', async () => {
  const device = await openApp(BIOMETRICS_ON);
  device.biometrics.enrollBiometric();

  await startPasscodeChange();

  expect(screen.getByText('Enter your current passcode')).toBeVisible();
});

test('biometrics that are turned off do not pass it', async () => {
  await openApp();

  await startPasscodeChange();

  expect(screen.getByText('Enter your current passcode')).toBeVisible();
});

test('biometrics do not pass it during a lockout', async () => {
  const device = await openApp(BIOMETRICS_ON);
  device.biometrics.recognizesUser = false;
  await startPasscodeChange();
  await enterWrongPasscodes(5);
  await press('Back');
  device.biometrics.recognizesUser = true;

  await press('Change passcode');

  expect(screen.getByText(/Too many attempts/)).toBeVisible();
});

test('a lock cancels it', async () => {
  const device = await openApp();
  await startPasscodeChange();
  await enterPasscode();

  await leaveAndReturn(device);
  await enterPasscode();

  expect(queryNewPasscodeStep()).toBeNull();
});

test('it can start again after a lock', async () => {
  const device = await openApp();
  await startPasscodeChange();
  await leaveAndReturn(device);
  await enterPasscode();

  await startPasscodeChange();

  expect(screen.getByText('Enter your current passcode')).toBeVisible();
});

test('Back waits for a slow passcode change', async () => {
  const { storageCalls } = await openInterceptedApp();
  await startPasscodeChange();
  await enterPasscode();
  await enterPasscode('246810');
  storageCalls.setInterceptor(() => createDeferred().promise);
  await enterPasscode('246810');

  await press('Back');

  expect(screen.getByText('New passcode')).toBeVisible();
});
