import { screen } from '@testing-library/react-native';

import { addWorkedExample } from './workedExample';
import { enterPasscode, openApp, openTab, press } from '../../support/app';
import { selectDay } from '../../support/datePicker';
import { takeReportedOperations } from '../../support/reportedErrors';

async function openReport(seed = addWorkedExample) {
  const { exportFiles } = await openApp({ seed });
  await openTab('Insights');
  await press('Report');
  return exportFiles;
}

describe('the default report', () => {
  let sharedFiles;

  beforeAll(async () => {
    const exportFiles = await openReport();
    await press('Share PDF');
    sharedFiles = exportFiles.sharedFiles;
  });

  test('is shared as a PDF without a passcode', () => {
    expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  test('covers four weeks', () => {
    expect(sharedFiles[0].uri).toBe('mood-report-2027-01-16-to-2027-02-12.pdf');
  });

  test('holds none of the user’s text', () => {
    expect(sharedFiles[0].text).not.toMatch(/Uneasy|Slept badly/);
  });
});

test('the preview follows the chosen number of weeks', async () => {
  await openReport();

  await press('2 weeks', 'radio');

  expect(screen.getByLabelText('Mood over time: mean 4.0, lowest 4, highest 4')).toBeOnTheScreen();
});

test('a custom range names the file', async () => {
  const exportFiles = await openReport();
  await press('Date range', 'radio');
  await press(/^From/);
  await selectDay('2027-01-20');
  await press('Done');

  await press('Share PDF');

  expect(exportFiles.sharedFiles[0].uri).toBe('mood-report-2027-01-20-to-2027-02-12.pdf');
});

test('another language applies to the preview', async () => {
  await openReport();

  await press('العربية', 'radio');

  expect(screen.getByText('متوسط المزاج')).toBeOnTheScreen();
});

test('another language applies to the file that the English screen shares', async () => {
  const exportFiles = await openReport();
  await press('العربية', 'radio');

  await press('Share PDF');

  expect(exportFiles.sharedFiles[0].text).toContain('<html lang="ar" dir="rtl">');
});

describe.each([
  [/Activities and feelings/, 'Uneasy'],
  [/Mood notes/, 'Slept badly'],
])('with %s on', (switchName, text) => {
  let exportFiles;

  beforeEach(async () => {
    exportFiles = await openReport();
    await press(switchName, 'switch');
  });

  test('the preview shows the text', () => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('no file is written before the passcode is entered', async () => {
    await press('Share PDF');

    expect(exportFiles.files.size).toBe(0);
  });

  test('the shared file holds the text', async () => {
    await press('Share PDF');
    await enterPasscode();

    expect(exportFiles.sharedFiles[0].text).toContain(text);
  });
});

test('a range without logs says what to do, and cannot be shared', async () => {
  await openReport(async () => undefined);

  expect(screen.getByText(/Choose other dates/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('a failed print can be tried again', async () => {
  const exportFiles = await openReport();
  jest.spyOn(exportFiles, 'printPdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Share PDF');
  expect(takeReportedOperations()).toEqual(['mutation']);

  await press('Try again');

  expect(exportFiles.sharedFiles).toHaveLength(1);
});
