import {
  BYTES_PER_MEGABYTE,
  getMaxInflatedByteCount,
  MAX_ARCHIVED_PHOTO_BYTE_COUNT,
} from '@/domain/importLimits';
import type { ProgressListener } from '@/lib/batches';
import { listZipMembers, type ZipMember } from '@/lib/zip/listZipMembers';
import { readZipMember } from '@/lib/zip/readZipMember';
import { ZipError } from '@/lib/zip/zipError';
import type { PickedFile } from '@/services/importFiles';

import { ImportFileError } from '../importFileError';

export interface ArchiveMember {
  /** The last part of the name. A user who zips the files again can add directories before it. */
  baseName: string;
  /** The other parts of the name. They only identify the member: nothing is extracted to disk. */
  directoryNames: string[];
  byteCount: number;
  /** Rejects with an `ImportFileError` when the member is corrupt. */
  readContent(onProgress?: ProgressListener): Promise<Uint8Array>;
}

const ERROR_CAUSES = {
  corrupt: 'corruptArchive',
  encrypted: 'encryptedArchive',
  unsupported: 'unsupportedArchive',
} as const;

/** A directory, and the metadata that macOS adds beside each file. */
const IGNORED_NAME = /\/$|(?:^|\/)(?:__MACOSX\/|\._)/;

function rethrowZipError(error: unknown): never {
  throw error instanceof ZipError
    ? new ImportFileError({ cause: ERROR_CAUSES[error.code] })
    : error;
}

export function checkInflatedSize(members: { byteCount: number }[], maxByteCount: number): void {
  if (members.reduce((sum, member) => sum + member.byteCount, 0) <= maxByteCount) return;
  const maxMegabytes = Math.floor(maxByteCount / BYTES_PER_MEGABYTE);
  throw new ImportFileError({ cause: 'inflatesTooLarge', maxMegabytes });
}

function createMember(file: PickedFile, zipMember: ZipMember): ArchiveMember {
  const nameParts = zipMember.name.split('/');
  return {
    baseName: nameParts.at(-1) ?? '',
    directoryNames: nameParts.slice(0, -1),
    byteCount: zipMember.byteCount,
    readContent: (onProgress) => readZipMember(file, zipMember, onProgress).catch(rethrowZipError),
  };
}

/** Inflates nothing. Rejects with an `ImportFileError` for an archive that cannot be imported. */
export async function listArchiveMembers(file: PickedFile): Promise<ArchiveMember[]> {
  const zipMembers = await listZipMembers(file).catch(rethrowZipError);
  checkInflatedSize(zipMembers, getMaxInflatedByteCount(file.byteCount));
  return zipMembers
    .filter(({ name }) => !IGNORED_NAME.test(name))
    .map((zipMember) => createMember(file, zipMember));
}

/** Lists the members below `directoryName` that are small enough to be read as a photo. */
export function listPhotoMembers(members: ArchiveMember[], directoryName: string): ArchiveMember[] {
  return members.filter(
    ({ directoryNames, byteCount }) =>
      directoryNames.includes(directoryName) && byteCount <= MAX_ARCHIVED_PHOTO_BYTE_COUNT,
  );
}

/** Returns the base name without its extension. */
export function getNameStem({ baseName }: ArchiveMember): string {
  return baseName.replace(/\.[^.]*$/, '');
}
