import type { Database } from '@/db/database';
import type { ExportDamage } from '@/db/exportCollections';
import { listExportedPhotoIds, readIntactPhotoJpeg } from '@/db/exportPhotos';
import { ARCHIVE_JSON_NAME, ARCHIVE_PHOTO_DIRECTORY_NAME } from '@/domain/exportArchive';
import { createProgressCounter } from '@/lib/batches';
import { splitProgress } from '@/lib/splitProgress';
import { createZipWriter } from '@/lib/zip/createZipWriter';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ExportFileWriter } from '@/services/exportFiles';

import {
  writeJsonDocument,
  type JsonExportOptions,
  type JsonExportResult,
} from './writeJsonExport';

/** `byteCount` is the size of the JSON. */
interface ZipExportResult extends JsonExportResult {
  damage: ExportDamage & { unreadablePhotoCount: number };
}

async function writeArchive(
  sql: SqlExecutor,
  writer: ExportFileWriter,
  { exportedAt, fallbackSettings, onProgress }: JsonExportOptions,
): Promise<Omit<ZipExportResult, 'uri'>> {
  const [reportJson, reportPhotos] = splitProgress(onProgress, 0.1);
  const { addMember, finishArchive } = createZipWriter((bytes) => writer.append(bytes), exportedAt);

  const { byteCount, damage } = await addMember(ARCHIVE_JSON_NAME, (appendBytes) => {
    const append = (content: string | Uint8Array) =>
      appendBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
    return writeJsonDocument(
      sql,
      { append },
      { exportedAt, fallbackSettings, onProgress: reportJson },
    );
  });

  const photoIds = await listExportedPhotoIds(sql, exportedAt);
  const reportPhoto = createProgressCounter(photoIds.length, reportPhotos);
  let unreadablePhotoCount = 0;
  for (const id of photoIds) {
    const jpeg = await readIntactPhotoJpeg(sql, id);
    const name = `${ARCHIVE_PHOTO_DIRECTORY_NAME}/${id}.jpg`;
    if (jpeg) await addMember(name, (appendBytes) => appendBytes(jpeg));
    else unreadablePhotoCount += 1;
    await reportPhoto(1);
  }
  await finishArchive();
  return { byteCount, damage: { ...damage, unreadablePhotoCount } };
}

/**
 * Writes the JSON export and each of its photos, one at a time, and commits the file. All are read in
 * one database task, so no write can come between them.
 */
export async function writeZipExport(
  database: Database,
  writer: ExportFileWriter,
  options: JsonExportOptions,
): Promise<ZipExportResult> {
  const result = await database.read((sql) => writeArchive(sql, writer, options));
  return { ...result, uri: await writer.commit() };
}
