import { memoize } from '@/lib/memoize';
import { normalizeUnicode } from '@/lib/normalizeUnicode';
import type { Cryptography } from '@/services/cryptography';

import type { DaylioTable, DaylioTableRow } from './daylioTable';
import type { DaylioRow } from './parseDaylioCsv';
import { createIdDeriver, type DerivedIds } from '../../conversion/createIdDeriver';
import { convertMarkupToText } from '../../conversion/daylioMarkup';

export function normalizeLabel(label: string): string {
  return normalizeUnicode(label, 'NFKC').toLowerCase();
}

/**
 * Daylio rows have no id, so ids are derived from the content. Journals hold these ids: never change
 * the key.
 */
export function createRowIdSource({ getCell }: DaylioTable, cryptography: Cryptography) {
  const deriveIds = createIdDeriver(cryptography);
  const normalize = memoize(normalizeLabel);

  return (row: DaylioRow, tableRow: DaylioTableRow): Promise<DerivedIds> =>
    deriveIds([
      row.day,
      row.time,
      normalize(row.moodLabel),
      row.activities.map(normalize).sort(),
      // Unlike `row`, the key keeps the entities of a title and the </br> of a note.
      getCell(tableRow, 'note_title'),
      convertMarkupToText(getCell(tableRow, 'note')),
    ]);
}
