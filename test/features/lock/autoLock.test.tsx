import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { BIOMETRICS_ON, getCover, leaveAndReturn, queryToday } from './lockActions';
import { enterPasscode, openApp, openTab, press, setAppStatus, typeText } from '../../support/app';

test('the inactive state shows the cover', async () => {
  const device = await openApp();

  await setAppStatus(device, 'inactive');

  expect(getCover()).toBeVisible();
});

test('the cover is fully opaque', async () => {
  const device = await openApp();

  await setAppStatus(device, 'inactive');

  expect(StyleSheet.flatten(getCover().props.style)).toMatchObject({
    opacity: 1,
    backgroundColor: expect.stringMatching(/^#[0-9A-F]{6}$/),
  });
});

test('the active state hides the cover', async () => {
  const device = await openApp();
  await setAppStatus(device, 'inactive');

  await setAppStatus(device, 'active');

  expect(getCover()).not.toBeVisible();
});

test('the inactive state does not lock', async () => {
  const device = await openApp();

  await setAppStatus(device, 'inactive');
  await setAppStatus(device, 'active');

  expect(queryToday()).toBeVisible();
});

test.each([
  [0, 0, true],
  [60, 58, false],
  [60, 61, true],
  [300, 298, false],
  [300, 301, true],
])('with a delay of %d s, %d s away locks: %s', async (autoLockSeconds, awaySeconds, expected) => {
  const device = await openApp({ settings: { autoLockSeconds } });

  await leaveAndReturn(device, awaySeconds * 1_000);

  expect(queryToday() === null).toBe(expected);
});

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

describe('Lock now', () => {
  test('locks whatever the delay', async () => {
    await openApp({ settings: { autoLockSeconds: 300 } });

    await press('Lock now');

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  });

  test('is not undone by an automatic biometric prompt', async () => {
    await openApp(BIOMETRICS_ON);

    await press('Lock now');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  });

  test('prompts for biometrics on the next return', async () => {
    const device = await openApp(BIOMETRICS_ON);
    await press('Lock now');

    await leaveAndReturn(device);

    expect(queryToday()).toBeVisible();
  });
});
