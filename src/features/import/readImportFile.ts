import type { PhotoReader } from '@/db/merge';
import { BYTES_PER_MEGABYTE } from '@/domain/importLimits';
import { isBlank } from '@/domain/text';
import type { ProgressListener } from '@/lib/batches';
import { createPhoto, type Images } from '@/services/images';
import type { PickedFile } from '@/services/importFiles';

import { hasErrorCause, ImportFileError } from './importFileError';
import { IMPORT_SOURCES } from './sources';
import type { ArchiveMember } from './sources/archive';
import type { ImportSource, SourceContent, SourceServices } from './sources/importSource';
import { inspectFile, type InspectedFile } from './sources/inspectFile';

export interface ImportContent extends SourceContent {
  source: ImportSource;
  /** Rejects with the cause `corruptPhoto` when the archive is corrupt at that photo. */
  readPhoto: PhotoReader;
}

const UNSUPPORTED_FILE_CAUSES = {
  ciphertext: 'backupFile',
  pdf: 'pdfFile',
  image: 'imageFile',
  zip: 'zipFile',
  utf16: 'notUtf8',
  binary: 'wrongFile',
  text: 'wrongFile',
} as const;

function findSource(file: InspectedFile): ImportSource {
  const source = IMPORT_SOURCES.find(({ matchesFile }) => matchesFile(file));
  // Random bytes can start like any format.
  if (source && file.type !== 'ciphertext') return source;
  const isEmpty = file.type === 'text' && isBlank(file.headText);
  throw new ImportFileError({ cause: isEmpty ? 'empty' : UNSUPPORTED_FILE_CAUSES[file.type] });
}

async function readPhotoMember(member: ArchiveMember): Promise<Uint8Array> {
  try {
    return await member.readContent();
  } catch (error) {
    if (!hasErrorCause(error, 'corruptArchive')) throw error;
    throw new ImportFileError({ cause: 'corruptPhoto' });
  }
}

/**
 * Recognizes the format by content, because providers rename files. Rejects with an
 * `ImportFileError` for a file that cannot be imported.
 */
export async function readImportFile(
  pickedFile: PickedFile,
  services: SourceServices & { images: Pick<Images, 'decodeImage'> },
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  const file = await inspectFile(pickedFile);
  const source = findSource(file);
  if (file.type !== 'zip' && file.byteCount > source.maxByteCount) {
    const maxMegabytes = source.maxByteCount / BYTES_PER_MEGABYTE;
    throw new ImportFileError({ cause: 'tooLarge', maxMegabytes });
  }
  const content = await source.readContent(file, services, onProgress);

  async function readPhoto(id: string) {
    const member = content.photoMembersById.get(id);
    return member ? createPhoto(services.images, await readPhotoMember(member)) : null;
  }
  return { ...content, source, readPhoto };
}

/** Returns `content` with a reader that lets the merge count a corrupt photo as unreadable. */
export function skipCorruptPhotos(content: ImportContent): ImportContent {
  async function readPhoto(id: string) {
    try {
      return await content.readPhoto(id);
    } catch (error) {
      if (hasErrorCause(error, 'corruptPhoto')) return null;
      throw error;
    }
  }
  return { ...content, readPhoto };
}
