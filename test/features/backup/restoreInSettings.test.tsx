import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import {
  createBackupPath,
  enterRecoveryKey,
  openBackupScreen,
  readRecoveryKey,
} from './backupActions';
import { enterPasscode, openApp, openTab, press, setAppStatus } from '../../support/app';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { createDeferred } from '../../support/deferred';
import { listStoredItems } from '../../support/device';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addEntry } from '../../support/records';

reduceKeyDerivationCost();

async function openBackupInSettings(filePath) {
  const device = await openApp({ seed: (transaction) => addEntry(transaction, { body: 'New' }) });
  device.backupFiles.nextFilePath = filePath;
  await openBackupScreen();
  await press('Restore from a backup');
  await press('Choose the backup file');
  await enterRecoveryKey();
  return device;
}

test('a backup is merged after its preview', async () => {
  const device = await openBackupInSettings(await createBackupPath());
  expect(await listStoredItems(device)).toHaveLength(1);

  await press('Restore');
  await enterPasscode();

  expect(await listStoredItems(device)).toHaveLength(2);
});

test('a journal without a key takes the key of a merged backup', async () => {
  const device = await openBackupInSettings(await createBackupPath());

  await press('Restore');
  await enterPasscode();

  expect(await readRecoveryKey(device)).toBe(TEST_RECOVERY_KEY);
});

test('a journal does not take the key of a backup without the identity check', async () => {
  const device = await openBackupInSettings(await createBackupPath());

  await press('Restore');

  expect(await readRecoveryKey(device)).toBeUndefined();
});

test('the return from the picker does not delete the picker’s copy', async () => {
  const device = await openApp();
  await openTab('Settings');
  await press('Import');
  await press('Choose a file');
  await press('Back');
  await press(/^Backup/);
  await press('Restore from a backup');
  device.backupFiles.pickFile = () => createDeferred<boolean>().promise;
  const deleteCopies = jest.spyOn(device.importFiles, 'deleteAll');

  await press('Choose the backup file');
  await setAppStatus(device, 'background');
  device.clock.sleep(millisecondsInHour);
  await setAppStatus(device, 'active');

  expect(deleteCopies).not.toHaveBeenCalled();
});

test('the same backup has nothing to restore a second time', async () => {
  await openBackupInSettings(await createBackupPath());
  await press('Restore');
  await enterPasscode();
  await press('Back');

  await press('Restore from a backup');
  await press('Choose the backup file');
  await enterRecoveryKey();

  expect(screen.getByText('This backup has nothing newer than your journal.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});
