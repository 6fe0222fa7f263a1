import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { showToast } from '@/components/overlays/toast';

import { leaveAndReturn } from './lockActions';
import {
  createOnboardedDevice,
  enterPasscode,
  flushPendingWork,
  launchApp,
  openApp,
  press,
  setAppStatus,
} from '../../support/app';
import { addEntry } from '../../support/records';

test('an open sheet is hidden', async () => {
  const device = await openApp();
  await press('Good');

  await leaveAndReturn(device);

  expect(screen.queryByText('What have you been up to?')).toBeNull();
});

test('a toast is hidden', async () => {
  const device = await openApp({ seed: addEntry });
  await press(/Entry body/);
  await press('Entry options');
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
  await press(/Change time/);
  expect(screen.getByLabelText('Time')).toBeOnTheScreen();

  await leaveAndReturn(device);

  expect(screen.queryByLabelText('Time', { includeHiddenElements: true })).toBeNull();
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

test('hardware keyboard focus is blocked from the launch until the unlock', async () => {
  const device = await createOnboardedDevice();
  const blockSpy = jest.spyOn(device.appShell, 'setFocusBlocked');

  await launchApp(device);
  await enterPasscode();

  expect(blockSpy.mock.calls.map(([, isBlocked]) => isBlocked)).toEqual([true, false]);
});

test('the content keeps its layout, and so its scroll positions', async () => {
  await launchApp(await createOnboardedDevice());

  const ancestors = [];
  const tab = screen.getByText('Journal', { includeHiddenElements: true });
  for (let node = tab; node; node = node.parent) ancestors.push(node);

  expect(ancestors.map((node) => StyleSheet.flatten(node.props.style)?.display)).not.toContain(
    'none',
  );
});
