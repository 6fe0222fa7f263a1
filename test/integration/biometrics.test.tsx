import { screen } from '@testing-library/react-native';
import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createBiometrics } from '@/platform/biometrics';

import { BiometricEnrollment } from '../../modules/biometric-enrollment';
import { BIOMETRICS_ON, leaveAndReturn, queryToday } from '../features/lock/lockActions';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, openTab, press, restartApp } from '../support/app';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const PROMPT_MILLISECONDS = 50;

/** The id that the fake sensor gave the journal when it was installed. */
const APPROVED_ENROLLMENT_ID = 'enrollment-1';

/** The answers and app state changes follow the library's Swift and Kotlin. */
function connectSensor({ appState }, sensor) {
  const wait = () => new Promise((resolve) => setTimeout(resolve, PROMPT_MILLISECONDS));
  BiometricEnrollment.getEnrollmentId.mockImplementation(async () => sensor.enrollmentId);
  getEnrolledLevelAsync.mockImplementation(async () => SecurityLevel[sensor.level]);
  supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FINGERPRINT]);
  authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) => {
    sensor.promptCount += 1;
    if (sensor.rejection) throw sensor.rejection;
    // iOS resigns active for the prompt, and delivers the result before it is active again.
    if (Platform.OS === 'ios') appState.setStatus('inactive');
    await wait();
    if (Platform.OS === 'ios') void wait().then(() => appState.setStatus('active'));
    // With the fallback, the phone's PIN would pass a prompt that the sensor has failed.
    const success = sensor.error === null || !disableDeviceFallback;
    return success ? { success } : { success, error: sensor.error };
  });
}

async function openAppWithSensor(sensorOptions = {}, options = BIOMETRICS_ON) {
  const sensor = {
    level: 'BIOMETRIC_STRONG',
    enrollmentId: APPROVED_ENROLLMENT_ID,
    error: null,
    promptCount: 0,
    ...sensorOptions,
  };
  const device = await openAppWithAdapters((device) => {
    connectSensor(device, sensor);
    return { biometrics: createBiometrics(device.reportError) };
  }, options);
  return { device, sensor };
}

test('a recognized finger unlocks', async () => {
  await openAppWithSensor();

  expect(queryToday()).toBeVisible();
});

test('the prompt does not trigger the immediate auto-lock', async () => {
  const { device, sensor } = await openAppWithSensor();

  await leaveAndReturn(device);

  expect(sensor.promptCount).toBe(2);
});

test.each(['user_cancel', 'system_cancel', 'authentication_failed', 'lockout', 'timeout'])(
  'the error %s leads to the keypad',
  async (error) => {
    await openAppWithSensor({ error });

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  },
);

test('the biometric key tries again after a cancellation', async () => {
  const { sensor } = await openAppWithSensor({ error: 'user_cancel' });
  sensor.error = null;

  await press('Fingerprint unlock');

  expect(queryToday()).toBeVisible();
});

test('a missing Android activity leads to the keypad', async () => {
  await openAppWithSensor({ rejection: new Error('The current activity is no longer available') });

  expect(screen.getByText('Enter your passcode')).toBeVisible();
  expect(takeReportedOperations()).toEqual(['showBiometricPrompt']);
});

test.each([
  ['a new enrollment', { enrollmentId: 'enrollment-2' }],
  ['only a weak biometric', { level: 'BIOMETRIC_WEAK' }],
  ['no enrolled biometric', { level: 'SECRET' }],
])('%s gets no prompt', async (_, sensorOptions) => {
  const { sensor } = await openAppWithSensor(sensorOptions);

  expect(sensor.promptCount).toBe(0);
});

test('a locked-out iOS sensor is not taken for a new enrollment', async () => {
  const { device, sensor } = await openAppWithSensor({ level: 'SECRET', enrollmentId: null });
  await enterPasscode();
  Object.assign(sensor, { level: 'BIOMETRIC_STRONG', enrollmentId: APPROVED_ENROLLMENT_ID });

  await leaveAndReturn(device);

  expect(queryToday()).toBeVisible();
});

test('the switch in Settings approves the current enrollment', async () => {
  const { device } = await openAppWithSensor({ enrollmentId: 'enrollment-2' }, {});
  await openTab('Settings');
  await press('Fingerprint unlock', 'switch');
  await enterPasscode();

  await restartApp(device);

  expect(queryToday()).toBeVisible();
});
