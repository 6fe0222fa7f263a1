import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { getColors } from '@/theme/colors';

import items from '../../fixtures/storage-v1/items.json';
import { launchApp } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { createDevice } from '../../support/device';
import { interceptStorageCalls } from '../../support/storageCalls';

/** Launches a journal of version 1.0.0 whose migration never finishes. */
async function startMigration(iconId = 'default') {
  const device = createDevice();
  copyFileSync(path.join(__dirname, '../../fixtures/storage-v1/journal.db'), device.databasePath);
  for (const [key, value] of Object.entries(items.secureStorage)) {
    device.secureStorage.items.set(key, value);
  }
  device.appIcons.activeIconId = iconId;
  jest.spyOn(device.appShell, 'hideSplashScreen');
  interceptStorageCalls(device).setInterceptor((description) =>
    description.includes('BEGIN') ? createDeferred().promise : undefined,
  );
  await launchApp(device);
  return device;
}

test('a migration shows its progress', async () => {
  await startMigration();

  expect(screen.getByRole('progressbar', { name: /Updating your data/ })).toBeVisible();
});

test('a migration hides the splash screen', async () => {
  const device = await startMigration();

  expect(device.appShell.hideSplashScreen).toHaveBeenCalled();
});

test('the disguise has a plain background', async () => {
  await startMigration('disguise');

  expect(screen.getByTestId('loading-screen')).toHaveStyle({
    backgroundColor: getColors('oasis', 'light').disguise,
  });
});
