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

describe('a completed setup', () => {
  async function completeSetup() {
    const device = await showFirstKey();
    const recoveryKey = await confirmShownKey();
    await press('Choose a folder');
    return { device, recoveryKey };
  }

  test('creates a verified backup', async () => {
    const { device } = await completeSetup();

    expect(screen.getByText('Last backup today at 7:40 PM, verified')).toBeOnTheScreen();
    expect(listBackups(device)).toHaveLength(1);
  });

  test('shows the record counts of the backup', async () => {
    await completeSetup();

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });

  test('stores the key that was shown', async () => {
    const { device, recoveryKey } = await completeSetup();

    expect(await readRecoveryKey(device)).toBe(recoveryKey);
  });
});

describe('a key that is typed back wrongly', () => {
  async function confirmWrongKey() {
    const device = await showFirstKey();
    const firstGroup = Number(readShownKey().slice(0, 5));
    await press('I’ve saved it');
    await typeText('Group 1', String(firstGroup + 100_001).slice(-5));
    await typeText('Group 6', '1234');
    await press('Confirm');
    return device;
  }

  test('shows the error of each group', async () => {
    await confirmWrongKey();

    expect(screen.getByText('Doesn’t match the key')).toBeOnTheScreen();
    expect(screen.getByText('1 digit is missing')).toBeOnTheScreen();
  });

  test('is not stored', async () => {
    const device = await confirmWrongKey();

    expect(await readRecoveryKey(device)).toBeUndefined();
  });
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

describe('a new key', () => {
  async function showNewKey() {
    const device = await showCurrentKey();
    await press('Replace the key');
    await press('Create a new key');
    return device;
  }

  test('replaces the old one when it is confirmed', async () => {
    const device = await showNewKey();

    const recoveryKey = await confirmShownKey();

    expect(await readRecoveryKey(device)).toBe(recoveryKey);
  });

  test('gets a backup at once', async () => {
    const device = await showNewKey();

    await confirmShownKey();

    expect(listBackups(device)).toHaveLength(2);
    expect(screen.getByText('Your journal is backed up')).toBeOnTheScreen();
  });

  test('does not replace the old one when it is left unconfirmed', async () => {
    const device = await showNewKey();

    await press('Back');

    expect(await readRecoveryKey(device)).toBe(TEST_RECOVERY_KEY);
  });
});
