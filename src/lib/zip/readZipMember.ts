import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { createFieldReader, readRange, type ByteSource } from './byteSource';
import type { ZipMember } from './listZipMembers';
import { ZipError } from './zipError';
import type { ProgressListener } from '../batches';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const READ_BYTE_COUNT = 512 * 1_024;
/** Deflate expands at most 1,032 times, so one step allocates at most 34 MB. */
const INFLATE_STEP_BYTE_COUNT = 32 * 1_024;

type ChunkListener = (chunk: Uint8Array) => void;

async function findDataOffset(source: ByteSource, member: ZipMember): Promise<number> {
  const { readUint16, checkSignature } = createFieldReader(
    await readRange(source, member.localHeaderOffset, LOCAL_HEADER.byteCount),
  );
  checkSignature(0, LOCAL_HEADER.signature);
  return member.localHeaderOffset + LOCAL_HEADER.byteCount + readUint16(26) + readUint16(28);
}

/** Returns the function that takes each compressed chunk, and passes its content to `onContent`. */
function createDecompressor(method: number, onContent: ChunkListener): ChunkListener {
  if (method === STORED_METHOD) return onContent;
  if (method !== DEFLATE_METHOD) {
    throw new ZipError('unsupported', `Compression method ${method} is not supported.`);
  }
  const inflater = new Inflate(onContent);
  return (chunk) => {
    try {
      for (let offset = 0; offset < chunk.length; offset += INFLATE_STEP_BYTE_COUNT) {
        inflater.push(chunk.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT));
      }
    } catch (error) {
      throw new ZipError('corrupt', `The deflate stream is invalid: ${String(error)}`);
    }
  };
}

/**
 * Allocates `member.byteCount` bytes, which the caller must have limited. Rejects with a `ZipError`
 * as soon as the content exceeds that size, and when it is shorter or fails its CRC-32.
 */
export async function readZipMember(
  source: ByteSource,
  member: ZipMember,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const content = new Uint8Array(member.byteCount);
  let contentByteCount = 0;
  let crc32 = 0;

  const decompressChunk = createDecompressor(member.compressionMethod, (chunk) => {
    if (contentByteCount + chunk.length > member.byteCount) {
      throw new ZipError('corrupt', `The member exceeds its declared ${member.byteCount} bytes.`);
    }
    content.set(chunk, contentByteCount);
    contentByteCount += chunk.length;
    crc32 = updateCrc32(chunk, crc32);
  });

  const dataOffset = await findDataOffset(source, member);
  for (let offset = 0; offset < member.compressedByteCount; offset += READ_BYTE_COUNT) {
    const byteCount = Math.min(READ_BYTE_COUNT, member.compressedByteCount - offset);
    decompressChunk(await readRange(source, dataOffset + offset, byteCount));
    await onProgress?.((offset + byteCount) / member.compressedByteCount);
  }
  // The library's checksum is a signed integer.
  if (contentByteCount !== member.byteCount || crc32 >>> 0 !== member.crc32) {
    throw new ZipError('corrupt', 'The member does not match its declared size and CRC-32.');
  }
  return content;
}
