import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { getDigitSet, type Language } from '@/domain/settings';
import { localizeDigits } from '@/i18n/numbers';
import type { AppStatus } from '@/services/appState';
import { createPasscodeGuard } from '@/session/passcodeGuard';

import { createDevice, type Device, type DeviceOptions } from './device';
import { createSingleIterationGuard } from './passcodeGuard';
import { installJournal, TEST_PASSCODE, type JournalOptions } from '../../dev/installJournal';

// Each tick scans every pending timer, and an unmounted app leaves one for each cached query.
afterEach(() => act(() => jest.runOnlyPendingTimers()));

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending writes, queries and animations finish. React renders between the steps. */
export async function flushPendingWork(): Promise<void> {
  for (let step = 0; step < 8; step += 1) await advanceTime(60);
}

/** Resolves `promise`, which may wait for fake timers. */
async function resolveWithTimers<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  result.catch(() => undefined);
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return result;
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const matches = await screen.findAllByLabelText(label);
  const input = matches.find((element) => String(element.type) === 'TextInput');
  if (!input) throw new Error(`No TextInput has the label ${label}.`);
  fireEvent.changeText(input, text);
  await flushPendingWork();
}

export async function startEntry(body: string): Promise<void> {
  await press('Write');
  await typeText('Entry text', body);
}

export function openTab(name: string): Promise<void> {
  return press(name, 'tab');
}

function pressDigitKey(
  digitKeys: ReturnType<typeof screen.getAllByLabelText>,
  digit: string,
): void {
  const [digitKey, ...duplicates] = digitKeys.filter(
    (key) => key.props.accessibilityLabel === digit,
  );
  if (!digitKey || duplicates.length > 0) throw new Error(`Expected one key labelled ${digit}.`);
  fireEvent.press(digitKey);
}

/** Searches the whole screen once, because a search costs more than a press. */
export async function enterPasscode(passcode = TEST_PASSCODE, language: Language = 'en') {
  const digitKeys = await screen.findAllByLabelText(/^[0-9٠-٩]$/);
  for (const digit of localizeDigits(passcode, getDigitSet(language, 'arabicIndic'))) {
    pressDigitKey(digitKeys, digit);
  }
  await flushPendingWork();
}

export async function setAppStatus(device: Device, status: AppStatus): Promise<void> {
  act(() => device.appState.setStatus(status));
  await flushPendingWork();
}

export async function launchApp(device: Device): Promise<void> {
  render(<App services={device} />);
  await flushPendingWork();
}

/** Kills the process and launches it again. Nothing that the old app does while unmounting is stored. */
export async function restartApp(device: Device): Promise<void> {
  const storedDrafts = [...device.draftStorage.items];
  screen.unmount();
  await flushPendingWork();
  device.draftStorage.items.clear();
  for (const [key, value] of storedDrafts) device.draftStorage.items.set(key, value);
  device.appState.setStatus('active');
  await launchApp(device);
}

export type AppOptions = DeviceOptions & JournalOptions;

/** Returns a device on which onboarding is complete, in English unless `settings` says otherwise. */
export async function createOnboardedDevice(
  options: AppOptions = {},
  createGuard = createPasscodeGuard,
): Promise<Device> {
  const device = createDevice(options);
  const settings = { language: 'en' as const, ...options.settings };
  await resolveWithTimers(installJournal(device, { ...options, settings }, createGuard(device)));
  return device;
}

/** Launches the app on an onboarded device and unlocks it. */
export async function openApp(options: AppOptions = {}): Promise<Device> {
  const device = await createOnboardedDevice(options, createSingleIterationGuard);
  await launchApp(device);
  if (!options.settings?.biometricsOn)
    await enterPasscode(TEST_PASSCODE, options.settings?.language);
  return device;
}
