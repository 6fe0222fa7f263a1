import { hide } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';

import { appShell } from '@/platform/appShell';

import { DevicePrivacy } from '../../modules/device-privacy';
import { testOnAndroid } from '../support/platform';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('reports the version of the installed binary', () => {
  expect(appShell.version).toBe('1.2.3');
});

test('hides the splash screen', () => {
  appShell.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('gives native views the colour scheme setting %s as %s', (setting, expectedScheme) => {
  const schemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appShell.setNativeColorScheme(setting);

  expect(schemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

test('hides the recents thumbnail on Android only', async () => {
  await appShell.protectAppSwitcher();

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(DevicePrivacy.hideRecentsThumbnail).toHaveBeenCalledTimes(expectedCallCount);
});

test('dismisses system sheets on iOS only', async () => {
  await appShell.dismissSystemSheets();

  expect(DevicePrivacy.dismissSystemSheets).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('hides the pause cover on Android only', async () => {
  await Promise.all([appShell.hidePauseCover(), jest.runAllTimersAsync()]);

  expect(DevicePrivacy.hidePauseCover).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

testOnAndroid('blocks focus in a view that mounts late', async () => {
  DevicePrivacy.setFocusBlocked.mockResolvedValueOnce(false).mockResolvedValueOnce(true);

  // findNodeHandle returns a numeric tag unchanged.
  const result = appShell.setFocusBlocked(12, true);
  await jest.advanceTimersByTimeAsync(100);
  await result;

  expect(DevicePrivacy.setFocusBlocked.mock.calls).toEqual([
    [12, true],
    [12, true],
  ]);
});
