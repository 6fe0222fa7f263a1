import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
  startEntry,
} from '../../support/app';
import { flipBits } from '../../support/damagedFile';
import { readDatabase } from '../../support/device';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';

/** The operations that need the stored settings row. */
const SETTINGS_OPERATIONS = [
  'openJournal',
  'query:settings',
  'query:areStarterTagsOutdated',
  'syncAppIcon',
];

async function createDamagedDevice(settings = {}) {
  const device = await createOnboardedDevice({ seed: addEntry, settings });
  const [{ rootpage }] = await readDatabase(device, (sql) =>
    sql.query("SELECT rootpage FROM sqlite_schema WHERE name = 'settings'"),
  );
  flipBits(device.databasePath, [rootpage - 1]);
  return device;
}

async function openWithDefaults(device) {
  await launchApp(device);
  await press('English', 'radio');
  await press('Open with default settings');
}

async function unlockDamagedJournal(settings = {}) {
  const device = await createDamagedDevice(settings);
  await openWithDefaults(device);
  await enterPasscode();
  return device;
}

describe('with a damaged settings row', () => {
  afterEach(() =>
    expect(SETTINGS_OPERATIONS).toEqual(expect.arrayContaining(takeReportedOperations())),
  );

  test('the launch names the damage', async () => {
    await launchApp(await createDamagedDevice());

    expect(screen.getByText('الإعدادات تالفة')).toBeVisible();
  });

  test('the reset says that the data can be exported first', async () => {
    await launchApp(await createDamagedDevice());
    await press('English', 'radio');

    await press('Erase and start over');

    expect(screen.getByText(/export it before you erase it/)).toBeVisible();
  });

  test('opening with default settings leads to the lock screen', async () => {
    await openWithDefaults(await createDamagedDevice());

    expect(screen.getByText('Enter your passcode')).toBeVisible();
    expect(screen.queryByText('Entry body')).toBeNull();
  });

  test('biometrics do not unlock, although the damaged row allows them', async () => {
    await openWithDefaults(await createDamagedDevice({ biometricsOn: true }));

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  });

  test('the passcode shows the records', async () => {
    await unlockDamagedJournal();

    expect(screen.getByText('Entry body')).toBeVisible();
  });

  test('leaving locks at once, although the damaged row has a delay', async () => {
    const device = await unlockDamagedJournal({ autoLockSeconds: 300 });

    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  });

  test('unlocking leaves the database file unchanged', async () => {
    const device = await createDamagedDevice();
    const originalBytes = readFileSync(device.databasePath);

    await openWithDefaults(device);
    await enterPasscode();
    await restartApp(device);

    expect(readFileSync(device.databasePath).equals(originalBytes)).toBe(true);
  });

  describe('the JSON export', () => {
    async function exportDamagedJournal() {
      const device = await unlockDamagedJournal();
      await openTab('Settings');
      await press('Export');
      await press('Export JSON');
      await enterPasscode();
      const [chunks] = device.exportFiles.files.values();
      return JSON.parse(chunks.join(''));
    }

    test('holds the records', async () => {
      expect((await exportDamagedJournal()).entries).toMatchObject([{ body: 'Entry body' }]);
    });

    test('holds the language in use', async () => {
      expect((await exportDamagedJournal()).settings.language).toBe('en');
    });
  });

  test('a new entry is saved', async () => {
    const device = await unlockDamagedJournal();
    await startEntry('New text');

    await press('Save');

    const rows = await readDatabase(device, (sql) => sql.query('SELECT body FROM entries'));
    expect(rows).toContainEqual({ body: 'New text' });
  });

  test('changing a setting says that it was not saved', async () => {
    await unlockDamagedJournal();
    await openTab('Settings');

    await press(/^Faith/, 'switch');

    expect(screen.getByText(/wasn’t saved because part of your journal is damaged/)).toBeVisible();
    expect(takeReportedOperations()).toContain('mutation');
  });

  describe('under the disguise icon', () => {
    async function unlockDisguisedJournal() {
      const device = await createDamagedDevice();
      device.appIcons.activeIconId = 'disguise';
      await openWithDefaults(device);
      await enterPasscode();
      return device;
    }

    test('the launcher keeps the icon', async () => {
      const { appIcons } = await unlockDisguisedJournal();

      expect(appIcons.activeIconId).toBe('disguise');
    });

    test('the widget shows no mood', async () => {
      const { widgetStore } = await unlockDisguisedJournal();

      await press('Good');

      const { days } = JSON.parse(widgetStore.files.homeScreen);
      expect(days.filter(({ todayMood }) => todayMood !== null)).toEqual([]);
    });
  });
});
