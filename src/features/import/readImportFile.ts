import type { ExportedRecords, Preferences } from '@/domain/exportFormat';
import { isBlank } from '@/domain/text';
import type { ProgressListener } from '@/lib/batches';
import type { PickedFile } from '@/services/importFiles';

import {
  convertDaylioRows,
  type ConversionServices,
  type DaylioConversion,
} from './convertDaylioRows';
import { parseDaylioCsv } from './parseDaylioCsv';
import { parseJsonExport } from './parseJsonExport';
import { RefusalError } from './refusal';

export const MAX_FILE_MEGABYTES = 150;
const BYTES_PER_MEGABYTE = 1_000_000;
const CHUNK_BYTE_COUNT = 500_000;

/** The content of a file that is valid as a whole. */
export type ImportContent =
  | { format: 'maknun'; records: ExportedRecords; preferences: Preferences }
  | ({ format: 'daylio' } & DaylioConversion);

/** Expo's TextDecoder is JavaScript, so one call for a large file would freeze the screen. */
async function decodeText(bytes: Uint8Array, onProgress: ProgressListener): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  /** Without `chunk` it flushes, which fails only when the file ends inside a character. */
  function decodeChunk(chunk?: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new RefusalError({ cause: chunk ? 'notUtf8' : 'truncated' });
    }
  }

  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await onProgress(offset / bytes.length);
    text += decodeChunk(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return text + decodeChunk();
}

/**
 * Recognizes the format by content, because providers rename files. Rejects with a `RefusalError`
 * for a file that cannot be imported.
 */
export async function readImportFile(
  file: PickedFile,
  services: ConversionServices,
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new RefusalError({ cause: 'tooLarge' });
  }
  const reportDecoding: ProgressListener = (fraction) => onProgress?.(fraction / 2);
  const reportParsing: ProgressListener = (fraction) => onProgress?.((1 + fraction) / 2);
  const text = await decodeText(await file.readBytes(), reportDecoding);
  if (isBlank(text)) throw new RefusalError({ cause: 'empty' });

  if (/^\s*\{/.test(text)) {
    const journal = await parseJsonExport(text, reportParsing);
    const { tags, moodLogs, entries, gratitudeNotes, settings } = journal;
    const records = { tags, moodLogs, entries, gratitudeNotes };
    return { format: 'maknun', records, preferences: settings };
  }

  const rows = parseDaylioCsv(text);
  if (rows.length === 0) throw new RefusalError({ cause: 'empty' });
  return { format: 'daylio', ...(await convertDaylioRows(rows, services, reportParsing)) };
}
