import { ZipError } from './zipError';

/** A file that is read by ranges. */
export interface ByteSource {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Reads a range that the archive itself has named. Rejects when it is not within `source`. */
export async function readRange(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + byteCount > source.byteCount) {
    throw new ZipError('corrupt', `${byteCount} bytes at offset ${offset} are outside the file.`);
  }
  return source.readBytes(offset, byteCount);
}

/** Reads the little-endian fields of a zip record. */
export function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

  function checkOffset(offset: number, byteCount: number): number {
    if (offset + byteCount <= bytes.length) return offset;
    throw new ZipError('corrupt', `The field at offset ${offset} is outside its record.`);
  }

  const readUint16 = (offset: number) => view.getUint16(checkOffset(offset, 2), true);
  const readUint32 = (offset: number) => view.getUint32(checkOffset(offset, 4), true);
  const readUint64 = (offset: number) => readUint32(offset) + readUint32(offset + 4) * 2 ** 32;

  function checkSignature(offset: number, signature: number): void {
    if (readUint32(offset) === signature) return;
    throw new ZipError('corrupt', `Signature 0x${signature.toString(16)} is missing.`);
  }

  return { readUint16, readUint32, readUint64, checkSignature };
}
