import { screen } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';

import { buildDaylioCsv, createFile, DAYLIO_HEADER } from './files';
import {
  chooseFace,
  countMoodLogs,
  ENGLISH_EXPORT_TEXT,
  openImportScreen,
  previewFile,
} from './importScreenActions';
import { enterPasscode, press, setAppStatus } from '../../support/app';
import { readDatabase } from '../../support/device';
import { readExportedRecords } from '../../support/exportedRecords';
import { takeReportedOperations } from '../../support/reportedErrors';

test('a cancelled picker leaves the first step', async () => {
  await openImportScreen();

  await press('Choose a file');

  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});

test('the preview shows the counts', async () => {
  await previewFile(ENGLISH_EXPORT_TEXT);

  expect(screen.getByLabelText('New entries: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('To Recently deleted: 2')).toBeOnTheScreen();
});

test('the preview stores nothing', async () => {
  const device = await previewFile(ENGLISH_EXPORT_TEXT);

  expect(await countMoodLogs(device)).toBe(0);
});

test('the unencrypted copy of the file is deleted once it is read', async () => {
  const device = await previewFile(ENGLISH_EXPORT_TEXT);

  expect(device.importFiles.copiedFileNames).toEqual([]);
});

test('the preview survives the lock', async () => {
  const device = await previewFile(ENGLISH_EXPORT_TEXT);

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  await enterPasscode();

  expect(screen.getByLabelText('New entries: 2')).toBeOnTheScreen();
});

test('the preview says that the theme and icon need Premium', async () => {
  await previewFile(ENGLISH_EXPORT_TEXT);

  expect(screen.getByText(/theme and icon aren’t restored without Premium/)).toBeOnTheScreen();
});

test('the preferences stay when their switch is off', async () => {
  const device = await previewFile(ENGLISH_EXPORT_TEXT);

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
  [
    'record',
    ENGLISH_EXPORT_TEXT.replace('"score": 2', '"score": 9'),
    /The score field of mood log 2 /,
  ],
])('an import error names the cause and the %s', async (_, text, expectedMessage) => {
  await previewFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a file that cannot be read gets a message', async () => {
  const device = await openImportScreen();
  const readBytes = () => Promise.reject(new Error('The provider is offline.'));
  device.importFiles.nextFile = { ...createFile(ENGLISH_EXPORT_TEXT), readBytes };

  await press('Choose a file');

  expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['readImportFile']);
});

describe('a file with another version of a stored entry', () => {
  async function previewVersion(changes: { body: string; updatedAt: string }) {
    const device = await previewFile(ENGLISH_EXPORT_TEXT);
    await press('Import');
    await press('Back');
    await press('Import');
    const journal = JSON.parse(ENGLISH_EXPORT_TEXT);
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
