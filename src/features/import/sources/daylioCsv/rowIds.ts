import { encodeHex } from '@/lib/hex';
import { memoize } from '@/lib/memoize';
import { normalizeUnicode } from '@/lib/normalizeUnicode';
import type { Cryptography } from '@/services/cryptography';

import { convertMarkupToText } from './daylioMarkup';
import type { DaylioTable, DaylioTableRow } from './daylioTable';
import type { DaylioRow } from './parseDaylioCsv';

export interface RowIds {
  moodLogId: string;
  entryId: string;
}

export function normalizeLabel(label: string): string {
  return normalizeUnicode(label, 'NFKC').toLowerCase();
}

function formatUuidV8(bytes: Uint8Array): string {
  return encodeHex(bytes).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}

/**
 * Daylio rows have no id, so ids are derived from the content, and from the occurrence number among
 * identical rows. Journals hold these ids: never change the derivation.
 */
export function createRowIdSource({ getCell }: DaylioTable, cryptography: Cryptography) {
  const occurrenceCounts = new Map<string, number>();
  const normalize = memoize(normalizeLabel);
  const encoder = new TextEncoder();

  return async (row: DaylioRow, tableRow: DaylioTableRow): Promise<RowIds> => {
    const key = JSON.stringify([
      row.day,
      row.time,
      normalize(row.moodLabel),
      row.activities.map(normalize).sort(),
      // Unlike `row`, the key keeps the entities of a title and the </br> of a note.
      getCell(tableRow, 'note_title'),
      convertMarkupToText(getCell(tableRow, 'note')),
    ]);
    const occurrenceNumber = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceNumber);
    const digest = await cryptography.digestSha256(encoder.encode(`${key}${occurrenceNumber}`));
    return {
      moodLogId: formatUuidV8(digest.subarray(0, 16)),
      entryId: formatUuidV8(digest.subarray(16)),
    };
  };
}
