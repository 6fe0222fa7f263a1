import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { appState } from '@/platform/appState';

import { DevicePrivacy } from '../../modules/device-privacy';
import { openAppWithAdapters } from '../support/adapters';
import { flushPendingWork } from '../support/app';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

const changeListeners = new Set();
const stopListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function emitChange(status) {
  AppState.currentState = status;
  changeListeners.forEach((listener) => listener(status));
}

/** What AppStateModule.kt and ActivityObserver.kt do at each Android lifecycle callback. */
const LIFECYCLE_CALLBACKS = {
  onPause: () => emitChange('background'),
  onStop() {
    DevicePrivacy.isActivityStopped.mockReturnValue(true);
    stopListeners.forEach((listener) => listener());
  },
  onResume() {
    DevicePrivacy.isActivityStopped.mockReturnValue(false);
    emitChange('active');
  },
};

async function runLifecycle(...callbackNames) {
  for (const callbackName of callbackNames) {
    act(LIFECYCLE_CALLBACKS[callbackName]);
    await flushPendingWork();
  }
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.addEventListener.mockImplementation((_, listener) =>
    addListener(changeListeners, listener),
  );
  DevicePrivacy.addListener.mockImplementation((_, listener) =>
    addListener(stopListeners, listener),
  );
  LIFECYCLE_CALLBACKS.onResume();
  await openAppWithAdapters(() => ({ appState }), { settings: { autoLockSeconds: 0 } });
});

test('a dialog that only pauses the activity leaves the journal unlocked', async () => {
  await runLifecycle('onPause', 'onResume');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('stopping the activity locks the journal', async () => {
  await runLifecycle('onPause', 'onStop', 'onResume');

  expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
});
