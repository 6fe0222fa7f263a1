import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { enterPasscode, launchApp, openTab, press, typeText } from '../../support/app';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { createDevice, listStoredItems } from '../../support/device';
import { readRecoveryKey } from '../backup/backupActions';
import { countVisiblePhotos } from '../photos/photoActions';

/** Each fixture holds the stored formats of one release, with test keys. It is never regenerated. */
async function openReleasedStorage(fixtureName) {
  const directory = path.join(__dirname, '../../fixtures', fixtureName);
  const device = createDevice();
  copyFileSync(path.join(directory, 'journal.db'), device.databasePath);
  const items = JSON.parse(readFileSync(path.join(directory, 'items.json'), 'utf8'));
  for (const [storageName, storedItems] of Object.entries(items)) {
    for (const [key, value] of Object.entries(storedItems))
      device[storageName].items.set(key, value);
  }
  await launchApp(device);
  await enterPasscode('123456');
  return device;
}

describe.each(['storage-v1', 'storage-v1.1'])('%s', (fixtureName) => {
  beforeEach(() => openReleasedStorage(fixtureName));

  test('Today shows the stored records', () => {
    for (const text of ['Stored entry', 'Family', 'Stored note', 'Work', '2-day streak']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('the date follows the stored settings', () => {
    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  });

  test('Today offers the stored entry draft', () => {
    expect(screen.getByText('Stored draft')).toBeVisible();
  });

  test('the gratitude editor shows the stored draft', async () => {
    await press(/gratitude/);

    expect(screen.getByDisplayValue('Stored gratitude draft')).toBeVisible();
  });

  test('search finds the stored text', async () => {
    await openTab('Journal');

    await typeText(/Search/, 'مدرسه');

    expect(screen.getByText('Stored entry')).toBeVisible();
  });

  test('Premium is still owned', async () => {
    await openTab('Settings');

    expect(screen.getByText('Unlocked. Thank you!')).toBeVisible();
  });
});

describe('what version 1.1 added', () => {
  test('an entry keeps its star and its photo', async () => {
    const device = await openReleasedStorage('storage-v1.1');

    expect(await listStoredItems(device)).toContainEqual(
      expect.objectContaining({ isFavorite: true, photoIds: [expect.any(String)] }),
    );
  });

  test('a draft keeps its photo', async () => {
    await openReleasedStorage('storage-v1.1');

    await press(/Continue your draft/);

    expect(countVisiblePhotos()).toBe(1);
  });

  test('secure storage keeps the recovery key', async () => {
    const device = await openReleasedStorage('storage-v1.1');

    expect(await readRecoveryKey(device)).toBe(TEST_RECOVERY_KEY);
  });
});
