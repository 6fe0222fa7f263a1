import { isCiphertext } from '@/domain/backupFile';
import type { PickedFile } from '@/services/importFiles';

import { listArchiveMembers, type ArchiveMember } from './archive';

const HEAD_BYTE_COUNT = 8_192;

/** In order of precedence. A file that matches none is text. */
const SIGNATURES = [
  ['pdf', /^%PDF-/],
  ['zip', /^PK[\x03\x05]/],
  ['image', /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif1|avif))/s],
  ['utf16', /^(?:\xff\xfe|\xfe\xff|[^\0]\0[^\0]\0)/],
  ['binary', /^.{0,15}\0/s],
] as const;

export type FileType = (typeof SIGNATURES)[number][0] | 'ciphertext' | 'text';

/** A picked file with what a source needs to recognize it. */
export interface InspectedFile extends PickedFile {
  type: FileType;
  /** The first bytes after a UTF-8 BOM, one character for each. Only ASCII reads as itself. */
  headText: string;
  /** Empty unless `type` is `zip`. */
  members: ArchiveMember[];
}

function findSignatureType(headText: string): FileType {
  return SIGNATURES.find(([, signature]) => signature.test(headText))?.[0] ?? 'text';
}

export async function inspectFile(file: PickedFile): Promise<InspectedFile> {
  const bytes = await file.readBytes(0, HEAD_BYTE_COUNT);
  const headText = String.fromCharCode(...bytes).replace(/^\xef\xbb\xbf/, '');
  const type = isCiphertext(bytes) ? 'ciphertext' : findSignatureType(headText);
  return { ...file, type, headText, members: type === 'zip' ? await listArchiveMembers(file) : [] };
}
