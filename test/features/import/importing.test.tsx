import { fireEvent, screen } from '@testing-library/react-native';

import { buildDaylioCsv, readFixture } from './files';
import { countMoodLogs, ENGLISH_EXPORT_TEXT, previewFile } from './importScreenActions';
import { flushPendingWork, openApp, openTab, press, typeText } from '../../support/app';
import { readDatabase, withDatabase } from '../../support/device';
import { takeReportedOperations } from '../../support/reportedErrors';

describe('while an import runs', () => {
  async function startImport() {
    const device = await previewFile(ENGLISH_EXPORT_TEXT);
    fireEvent.press(screen.getByRole('button', { name: 'Import' }));
    return device;
  }

  async function cancelImport() {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await flushPendingWork();
  }

  test('a progress bar is shown', async () => {
    await startImport();

    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
    await cancelImport();
  });

  test('Cancel returns to the preview', async () => {
    await startImport();

    await cancelImport();

    expect(screen.getByLabelText('New entries: 2')).toBeOnTheScreen();
  });

  test('Cancel stores nothing', async () => {
    const device = await startImport();

    await cancelImport();

    expect(await countMoodLogs(device)).toBe(0);
  });
});

describe('a write that fails in the last batch', () => {
  async function failImport() {
    const device = await previewFile(ENGLISH_EXPORT_TEXT);
    await withDatabase(device, (database) =>
      database.transact((sql) =>
        sql.execute(`CREATE TRIGGER fail_insert BEFORE INSERT ON gratitude_notes
                     BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`),
      ),
    );
    await press('Import');
    expect(takeReportedOperations()).toEqual(['importContent']);
    return device;
  }

  test('shows the error', async () => {
    await failImport();

    expect(screen.getByText(/your phone is full/)).toBeOnTheScreen();
  });

  test('stores nothing', async () => {
    const device = await failImport();

    expect(await countMoodLogs(device)).toBe(0);
  });
});

describe('after an import', () => {
  async function importAndOpenToday() {
    await previewFile(ENGLISH_EXPORT_TEXT);
    await press('Import');
    await press('Open journal');
    await openTab('Today');
  }

  test('the streak counts the imported days', async () => {
    await importAndOpenToday();

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  test('On This Day shows an imported entry', async () => {
    await importAndOpenToday();

    expect(screen.getByText(/سهرة في بيت الجدّة/)).toBeOnTheScreen();
  });

  test('the text is indexed without a search', async () => {
    const device = await previewFile(ENGLISH_EXPORT_TEXT);

    await press('Import');

    const rows = await readDatabase(device, (sql) =>
      sql.query("SELECT 1 FROM search_words WHERE word = 'سهرة'"),
    );
    expect(rows).toHaveLength(1);
  });

  test('search finds an imported entry', async () => {
    await previewFile(ENGLISH_EXPORT_TEXT);

    await press('Import');
    await press('Open journal');
    await typeText(/Search/, 'احمد');

    expect(screen.getByText(/سهرة في بيت الجدّة/)).toBeOnTheScreen();
    expect(screen.queryByText(/Tea & rain/)).toBeNull();
  });

  test('charts that were already loaded show the imported moods', async () => {
    const rows = ['10', '11', '12'].map((day) => ({ full_date: `2027-02-${day}`, time: '08:00' }));
    const device = await openApp();
    device.importFiles.setNextFile('daylio.csv', buildDaylioCsv(...rows));
    await openTab('Insights');
    await openTab('Settings');
    await press('Import');
    await press('Choose a file');

    await press('Import');
    await press('Open journal');
    await openTab('Insights');

    expect(screen.getByRole('adjustable', { name: /^Mood trend/ })).toBeOnTheScreen();
  });

  test('the widgets are written again', async () => {
    const device = await previewFile(buildDaylioCsv({ full_date: '2027-02-12', time: '08:00' }));
    const previousFiles = device.widgetStore.files;

    await press('Import');

    expect(device.widgetStore.files).not.toEqual(previousFiles);
  });

  test('a restored reminder is permitted and scheduled', async () => {
    const device = await previewFile(ENGLISH_EXPORT_TEXT);

    await press('Import');

    expect(device.reminders).toMatchObject({
      permission: 'granted',
      scheduledReminder: { time: '21:30' },
    });
  });

  test('the result is shown in the restored language', async () => {
    await previewFile(readFixture('export-v1.json'));

    await press('Import');

    expect(screen.getByText('اكتمل الاستيراد')).toBeOnTheScreen();
  });

  test('the same file has nothing new', async () => {
    await previewFile(ENGLISH_EXPORT_TEXT);
    await press('Import');
    await press('Back');
    await press('Import');

    await press('Choose a file');

    expect(screen.getByText('Nothing new here')).toBeOnTheScreen();
  });
});
