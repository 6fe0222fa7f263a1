import { statSync } from 'node:fs';

import { softDeleteRecord } from '@/db/deletion';
import { commitWrite } from '@/db/write';

import {
  createOnboardedDevice,
  launchApp,
  openApp,
  openTab,
  press,
  typeText,
} from '../../support/app';
import { withDatabase } from '../../support/device';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note\n';

const getWalByteCount = (device) => statSync(`${device.databasePath}-wal`).size;

/** With 400 rows, the text exceeds the page cache, so SQLite writes to the WAL before the commit. */
async function importRows(device, rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `2026-01-01,x,x,20:00,good,"","","${index} ${'word '.repeat(9_000)}"\n`,
  );
  device.importFiles.setNextFile('daylio.csv', DAYLIO_HEADER + rows.join(''));
  await openTab('Settings');
  await press(/^Import/);
  await press(/Choose a file/);
  await press(/^Import/);
}

test('the WAL is empty after an edit', async () => {
  const device = await openApp();
  await press('Good');

  await typeText(/A short note/, 'A secret');
  await typeText(/A short note/, 'Nothing');
  await press('Done');

  expect(getWalByteCount(device)).toBe(0);
});

test('the WAL is empty after a purge', async () => {
  const device = await openApp({
    async seed(transaction) {
      const { id } = await addEntry(transaction);
      await softDeleteRecord(transaction, { type: 'entry', id });
    },
  });
  await openTab('Settings');
  await press('Recently deleted');

  await press('Delete now');
  await press('Delete for good');

  expect(getWalByteCount(device)).toBe(0);
});

test('the WAL is empty after an import', async () => {
  const device = await openApp();

  await importRows(device, 3);

  expect(
    await withDatabase(device, ({ read }) => read((sql) => sql.query('SELECT id FROM entries'))),
  ).toHaveLength(3);
  expect(getWalByteCount(device)).toBe(0);
});

test('the WAL is empty after an import that fails', async () => {
  const { device, storageCalls } = await openInterceptedApp();
  let peakByteCount = 0;
  storageCalls.setInterceptor((description) => {
    if (!description.endsWith('COMMIT')) return;
    peakByteCount = getWalByteCount(device);
    throw new Error('database or disk is full');
  });

  await importRows(device, 400);

  expect(takeReportedOperations()).not.toContain('truncateWal');
  expect(peakByteCount).toBeGreaterThan(0);
  expect(getWalByteCount(device)).toBe(0);
});

test('a launch empties the WAL of a connection that was never closed', async () => {
  const device = await createOnboardedDevice();

  await withDatabase(device, async (database) => {
    await commitWrite(database, device, addEntry);
    expect(getWalByteCount(device)).toBeGreaterThan(0);

    await launchApp(device);

    expect(getWalByteCount(device)).toBe(0);
  });
});
