import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { importFiles } from '@/platform/importFiles';
import { TEMPORARY_FILE_LIFETIME_MINUTES } from '@/session/temporaryFiles';

import { buildDaylioCsv, DAYLIO_HEADER } from '../features/import/files';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, flushPendingWork, openTab, press } from '../support/app';
import { listStoredItems } from '../support/device';
import { mockDocumentPicker, mockReadAsString } from '../support/mockDocumentPicker';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo-application', () => ({ applicationId: 'app.maknun.journal' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const daylioText = buildDaylioCsv({ full_date: '2027-02-12', time: '08:00', note: 'صباح هادئ' });

async function openPicker() {
  const device = await openAppWithAdapters(() => ({ importFiles }));
  const picker = mockDocumentPicker(device.appState);
  mockReadAsString();
  await openTab('Settings');
  await press('Import');
  await press('Choose a file');
  return { device, picker };
}

/** Android's picker sent the app to the background, so the app comes back locked. */
async function returnFromPicker(closePicker: () => void): Promise<void> {
  act(closePicker);
  await flushPendingWork();
  if (Platform.OS === 'android') await enterPasscode();
}

test('a picked file is imported', async () => {
  const { device, picker } = await openPicker();

  await returnFromPicker(() => picker.selectFile('daylio.csv', `\ufeff${daylioText}`));
  await press('Import');

  expect(await listStoredItems(device)).toMatchObject([{ score: 4, note: 'صباح هادئ' }]);
});

test('a picked file is not deleted with the expired files of an earlier pick', async () => {
  const { device, picker } = await openPicker();
  await returnFromPicker(picker.cancelPick);
  await press('Choose a file');
  device.clock.sleep(TEMPORARY_FILE_LIFETIME_MINUTES * 60_000);

  await returnFromPicker(() => picker.selectFile('daylio.csv', daylioText));

  expect(screen.getByLabelText('New mood logs: 1')).toBeOnTheScreen();
});

test('no copy of the file remains at the preview', async () => {
  const { picker } = await openPicker();

  await returnFromPicker(() => picker.selectFile('daylio.csv', daylioText));

  expect(picker.listRemainingCopies()).toEqual([]);
});

test('the picker opens again after it was cancelled', async () => {
  const { picker } = await openPicker();
  await returnFromPicker(picker.cancelPick);

  await press('Choose a file');
  await returnFromPicker(() => picker.selectFile('daylio.csv', daylioText));

  expect(screen.getByText('daylio.csv')).toBeOnTheScreen();
});

test('a file that the picker cannot copy gets a message', async () => {
  const { picker } = await openPicker();

  await returnFromPicker(picker.failCopy);

  expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['readImportFile']);
});

test('Windows-1256 text is rejected as not UTF-8', async () => {
  const { picker } = await openPicker();
  const bytes = Buffer.from(`${DAYLIO_HEADER}\n2024-03-31,,,20:05,good,,,\xe3\xd1\xcd\n`, 'latin1');

  await returnFromPicker(() => picker.selectFile('daylio.csv', new Uint8Array(bytes)));

  expect(screen.getByText('This isn’t UTF-8 text')).toBeOnTheScreen();
});
