import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createBackupManager } from '@/session/backups/backupManager';
import { createSecrets } from '@/session/secrets';

import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openTab,
  press,
  typeText,
  type AppOptions,
} from '../../support/app';
import { listBackupPaths } from '../../support/backups';
import { TEST_DIRECTORY, TEST_RECOVERY_KEY } from '../../support/backupServices';
import type { Device } from '../../support/device';
import { addEntry } from '../../support/records';

export const BACKED_UP_BODY = 'The sea was calm';

export function listBackups(device: Device): string[] {
  return listBackupPaths(path.dirname(device.databasePath));
}

export async function readRecoveryKey(device: Device) {
  return (await createSecrets(device.secureStorage).backup.read())?.recoveryKey;
}

/** A journal with one entry, and one backup that `TEST_RECOVERY_KEY` opens. */
export async function createBackedUpDevice(options: AppOptions = {}): Promise<Device> {
  const device = await createOnboardedDevice({
    seed: (transaction) => addEntry(transaction, { body: BACKED_UP_BODY }),
    ...options,
  });
  const backups = createBackupManager(device);
  await backups.setRecoveryKey(TEST_RECOVERY_KEY);
  await backups.setDirectory(TEST_DIRECTORY);
  await backups.backUpNow();
  return device;
}

export async function createBackupPath(options?: AppOptions): Promise<string> {
  return listBackups(await createBackedUpDevice(options))[0]!;
}

export async function openBackedUpApp(): Promise<Device> {
  const device = await createBackedUpDevice();
  await launchApp(device);
  await enterPasscode();
  return device;
}

export async function openBackupScreen(): Promise<void> {
  await openTab('Settings');
  await press(/^Backup/);
}

export function readShownKey(): string {
  return screen
    .getAllByText(/^\d{5}$/)
    .map((element) => element.props.children)
    .join('');
}

/** Continues from the screen that shows a new key, and resolves to that key. */
export async function confirmShownKey(): Promise<string> {
  const recoveryKey = readShownKey();
  await press('I’ve saved it');
  await typeText('Group 1', recoveryKey.slice(0, 5));
  await typeText('Group 6', recoveryKey.slice(-5));
  await press('Confirm');
  return recoveryKey;
}

export async function enterRecoveryKey(text = TEST_RECOVERY_KEY): Promise<void> {
  await typeText('Recovery key', text);
  await press('Open the backup');
}
