import { createDecipheriv } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

// SQLCipher's defaults: each page ends with its IV and its HMAC.
const PAGE_BYTE_COUNT = 4_096;
const IV_OFFSET = PAGE_BYTE_COUNT - 80;
const IV_BYTE_COUNT = 16;

/** Lists the indexes of the pages of a closed database whose decrypted content includes `text`. */
export function findPages(filePath: string, keyHex: string, text: string): number[] {
  const bytes = readFileSync(filePath);
  const pageIndexes = Array.from({ length: bytes.length / PAGE_BYTE_COUNT }, (_, index) => index);
  return pageIndexes.filter((index) => {
    const page = bytes.subarray(index * PAGE_BYTE_COUNT);
    const iv = page.subarray(IV_OFFSET, IV_OFFSET + IV_BYTE_COUNT);
    const decipher = createDecipheriv('aes-256-cbc', Buffer.from(keyHex, 'hex'), iv);
    return decipher.setAutoPadding(false).update(page.subarray(0, IV_OFFSET)).includes(text);
  });
}

/** Flips one bit in each of the given pages of a closed database. */
export function flipBits(filePath: string, pageIndexes: number[]): void {
  const bytes = readFileSync(filePath);
  for (const pageIndex of pageIndexes) {
    const offset = pageIndex * PAGE_BYTE_COUNT + 100;
    bytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset);
  }
  writeFileSync(filePath, bytes);
}
