import { limitImageSize } from '@/domain/photos';
import { createPhoto } from '@/services/images';

import { decodePixels, nodeImages } from '../support/nodeImages';
import { addJpegSegment, createTestJpeg, createTestPng } from '../support/testImages';

const JPEG = createTestJpeg();

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [640, 480, 640, 480],
  [10_000, 1, 2048, 1],
])('%i × %i is limited to %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(limitImageSize({ width, height }, 2_048)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

describe.each([createTestJpeg, createTestPng])('a large image of %p', (createImage) => {
  let photo;

  beforeAll(async () => {
    photo = await createPhoto(nodeImages, createImage({ width: 4_096, height: 40 }));
  });

  test('is scaled to 2,048 pixels', () => {
    expect(photo).toMatchObject({ width: 2_048, height: 20 });
    expect(decodePixels(photo.jpeg)).toMatchObject({ width: 2_048, height: 20 });
  });

  test('has a thumbnail of 400 pixels', () => {
    expect(decodePixels(photo.thumbnailJpeg)).toMatchObject({ width: 400, height: 4 });
  });
});

test.each([
  ['EXIF', addJpegSegment(JPEG, 'Exif\0\0GPS-MARKER')],
  ['IPTC', addJpegSegment(JPEG, 'Photoshop 3.0\0GPS-MARKER', 0xed)],
  ['a comment', addJpegSegment(JPEG, 'GPS-MARKER', 0xfe)],
  ['trailing data', Uint8Array.of(...JPEG, ...Buffer.from('GPS-MARKER'), 0xff, 0xd9)],
])('%s is removed', async (_name, bytes) => {
  const photo = await createPhoto(nodeImages, bytes);

  expect(Buffer.from(photo!.jpeg).includes('GPS-MARKER')).toBe(false);
});

test('a stored JPEG keeps its bytes, also from an encoder that writes EXIF and a color profile', async () => {
  const profiledJpeg = addJpegSegment(JPEG, 'ICC_PROFILE\0', 0xe2);
  const encodeJpeg = async () => addJpegSegment(profiledJpeg, 'Exif\0\0');
  const images = { decodeImage: async () => ({ width: 32, height: 24, encodeJpeg, release() {} }) };
  const photo = await createPhoto(images, createTestPng());

  const importedPhoto = await createPhoto(nodeImages, photo!.jpeg);

  expect(importedPhoto!.jpeg).toEqual(profiledJpeg);
});

test.each([
  ['text', new TextEncoder().encode('Not an image')],
  ['an empty file', new Uint8Array()],
  ['a cut JPEG', JPEG.subarray(0, 200)],
  ['a cut PNG', createTestPng().subarray(0, 40)],
])('%s is unreadable', async (_name, bytes) => {
  expect(await createPhoto(nodeImages, bytes)).toBeNull();
});

test('output that a full disk has cut is an error', async () => {
  const encodeJpeg = async () => JPEG.subarray(0, -4);
  const images = { decodeImage: async () => ({ width: 32, height: 24, encodeJpeg, release() {} }) };

  await expect(createPhoto(images, createTestPng())).rejects.toThrow('not a whole JPEG');
});
