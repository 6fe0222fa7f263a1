import type { PickedFile } from '@/services/importFiles';

const HEAD_BYTE_COUNT = 8_192;

/** In order of precedence. A file that matches none is text. */
const SIGNATURES = [
  ['pdf', /^%PDF-/],
  ['zip', /^PK[\x03\x05]/],
  ['image', /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif1|avif))/s],
  ['utf16', /^(?:\xff\xfe|\xfe\xff|[^\0]\0[^\0]\0)/],
  ['binary', /^.{0,15}\0/s],
] as const;

export type FileType = (typeof SIGNATURES)[number][0] | 'text';

export interface FileHead {
  type: FileType;
  /** The first bytes after a UTF-8 BOM, one character for each. Only ASCII reads as itself. */
  text: string;
}

export async function readFileHead(file: PickedFile): Promise<FileHead> {
  const bytes = await file.readBytes(0, HEAD_BYTE_COUNT);
  const text = String.fromCharCode(...bytes).replace(/^\xef\xbb\xbf/, '');
  const [type] = SIGNATURES.find(([, signature]) => signature.test(text)) ?? ['text' as const];
  return { type, text };
}
