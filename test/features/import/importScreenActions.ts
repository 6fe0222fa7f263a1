import { fireEvent, screen, within } from '@testing-library/react-native';

import { readFixture } from './files';
import { flushPendingWork, openApp, openTab, press } from '../../support/app';
import { readDatabase, type Device } from '../../support/device';
import { readExportedRecords } from '../../support/exportedRecords';

export const ENGLISH_EXPORT_TEXT = readFixture('export-v1.json').replace('"ar"', '"en"');

export async function openImportScreen(): Promise<Device> {
  const device = await openApp();
  await openTab('Settings');
  await press('Import');
  return device;
}

export async function previewFile(content: string | Uint8Array): Promise<Device> {
  const device = await openImportScreen();
  device.importFiles.setNextFile('history', content);
  await press('Choose a file');
  return device;
}

export async function chooseFace(moodLabel: string, faceName: string): Promise<void> {
  fireEvent.press(within(screen.getByLabelText(moodLabel)).getByRole('radio', { name: faceName }));
  await flushPendingWork();
}

export async function countMoodLogs(device: Device): Promise<number> {
  return (await readDatabase(device, readExportedRecords)).moodLogs.length;
}
