import { screen } from '@testing-library/react-native';

import { buildDaylioCsv } from './files';
import { openImportScreen } from './importScreenActions';
import { flushPendingWork, press } from '../../support/app';
import { createDeferred } from '../../support/deferred';

async function startCopy() {
  const device = await openImportScreen();
  const copy = createDeferred();
  device.importFiles.setNextFile('history', buildDaylioCsv({}));
  device.importFiles.copyCompletion = copy.promise;
  await press('Choose a file');

  async function finishCopy() {
    copy.resolve();
    await flushPendingWork();
  }
  return { device, finishCopy };
}

test('the screen shows progress until the picked file is copied', async () => {
  const { finishCopy } = await startCopy();
  expect(screen.getByRole('progressbar', { name: 'Opening the file' })).toBeVisible();

  await finishCopy();

  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('after leaving during the copy, the file is never read', async () => {
  const { device, finishCopy } = await startCopy();
  const readSpy = jest.spyOn(device.importFiles.nextFile, 'readBytes');
  await press('Back');

  await finishCopy();

  expect(readSpy).not.toHaveBeenCalled();
});

test('after leaving during the copy, the file is deleted', async () => {
  const { device, finishCopy } = await startCopy();
  await press('Back');

  await finishCopy();

  expect(device.importFiles.copiedFileNames).toEqual([]);
});
