import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';
import { localizeDigits } from '@/i18n/numbers';

import {
  BACKED_UP_BODY,
  createBackedUpDevice,
  createBackupPath,
  enterRecoveryKey,
  listBackups,
  readRecoveryKey,
} from './backupActions';
import { enterPasscode, launchApp, press, restartApp, typeText } from '../../support/app';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { createDevice, listStoredItems, readDatabase } from '../../support/device';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { takeReportedOperations } from '../../support/reportedErrors';
import { interceptStorageCalls } from '../../support/storageCalls';
import { createTemporaryPath } from '../../support/temporaryFiles';

reduceKeyDerivationCost();

const NEW_PASSCODE = '654321';

async function chooseFileOnNewPhone(filePath, device = createDevice()) {
  device.backupFiles.nextFilePath = filePath;
  await launchApp(device);
  await press('English', 'radio');
  await press('Restore from a backup');
  await press('Choose the backup file');
  return device;
}

async function finishOnboarding() {
  await press('Continue');
  await enterPasscode(NEW_PASSCODE);
  await enterPasscode(NEW_PASSCODE);
  await press('Not now');
  await press('Open my journal');
}

describe('on a new phone', () => {
  describe('a completed restore', () => {
    let device;

    beforeEach(async () => {
      device = await chooseFileOnNewPhone(await createBackupPath());
      await enterRecoveryKey(localizeDigits(TEST_RECOVERY_KEY, 'arabicIndic'));
      await finishOnboarding();
    });

    test('shows the restored entry', () => {
      expect(screen.getByText(BACKED_UP_BODY)).toBeOnTheScreen();
    });

    test('asks for a backup directory', () => {
      expect(screen.getByText('Your backups need a folder')).toBeOnTheScreen();
    });

    test('keeps the recovery key of the backup', async () => {
      expect(await readRecoveryKey(device)).toBe(TEST_RECOVERY_KEY);
    });

    test('leaves no working file', () => {
      expect(readdirSync(device.backupFiles.workingDirectory)).toEqual([]);
    });
  });

  test('the restored reminder is scheduled', async () => {
    const filePath = await createBackupPath({ settings: { reminderTime: '20:30' } });
    const device = await chooseFileOnNewPhone(filePath);

    await enterRecoveryKey();
    await finishOnboarding();

    expect([...device.reminders.triggersById.values()]).toMatchObject([{ time: '20:30' }]);
  });

  describe.each([
    ['a missing digit', TEST_RECOVERY_KEY.slice(1), '1 digit is missing'],
    ['an extra digit', `${TEST_RECOVERY_KEY}0`, 'That’s more than 30 digits'],
    ['a wrong digit', `0${TEST_RECOVERY_KEY.slice(1)}`, /This key doesn’t open the file/],
  ])('after a key with %s', (_, typedKey, expectedMessage) => {
    beforeEach(async () => {
      await chooseFileOnNewPhone(await createBackupPath());
      await enterRecoveryKey(typedKey);
    });

    test('the error names the cause', () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('the right key opens the backup', async () => {
      await enterRecoveryKey();

      expect(screen.getByText('Your backup is intact')).toBeOnTheScreen();
    });
  });

  test('another kind of file is refused before the key is asked for', async () => {
    const filePath = createTemporaryPath('export.json');
    writeFileSync(filePath, '{"formatVersion":2}');

    await chooseFileOnNewPhone(filePath);

    expect(screen.getByText('This isn’t a backup file')).toBeOnTheScreen();
  });

  describe('a restore that fills the disk', () => {
    async function failRestore() {
      const device = createDevice();
      interceptStorageCalls(device).failCalls(
        /INSERT INTO main."tags"/,
        'database or disk is full',
      );
      await chooseFileOnNewPhone(await createBackupPath(), device);
      await enterRecoveryKey();
      await finishOnboarding();
      expect(takeReportedOperations()).toEqual(['completeOnboarding']);
      return device;
    }

    test('names the cause', async () => {
      await failRestore();

      expect(screen.getByText(/your phone is full/)).toBeOnTheScreen();
    });

    test('leaves nothing stored after a restart', async () => {
      const device = await failRestore();

      await restartApp(device);

      expect(await device.databaseFile.exists()).toBe(false);
      expect(await readRecoveryKey(device)).toBeUndefined();
    });
  });

  test('going back from an opened backup starts a new journal without it', async () => {
    const filePath = await createBackupPath({ settings: { faithPromptsOn: true } });
    const device = await chooseFileOnNewPhone(filePath);
    await enterRecoveryKey();
    await press('Continue');
    await press('Back');
    await press('Back');

    await press('Get started');
    await enterPasscode(NEW_PASSCODE);
    await enterPasscode(NEW_PASSCODE);
    await press('Not now');
    await press('Open my journal');

    expect(await listStoredItems(device)).toEqual([]);
    expect(await readDatabase(device, getSettings)).toMatchObject({ faithPromptsOn: false });
  });
});

describe('after a forgotten passcode', () => {
  async function eraseFromLockScreen() {
    await press(/Forgot/);
    await typeText(/to confirm/, 'erase');
    await press('Erase everything');
  }

  async function resetAndRestore(device) {
    await launchApp(device);
    await eraseFromLockScreen();
    await press('Restore the last backup');
    await enterRecoveryKey();
    await finishOnboarding();
    await restartApp(device);
    await enterPasscode(NEW_PASSCODE);
  }

  test('the reset sheet says that the backup is kept', async () => {
    await launchApp(await createBackedUpDevice());

    await press(/Forgot/);

    expect(screen.getByText('Your backup will be kept')).toBeOnTheScreen();
  });

  test('the kept backup restores the journal under a new passcode', async () => {
    await resetAndRestore(await createBackedUpDevice());

    expect(screen.getByText(BACKED_UP_BODY)).toBeOnTheScreen();
  });

  test('the kept backup file stays unchanged', async () => {
    const device = await createBackedUpDevice();
    const [filePath] = listBackups(device);
    const backupBytes = readFileSync(filePath);

    await resetAndRestore(device);

    expect(readFileSync(filePath).equals(backupBytes)).toBe(true);
  });

  test('a retry of a failed erase leads to the kept backup', async () => {
    const device = await createBackedUpDevice();
    await launchApp(device);
    jest.spyOn(device.databaseFile, 'delete').mockRejectedValueOnce(new Error('Injected failure.'));
    await eraseFromLockScreen();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Restore the last backup' })).toBeVisible();
    expect(takeReportedOperations()).toEqual(['eraseJournal']);
  });

  test('a retry of the cleanup that follows the erase leads to the kept backup', async () => {
    const device = await createBackedUpDevice();
    await launchApp(device);
    jest.spyOn(device.databaseFile, 'exists').mockRejectedValueOnce(new Error('Injected failure.'));
    await eraseFromLockScreen();

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Restore the last backup' })).toBeVisible();
    expect(takeReportedOperations()).toEqual(['openJournal']);
  });

  test('the reset sheet promises no backup that is out of reach', async () => {
    const device = await createBackedUpDevice();
    device.backupDirectories.isRevoked = true;
    await launchApp(device);

    await press(/Forgot/);

    expect(screen.getByText('No backup could be confirmed')).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['listBackups']);
  });
});
