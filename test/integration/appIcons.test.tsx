import { screen } from '@testing-library/react-native';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { createAppIcons } from '@/platform/appIcons';

import { showSystemDialog } from '../../dev/fakes/systemUi';
import { openAppWithAdapters } from '../support/adapters';
import { press } from '../support/app';
import { testOnAndroid } from '../support/platform';
import { openAppearance } from '../support/premium';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

/** The icons that the launcher shows. Null is the default icon. */
let launcherIconNames;

/** iOS replaces the icon at once, and shows an alert. */
function installIosModule(appState) {
  getAppIconName.mockImplementation(() => launcherIconNames[0]);
  setAlternateAppIcon.mockImplementation(async (name) => {
    launcherIconNames = [name];
    void showSystemDialog(appState);
    return name;
  });
}

/** Android reports and disables the alias that started the running activity. */
function installAndroidModule() {
  const [runningName] = launcherIconNames;
  getAppIconName.mockReturnValue(runningName);
  setAlternateAppIcon.mockImplementation(async (name) => {
    if (name !== runningName) {
      launcherIconNames = [...launcherIconNames, name].filter((other) => other !== runningName);
    }
    return name;
  });
}

beforeEach(async () => {
  launcherIconNames = [null];
  setAlternateAppIcon.mockReset();
  await openAppWithAdapters(
    ({ appState }) => {
      if (Platform.OS === 'android') installAndroidModule();
      else installIosModule(appState);
      return { appIcons: createAppIcons() };
    },
    { isPremium: true },
  );
  await openAppearance();
});

async function turnOnDisguise() {
  await press(/Disguise icon/, 'switch');
  await press('Use this icon');
}

test('the disguise replaces the launcher icon', async () => {
  await turnOnDisguise();

  expect(launcherIconNames).toEqual(['Disguise']);
});

test('the screen stays open after the icon changes', async () => {
  await turnOnDisguise();

  expect(screen.getByRole('switch', { name: /Disguise icon/ })).toBeChecked();
});

test('the icon is set once, although the alert of iOS causes a return to the foreground', async () => {
  await turnOnDisguise();

  expect(setAlternateAppIcon).toHaveBeenCalledTimes(1);
});

test('an error from the system turns the switch off again', async () => {
  setAlternateAppIcon.mockRejectedValueOnce(new Error('Resource temporarily unavailable'));

  await turnOnDisguise();

  expect(screen.getByRole('switch', { name: /Disguise icon/ })).not.toBeChecked();
  expect(takeReportedOperations()).toEqual(['setAppIcon']);
});

testOnAndroid('a second change before a restart is refused and leaves one icon', async () => {
  await press('Night icon', 'radio');
  await press('Use this icon');

  await turnOnDisguise();

  expect(launcherIconNames).toEqual(['Night']);
  expect(screen.getByText(/The icon didn’t change/)).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['setAppIcon']);
});
