import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';

import { buildDaylioCsv, createFile, DAYLIO_HEADER, readFixture } from './files';
import { chooseFace, openImportScreen, previewFile } from './importScreenActions';
import {
  enterPasscode,
  flushPendingWork,
  openApp,
  openTab,
  press,
  setAppStatus,
  typeText,
} from '../../support/app';
import { readDatabase, withDatabase, type Device } from '../../support/device';
import { readExportedRecords } from '../../support/exportedRecords';
import { takeReportedOperations } from '../../support/reportedErrors';

const exportText = readFixture('export-v1.json').replace('"ar"', '"en"');

async function countMoodLogs(device: Device): Promise<number> {
  return (await readDatabase(device, readExportedRecords)).moodLogs.length;
}

test('a cancelled picker leaves the first step', async () => {
  await openImportScreen();

  await press('Choose a file');

  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});

test('the preview shows the counts', async () => {
  await previewFile(exportText);

  expect(screen.getByLabelText('New entries: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('To Recently deleted: 2')).toBeOnTheScreen();
});

test('the preview stores nothing', async () => {
  const device = await previewFile(exportText);

  expect(await countMoodLogs(device)).toBe(0);
});

test('the unencrypted copy of the file is deleted once it is read', async () => {
  const device = await previewFile(exportText);

  expect(device.importFiles.copiedFileNames).toEqual([]);
});

test('the preview survives the lock', async () => {
  const device = await previewFile(exportText);

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  await enterPasscode();

  expect(screen.getByLabelText('New entries: 2')).toBeOnTheScreen();
});

describe('after an import', () => {
  async function importAndOpenToday() {
    await previewFile(exportText);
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
    const device = await previewFile(exportText);

    await press('Import');

    const rows = await readDatabase(device, (sql) =>
      sql.query("SELECT 1 FROM search_words WHERE word = 'سهرة'"),
    );
    expect(rows).toHaveLength(1);
  });

  test('search finds an imported entry', async () => {
    await previewFile(exportText);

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
    const device = await previewFile(exportText);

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
    await previewFile(exportText);
    await press('Import');
    await press('Back');
    await press('Import');

    await press('Choose a file');

    expect(screen.getByText('Nothing new here')).toBeOnTheScreen();
  });
});

test('the preview says that the theme and icon need Premium', async () => {
  await previewFile(exportText);

  expect(screen.getByText(/theme and icon aren’t restored without Premium/)).toBeOnTheScreen();
});

test('the preferences stay when their switch is off', async () => {
  const device = await previewFile(exportText);

  await press(/Restore preferences/, 'switch');
  await press('Import');

  expect((await readDatabase(device, getSettings)).hijriOffset).toBe(0);
});

test('Import is disabled while an unknown mood has no face', async () => {
  await previewFile(buildDaylioCsv({ mood: 'calm' }));

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('an unknown mood is stored with the score of the chosen face', async () => {
  const device = await previewFile(buildDaylioCsv({ mood: 'calm' }));

  await chooseFace('calm', 'Great');
  await press('Import');

  expect((await readDatabase(device, readExportedRecords)).moodLogs).toMatchObject([{ score: 5 }]);
});

test('the preview names an activity that cannot be a tag', async () => {
  await previewFile(buildDaylioCsv({ activities: 'a long walk beside the old harbour wall' }));

  expect(screen.getByText(/kept in the text instead/)).toBeOnTheScreen();
  expect(screen.getByText('a long walk beside the old harbour wall')).toBeOnTheScreen();
});

test('the preview shows a last row that may be cut', async () => {
  await previewFile(`${DAYLIO_HEADER}\n2024-03-31,,,20:05,good,,,We walked to th`);

  expect(screen.getByText(/may be cut off in its last row, row 2/)).toBeOnTheScreen();
  expect(screen.getByText('2024-03-31,,,20:05,good,,,We walked to th')).toBeOnTheScreen();
});

describe('with 1,000 unknown moods', () => {
  const text = buildDaylioCsv(
    ...Array.from({ length: 1_000 }, (_, index) => ({ mood: `mood ${index}` })),
  );

  test('the preview lists one page, and a row for the others', async () => {
    await previewFile(text);

    expect(screen.getAllByText('Used once')).toHaveLength(20);
    expect(screen.getByText('All other moods (980)')).toBeOnTheScreen();
  });

  test('Show more lists the next page', async () => {
    await previewFile(text);

    await press('Show more moods');

    expect(screen.getAllByText('Used once')).toHaveLength(40);
  });

  test('one face scores all the others', async () => {
    await previewFile(text);

    await chooseFace('All other moods (980)', 'Great');

    expect(screen.getByText('20 moods still need a face')).toBeOnTheScreen();
  });
});

test.each([
  ['row', buildDaylioCsv({}, { full_date: '2023-02-29' }), /The date in row 3 is impossible/],
  ['record', exportText.replace('"score": 2', '"score": 9'), /The score field of mood log 2 /],
])('an import error names the cause and the %s', async (_, text, expectedMessage) => {
  await previewFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a file that cannot be read gets a message', async () => {
  const device = await openImportScreen();
  const readBytes = () => Promise.reject(new Error('The provider is offline.'));
  device.importFiles.nextFile = { ...createFile(exportText), readBytes };

  await press('Choose a file');

  expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['readImportFile']);
});

describe('while an import runs', () => {
  async function startImport() {
    const device = await previewFile(exportText);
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
    const device = await previewFile(exportText);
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

describe('a file with another version of a stored entry', () => {
  async function previewVersion(changes: { body: string; updatedAt: string }) {
    const device = await previewFile(exportText);
    await press('Import');
    await press('Back');
    await press('Import');
    const journal = JSON.parse(exportText);
    Object.assign(journal.entries[1], changes);
    device.importFiles.setNextFile('history', JSON.stringify(journal));
    await press('Choose a file');
    return device;
  }

  test('says that the replaced text is kept', async () => {
    await previewVersion({ body: 'Newer text', updatedAt: '2027-02-11T00:00:00.000Z' });

    expect(
      screen.getByLabelText('Your earlier text, kept in Recently deleted: 1'),
    ).toBeOnTheScreen();
  });

  test('has nothing to import until the older version is chosen', async () => {
    await previewVersion({ body: 'Older text', updatedAt: '2027-02-09T00:00:00.000Z' });

    expect(screen.getByText('1 record differs')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('adds the older version when it is chosen', async () => {
    const device = await previewVersion({
      body: 'Older text',
      updatedAt: '2027-02-09T00:00:00.000Z',
    });

    await press(/Add the file’s version too/, 'switch');
    await press('Import');

    const { entries } = await readDatabase(device, readExportedRecords);
    expect(entries).toContainEqual(
      expect.objectContaining({ body: 'Older text', deletedAt: null }),
    );
  });
});
