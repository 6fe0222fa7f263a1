import { screen } from '@testing-library/react-native';

import { TEMPORARY_FILE_LIFETIME_MINUTES } from '@/session/temporaryFiles';

import { previewFile } from './importScreenActions';
import { enterPasscode, press, setAppStatus } from '../../support/app';
import { buildDayOneJson, buildDayOnePhotoFields } from '../../support/foreignFiles';
import { createTestJpeg } from '../../support/testImages';
import { buildZip, corruptContent } from '../../support/zipFiles';

const lastJpeg = createTestJpeg({ shade: 200 });
const zip = buildZip(
  {
    'Journal.json': buildDayOneJson({ ...buildDayOnePhotoFields(['a', 'b']), text: 'Text' }),
    'photos/a.jpeg': createTestJpeg(),
    'photos/b.jpeg': lastJpeg,
  },
  0,
);

async function importCorruptPhoto() {
  const device = await previewFile(corruptContent(zip, lastJpeg));
  await press('Import');
  return device;
}

test('the result of "Import the rest" counts the imported photo and the corrupt one', async () => {
  await importCorruptPhoto();

  await press('Import the rest');

  expect(screen.getByLabelText('New photos: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missing or unreadable photos: 1')).toBeOnTheScreen();
});

test('corrupt JSON does not offer "Import the rest"', async () => {
  await previewFile(corruptContent(zip, 'Text'));

  expect(screen.getByText('This zip is cut off or damaged')).toBeOnTheScreen();
  expect(screen.queryByText('Import the rest')).toBeNull();
});

describe("the picker's copy of an archive with a corrupt photo", () => {
  test('stays while the rest can be imported', async () => {
    const { importFiles } = await importCorruptPhoto();

    expect(importFiles.copiedFileNames).toHaveLength(1);
  });

  test.each(['Import the rest', 'Back'])('is deleted after %s', async (buttonName) => {
    const { importFiles } = await importCorruptPhoto();

    await press(buttonName);

    expect(importFiles.copiedFileNames).toEqual([]);
  });

  test('is asked for again after it has expired', async () => {
    const device = await importCorruptPhoto();
    await setAppStatus(device, 'background');
    device.clock.sleep(TEMPORARY_FILE_LIFETIME_MINUTES * 60_000);

    await setAppStatus(device, 'active');
    await enterPasscode();

    expect(screen.getByText('Choose the file again')).toBeOnTheScreen();
  });
});
