import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { exportFiles } from '@/platform/exportFiles';

import { showSystemScreen } from '../../dev/fakes/systemUi';
import { startExport } from '../features/export/openExportScreen';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, flushPendingWork, openTab, press, setAppStatus } from '../support/app';
import { addEntry } from '../support/records';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The open share sheet, whose `close` resolves `shareAsync`. */
let shareSheet;

/** Like SharingModule, it needs an existing file, allows one sheet, and resolves when that closes. */
async function openShareSheet(uri, { mimeType }) {
  if (shareSheet) throw new Error('Another share request is being processed now.');
  const file = new File(uri);
  if (!file.exists) throw new Error("You don't have access to the provided file");
  const text = await file.text();
  await new Promise((close) => (shareSheet = { name: file.name, mimeType, text, close }));
  shareSheet = null;
}

function writeFile(file, text) {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((item) => (item instanceof File ? item.name : listCachedFiles(item)));
}

async function openExportScreen() {
  const device = await openAppWithAdapters(() => ({ exportFiles }), {
    seed: (transaction) => addEntry(transaction, { body: 'يوم جميل 🌙' }),
  });
  await openTab('Settings');
  await press('Export');
  return device;
}

async function closeShareSheet() {
  shareSheet.close();
  await flushPendingWork();
}

beforeEach(() => {
  shareSheet = null;
  shareAsync.mockImplementation(openShareSheet);
  // expo-print writes to a random name in the cache's Print directory.
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeFile(new File(Paths.cache, 'Print', '1F2E.pdf'), html),
    numberOfPages: 2,
  }));
  const localUri = writeFile(new File(Paths.document, 'font.ttf'), 'font');
  const asset = { localUri, downloaded: true, downloadAsync: async () => asset };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
});

test.each([
  ['JSON', /Full export/, 'maknun-2027-02-12.json', 'application/json'],
  ['CSV', /Spreadsheet/, 'maknun-2027-02-12.csv', 'text/csv'],
  ['PDF', /Printable journal/, 'maknun-2027-02-12.pdf', 'application/pdf'],
])(
  'a %s export reaches the share sheet as the only cached file',
  async (format, option, name, mimeType) => {
    await openExportScreen();
    await press(option, 'radio');

    await startExport(format);

    expect(shareSheet).toMatchObject({
      name,
      mimeType,
      text: expect.stringContaining('يوم جميل 🌙'),
    });
    expect(listCachedFiles()).toEqual([name]);
  },
);

test('a tap on Save or share under an open sheet asks for no second one', async () => {
  await openExportScreen();
  await startExport('JSON');
  shareAsync.mockClear();

  await press('Save or share');

  expect(shareAsync).not.toHaveBeenCalled();
});

describe('when the receiving app covers Maknun', () => {
  async function shareAndReturnAfter(minuteCount) {
    const device = await openExportScreen();
    await startExport('JSON');
    act(() => showSystemScreen(device.appState));
    device.clock.sleep(minuteCount * millisecondsInMinute);
    // Android delivers the chooser's result before it resumes the activity.
    await closeShareSheet();
    await setAppStatus(device, 'active');
  }

  test('the file outlives a quick return, and can be shared again after the unlock', async () => {
    await shareAndReturnAfter(1);
    await enterPasscode();
    expect(shareSheet).toBeNull();

    await press('Save or share');

    expect(shareSheet.name).toBe('maknun-2027-02-12.json');
  });

  test('a late return deletes the file before the unlock', async () => {
    await shareAndReturnAfter(10);

    expect(listCachedFiles()).toEqual([]);
  });
});

test.each([
  ['Android', 'write failed: ENOSPC (No space left on device)'],
  ['iOS', 'The file couldn’t be saved because there isn’t enough space.'],
])('a full disk, as %s reports it, is named and leaves no file', async (_platform, message) => {
  await openExportScreen();
  const writeBytes = () => {
    throw new Error(message);
  };
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ writeBytes, close: () => undefined });

  await startExport('JSON');

  expect(takeReportedOperations()).toEqual(['mutation']);
  expect(screen.getByText(/Your phone is full/)).toBeOnTheScreen();
  expect(listCachedFiles()).toEqual([]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Error occurred while printing to PDF'))],
  // ExpoPrintToFile.swift resolves with its exception when the renderer gives no data.
  ['resolves without a URI', async () => ({})],
])(
  'when expo-print %s, the screen says that the export did not finish',
  async (_outcome, print) => {
    await openExportScreen();
    printToFileAsync.mockImplementation(print);
    await press(/Printable journal/, 'radio');

    await startExport('PDF');

    expect(takeReportedOperations()).toEqual(['mutation']);
    expect(screen.getByText('The export didn’t finish')).toBeOnTheScreen();
    expect(shareSheet).toBeNull();
  },
);
