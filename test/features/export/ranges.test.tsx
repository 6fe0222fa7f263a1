import { screen } from '@testing-library/react-native';

import { addDailyEntries } from './addDailyEntries';
import { openExportScreen, startExport } from './openExportScreen';
import { press } from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';

describe('a CSV file with a date range', () => {
  async function exportMonthToDate(seed) {
    const { exportFiles } = await openExportScreen({ seed });
    await press(/Spreadsheet/, 'radio');
    await press('Date range', 'radio');
    await startExport('CSV');
    return exportFiles.sharedFiles;
  }

  test('has the rows of those days', async () => {
    const [{ text }] = await exportMonthToDate((transaction) => addDailyEntries(transaction, 40));

    expect(text.match(/Entry body/g)).toHaveLength(5);
  });

  test('is named after that range', async () => {
    const [{ uri }] = await exportMonthToDate((transaction) => addDailyEntries(transaction, 40));

    expect(uri).toBe('maknun-2027-02-08-to-2027-02-12.csv');
  });

  test('is not created when those days have no records', async () => {
    const sharedFiles = await exportMonthToDate();

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('a PDF of two parts', () => {
  const FIRST_PART = /24 January –/;
  const LAST_PART = /– 12 February 2027/;

  async function openParts() {
    const device = await openExportScreen({
      seed: (transaction) => addDailyEntries(transaction, 20, 'word '.repeat(10_000)),
    });
    await press(/Printable journal/, 'radio');
    await startExport('PDF');
    return device;
  }

  async function exportPart(name) {
    await press(name);
    await press('Done');
  }

  test('returns to the parts after one, and marks only that one', async () => {
    await openParts();

    await exportPart(LAST_PART);

    expect(screen.getByRole('button', { name: LAST_PART })).toHaveTextContent(/Exported/);
    expect(screen.getByText('1 of 2 exported')).toBeOnTheScreen();
  });

  test('does not mark a part whose share sheet failed', async () => {
    const { exportFiles } = await openParts();
    jest.spyOn(exportFiles, 'share').mockRejectedValueOnce(new Error('No activity'));

    await exportPart(LAST_PART);

    expect(takeReportedOperations()).toEqual(['shareExport']);
    expect(screen.getByRole('button', { name: LAST_PART })).not.toHaveTextContent(/Exported/);
  });

  test('returns to the form with Done after the last one', async () => {
    await openParts();
    await exportPart(FIRST_PART);
    await exportPart(LAST_PART);

    await press('Done');

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });
});
