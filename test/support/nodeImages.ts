import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';

import type { ImageSize } from '@/domain/photos';
import type { ImageDecoder } from '@/services/images';

const JPEG_QUALITY = 80;
const CHANNEL_COUNT = 4;
const PNG_FIRST_BYTE = 0x89;

/** RGBA, row by row. */
export interface Pixels extends ImageSize {
  data: Uint8Array;
}

export function decodePixels(bytes: Uint8Array): Pixels | null {
  try {
    return bytes[0] === PNG_FIRST_BYTE
      ? PNG.sync.read(Buffer.from(bytes))
      : decode(bytes, { useTArray: true, tolerantDecoding: false });
  } catch {
    return null;
  }
}

export function encodePixels({ width, height, data }: Pixels): Uint8Array {
  return new Uint8Array(encode({ width, height, data }, JPEG_QUALITY).data);
}

/** Takes the nearest pixel. */
function scalePixels(source: Pixels, { width, height }: ImageSize): Pixels {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const sourceView = new DataView(source.data.buffer, source.data.byteOffset);
  const view = new DataView(data.buffer);
  for (let y = 0; y < height; y += 1) {
    const rowStart = Math.floor((y * source.height) / height) * source.width;
    for (let x = 0; x < width; x += 1) {
      const sourceIndex = rowStart + Math.floor((x * source.width) / width);
      const color = sourceView.getUint32(sourceIndex * CHANNEL_COUNT);
      view.setUint32((y * width + x) * CHANNEL_COUNT, color);
    }
  }
  return { width, height, data };
}

/** Decodes JPEG and PNG in JavaScript. Unlike a phone, it ignores the EXIF orientation. */
export const nodeImages: ImageDecoder = {
  async decodeImage(bytes) {
    const pixels = decodePixels(bytes);
    if (!pixels) return null;
    return {
      width: pixels.width,
      height: pixels.height,
      encodeJpeg: async (size) => encodePixels(scalePixels(pixels, size)),
      release: () => undefined,
    };
  },
};
