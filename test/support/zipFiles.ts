import { unzipSync, zipSync } from 'fflate';

export type ZipContents = Record<string, string | Uint8Array>;

/** `level` 0 stores the members, and any other deflates them. */
export function buildZip(contents: ZipContents, level: 0 | 6 = 6): Uint8Array {
  const members = Object.entries(contents).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(content)),
  ]);
  return zipSync(Object.fromEntries(members), { level });
}

export function extractZip(zip: Uint8Array): Record<string, Uint8Array> {
  return unzipSync(zip);
}

const DIRECTORY_FIELD_OFFSETS = { flags: 8, compressionMethod: 10, byteCount: 24 };

/** Returns a copy of `zip` with one field of its last member changed in the central directory. */
export function setMemberField(
  zip: Uint8Array,
  field: keyof typeof DIRECTORY_FIELD_OFFSETS,
  value: number,
): Uint8Array {
  const copy = Buffer.from(zip);
  const offset = copy.lastIndexOf('PK\x01\x02', undefined, 'latin1');
  copy.writeUIntLE(value, offset + DIRECTORY_FIELD_OFFSETS[field], field === 'byteCount' ? 4 : 2);
  return new Uint8Array(copy);
}

/** Returns a copy of `zip` in which the first byte of `content` is inverted. */
export function corruptContent(zip: Uint8Array, content: string | Uint8Array): Uint8Array {
  const copy = Buffer.from(zip);
  const offset = copy.indexOf(content);
  copy.writeUInt8(copy.readUInt8(offset) ^ 0xff, offset);
  return new Uint8Array(copy);
}
