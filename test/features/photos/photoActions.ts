import { screen } from '@testing-library/react-native';

import { readPhotoJpeg } from '@/db/photos';

import { enterPasscode, openApp, press } from '../../support/app';
import { listStoredItems, readDatabase, type Device } from '../../support/device';
import { decodePixels } from '../../support/nodeImages';
import { addEntry } from '../../support/records';
import { addDraftPhotos, createTestPng } from '../../support/testImages';

/** Creates one image for each width, by which `listSavedWidths` tells the photos apart. */
export function createImages(...widths: number[]): Uint8Array[] {
  return widths.map((width) => createTestPng({ width }));
}

/** The fake picker sends the app to the background, as Android's does, so the app locks. */
export async function pickImages(device: Device, images: Uint8Array[], label = 'Photos') {
  device.images.nextImages = images;
  await press(label);
  await enterPasscode();
}

export async function listSavedPhotoIds(device: Device): Promise<string[]> {
  const records = await listStoredItems(device);
  return records.flatMap((record) => (record.type === 'entry' ? record.photoIds : []));
}

export async function listSavedWidths(device: Device) {
  const ids = await listSavedPhotoIds(device);
  const jpegs = await readDatabase(device, (sql) =>
    Promise.all(ids.map((id) => readPhotoJpeg(sql, id))),
  );
  return jpegs.map((jpeg) => decodePixels(jpeg!)?.width);
}

export async function countStoredPhotos(device: Device): Promise<number> {
  const rows = await readDatabase(device, (sql) => sql.query('SELECT 1 FROM photo_images'));
  return rows.length;
}

export function countVisiblePhotos(): number {
  return screen.queryAllByTestId(/^photo-/).length;
}

/** Today shows one entry, titled "Sea". */
export function openAppWithPhotoEntry(photoCount: number, body = 'A calm day') {
  return openApp({
    async seed(transaction) {
      const photoIds = await addDraftPhotos(transaction, photoCount);
      await addEntry(transaction, { title: 'Sea', body, photoIds });
    },
  });
}
