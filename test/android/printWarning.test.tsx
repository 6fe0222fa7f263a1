import { screen } from '@testing-library/react-native';

import { openBackedUpApp, openBackupScreen } from '../features/backup/backupActions';
import { enterPasscode, press } from '../support/app';
import { reduceKeyDerivationCost } from '../support/keyDerivation';

reduceKeyDerivationCost();

async function pressPrint() {
  const device = await openBackedUpApp();
  await openBackupScreen();
  await press('Recovery key');
  await enterPasscode();
  await press('Print');
  return device;
}

test('Print warns before the recovery key leaves the app', async () => {
  const device = await pressPrint();

  expect(screen.getByText('The lock can’t hide the print screen')).toBeOnTheScreen();
  expect(device.backupFiles.printedPages).toEqual([]);
});

test('continuing from the warning prints the key', async () => {
  const device = await pressPrint();

  await press('Continue');

  expect(device.backupFiles.printedPages).toHaveLength(1);
});
