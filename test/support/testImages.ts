import { PNG } from 'pngjs';

import { insertPhoto } from '@/db/photos';
import type { Transaction } from '@/db/write';
import type { Photo } from '@/domain/photos';

import { encodePixels } from './nodeImages';

interface TestImageOptions {
  width?: number;
  height?: number;
  /** The grey level of every pixel, which tells images apart. */
  shade?: number;
}

function createPixels({ width = 32, height = 24, shade = 128 }: TestImageOptions) {
  const data = Buffer.alloc(width * height * 4, Uint8Array.of(shade, shade, shade, 255));
  return { width, height, data };
}

/** A JPEG without metadata. */
export function createTestJpeg(options: TestImageOptions = {}): Uint8Array {
  return encodePixels(createPixels(options));
}

export function createTestPng(options: TestImageOptions = {}): Uint8Array {
  return new Uint8Array(PNG.sync.write(Object.assign(new PNG(), createPixels(options))));
}

/** Inserts a segment after the start of `jpeg`. The default `marker` is that of EXIF and XMP. */
export function addJpegSegment(jpeg: Uint8Array, payload: string, marker = 0xe1): Uint8Array {
  const length = payload.length + 2;
  const header = Uint8Array.of(0xff, marker, length >> 8, length & 0xff);
  const parts = [jpeg.subarray(0, 2), header, Buffer.from(payload, 'latin1'), jpeg.subarray(2)];
  return new Uint8Array(Buffer.concat(parts));
}

export function createTestPhoto(options: TestImageOptions = {}): Photo {
  const { width, height } = createPixels(options);
  const thumbnailJpeg = createTestJpeg({ ...options, width: 8, height: 6 });
  return { width, height, jpeg: createTestJpeg(options), thumbnailJpeg };
}

/** Stores `photoCount` photos as a draft does, and resolves to their ids. */
export async function addDraftPhotos(transaction: Transaction, photoCount: number) {
  const ids = Array.from({ length: photoCount }, () => transaction.createId());
  for (const [index, id] of ids.entries()) {
    await insertPhoto(transaction, id, createTestPhoto({ shade: index * 20 }), { isDraft: true });
  }
  return ids;
}
