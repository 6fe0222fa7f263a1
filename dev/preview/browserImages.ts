import type { DecodedImage, Images, PickedImage } from '@/services/images';

const JPEG_QUALITY = 0.8;

function pickImages(): Promise<PickedImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => ({ readBytes: () => file.bytes() })));
    input.click();
  });
}

async function decodeImage(bytes: Uint8Array): Promise<DecodedImage | null> {
  const bitmap = await createImageBitmap(new Blob([bytes.slice()])).catch(() => null);
  if (!bitmap) return null;
  return {
    width: bitmap.width,
    height: bitmap.height,
    async encodeJpeg({ width, height }) {
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      return (await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })).bytes();
    },
    release: () => bitmap.close(),
  };
}

/** The browser's file dialog and canvas, which leave no file behind. */
export const browserImages: Images = {
  pickImages,
  decodeImage,
  takeInterruptedPick: async () => [],
  deleteAll: async () => undefined,
};
