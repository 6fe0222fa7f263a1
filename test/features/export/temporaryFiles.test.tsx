import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { openExportScreen, startExport } from './openExportScreen';
import { enterPasscode, press, setAppStatus } from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';

async function returnAfterMinutes(device, minuteCount) {
  await setAppStatus(device, 'background');
  device.clock.sleep(minuteCount * millisecondsInMinute);
  await setAppStatus(device, 'active');
}

async function exportJournal() {
  const device = await openExportScreen();
  await startExport('JSON');
  return device;
}

test.each([
  [9, 1],
  [10, 0],
])('a return %i minutes after an export leaves %i files', async (minuteCount, fileCount) => {
  const device = await exportJournal();

  await returnAfterMinutes(device, minuteCount);

  expect(device.exportFiles.files.size).toBe(fileCount);
});

test('sharing the file again restarts its ten minutes', async () => {
  const device = await exportJournal();
  device.clock.sleep(9 * millisecondsInMinute);
  await press('Save or share');

  await returnAfterMinutes(device, 9);

  expect(device.exportFiles.files.size).toBe(1);
});

test('the screen stops offering a file that has been deleted', async () => {
  const device = await exportJournal();

  await returnAfterMinutes(device, 10);
  await enterPasscode();

  expect(screen.queryByText('Your file is ready')).toBeNull();
  expect(screen.getByRole('button', { name: 'Export JSON' })).toBeOnTheScreen();
});

test('a failed deletion is repeated at the next return', async () => {
  const device = await exportJournal();
  jest.spyOn(device.exportFiles, 'deleteAll').mockRejectedValueOnce(new Error('EBUSY'));
  await returnAfterMinutes(device, 10);
  expect(takeReportedOperations()).toEqual(['deleteTemporaryFiles']);

  await returnAfterMinutes(device, 0);

  expect(device.exportFiles.files.size).toBe(0);
});

test('a return during a long export does not delete its partial file', async () => {
  const device = await exportJournal();
  await press('Done');
  const { createWriter } = device.exportFiles;
  device.exportFiles.createWriter = async (fileName) => ({
    ...(await createWriter(fileName)),
    commit: () => new Promise(() => undefined),
  });
  await startExport('JSON');

  await returnAfterMinutes(device, 30);

  expect(device.exportFiles.files.size).toBe(1);
});
