import { rmSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { addDays } from '@/domain/day';

import { listBackups, openBackedUpApp, openBackupScreen } from './backupActions';
import {
  advanceTime,
  enterPasscode,
  flushPendingWork,
  openApp,
  openTab,
  press,
  setAppStatus,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { buildDaylioCsv } from '../import/files';

reduceKeyDerivationCost();

const OFFER_TITLE = 'Your journal is only on this phone';

async function returnAfterDays(device, dayCount) {
  await setAppStatus(device, 'background');
  device.clock.sleep(dayCount * millisecondsInDay);
  await setAppStatus(device, 'active');
  await enterPasscode();
}

async function waitForAutomaticBackup() {
  await advanceTime(3_000);
  await flushPendingWork();
}

async function logMoodNextDay(device) {
  await returnAfterDays(device, 1);
  await waitForAutomaticBackup();
  await press('Good');
  await press('Done');
  await waitForAutomaticBackup();
}

async function seedWeek(transaction) {
  for (let index = 0; index < 7; index += 1) {
    await addMoodLog(transaction, { day: addDays(transaction.now.day, -index) });
  }
}

test('a change on the next day is backed up without a tap', async () => {
  const device = await openBackedUpApp();

  await logMoodNextDay(device);

  expect(listBackups(device)).toHaveLength(2);
});

test('a full disk is shown on Today', async () => {
  const device = await openBackedUpApp();
  device.backupDirectories.writeError = new Error('ENOSPC');

  await logMoodNextDay(device);

  expect(screen.getByText('No room for a new backup')).toBeOnTheScreen();
  expect(takeReportedOperations()).toContain('createBackup');
});

describe('with a revoked folder', () => {
  async function openRevokedNotice() {
    const device = await openBackedUpApp();
    device.backupDirectories.isRevoked = true;
    await returnAfterDays(device, 1);
    await press(/Can’t reach the backup folder/);
  }

  test('no last backup is claimed', async () => {
    await openRevokedNotice();

    expect(screen.queryByText(/Last backup/)).toBeNull();
    expect(takeReportedOperations()).toContain('listBackups');
  });

  test('choosing the folder again resumes the backups', async () => {
    await openRevokedNotice();

    await press('Choose a folder');

    expect(screen.getByText('Your journal is backed up')).toBeOnTheScreen();
    expect(takeReportedOperations()).toContain('listBackups');
  });
});

test('a deleted backup has no date', async () => {
  const device = await openBackedUpApp();
  await openTab('Settings');
  rmSync(listBackups(device)[0]);

  await press(/^Backup/);

  expect(screen.getByRole('heading', { name: 'No backup' })).toBeOnTheScreen();
  expect(screen.queryByText(/Last backup/)).toBeNull();
});

test('a copy that is ready while the app is locked is shared after the unlock', async () => {
  const device = await openBackedUpApp();
  const { exportDatabase } = device.backupFiles;
  const exportStart = createDeferred();
  device.backupFiles.exportDatabase = (...parameters) =>
    exportStart.promise.then(() => exportDatabase(...parameters));
  await openBackupScreen();
  await press('Send a copy off this phone');

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  exportStart.resolve();
  await flushPendingWork();
  expect(device.backupFiles.sharedPaths).toEqual([]);

  await enterPasscode();
  expect(device.backupFiles.sharedPaths).toHaveLength(1);
});

test('the offer appears after seven active days', async () => {
  await openApp({ seed: seedWeek });

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('Not now hides the offer', async () => {
  await openApp({ seed: seedWeek });

  await press('Not now');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the offer returns 30 days after it is dismissed', async () => {
  const device = await openApp({ seed: seedWeek });
  await press('Not now');

  await returnAfterDays(device, 30);

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('the offer appears after an import', async () => {
  const device = await openApp();
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  device.importFiles.setNextFile('daylio.csv', buildDaylioCsv({ full_date: '2027-02-01' }));
  await openTab('Settings');
  await press('Import');
  await press('Choose a file');
  await press('Import');

  await press('Back');
  await openTab('Today');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});
