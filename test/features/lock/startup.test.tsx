import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openApp,
  press,
  restartApp,
  setAppStatus,
  typeText,
} from '../../support/app';
import { createDevice, readDatabase } from '../../support/device';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { interceptStorageCalls } from '../../support/storageCalls';

function readStoredData(device) {
  return {
    database: readFileSync(device.databasePath).toString('base64'),
    secrets: [...device.secureStorage.items],
  };
}

describe('a journal that cannot be opened', () => {
  afterEach(() => expect(takeReportedOperations()).toEqual(['openJournal']));

  describe.each([
    [
      'unreadable secure storage',
      'Your journal didn’t open',
      (device) => interceptStorageCalls(device).failCalls(/secureStorage/),
    ],
    [
      'a missing key',
      'The journal’s key is missing',
      (device) => device.secureStorage.removeItem('encryptionKeys'),
    ],
    [
      'a missing passcode record',
      'The journal’s key is missing',
      (device) => device.secureStorage.removeItem('passcode'),
    ],
    [
      'a corrupt file',
      'The journal’s file is damaged',
      (device) =>
        writeFileSync(device.databasePath, readFileSync(device.databasePath).fill(7, 100, 200)),
    ],
    [
      'a full disk',
      'Your phone is full',
      (device) =>
        interceptStorageCalls(device).failCalls(
          /journal_mode|PRAGMA user/,
          'database or disk is full',
        ),
    ],
    [
      'a full disk after a clean close',
      'Your phone is full',
      (device) => {
        const error = Object.assign(new Error('disk I/O error'), { code: 'SQLITE_IOERR_SHMSIZE' });
        device.databaseFile.open = () => Promise.reject(error);
      },
    ],
    [
      'a newer schema',
      'Maknun needs an update',
      (device) => readDatabase(device, (sql) => sql.execute('PRAGMA user_version = 999')),
    ],
  ])('%s', (_, title, causeFailure) => {
    let device;

    beforeEach(async () => {
      device = await createOnboardedDevice({ seed: addEntry });
      await causeFailure(device);
    });

    test(`shows "${title}"`, async () => {
      await launchApp(device);
      await press('English', 'radio');

      expect(screen.getByText(title)).toBeVisible();
    });

    test('changes no stored data', async () => {
      const originalData = readStoredData(device);

      await launchApp(device);
      await press('English', 'radio');

      expect(readStoredData(device)).toEqual(originalData);
    });
  });

  test('a retry opens it once secure storage answers', async () => {
    const device = await createOnboardedDevice({ seed: addEntry });
    const storageCalls = interceptStorageCalls(device);
    storageCalls.failCalls(/secureStorage/);
    await launchApp(device);
    storageCalls.clearInterceptor();

    await press('إعادة المحاولة');
    await enterPasscode();

    expect(screen.getByText('Entry body')).toBeVisible();
  });

  test.each([
    ['unreadable secure storage', /secureStorage/, 'Injected failure.', false],
    ['an I/O error', /PRAGMA/, 'Error code 10: disk I/O error', false],
    ['a full disk', /PRAGMA/, 'database or disk is full', false],
    ['a damaged file', /PRAGMA/, 'database disk image is malformed', true],
  ])('%s (%s, "%s") offers the reset: %s', async (_, callPattern, message, expected) => {
    const device = await createOnboardedDevice();
    interceptStorageCalls(device).failCalls(callPattern, message);

    await launchApp(device);

    expect(screen.queryByText('المسح والبدء من جديد') !== null).toBe(expected);
  });

  test('an I/O error is not blamed on secure storage', async () => {
    const device = await createOnboardedDevice();
    interceptStorageCalls(device).failCalls(/PRAGMA/, 'Error code 10: disk I/O error');
    await launchApp(device);

    await press('English', 'radio');

    expect(screen.getByText(/Free some space/)).toBeVisible();
  });

  test('a retry keeps the chosen language', async () => {
    const device = await createOnboardedDevice();
    interceptStorageCalls(device).failCalls(/secureStorage/);
    await launchApp(device);
    await press('English', 'radio');

    await press('Try again');

    expect(screen.getByText('Your journal didn’t open')).toBeVisible();
  });

  test('a missing key offers the typed reset', async () => {
    const device = await createOnboardedDevice();
    await device.secureStorage.removeItem('encryptionKeys');
    await launchApp(device);

    await press('المسح والبدء من جديد');
    await typeText(/للتأكيد/, 'مسح');
    await press('مسح كل شيء');

    expect(screen.getByText('لنبدأ')).toBeVisible();
  });
});

