import { screen } from '@testing-library/react-native';

import { findSettings } from '@/db/settings';

import {
  enterPasscode,
  openApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
} from '../../support/app';
import { readDatabase } from '../../support/device';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

async function openSettings(options) {
  const device = await openApp(options);
  await openTab('Settings');
  return device;
}

async function switchToArabic() {
  await press(/^Language/);
  await press('العربية', 'radio');
}

describe('changing the passcode', () => {
  async function changePasscode() {
    const device = await openSettings();
    await press('Change passcode');
    for (const passcode of ['123456', '246810', '246810']) await enterPasscode(passcode);
    await restartApp(device);
  }

  test('the new passcode unlocks', async () => {
    await changePasscode();

    await enterPasscode('246810');

    expect(screen.getByText('How are you right now?')).toBeVisible();
  });

  test('the old passcode no longer unlocks', async () => {
    await changePasscode();

    await enterPasscode('123456');

    expect(screen.getByText('Wrong passcode')).toBeVisible();
  });

  test('wrong current passcodes start the same lockout as the lock screen', async () => {
    const device = await openSettings();
    await press('Change passcode');

    for (let attempt = 0; attempt < 5; attempt += 1) await enterPasscode('000000');
    await restartApp(device);

    expect(screen.getByText(/Too many attempts/)).toBeVisible();
  });
});

describe('biometrics', () => {
  test.each([
    ['123456', true],
    ['000000', false],
  ])('enabling them with passcode %s stores %s', async (passcode, expected) => {
    const device = await openSettings();

    await press('Fingerprint unlock', 'switch');
    await enterPasscode(passcode);

    expect((await readDatabase(device, findSettings)).biometricsOn).toBe(expected);
  });

  test.each([
    ['123456', false],
    ['000000', true],
  ])('disabling them with passcode %s stores %s', async (passcode, expected) => {
    const device = await openSettings({ settings: { biometricsOn: true } });

    await press('Fingerprint unlock', 'switch');
    await enterPasscode(passcode);

    expect((await readDatabase(device, findSettings)).biometricsOn).toBe(expected);
  });
});

test('a new auto-lock delay applies at once', async () => {
  const device = await openSettings();
  await press(/Auto-lock/);
  await press('After 5 minutes', 'radio');

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');

  expect(screen.queryByText('Enter your passcode')).toBeNull();
});

test('a language switch translates the open screen', async () => {
  await openSettings();

  await switchToArabic();

  expect(screen.getByRole('tab', { name: 'الإعدادات' })).toBeSelected();
});

test('a language switch stores the native layout direction', async () => {
  const device = await openSettings();

  await switchToArabic();

  expect(device.deviceLocale.nativeDirection).toBe('rtl');
});

test('a passcode set in English unlocks with Arabic-Indic digits', async () => {
  const device = await openSettings();
  await switchToArabic();
  await restartApp(device);

  await enterPasscode('123456', 'ar');

  expect(screen.getByText('كيف حالك الآن؟')).toBeVisible();
});

test('the primary calendar becomes the heading of Today', async () => {
  await openSettings();

  await press(/Primary calendar/);
  await press(/Gregorian/, 'radio');
  await openTab('Today');

  expect(screen.getByRole('heading', { name: '12 February 2027' })).toBeVisible();
});

test('each Hijri adjustment previews today’s date', async () => {
  await openSettings({ settings: { hijriOffset: 1 } });

  await press(/Hijri adjustment/);

  expect(screen.getByRole('radio', { name: '−2 days' })).toHaveTextContent(/3 Ramadan 1448/);
});

test('a failed write shows an error and keeps the stored value', async () => {
  const { storageCalls } = await openInterceptedApp();
  await openTab('Settings');
  storageCalls.failCalls(/COMMIT/);

  await press('Faith prompts for gratitude', 'switch');

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Faith prompts for gratitude' })).not.toBeChecked();
  expect(takeReportedOperations()).toEqual(['mutation']);
});
