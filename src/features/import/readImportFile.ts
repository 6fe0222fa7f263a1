import type { ProgressListener } from '@/domain/batches';
import type { JournalRecords, Preferences } from '@/domain/exportFormat';
import { isBlank } from '@/domain/text';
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

/** The content of a file that is valid as a whole. */
export type ImportContent =
  | { format: 'maknun'; records: JournalRecords; preferences: Preferences }
  | ({ format: 'daylio' } & DaylioConversion);

function decodeText(bytes: Uint8Array): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text: string | null = null;
  try {
    text = decoder.decode(bytes, { stream: true });
    // The flush throws only when the file ends inside a character.
    return text + decoder.decode();
  } catch {
    throw new RefusalError({ cause: text === null ? 'notUtf8' : 'truncated' });
  }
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
  const text = decodeText(await file.readBytes());
  if (isBlank(text)) throw new RefusalError({ cause: 'empty' });

  if (/^\s*\{/.test(text)) {
    const journal = await parseJsonExport(text, onProgress);
    const { tags, moodLogs, entries, gratitudeNotes, settings } = journal;
    const records = { tags, moodLogs, entries, gratitudeNotes };
    return { format: 'maknun', records, preferences: settings };
  }

  const rows = parseDaylioCsv(text);
  if (rows.length === 0) throw new RefusalError({ cause: 'empty' });
  return { format: 'daylio', ...(await convertDaylioRows(rows, services, onProgress)) };
}
