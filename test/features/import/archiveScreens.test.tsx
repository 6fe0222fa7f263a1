import { screen } from '@testing-library/react-native';

import { TEMPORARY_FILE_LIFETIME_MINUTES } from '@/session/temporaryFiles';

import { previewFile } from './importScreenActions';
import { enterPasscode, press, setAppStatus } from '../../support/app';
import { buildDayOneJson, buildDayOnePhotoFields } from '../../support/foreignFiles';
import { createTestJpeg } from '../../support/testImages';
import { buildZip, corruptContent } from '../../support/zipFiles';

const jpeg = createTestJpeg();
const json = buildDayOneJson({ ...buildDayOnePhotoFields(['a', 'b', 'c']), videos: [{}] });
const zip = buildZip({ 'Journal.json': json, 'photos/a.jpeg': jpeg, 'photos/b.jpeg': 'no' }, 0);

test('the preview counts the photos and what will not come', async () => {
  await previewFile(zip);

  expect(screen.getByLabelText('New photos: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missing or unreadable photos: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Videos: 1')).toBeOnTheScreen();
});

test('the result also counts an image that could not be decoded', async () => {
  await previewFile(zip);

  await press('Import');

  expect(screen.getByLabelText('New photos: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missing or unreadable photos: 2')).toBeOnTheScreen();
});

test('a file of which nothing can come says why', async () => {
  await previewFile(json);

  expect(screen.getByText('It has nothing more that can join your journal.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries with no text or photo: 1')).toBeOnTheScreen();
});

test('a corrupt photo gets a message', async () => {
  await previewFile(corruptContent(zip, jpeg));

  await press('Import');

  expect(screen.getByText('A photo is damaged')).toBeOnTheScreen();
});

describe("the picker's copy of an archive", () => {
  test('stays when the picker is opened again and cancelled', async () => {
    const { importFiles } = await previewFile(zip);
    importFiles.nextFile = null;

    await press('Choose another file');

    expect(importFiles.copiedFileNames).toHaveLength(1);
  });

  test.each(['Import', 'Back'])('is deleted after %s', async (buttonName) => {
    const { importFiles } = await previewFile(zip);

    await press(buttonName);

    expect(importFiles.copiedFileNames).toEqual([]);
  });

  async function returnAfterExpiry() {
    const device = await previewFile(zip);
    await setAppStatus(device, 'background');
    device.clock.sleep(TEMPORARY_FILE_LIFETIME_MINUTES * 60_000);
    await setAppStatus(device, 'active');
    await enterPasscode();
    return device;
  }

  test('is deleted after it has expired', async () => {
    const { importFiles } = await returnAfterExpiry();

    expect(importFiles.copiedFileNames).toEqual([]);
  });

  test('is asked for again after it has expired', async () => {
    await returnAfterExpiry();

    expect(screen.getByText('Choose the file again')).toBeOnTheScreen();
  });
});
