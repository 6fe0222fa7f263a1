import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { readPhotoJpeg } from '@/db/photos';
import { createImages } from '@/platform/images';

import {
  countVisiblePhotos,
  listSavedPhotoIds,
  listSavedWidths,
} from '../features/photos/photoActions';
import { openAppWithAdapters } from '../support/adapters';
import { enterPasscode, flushPendingWork, launchApp, press, startEntry } from '../support/app';
import { readDatabase } from '../support/device';
import { restartAndUnlock } from '../support/drafts';
import {
  listCacheFiles,
  mockImageManipulator,
  mockImagePicker,
} from '../support/mockImageLibraries';
import { takeReportedOperations } from '../support/reportedErrors';
import { addJpegSegment, createTestJpeg } from '../support/testImages';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CAMERA_JPEG = addJpegSegment(createTestJpeg({ width: 4_096, height: 16 }), 'Exif\0\0GPS');

async function openPicker() {
  const device = await openAppWithAdapters(({ reportError }) => ({
    images: createImages(reportError),
  }));
  const picker = mockImagePicker(device.appState);
  const manipulator = mockImageManipulator();
  await startEntry('At the sea');
  await press('Photos');
  return { device, picker, manipulator };
}

/** Android's picker sent the app to the background, so the app comes back locked. */
async function returnFromPicker(closePicker: () => void): Promise<void> {
  act(closePicker);
  await flushPendingWork();
  if (Platform.OS === 'android') await enterPasscode();
}

async function saveEntryWithImage(bytes: Uint8Array) {
  const { device, picker } = await openPicker();
  await returnFromPicker(() => picker.selectImages([bytes]));
  await press('Save');
  const [photoId] = await listSavedPhotoIds(device);
  const jpeg = await readDatabase(device, (sql) => readPhotoJpeg(sql, photoId!));
  return { device, jpeg: Buffer.from(jpeg!) };
}

test('a camera photo is stored scaled', async () => {
  const { device } = await saveEntryWithImage(CAMERA_JPEG);

  expect(await listSavedWidths(device)).toEqual([2_048]);
});

test('a camera photo is stored without EXIF', async () => {
  const { jpeg } = await saveEntryWithImage(CAMERA_JPEG);

  expect(jpeg.includes('Exif')).toBe(false);
});

test("a marker inside a photo's bytes is in no plain stored file", async () => {
  const marker = 'PHOTO-MARKER';
  const { device, jpeg } = await saveEntryWithImage(
    addJpegSegment(createTestJpeg(), `ICC_PROFILE\0${marker}`, 0xe2),
  );

  const directory = path.dirname(device.databasePath);
  const storedBytes = Buffer.concat([
    ...readdirSync(directory).map((name) => readFileSync(path.join(directory, name))),
    ...[...device.draftStorage.items.values()].map((value) => Buffer.from(value, 'base64')),
  ]);
  expect(jpeg.includes(marker)).toBe(true);
  expect(storedBytes.includes(marker)).toBe(false);
  expect(listCacheFiles()).toEqual([]);
});

describe('a pick with one unreadable image', () => {
  async function pickWithUnreadableImage() {
    const { picker, manipulator } = await openPicker();
    await returnFromPicker(() => picker.selectImages([CAMERA_JPEG, Uint8Array.of(1, 2, 3)]));
    expect(takeReportedOperations()).toEqual(['decodeImage']);
    return manipulator;
  }

  test('shows an error', async () => {
    await pickWithUnreadableImage();

    expect(screen.getByText(/A photo couldn’t be read/)).toBeOnTheScreen();
  });

  test('releases every native image', async () => {
    const manipulator = await pickWithUnreadableImage();

    expect(manipulator.unreleasedObjects.size).toBe(0);
  });

  test('leaves no copy', async () => {
    await pickWithUnreadableImage();

    expect(listCacheFiles()).toEqual([]);
  });
});

test('the picker is limited to the photos that the entry still holds', async () => {
  const { picker } = await openPicker();
  await returnFromPicker(() => picker.selectImages([CAMERA_JPEG]));

  await press('Add photos');

  expect(jest.mocked(launchImageLibraryAsync).mock.lastCall).toMatchObject([{ selectionLimit: 9 }]);
});

test('cancelling changes nothing', async () => {
  const { picker } = await openPicker();

  await returnFromPicker(() => picker.selectImages([]));

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

describe('a failed pick', () => {
  beforeEach(async () => {
    const { picker } = await openPicker();
    await returnFromPicker(() => picker.failAfterCopying([CAMERA_JPEG]));
    expect(takeReportedOperations()).toEqual(['addPhotos']);
  });

  test('shows an error beside the unchanged text', () => {
    expect(screen.getByText(/A photo wasn’t added/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('At the sea')).toBeOnTheScreen();
  });

  test('leaves no copy', () => {
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('a selection made after the app was killed', () => {
  beforeEach(async () => {
    const { device, picker } = await openPicker();
    picker.selectAfterActivityDestruction([CAMERA_JPEG]);
    await restartAndUnlock(device);
    await flushPendingWork();
  });

  test('reaches the editor', () => {
    expect(countVisiblePhotos()).toBe(1);
  });

  test('leaves no copy', () => {
    expect(listCacheFiles()).toEqual([]);
  });
});

test("a launch deletes the copies that a kill left, and no other library's file", async () => {
  const { device, picker } = await openPicker();
  const otherFile = new File(Paths.cache, 'ExponentAsset-font.ttf');
  otherFile.create();
  screen.unmount();
  jest.spyOn(File.prototype, 'bytes').mockReturnValueOnce(new Promise(() => undefined));
  picker.selectImages([CAMERA_JPEG]);

  await launchApp(device);

  expect(listCacheFiles().map((file) => file.name)).toEqual([otherFile.name]);
  otherFile.delete();
});
