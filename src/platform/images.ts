import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImageSize } from '@/domain/photos';
import type { ReportError } from '@/services/errorLog';
import type { Images, PickedImage } from '@/services/images';

import { deleteIfExists } from './deleteIfExists';

const JPEG_QUALITY = 0.8;

/** The libraries choose these directories of the cache. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

/** The iOS picker writes `<UUID>.<extension>` to the cache's root when that path ends in a slash. */
const PICKER_FILE_NAME_PATTERN = /^[\dA-F-]{36}\.\w*$/;

function listPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri }) => ({ readBytes: () => new File(uri).bytes() }));
}

async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image: ImageRef, size: ImageSize): Promise<Uint8Array> {
  const scaledImage = await renderImage(image, size);
  try {
    const { uri } = await scaledImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    scaledImage.release();
  }
}

export function createImages(reportError: ReportError): Images {
  return {
    async pickImages(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        orderedSelection: true,
        // With these two, the picker copies each file without decoding it.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return listPickedImages(result);
    },

    async takeInterruptedPick() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
      return result ? listPickedImages(result) : [];
    },

    async decodeImage(bytes) {
      // The library reads only from a URI, and a data URI would be encoded in JavaScript.
      const file = new File(Paths.cache, MANIPULATOR_DIRECTORY_NAME, randomUUID());
      try {
        file.create({ intermediates: true });
        file.write(bytes);
        const image = await renderImage(file.uri).catch((error: unknown) => {
          reportError(error, 'decodeImage');
          return null;
        });
        if (!image) return null;
        return {
          width: image.width,
          height: image.height,
          encodeJpeg: (size) => encodeJpeg(image, size),
          release: () => image.release(),
        };
      } finally {
        deleteIfExists(file);
      }
    },

    // eslint-disable-next-line @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection.
    async deleteAll() {
      deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
      deleteIfExists(new Directory(Paths.cache, MANIPULATOR_DIRECTORY_NAME));
      for (const item of Paths.cache.list()) {
        if (PICKER_FILE_NAME_PATTERN.test(item.name)) item.delete();
      }
    },
  };
}
