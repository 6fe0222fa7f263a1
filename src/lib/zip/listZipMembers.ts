// Field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.

import { createFieldReader, readRange, type ByteSource } from './byteSource';
import { ZipError } from './zipError';

export interface ZipMember {
  /** With `/` as the separator. It comes from the file, so never use it as a path. */
  name: string;
  /** The inflated size that the archive declares. */
  byteCount: number;
  compressedByteCount: number;
  compressionMethod: number;
  crc32: number;
  localHeaderOffset: number;
}

const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const MEMBER_HEADER = { signature: 0x02014b50, byteCount: 46 };

const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** The directory is read whole. This holds about 500,000 members. */
const MAX_DIRECTORY_BYTE_COUNT = 50_000_000;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Stands in a 32-bit field whose value is in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;

async function locateDirectory(source: ByteSource): Promise<{ offset: number; byteCount: number }> {
  const maxTailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailByteCount = Math.min(source.byteCount, maxTailByteCount);
  const tail = createFieldReader(
    await readRange(source, source.byteCount - tailByteCount, tailByteCount),
  );
  let endOffset = tailByteCount - END_RECORD.byteCount;
  while (endOffset >= 0 && tail.readUint32(endOffset) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new ZipError('corrupt', 'The end of central directory is missing.');

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset < 0 || tail.readUint32(locatorOffset) !== ZIP64_LOCATOR.signature) {
    return { offset: tail.readUint32(endOffset + 16), byteCount: tail.readUint32(endOffset + 12) };
  }
  const zip64End = createFieldReader(
    await readRange(source, tail.readUint64(locatorOffset + 8), ZIP64_END_RECORD.byteCount),
  );
  zip64End.checkSignature(0, ZIP64_END_RECORD.signature);
  return { offset: zip64End.readUint64(48), byteCount: zip64End.readUint64(40) };
}

/** Returns a function that replaces each placeholder with the next value of the Zip64 field. */
function createZip64Resolver(extraFields: Uint8Array) {
  let valueIndex = 0;
  return (value: number): number => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    const { readUint16, readUint64 } = createFieldReader(extraFields);
    let offset = 0;
    while (readUint16(offset) !== ZIP64_EXTRA_FIELD_ID) offset += 4 + readUint16(offset + 2);
    const zip64Value = readUint64(offset + 4 + valueIndex * 8);
    valueIndex += 1;
    return zip64Value;
  };
}

function parseDirectory(directory: Uint8Array): ZipMember[] {
  const { readUint16, readUint32, checkSignature } = createFieldReader(directory);
  const decoder = new TextDecoder();
  const members: ZipMember[] = [];
  let offset = 0;
  while (offset < directory.length) {
    checkSignature(offset, MEMBER_HEADER.signature);
    if (readUint16(offset + 8) & ENCRYPTED_FLAG) {
      throw new ZipError('encrypted', `Member ${members.length} is encrypted.`);
    }
    const nameOffset = offset + MEMBER_HEADER.byteCount;
    const extraOffset = nameOffset + readUint16(offset + 28);
    const commentOffset = extraOffset + readUint16(offset + 30);
    const resolveZip64 = createZip64Resolver(directory.subarray(extraOffset, commentOffset));
    members.push({
      name: decoder.decode(directory.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
      compressionMethod: readUint16(offset + 10),
      crc32: readUint32(offset + 16),
      // In the order of the Zip64 field.
      byteCount: resolveZip64(readUint32(offset + 24)),
      compressedByteCount: resolveZip64(readUint32(offset + 20)),
      localHeaderOffset: resolveZip64(readUint32(offset + 42)),
    });
    offset = commentOffset + readUint16(offset + 32);
  }
  return members;
}

/**
 * Reads the central directory, because local headers can lack sizes. Rejects with a `ZipError`.
 * The libraries that seek in an archive need Web Streams, which Hermes lacks.
 */
export async function listZipMembers(source: ByteSource): Promise<ZipMember[]> {
  const { offset, byteCount } = await locateDirectory(source);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT && byteCount < source.byteCount) {
    throw new ZipError('unsupported', `The central directory has ${byteCount} bytes.`);
  }
  const members = parseDirectory(await readRange(source, offset, byteCount));
  if (members.some((member) => member.localHeaderOffset + member.compressedByteCount > offset)) {
    throw new ZipError('corrupt', 'A member overlaps the central directory.');
  }
  return members;
}
