import { BYTES_PER_MEGABYTE } from '@/domain/importLimits';
import { isBlank } from '@/domain/text';
import type { ProgressListener } from '@/lib/batches';
import type { PickedFile } from '@/services/importFiles';

import { ImportFileError } from './importFileError';
import { IMPORT_SOURCES } from './sources';
import { readFileHead, type FileHead } from './sources/fileHead';
import type { ImportSource, SourceContent, SourceServices } from './sources/importSource';

export interface ImportContent extends SourceContent {
  source: ImportSource;
}

const UNSUPPORTED_FILE_CAUSES = {
  pdf: 'pdfFile',
  image: 'imageFile',
  zip: 'zipFile',
  utf16: 'notUtf8',
  binary: 'wrongFile',
  text: 'wrongFile',
} as const;

function findSource(head: FileHead): ImportSource {
  const source = IMPORT_SOURCES.find(({ matchesFile }) => matchesFile(head));
  if (source) return source;
  const isEmpty = head.type === 'text' && isBlank(head.text);
  throw new ImportFileError({ cause: isEmpty ? 'empty' : UNSUPPORTED_FILE_CAUSES[head.type] });
}

/**
 * Recognizes the format by content, because providers rename files. Rejects with an
 * `ImportFileError` for a file that cannot be imported.
 */
export async function readImportFile(
  file: PickedFile,
  services: SourceServices,
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  const source = findSource(await readFileHead(file));
  if (file.byteCount > source.maxByteCount) {
    const maxMegabytes = source.maxByteCount / BYTES_PER_MEGABYTE;
    throw new ImportFileError({ cause: 'tooLarge', maxMegabytes });
  }
  return { source, ...(await source.readContent(file, services, onProgress)) };
}
