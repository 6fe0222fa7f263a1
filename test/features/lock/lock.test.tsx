import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet } from 'react-native';

import { showToast } from '@/components/overlays/toast';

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
  typeText,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { pressBackButton, testOnAndroid } from '../../support/platform';
import { addEntry } from '../../support/records';

const queryToday = () => screen.queryByText('How are you right now?');
const getCover = () => screen.getByTestId('app-switcher-cover', { includeHiddenElements: true });

async function leaveAndReturn(device, awayMilliseconds = 0) {
  await setAppStatus(device, 'background');
  device.clock.sleep(awayMilliseconds);
  await setAppStatus(device, 'active');
}

async function enterWrongPasscodes(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPasscode('000000');
}

describe('passcode', () => {
  test('a launch shows the keypad and no content', async () => {
    await launchApp(await createOnboardedDevice());

    expect(screen.getByText('Enter your passcode')).toBeVisible();
    expect(queryToday()).toBeNull();
  });

  test('a wrong passcode shows an error and stays locked', async () => {
    await launchApp(await createOnboardedDevice());

    await enterPasscode('654321');

    expect(screen.getByText('Wrong passcode')).toBeVisible();
    expect(queryToday()).toBeNull();
  });

  test('a screen reader speaks the error', async () => {
    await launchApp(await createOnboardedDevice());
    AccessibilityInfo.announceForAccessibility.mockClear();

    await enterPasscode('654321');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong passcode');
  });

  test('backspace removes the last digit', async () => {
    await launchApp(await createOnboardedDevice());

    await enterPasscode('1239');
    await press('Delete last digit');
    await enterPasscode('456');

    expect(queryToday()).toBeVisible();
  });

  test('the attempt is stored before the comparison', async () => {
    const device = await createOnboardedDevice();
    await launchApp(device);
    device.cryptography.digestSha256 = () => createDeferred().promise;

    await enterPasscode('000000');

    expect(JSON.parse(device.secureStorage.items.get('lockout')).failedAttemptCount).toBe(1);
  });

  test('a success resets the attempt count', async () => {
    const device = await createOnboardedDevice();
    await launchApp(device);
    await enterWrongPasscodes(4);
    await enterPasscode();
    await leaveAndReturn(device);

    await enterWrongPasscodes(1);

    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });

  test.each([
    ['a restart', () => undefined],
    ['a reboot', (clock) => clock.reboot()],
    ['moving the clock forward', (clock) => clock.setDateTime('2030-01-01T00:00Z')],
    ['moving the clock back', (clock) => clock.setDateTime('2020-01-01T00:00Z')],
  ])('%s neither ends nor lengthens a lockout', async (_, changeClock) => {
    const device = await createOnboardedDevice();
    await launchApp(device);
    await enterWrongPasscodes(5);

    changeClock(device.clock);
    await restartApp(device);

    expect(screen.getByText(/Try again in 0:(29|30)/)).toBeVisible();
  });
});

describe('biometrics', () => {
  const createBiometricDevice = () => createOnboardedDevice({ settings: { biometricsOn: true } });

  test('one automatic prompt unlocks', async () => {
    const device = await createBiometricDevice();

    await launchApp(device);

    expect(queryToday()).toBeVisible();
    expect(device.biometrics.promptCount).toBe(1);
  });

  test('a failed prompt shows the keypad', async () => {
    const device = await createBiometricDevice();
    device.biometrics.recognizesUser = false;

    await launchApp(device);

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  });

  test('the inactive state of the Face ID prompt causes no second prompt', async () => {
    const device = await createBiometricDevice();
    device.biometrics.recognizesUser = false;
    await launchApp(device);

    await setAppStatus(device, 'inactive');
    await setAppStatus(device, 'active');

    expect(device.biometrics.promptCount).toBe(1);
  });

  test('a success that arrives after leaving the app does not unlock', async () => {
    const device = await createBiometricDevice();
    const result = createDeferred();
    device.biometrics.authenticate = () => result.promise;
    await launchApp(device);

    await leaveAndReturn(device);
    await act(async () => result.resolve(true));
    await flushPendingWork();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
    expect(queryToday()).toBeNull();
  });
});

