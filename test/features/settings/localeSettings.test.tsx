import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';

import { enterPasscode, launchApp, openApp, openTab, press, restartApp } from '../../support/app';
import { createDevice, readDatabase } from '../../support/device';
import { findDayRow, readWidgetSnapshots } from '../../support/widgets';

async function openSetting(name, options) {
  const device = await openApp(options);
  await openTab(options?.settings?.language === 'ar' ? 'الإعدادات' : 'Settings');
  await press(name);
  return device;
}

describe('the Hijri adjustment', () => {
  test('holds from this month by default', async () => {
    const device = await openSetting(/Hijri adjustment/);

    await press('+1 day', 'radio');

    expect(await readDatabase(device, getSettings)).toMatchObject({
      hijriOffset: 0,
      hijriAdjustments: [{ year: 1448, month: 9, offset: 1 }],
    });
  });

  test('replaces earlier adjustments when it is for all dates', async () => {
    const settings = { hijriAdjustments: [{ year: 1447, month: 9, offset: 1 }] };
    const device = await openSetting(/Hijri adjustment/, { settings });

    await press('All dates', 'radio');
    await press('−1 day', 'radio');

    expect(await readDatabase(device, getSettings)).toMatchObject({
      hijriOffset: -1,
      hijriAdjustments: [],
    });
  });

  test('previews the day that the last month gains', async () => {
    await openSetting(/Hijri adjustment/, { now: '2025-03-01T12:00:00+03:00' });

    expect(screen.getByRole('radio', { name: '−1 day' })).toHaveTextContent(/30 Sha’ban 1446/);
  });

  test('reaches the widgets', async () => {
    const device = await openSetting(/Hijri adjustment/);

    await press('+1 day', 'radio');

    expect(findDayRow(readWidgetSnapshots(device).lockScreen).hijriDate).toBe('6 Ramadan 1448');
  });
});

describe('in Arabic', () => {
  const ARABIC = { settings: { language: 'ar' } };

  async function restartWithWesternDigits() {
    const device = await openSetting(/^الأرقام/, ARABIC);
    await press('0123', 'radio');
    await restartApp(device);
  }

  test('Western digits apply to the keypad', async () => {
    await restartWithWesternDigits();

    expect(screen.getAllByLabelText(/^[0-9]$/)).toHaveLength(10);
  });

  test('Western digits apply to Today', async () => {
    await restartWithWesternDigits();

    await enterPasscode('123456', 'en');

    expect(screen.getByText('5 رمضان 1448')).toBeVisible();
  });

  test('the month names reach the widgets', async () => {
    const device = await openSetting(/^أسماء الشهور/, ARABIC);

    await press('الشام والعراق', 'radio');

    expect(findDayRow(readWidgetSnapshots(device).homeScreen).gregorianDate).toBe('١٢ شباط ٢٠٢٧');
  });
});

describe('onboarding', () => {
  const WESTERN_DIGITS = 'أرقام المغرب العربي';

  async function launchInRegion(regionCode) {
    const device = createDevice();
    device.deviceLocale.regionCode = regionCode;
    await launchApp(device);
  }

  test('offers no digit choice in Saudi Arabia', async () => {
    await launchInRegion('SA');

    expect(screen.queryByRole('radio', { name: WESTERN_DIGITS })).toBeNull();
  });

  test('starts with Arabic-Indic digits in Algeria', async () => {
    await launchInRegion('DZ');

    expect(screen.getByRole('radio', { name: WESTERN_DIGITS })).not.toBeChecked();
  });

  test('keeps the chosen digits, with the month names of the region', async () => {
    await launchInRegion('DZ');

    await press(WESTERN_DIGITS, 'radio');
    await press('لنبدأ');
    await enterPasscode('123456', 'en');
    await enterPasscode('123456', 'en');
    await press('ليس الآن');
    await press('فتح يومياتي');

    expect(screen.getByText('الجمعة، 12 فيفري 2027')).toBeVisible();
  });
});

test('Settings explains how to add a widget', async () => {
  await openSetting('Widgets');

  expect(screen.getByText(/Touch and hold an empty area/)).toBeOnTheScreen();
});
