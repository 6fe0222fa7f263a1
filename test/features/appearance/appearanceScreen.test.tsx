import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { appearance } from '@/i18n/catalogs/appearance';

import arabicStrings from '../../../assets/locales/ar.json';
import englishStrings from '../../../assets/locales/en.json';
import { enterPasscode, openApp, press, setAppStatus } from '../../support/app';
import { readDatabase } from '../../support/device';
import { changeStoreState, getHeadingThemeId, openAppearance } from '../../support/premium';
import { takeReportedOperations } from '../../support/reportedErrors';

async function openScreen(appOptions) {
  const device = await openApp(appOptions);
  await openAppearance();
  return device;
}

describe('a free user', () => {
  test('sees a chosen theme on this screen', async () => {
    await openScreen();

    await press('Night, with Premium', 'radio');

    expect(getHeadingThemeId('Appearance')).toBe('night');
  });

  test('keeps the default theme after a preview', async () => {
    await openScreen();
    await press('Night, with Premium', 'radio');

    await press('Back');

    expect(getHeadingThemeId('Settings')).toBe('oasis');
  });

  test('ends a preview by choosing the default theme', async () => {
    await openScreen();
    await press('Night, with Premium', 'radio');

    await press('Oasis', 'radio');

    expect(screen.queryByText(/Previewing/)).toBeNull();
  });

  test('can apply the previewed theme after buying', async () => {
    const device = await openScreen();
    await press('Sea, with Premium', 'radio');
    await press('Unlock with Premium');
    await press(/^Buy for/);
    await press('Done');

    await press('Use this theme');

    expect((await readDatabase(device, getSettings)).themeId).toBe('sea');
  });

  test('is offered Premium for an icon, which stays unchanged', async () => {
    const device = await openScreen();

    await press('Rose icon, with Premium', 'radio');
    await press('Unlock with Premium');

    expect(screen.getByRole('button', { name: /^Buy for/ })).toBeVisible();
    expect(device.appIcons.activeIconId).toBe(DEFAULT_SETTINGS.iconId);
  });
});

describe('an owner', () => {
  test('applies a theme to the whole app with one tap', async () => {
    await openScreen({ isPremium: true });

    await press('Dunes', 'radio');
    await press('Back');

    expect(getHeadingThemeId('Settings')).toBe('dune');
  });

  test('applies an alternate icon', async () => {
    const device = await openScreen({ isPremium: true });

    await press('Night icon', 'radio');
    await press('Use this icon');

    expect(device.appIcons.activeIconId).toBe('night');
  });

  test('is told what iOS does before the icon changes', async () => {
    const device = await openScreen({ isPremium: true });

    await press(/Disguise icon/, 'switch');

    expect(screen.getByText(/iOS shows an alert/)).toBeVisible();
    expect(device.appIcons.activeIconId).toBe('default');
  });

  test('returns to the original icon by turning the disguise off', async () => {
    const device = await openScreen({ isPremium: true, settings: { iconId: 'disguise' } });

    await press(/Disguise icon/, 'switch');
    await press('Use this icon');

    expect(device.appIcons.activeIconId).toBe('default');
  });

  test('sees the disguise as off when the system refuses it', async () => {
    const device = await openScreen({ isPremium: true });
    device.appIcons.isFailing = true;

    await press(/Disguise icon/, 'switch');
    await press('Use this icon');

    expect(screen.getByText(/The icon didn’t change/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['setAppIcon']);
    expect(screen.getByRole('switch', { name: /Disguise icon/ })).not.toBeChecked();
  });
});

describe('after a refund', () => {
  const disguisedOwner = { isPremium: true, settings: { iconId: 'disguise' } };

  test('the default icon returns', async () => {
    const device = await openApp(disguisedOwner);
    expect(device.appIcons.activeIconId).toBe('disguise');

    await changeStoreState(device, 'none');

    expect(device.appIcons.activeIconId).toBe('default');
  });

  test('the disguise stays until the app is unlocked', async () => {
    const device = await openApp(disguisedOwner);
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await changeStoreState(device, 'none');
    expect(device.appIcons.activeIconId).toBe('disguise');

    await enterPasscode();

    expect(device.appIcons.activeIconId).toBe('default');
  });
});

test('a phone without alternate icons says so', async () => {
  const device = await openApp({ isPremium: true });
  device.appIcons.isSupported = () => false;

  await openAppearance();

  expect(screen.getByText(/doesn’t allow changing the app icon/)).toBeVisible();
});

test('the previewed disguise name is the name in the Android launcher', () => {
  expect([appearance.ar.disguiseName, appearance.en.disguiseName]).toEqual([
    arabicStrings.android.disguise_name,
    englishStrings.android.disguise_name,
  ]);
});
