import { fromByteArray } from 'base64-js';

import { readPhotoJpeg } from '@/db/photos';
import { limitImageSize } from '@/domain/photos';
import { JPEG_DATA_URI_PREFIX } from '@/lib/jpeg';
import { html, type Markup } from '@/lib/markup';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ImageDecoder } from '@/services/images';

/** About 280 pixels an inch at the printed size, and a sixth of a stored photo's pixels. */
const PRINT_SIDE_LENGTH = 800;

/** Rejects when the photo cannot be read, so that no PDF silently lacks one. */
export async function renderPhoto(
  sql: SqlExecutor,
  images: ImageDecoder,
  photoId: string,
): Promise<Markup> {
  const jpeg = await readPhotoJpeg(sql, photoId);
  const image = jpeg && (await images.decodeImage(jpeg));
  if (!image) throw new Error(`The photo "${photoId}" is missing or cannot be decoded.`);
  try {
    const printJpeg = await image.encodeJpeg(limitImageSize(image, PRINT_SIDE_LENGTH));
    return html`<img alt="" src="${JPEG_DATA_URI_PREFIX + fromByteArray(printJpeg)}" />`;
  } finally {
    image.release();
  }
}
