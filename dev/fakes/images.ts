import type { Images } from '@/services/images';

import { showSystemScreen, type ScriptedAppState } from './systemUi';

/** A scripted picker around a real `decodeImage`, which each host provides. */
export function createFakeImages(appState: ScriptedAppState, decodeImage: Images['decodeImage']) {
  function copyImages(images: Uint8Array[]) {
    fake.copyCount += images.length;
    return images.map((bytes) => ({ readBytes: async () => bytes }));
  }

  const fake = {
    /** What the user picks. A promise keeps the picker open until it resolves. */
    nextImages: [] as Uint8Array[] | Promise<Uint8Array[]>,
    interruptedImages: [] as Uint8Array[],
    /** The copies that the picker has made and `deleteAll` has not removed. */
    copyCount: 0,
    decodeImage,
    async pickImages(_maxCount: number) {
      showSystemScreen(appState);
      const images = await fake.nextImages;
      appState.setStatus('active');
      return copyImages(images);
    },
    takeInterruptedPick: async () => copyImages(fake.interruptedImages.splice(0)),
    async deleteAll() {
      fake.copyCount = 0;
    },
  };
  return fake;
}
