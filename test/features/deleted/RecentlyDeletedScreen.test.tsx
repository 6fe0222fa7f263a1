import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { softDeleteRecord } from '@/db/deletion';

import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openApp,
  openTab,
  press,
  setAppStatus,
} from '../../support/app';
import { readDatabase } from '../../support/device';
import { addEntry, addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { interceptStorageCalls, openInterceptedApp } from '../../support/storageCalls';

async function insertDeletedEntry(transaction) {
  const { id } = await addEntry(transaction, { body: 'A walk by the sea', moodScore: 4 });
  await softDeleteRecord(transaction, { type: 'entry', id });
}

async function insertDeletedMoodLog(transaction) {
  const { id } = await addMoodLog(transaction, { score: 2, note: 'Tired' });
  await softDeleteRecord(transaction, { type: 'moodLog', id });
}

async function openRecentlyDeleted() {
  await openTab('Settings');
  await press('Recently deleted');
}

async function countStoredRows(device) {
  const rows = await readDatabase(device, (sql) =>
    sql.query('SELECT id FROM entries UNION ALL SELECT id FROM mood_logs'),
  );
  return rows.length;
}

test('the empty state appears when nothing is deleted', async () => {
  await openApp({ seed: addEntry });

  await openRecentlyDeleted();

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('a record shows its days left', async () => {
  const device = await openApp({ seed: insertDeletedEntry });
  device.clock.sleep(12 * millisecondsInDay);

  await openRecentlyDeleted();

  expect(screen.getByText('18 days left')).toBeOnTheScreen();
});

describe.each([
  ['entry', insertDeletedEntry, 'A walk by the sea'],
  ['mood log', insertDeletedMoodLog, 'Tired'],
])('a restored %s', (_type, seed, text) => {
  beforeEach(async () => {
    await openApp({ seed });
    await openRecentlyDeleted();
    await press('Restore');
    await press('Back');
    await openTab('Today');
  });

  test('is back on Today', () => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('counts toward the streak', () => {
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });
});

test('Delete now removes an entry and its mood log after a confirmation', async () => {
  const device = await openApp({ seed: insertDeletedEntry });
  await openRecentlyDeleted();

  await press('Delete now');
  await press('Delete for good');

  expect(await countStoredRows(device)).toBe(0);
});

test('cancelling Delete now keeps the record', async () => {
  await openApp({ seed: insertDeletedEntry });
  await openRecentlyDeleted();

  await press('Delete now');
  await press('Cancel');

  expect(screen.getByText('A walk by the sea')).toBeOnTheScreen();
});

test('Delete all now empties the list', async () => {
  await openApp({
    seed: (transaction) =>
      insertDeletedEntry(transaction).then(() => insertDeletedMoodLog(transaction)),
  });
  await openRecentlyDeleted();

  await press('Delete all now');
  await press('Delete for good');

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { storageCalls } = await openInterceptedApp({ seed: insertDeletedEntry });
  storageCalls.failCalls(/deletedAt/);
  await openRecentlyDeleted();
  expect(takeReportedOperations()).toEqual(['query:deletedRecords']);

  storageCalls.clearInterceptor();
  await press('Try again');

  expect(screen.getByText('A walk by the sea')).toBeOnTheScreen();
});

describe('the purge', () => {
  async function launchAfterDays(dayCount) {
    const device = await createOnboardedDevice({ seed: insertDeletedEntry });
    const storageCalls = interceptStorageCalls(device);
    device.clock.sleep(dayCount * millisecondsInDay);
    await launchApp(device);
    return { device, storageCalls };
  }

  async function leaveAndUnlock(device) {
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await enterPasscode();
  }

  test.each([
    [29.9, 2],
    [30, 0],
  ])('%d days after deleting an entry with a mood leaves %i rows', async (dayCount, rowCount) => {
    const { device } = await launchAfterDays(dayCount);

    await enterPasscode();

    expect(await countStoredRows(device)).toBe(rowCount);
  });

  test('does not run before the passcode is entered', async () => {
    const { device } = await launchAfterDays(40);

    expect(await countStoredRows(device)).toBe(2);
  });

  test('runs at a later unlock without a relaunch', async () => {
    const device = await openApp({ seed: insertDeletedEntry });
    device.clock.sleep(31 * millisecondsInDay);

    await leaveAndUnlock(device);

    expect(await countStoredRows(device)).toBe(0);
  });

  test('does not block the journal when it fails', async () => {
    const { storageCalls } = await launchAfterDays(31);
    storageCalls.failCalls(/DELETE FROM mood_logs/);

    await enterPasscode();

    expect(takeReportedOperations()).toEqual(['purgeExpiredRecords']);
    expect(screen.getByText('No entries yet today')).toBeOnTheScreen();
    expect(screen.queryByText(/wasn’t saved/)).toBeNull();
  });

  test('runs again at the next unlock after a failure', async () => {
    const { device, storageCalls } = await launchAfterDays(31);
    storageCalls.failCalls(/DELETE FROM mood_logs/);
    await enterPasscode();
    expect(takeReportedOperations()).toEqual(['purgeExpiredRecords']);

    storageCalls.clearInterceptor();
    await leaveAndUnlock(device);

    expect(await countStoredRows(device)).toBe(0);
  });
});
