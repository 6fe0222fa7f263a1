import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

export function hasAlphaChannel(filePath: string): boolean {
  return PNG.sync.read(readFileSync(filePath)).alpha;
}

export function isFullyTransparent(filePath: string): boolean {
  const rgbaBytes = PNG.sync.read(readFileSync(filePath)).data;
  return rgbaBytes.every((byte, index) => index % 4 !== 3 || byte === 0);
}
