import type { ProgressListener } from '@/lib/batches';
import { decodeUtf8 } from '@/lib/decodeUtf8';
import type { PickedFile } from '@/services/importFiles';

import { ImportFileError } from '../importFileError';

type TextFile = Omit<PickedFile, 'name'>;

const CHUNK_BYTE_COUNT = 1_000_000;
const BOM = [0xef, 0xbb, 0xbf];
const MAX_CHARACTER_BYTE_COUNT = 4;

function isContinuationByte(byte: number): boolean {
  return (byte & 0xc0) === 0x80;
}

async function findTextOffset(file: TextFile): Promise<number> {
  const bytes = await file.readBytes(0, BOM.length);
  return BOM.every((byte, index) => bytes[index] === byte) ? BOM.length : 0;
}

/** Returns the offset of the last character that starts before `endOffset`. */
async function findCharacterOffset(file: TextFile, endOffset: number): Promise<number> {
  const offset = Math.max(endOffset - MAX_CHARACTER_BYTE_COUNT, 0);
  const bytes = await file.readBytes(offset, endOffset - offset);
  return (
    offset +
    Math.max(
      [...bytes].findLastIndex((byte) => !isContinuationByte(byte)),
      0,
    )
  );
}

/** Decodes the file as UTF-8, in chunks that end between characters. */
export async function readFileText(file: TextFile, onProgress?: ProgressListener): Promise<string> {
  // The last character is decoded alone, which tells a cut file from one in another encoding.
  const lastCharacterOffset = await findCharacterOffset(file, file.byteCount);
  let offset = await findTextOffset(file);
  let text = '';
  while (offset < lastCharacterOffset) {
    const maxEndOffset = Math.min(offset + CHUNK_BYTE_COUNT, file.byteCount);
    const endOffset = await findCharacterOffset(file, maxEndOffset);
    const chunk = await file.readText(offset, endOffset - offset);
    if (chunk === null) throw new ImportFileError({ cause: 'notUtf8' });
    text += chunk;
    offset = endOffset;
    await onProgress?.(offset / file.byteCount);
  }
  const lastCharacter = await file.readText(offset, file.byteCount - offset);
  if (lastCharacter === null) throw new ImportFileError({ cause: 'truncated' });
  return text + lastCharacter;
}

export function decodeText(bytes: Uint8Array, onProgress?: ProgressListener): Promise<string> {
  const readBytes = (offset: number, byteCount: number) =>
    Promise.resolve(bytes.subarray(offset, offset + byteCount));
  const readText = (offset: number, byteCount: number) =>
    readBytes(offset, byteCount).then(decodeUtf8);
  return readFileText({ byteCount: bytes.length, readBytes, readText }, onProgress);
}
