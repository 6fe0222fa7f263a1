import { limitImageSize, MAX_SIDE_LENGTHS, type ImageSize, type Photo } from '@/domain/photos';
import { isJpegWithoutMetadata, removeJpegMetadata } from '@/lib/jpeg';

/** A temporary copy that the system picker made. */
export interface PickedImage {
  readBytes(): Promise<Uint8Array>;
}

/** Pixels in memory, already rotated by the EXIF orientation. */
export interface DecodedImage extends ImageSize {
  encodeJpeg(size: ImageSize): Promise<Uint8Array>;
  release(): void;
}

export interface Images {
  /** Resolves to no image when the user cancels. A picker without a limit can exceed `maxCount`. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
  /** Resolves once to the result of a pick during which Android destroyed the app's activity. */
  takeInterruptedPick(): Promise<PickedImage[]>;
  /** Resolves to null when `bytes` is not an image that the device can decode. */
  decodeImage(bytes: Uint8Array): Promise<DecodedImage | null>;
  /** Deletes every file that picking, decoding and encoding left. */
  deleteAll(): Promise<void>;
}

export type ImageDecoder = Pick<Images, 'decodeImage'>;

/**
 * Converts an image of any format. Resolves to null when it cannot be decoded. A JPEG that already
 * meets the rules keeps its bytes, so a photo loses no quality through an export and an import.
 */
export async function createPhoto(images: ImageDecoder, bytes: Uint8Array): Promise<Photo | null> {
  const image = await images.decodeImage(bytes);
  if (!image) return null;
  // The iOS encoder writes EXIF of its own.
  const encode = async (size: ImageSize) => removeJpegMetadata(await image.encodeJpeg(size));
  try {
    const size = limitImageSize(image, MAX_SIDE_LENGTHS.full);
    const isWithinLimit = size.width === image.width && size.height === image.height;
    return {
      ...size,
      jpeg: isWithinLimit && isJpegWithoutMetadata(bytes) ? bytes : await encode(size),
      thumbnailJpeg: await encode(limitImageSize(image, MAX_SIDE_LENGTHS.thumbnail)),
    };
  } finally {
    image.release();
  }
}
