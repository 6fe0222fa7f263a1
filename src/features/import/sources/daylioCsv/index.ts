import { MAX_CSV_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import { splitProgress } from '@/lib/splitProgress';

import { convertDaylioRows } from './convertDaylioRows';
import { readDaylioTable, type DaylioTable } from './daylioTable';
import { listUntaggedNotices } from '../../conversion/arrangeText';
import { ImportFileError } from '../../importFileError';
import type { ImportNotice, ImportSource } from '../importSource';
import { readFileText } from '../readFileText';

const HEADER_CELL = /full.{0,3}date|activities/i;

function listNotices({ unterminatedRow }: DaylioTable, untaggedActivities: string[]) {
  const notices: ImportNotice[] = [];
  if (unterminatedRow) {
    notices.push({
      messageKey: 'unterminatedRow',
      severity: 'warning',
      values: { rowNumber: unterminatedRow.rowNumber },
      quotations: [unterminatedRow.text],
    });
  }
  notices.push(...listUntaggedNotices(untaggedActivities));
  notices.push({ messageKey: 'daylioCsvOmissions', severity: 'note' });
  return notices;
}

export const daylioCsvSource: ImportSource = {
  id: 'daylioCsv',
  badge: { icon: 'grid', tone: 'accent' },
  conflictRule: 'keepStored',
  maxByteCount: MAX_CSV_IMPORT_BYTE_COUNT,
  matchesFile: ({ type, headText }) => type === 'text' && HEADER_CELL.test(headText),

  async readContent(file, services, onProgress) {
    const [reportDecoding, reportConversion] = splitProgress(onProgress, 0.1);
    const table = await readFileText(file, reportDecoding).then(readDaylioTable);
    if (table.rows.length === 0) throw new ImportFileError({ cause: 'empty' });
    const conversion = await convertDaylioRows(table, services, reportConversion);
    const { records, unknownMoods, untaggedActivities } = conversion;
    const notices = listNotices(table, untaggedActivities);
    return {
      records,
      preferences: null,
      unknownMoods,
      notices,
      omissionCounts: {},
      photoMembersById: new Map(),
    };
  },
};