describe('auto-lock', () => {
  test('the inactive state shows the cover without locking', async () => {
    const device = await openApp();

    await setAppStatus(device, 'inactive');
    expect(getCover()).toBeVisible();

    await setAppStatus(device, 'active');
    expect(getCover()).not.toBeVisible();
    expect(queryToday()).toBeVisible();
  });

  test.each([
    [0, 0, true],
    [60, 58, false],
    [60, 61, true],
    [300, 298, false],
    [300, 301, true],
  ])(
    'with a delay of %d s, %d s away locks: %s',
    async (autoLockSeconds, awaySeconds, expected) => {
      const device = await openApp({ settings: { autoLockSeconds } });

      await leaveAndReturn(device, awaySeconds * 1_000);

      expect(queryToday() === null).toBe(expected);
    },
  );

  test('unlocking opens Today from another tab', async () => {
    const device = await openApp();
    await openTab('Settings');

    await leaveAndReturn(device);
    await enterPasscode();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('an open editor resumes with its text', async () => {
    const device = await openApp();
    await press('Write');
    await typeText('Entry text', 'Unfinished');

    await leaveAndReturn(device);
    await enterPasscode();

    expect(screen.getByDisplayValue('Unfinished')).toBeVisible();
  });
});

describe('while locked', () => {
  test('an open sheet is hidden', async () => {
    const device = await openApp();
    await press('Good');

    await leaveAndReturn(device);

    expect(screen.queryByText('What have you been up to?')).toBeNull();
  });

  test('a toast is hidden', async () => {
    const device = await openApp({ seed: addEntry });
    await press(/Entry body/);
    await press('Delete entry');
    await press('Delete');
    expect(screen.getByText('Entry deleted')).toBeOnTheScreen();

    await leaveAndReturn(device);

    expect(screen.queryByText('Entry deleted')).toBeNull();
  });

  test('a native picker dialog is unmounted', async () => {
    const device = await createOnboardedDevice();
    device.dateTimePicker.presentation = 'dialog';
    await launchApp(device);
    await enterPasscode();
    await press('Write');
    await press(/Change date/);
    expect(screen.getByLabelText('Date')).toBeOnTheScreen();

    await leaveAndReturn(device);

    expect(screen.queryByLabelText('Date', { includeHiddenElements: true })).toBeNull();
  });

  test('an open share sheet or file picker is dismissed', async () => {
    const device = await openApp();
    const dismissSpy = jest.spyOn(device.appShell, 'dismissSystemSheets');

    await setAppStatus(device, 'background');

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  test('a screen reader speaks no toast', async () => {
    await launchApp(await createOnboardedDevice());

    act(() => showToast({ message: 'Hidden message' }));
    await flushPendingWork();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Hidden message');
  });

  test('the keyboard is dismissed', async () => {
    const device = await openApp();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await setAppStatus(device, 'background');

    expect(dismissSpy).toHaveBeenCalled();
  });

  testOnAndroid('a hardware keyboard cannot focus the content', async () => {
    await launchApp(await createOnboardedDevice());

    const ancestors = [];
    const tab = screen.getByText('Journal', { includeHiddenElements: true });
    for (let node = tab; node; node = node.parent) ancestors.push(node);

    expect(ancestors.map((node) => StyleSheet.flatten(node.props.style)?.display)).toContain(
      'none',
    );
  });

  testOnAndroid('the back button leaves the app and does not reach the hidden screen', async () => {
    const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const device = await openApp();
    await press('Write');
    await leaveAndReturn(device);

    await pressBackButton();
    await enterPasscode();

    expect(exitSpy).toHaveBeenCalledTimes(1);
    expect(screen.getByText('New entry')).toBeVisible();
  });
});
