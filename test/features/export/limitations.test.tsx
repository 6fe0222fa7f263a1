import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { softDeleteRecord } from '@/db/deletion';
import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import { createSecrets } from '@/session/secrets';

import { addDailyEntries } from './addDailyEntries';
import { openExportScreen, startExport } from './openExportScreen';
import { createOnboardedDevice, enterPasscode, launchApp, openTab, press } from '../../support/app';
import { findPages, flipBits } from '../../support/damagedFile';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';

test('an export omits a record that expired while the app stayed unlocked', async () => {
  const device = await openExportScreen({
    async seed(transaction) {
      const { id } = await addEntry(transaction, { moodScore: 2 });
      await softDeleteRecord(transaction, { type: 'entry', id });
    },
  });
  device.clock.sleep(30 * millisecondsInDay);

  await startExport('JSON');

  expect(JSON.parse(device.exportFiles.sharedFiles[0].text)).toMatchObject({
    entries: [],
    moodLogs: [],
  });
});

test('an export says when its file is too large to import', async () => {
  // JSON writes a control character in six bytes, so the journal is much smaller than its export.
  const body = `a${'\u0001'.repeat(49_999)}`;
  const entryCount = Math.ceil(MAX_JSON_IMPORT_BYTE_COUNT / (6 * 49_999));
  await openExportScreen({ seed: (transaction) => addDailyEntries(transaction, entryCount, body) });

  await startExport('JSON');

  expect(await screen.findByText(/too large for Maknun to import/)).toBeOnTheScreen();
}, 120_000);

describe('with one damaged entry', () => {
  async function openDamagedJournal() {
    const device = await createOnboardedDevice({
      async seed(transaction) {
        await addEntry(transaction, { day: '2027-02-01', body: 'Intact' });
        await addEntry(transaction, {
          day: '2027-02-02',
          body: `${'word '.repeat(1_500)}Damaged ${'word '.repeat(1_500)}`,
        });
      },
    });
    const { databaseKeyHex } = await createSecrets(device.secureStorage).encryptionKeys.read();
    flipBits(device.databasePath, findPages(device.databasePath, databaseKeyHex, 'Damaged'));
    await launchApp(device);
    await enterPasscode();
    return device;
  }

  async function openDamagedExportScreen() {
    const device = await openDamagedJournal();
    await openTab('Settings');
    await press('Export');
    return device;
  }

  test('the list says that the journal is damaged', async () => {
    await openDamagedJournal();

    await openTab('Journal');

    expect(screen.getByText('Part of your journal is damaged')).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['query:journalPages']);
  });

  test('a mood can be logged after the list has failed', async () => {
    await openDamagedJournal();
    await openTab('Journal');
    expect(takeReportedOperations()).toEqual(['query:journalPages']);
    await openTab('Today');

    await press('Good');
    await press('Done');

    expect(screen.getByText('Your day')).toBeOnTheScreen();
  });

  test('the export counts it before the share sheet opens', async () => {
    const { exportFiles } = await openDamagedExportScreen();

    await startExport('JSON');

    expect(screen.getByText(/1 record couldn’t be read/)).toBeOnTheScreen();
    expect(exportFiles.sharedFiles).toEqual([]);
  });

  test('the export holds the other entry', async () => {
    const { exportFiles } = await openDamagedExportScreen();
    await startExport('JSON');

    await press('Save or share');

    expect(JSON.parse(exportFiles.sharedFiles[0].text).entries).toMatchObject([{ body: 'Intact' }]);
  });

  test('a CSV export offers the JSON export instead', async () => {
    await openDamagedExportScreen();
    await press(/Spreadsheet/, 'radio');
    await startExport('CSV');
    expect(takeReportedOperations()).toEqual(['mutation']);

    await press('Export JSON');

    expect(screen.getByText(/1 record couldn’t be read/)).toBeOnTheScreen();
  });
});
