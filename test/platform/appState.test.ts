import { AppState, Platform } from 'react-native';

import { appState } from '@/platform/appState';

import { DevicePrivacy } from '../../modules/device-privacy';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

const STATUS_CASES = [
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
];

test.each(STATUS_CASES)('reads the native status %s as %s', (nativeStatus, expectedStatus) => {
  AppState.currentState = nativeStatus;

  expect(appState.getStatus()).toBe(expectedStatus);
});

test.each(STATUS_CASES)('reports a change to %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(nativeStatus);

  expect(listener.mock.calls).toEqual([[expectedStatus]]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a pause, as under a permission dialog, is inactive', () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    DevicePrivacy.isActivityStopped.mockReturnValueOnce(false);

    handleChange('background');

    expect(listener.mock.calls).toEqual([['inactive']]);
  });

  test('a stop is background', () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [, handleStop] = DevicePrivacy.addListener.mock.lastCall;

    handleStop();

    expect(listener.mock.calls).toEqual([['background']]);
  });

  test('unsubscribing removes the stop listener', () => {
    const remove = jest.fn();
    DevicePrivacy.addListener.mockReturnValueOnce({ remove });

    appState.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
