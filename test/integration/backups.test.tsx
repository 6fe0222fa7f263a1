import { act, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { backupDirectories } from '@/platform/backupDirectories';
import { backupFiles } from '@/platform/backupFiles';

import {
  confirmShownKey,
  enterRecoveryKey,
  openBackupScreen,
} from '../features/backup/backupActions';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, flushPendingWork, press } from '../support/app';
import { reduceKeyDerivationCost } from '../support/keyDerivation';
import { CLOUD_TREE_URI, mockDirectoryPicker, mockSqlite } from '../support/mockBackupLibraries';
import { mockDocumentPicker } from '../support/mockDocumentPicker';
import { addEntry } from '../support/records';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('expo-application', () => ({ applicationId: 'app.maknun.journal' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(),
  StorageAccessFramework: { readDirectoryAsync: jest.fn() },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

reduceKeyDerivationCost();

/** Android's pickers send the app to the background, so the app comes back locked. */
async function returnFromPicker(closePicker: () => void): Promise<void> {
  act(closePicker);
  await flushPendingWork();
  if (Platform.OS === 'android') await enterPasscode();
}

async function showNewKey(treeUri?: string) {
  const device = await openAppWithAdapters(
    (fakes) => {
      mockSqlite(fakes);
      return { backupDirectories, backupFiles };
    },
    { seed: addEntry },
  );
  await openBackupScreen();
  await press('Set up backups');
  await enterPasscode();
  return { device, picker: mockDirectoryPicker(device, treeUri) };
}

async function setUpBackups(treeUri?: string) {
  const { device, picker } = await showNewKey(treeUri);
  const recoveryKey = await confirmShownKey();
  await press('Choose a folder');
  await returnFromPicker(picker.selectDirectory);
  return { device, directory: picker.directory, recoveryKey };
}

test('the screen names the picked directory', async () => {
  await setUpBackups();

  expect(screen.getByText('Documents')).toBeOnTheScreen();
});

describe('a backup in the picked directory', () => {
  async function openThroughDocumentPicker() {
    const { device, directory, recoveryKey } = await setUpBackups();
    const [file] = directory.list();
    const documentPicker = mockDocumentPicker(device.appState);
    await press('Restore from a backup');
    await press('Choose another file');
    await returnFromPicker(() => documentPicker.selectFile(file.name, file.bytesSync()));
    await enterRecoveryKey(recoveryKey);
    return documentPicker;
  }

  test('opens through the document picker', async () => {
    await openThroughDocumentPicker();

    expect(screen.getByText('Your backup is intact')).toBeOnTheScreen();
  });

  test('leaves no picker copy once it is opened', async () => {
    const documentPicker = await openThroughDocumentPicker();

    expect(documentPicker.listRemainingCopies()).toEqual([]);
  });
});

describe('after four backups', () => {
  let extensions;
  let workingFiles;

  // One launch serves these tests, because each backup derives its key at the real cost.
  beforeAll(async () => {
    const { directory } = await setUpBackups();
    directory.createFile('passport.pdf', 'application/pdf');

    for (let index = 0; index < 3; index += 1) await press('Back up now');

    extensions = directory.list().map((file) => file.extension);
    workingFiles = new Directory(Paths.cache, 'backups').list();
  });

  test('the directory holds three of them', () => {
    expect(extensions.filter((extension) => extension === '.bin')).toHaveLength(3);
  });

  test('the directory keeps its other files', () => {
    expect(extensions.filter((extension) => extension !== '.bin')).toEqual(['.pdf']);
  });

  test('the cache holds no working file', () => {
    expect(workingFiles).toEqual([]);
  });
});

test('a cloud directory gets verified backups, which rotate', async () => {
  const { directory } = await setUpBackups(CLOUD_TREE_URI);

  for (let index = 0; index < 3; index += 1) await press('Back up now');

  expect(takeReportedOperations()).toEqual([]);
  expect(directory.list()).toHaveLength(3);
});

test('a deleted directory is named', async () => {
  const { directory } = await setUpBackups();
  directory.delete();

  await press('Back up now');

  expect(screen.getByRole('heading', { name: 'Can’t reach the backup folder' })).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['createBackup', 'listBackups']);
});

describe('after the directory picker is closed', () => {
  beforeEach(async () => {
    const { picker } = await showNewKey();
    await confirmShownKey();
    await press('Choose a folder');
    await returnFromPicker(picker.cancelPick);
  });

  test('no error is reported', () => {
    expect(takeReportedOperations()).toEqual([]);
  });

  test('a copy can still be sent', async () => {
    await press('Send a copy off this phone');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.bin$/), {
      mimeType: 'application/octet-stream',
    });
  });
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await showNewKey();

  await press('Print');
  if (Platform.OS === 'android') await press('Continue');

  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Recovery key') });
  expect(screen.queryByText(/didn’t print/)).toBeNull();
});
