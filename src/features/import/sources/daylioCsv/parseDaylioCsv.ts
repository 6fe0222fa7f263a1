import type { DayKey } from '@/domain/day';
import type { TimeOfDay } from '@/domain/moment';
import { TEXT_LIMITS } from '@/domain/records';
import { isWithinLimit } from '@/domain/text';
import { memoize } from '@/lib/memoize';

import { detectDateOrder, parseDaylioDate, parseDaylioTime } from './daylioDates';
import { readDaylioTable, type DaylioTable, type DaylioTableRow } from './daylioTable';
import { createTextArranger } from '../../conversion/arrangeText';
import {
  convertMarkupToText,
  decodeEntities,
  repairLineBreakTags,
} from '../../conversion/daylioMarkup';
import { ImportFileError } from '../../importFileError';

export interface DaylioRow {
  day: DayKey;
  time: TimeOfDay;
  moodLabel: string;
  activities: string[];
  title: string;
  note: string;
}

/** A bar without a space on each side is part of an activity's name. */
const ACTIVITY_SEPARATOR = /(?:^|\s)\|(?=\s|$)/;
const MAX_MOOD_LABEL_LENGTH = 200;

function splitActivities(cell: string): string[] {
  return cell
    .split(ACTIVITY_SEPARATOR)
    .map((activity) => activity.trim())
    .filter((activity) => activity !== '');
}

/** The returned function throws an `ImportFileError` for a row that it cannot read. */
export function createRowParser({ rows, getCell }: DaylioTable) {
  const dateOrder = detectDateOrder(rows.map((row) => getCell(row, 'full_date')));
  const parseDate = memoize((text) => parseDaylioDate(text, dateOrder));
  const parseTime = memoize(parseDaylioTime);
  const arrangeText = createTextArranger();

  return (tableRow: DaylioTableRow): DaylioRow => {
    const { rowNumber } = tableRow;
    const date = parseDate(getCell(tableRow, 'full_date'));
    if ('errorCause' in date) throw new ImportFileError({ cause: date.errorCause, rowNumber });
    const time = parseTime(getCell(tableRow, 'time'));
    if (!time) throw new ImportFileError({ cause: 'invalidTime', rowNumber });
    const moodLabel = getCell(tableRow, 'mood');
    if (moodLabel === '') throw new ImportFileError({ cause: 'missingMood', rowNumber });
    if (moodLabel.length > MAX_MOOD_LABEL_LENGTH) {
      throw new ImportFileError({ cause: 'moodTooLong', rowNumber });
    }

    const row = {
      day: date.day,
      time,
      moodLabel,
      activities: splitActivities(getCell(tableRow, 'activities')),
      title: decodeEntities(getCell(tableRow, 'note_title')),
      note: convertMarkupToText(repairLineBreakTags(getCell(tableRow, 'note'))),
    };
    const { body } = arrangeText(row.title, row.note, row.activities);
    if (!isWithinLimit(body, TEXT_LIMITS.entryBody)) {
      throw new ImportFileError({ cause: 'noteTooLong', rowNumber });
    }
    return row;
  };
}

/** Returns the check-ins in file order. An import runs the same two steps, in batches. */
export function parseDaylioCsv(text: string): DaylioRow[] {
  const table = readDaylioTable(text);
  return table.rows.map(createRowParser(table));
}
