import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImageSize } from '@/domain/photos';
import type { DecodedImage } from '@/services/images';

import { nodeImages } from './nodeImages';
import { addJpegSegment } from './testImages';
import { showSystemScreen, type ScriptedAppState } from '../../dev/fakes/systemUi';

function writeCacheFile(directoryName: string, bytes: Uint8Array): string {
  const file = new File(Paths.cache, directoryName, `${randomUUID().toUpperCase()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function listCacheFiles(directory = Paths.cache): File[] {
  return directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listCacheFiles(item) : item));
}

/** Follows `MediaHandler`, which copies each image with its EXIF, on iOS to the cache's root. */
function createPickResult(images: Uint8Array[]) {
  if (images.length === 0) return { canceled: true, assets: null } as const;
  const directoryName = Platform.OS === 'ios' ? '.' : 'ImagePicker';
  const assets = images.map((bytes) => ({
    uri: writeCacheFile(directoryName, bytes),
    width: 0,
    height: 0,
  }));
  return { canceled: false, assets } as const;
}

/** Android's picker is another activity. That of iOS is a sheet inside the app. */
export function mockImagePicker(appState: ScriptedAppState) {
  let pendingPick: { resolve(result: object): void; reject(error: Error): void } | null = null;
  let interruptedImages: Uint8Array[] = [];

  jest.mocked(launchImageLibraryAsync).mockImplementation(() => {
    if (Platform.OS === 'android') showSystemScreen(appState);
    return new Promise((resolve, reject) => (pendingPick = { resolve, reject }));
  });
  jest.mocked(getPendingResultAsync).mockImplementation(async () => {
    const images = interruptedImages.splice(0);
    return images.length > 0 ? createPickResult(images) : null;
  });

  return {
    /** Selecting nothing cancels. */
    selectImages(images: Uint8Array[]) {
      pendingPick?.resolve(createPickResult(images));
      appState.setStatus('active');
    },

    /** The picker rejects the whole selection, and leaves the copies that it has made. */
    failAfterCopying(images: Uint8Array[]) {
      createPickResult(images);
      pendingPick?.reject(new Error('Failed to write a file'));
      appState.setStatus('active');
    },

    selectAfterActivityDestruction(images: Uint8Array[]) {
      interruptedImages = [...images];
    },
  };
}

/** Follows `ImageManipulatorModule`: loading fails at `renderAsync`, and saving writes a file. */
export function mockImageManipulator() {
  const unreleasedObjects = new Set<object>();

  function createSharedObject<Members extends object>(members: Members) {
    unreleasedObjects.add(members);
    return { ...members, release: () => void unreleasedObjects.delete(members) };
  }

  function createImageRef(image: DecodedImage, { width, height }: ImageSize) {
    async function saveAsync() {
      const jpeg = await image.encodeJpeg({ width, height });
      // UIImage.jpegData writes an EXIF segment.
      const bytes = Platform.OS === 'ios' ? addJpegSegment(jpeg, 'Exif\0\0') : jpeg;
      return { uri: writeCacheFile('ImageManipulator', bytes), width, height };
    }
    return createSharedObject({ image, width, height, saveAsync });
  }

  function manipulate(source: string | { image: DecodedImage }) {
    let size: ImageSize | undefined;
    return createSharedObject({
      resize: (nextSize: ImageSize) => void (size = nextSize),
      async renderAsync() {
        const image =
          typeof source === 'string'
            ? await nodeImages.decodeImage(await new File(source).bytes())
            : source.image;
        if (!image) throw new Error('Could not load the image');
        return createImageRef(image, size ?? image);
      },
    });
  }

  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate as never);
  return { unreleasedObjects };
}