describe('without a database', () => {
  test('secrets that outlived an uninstall are cleared', async () => {
    const device = await createOnboardedDevice();
    await device.databaseFile.delete();

    await launchApp(device);

    expect(device.secureStorage.items.size).toBe(0);
  });

  test('secrets that outlived an uninstall do not block onboarding', async () => {
    const device = await createOnboardedDevice();
    await device.databaseFile.delete();

    await launchApp(device);

    expect(screen.getByText('لنبدأ')).toBeVisible();
  });

  test('unreadable secure storage does not block onboarding', async () => {
    const device = createDevice();
    interceptStorageCalls(device).failCalls(/secureStorage/);

    await launchApp(device);

    expect(screen.getByText('لنبدأ')).toBeVisible();
    expect(takeReportedOperations()).toEqual(['eraseRemainingData']);
  });
});

test('a launch deletes earlier export files', async () => {
  const device = await createOnboardedDevice();
  device.exportFiles.files.set('export.json', ['{}']);

  await launchApp(device);

  expect(device.exportFiles.files.size).toBe(0);
});

describe('reset', () => {
  async function lockJournalWithData() {
    const device = await openApp({
      isPremium: true,
      settings: { reminderTime: '21:00', iconId: 'night' },
    });
    await press('Write');
    await typeText('Entry text', 'Draft');
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    device.exportFiles.files.set('export.json', ['{}']);
    device.appIcons.activeIconId = 'night';
    return device;
  }

  async function eraseFromLockScreen() {
    await press('Forgot your passcode?');
    await typeText(/to confirm/, ' Erase ');
    await press('Erase everything');
  }

  function expectErasedDevice(device) {
    expect({
      hasDatabase: existsSync(device.databasePath),
      secretCount: device.secureStorage.items.size,
      draftCount: device.draftStorage.items.size,
      exportCount: device.exportFiles.files.size,
      widgetFiles: device.widgetStore.files,
      reminder: device.reminders.scheduledReminder,
      iconId: device.appIcons.activeIconId,
    }).toEqual({
      hasDatabase: false,
      secretCount: 0,
      draftCount: 0,
      exportCount: 0,
      widgetFiles: null,
      reminder: null,
      iconId: 'default',
    });
  }

  test('stays disabled until the word is typed', async () => {
    await launchApp(await createOnboardedDevice());
    await press('Forgot your passcode?');

    await typeText(/to confirm/, 'eras');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  test('erases everything that the app stored', async () => {
    const device = await lockJournalWithData();

    await eraseFromLockScreen();

    expectErasedDevice(device);
  });

  test('says that Premium comes back', async () => {
    await launchApp(await createOnboardedDevice());

    await press('Forgot your passcode?');

    expect(screen.getByText(/Premium.*Restore purchase/)).toBeVisible();
  });

  test('clears the error log', async () => {
    const device = await createOnboardedDevice();
    await launchApp(device);
    device.reportError(new Error('Earlier failure.'), 'earlierOperation');
    takeReportedOperations();

    await eraseFromLockScreen();

    expect(await device.errorLog.listRecords()).toEqual([]);
  });

  test('that failed erases on "Try again"', async () => {
    const device = await createOnboardedDevice();
    const storageCalls = interceptStorageCalls(device);
    await launchApp(device);
    storageCalls.failCalls(/databaseFile.delete/);
    await eraseFromLockScreen();
    storageCalls.clearInterceptor();

    await press('Try again');

    expectErasedDevice(device);
    expect(takeReportedOperations()).toEqual(['eraseJournal']);
  });

  test('finishes at the next launch when it was interrupted', async () => {
    const device = await lockJournalWithData();
    await device.databaseFile.delete();

    await restartApp(device);

    expectErasedDevice(device);
  });
});
