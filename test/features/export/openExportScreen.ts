import { enterPasscode, openApp, openTab, press, type AppOptions } from '../../support/app';

export async function openExportScreen(options?: AppOptions) {
  const device = await openApp(options);
  await openTab('Settings');
  await press('Export');
  return device;
}

export async function startExport(format: 'JSON' | 'CSV' | 'PDF'): Promise<void> {
  await press(`Export ${format}`);
  await enterPasscode();
}
