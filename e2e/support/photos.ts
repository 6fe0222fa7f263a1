import type { Phone } from './phone';
import { createTestPng } from '../../test/support/testImages';

/** Answers the file dialog that the control `name` opens. */
export async function pickImages(
  { page, pressControl }: Phone,
  name: string,
  images: Uint8Array[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(name)]);
  await chooser.setFiles(
    images.map((bytes, index) => ({
      name: `image-${index}.png`,
      mimeType: 'image/png',
      buffer: Buffer.from(bytes),
    })),
  );
}

export const LANDSCAPE_PNG = createTestPng({ width: 3_000, height: 1_500, shade: 90 });
export const PORTRAIT_PNG = createTestPng({ width: 600, height: 900, shade: 190 });
