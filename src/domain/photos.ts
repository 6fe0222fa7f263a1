export const MAX_ENTRY_PHOTO_COUNT = 10;

/** The thumbnails that an entry's row shows. */
export const LIST_PHOTO_COUNT = 3;

/** The longer side of each stored image, in pixels. */
export const MAX_SIDE_LENGTHS = { full: 2_048, thumbnail: 400 } as const;

export type PhotoVariant = keyof typeof MAX_SIDE_LENGTHS;

export interface ImageSize {
  width: number;
  height: number;
}

/** The content of a photo, which never changes. The size is that of `jpeg`. */
export interface Photo extends ImageSize {
  jpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
}

/** Keeps the aspect ratio, and never enlarges. */
export function limitImageSize({ width, height }: ImageSize, maxSideLength: number): ImageSize {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}
