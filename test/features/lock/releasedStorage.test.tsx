import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import items from '../../fixtures/storage-v1/items.json';
import { enterPasscode, launchApp, openTab, press, typeText } from '../../support/app';
import { createDevice } from '../../support/device';

// The fixture holds the stored formats of version 1.0.0, with test keys. It is never regenerated.
beforeEach(async () => {
  const device = createDevice();
  copyFileSync(path.join(__dirname, '../../fixtures/storage-v1/journal.db'), device.databasePath);
  for (const [storageName, storedItems] of Object.entries(items)) {
    for (const [key, value] of Object.entries(storedItems))
      device[storageName].items.set(key, value);
  }
  await launchApp(device);
  await enterPasscode('123456');
});

test('Today shows the stored records, settings and entry draft', () => {
  for (const text of [
    'Stored entry',
    'Family',
    'Stored note',
    'Work',
    '2-day streak',
    '6 Ramadan 1448',
    'Stored draft',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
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
