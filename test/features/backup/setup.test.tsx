import { screen } from '@testing-library/react-native';

import { splitIntoGroups } from '@/domain/recoveryKey';

import {
  confirmShownKey,
  listBackups,
  openBackedUpApp,
  openBackupScreen,
  readRecoveryKey,
  readShownKey,
} from './backupActions';
import { enterPasscode, openApp, press, setAppStatus, typeText } from '../../support/app';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addEntry } from '../../support/records';

reduceKeyDerivationCost();

async function showFirstKey() {
  const device = await openApp({ seed: addEntry });
  await openBackupScreen();
  await press('Set up backups');
  await enterPasscode();
  return device;
}

async function showCurrentKey() {
  const device = await openBackedUpApp();
  await openBackupScreen();
  await press('Recovery key');
  await enterPasscode();
  return device;
}

test('setup ends with a verified backup and its counts', async () => {
  const device = await showFirstKey();

  const recoveryKey = await confirmShownKey();
  await press('Choose a folder');

  expect(screen.getByText('Last backup today at 7:40 PM, verified')).toBeOnTheScreen();
  expect(screen.getByText('1 entry')).toBeOnTheScreen();
  expect(listBackups(device)).toHaveLength(1);
  expect(await readRecoveryKey(device)).toBe(recoveryKey);
});

test('a key that is typed back wrongly is not stored', async () => {
  const device = await showFirstKey();
  const firstGroup = Number(readShownKey().slice(0, 5));
  await press('I’ve saved it');

  await typeText('Group 1', String(firstGroup + 100_001).slice(-5));
  await typeText('Group 6', '1234');
  await press('Confirm');

  expect(screen.getByText('Doesn’t match the key')).toBeOnTheScreen();
  expect(screen.getByText('1 digit is missing')).toBeOnTheScreen();
  expect(await readRecoveryKey(device)).toBeUndefined();
});

test('a lock during setup keeps the key that was shown', async () => {
  const device = await showFirstKey();
  const recoveryKey = readShownKey();

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  await enterPasscode();

  expect(readShownKey()).toBe(recoveryKey);
});

test('cancelling the folder picker leaves the last step open', async () => {
  const device = await showFirstKey();
  await confirmShownKey();
  device.backupDirectories.nextDirectory = null;

  await press('Choose a folder');

  expect(screen.getByText('One step left')).toBeOnTheScreen();
});

test('the key is shown again only after the passcode', async () => {
  await openBackedUpApp();
  await openBackupScreen();

  await press('Recovery key');
  expect(screen.queryByText('48213', { includeHiddenElements: true })).toBeNull();

  await enterPasscode();
  expect(readShownKey()).toBe(TEST_RECOVERY_KEY);
});

test('the printed page has the groups in order', async () => {
  const device = await showCurrentKey();

  await press('Print');

  const [html] = device.backupFiles.printedPages;
  expect(html.match(/\d{5}/g)).toEqual(splitIntoGroups(TEST_RECOVERY_KEY));
});

test('a replaced key gets a backup at once', async () => {
  const device = await showCurrentKey();
  await press('Replace the key');
  await press('Create a new key');

  const recoveryKey = await confirmShownKey();

  expect(await readRecoveryKey(device)).toBe(recoveryKey);
  expect(listBackups(device)).toHaveLength(2);
  expect(screen.getByText('Your journal is backed up')).toBeOnTheScreen();
});

test('leaving before a new key is confirmed keeps the old one', async () => {
  const device = await showCurrentKey();
  await press('Replace the key');
  await press('Create a new key');

  await press('Back');

  expect(await readRecoveryKey(device)).toBe(TEST_RECOVERY_KEY);
});
