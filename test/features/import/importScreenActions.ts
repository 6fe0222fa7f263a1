import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushPendingWork, openApp, openTab, press } from '../../support/app';
import type { Device } from '../../support/device';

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
