import type { DayKey } from '@/domain/day';
import type { TimeOfDay } from '@/domain/moment';
import { TEXT_LIMITS } from '@/domain/records';
import { countCharacters } from '@/domain/text';

import { detectDateOrder, parseDaylioDate, parseDaylioTime, type DateOrder } from './daylioDates';
import { convertMarkupToText } from './daylioMarkup';
import { readDaylioTable, type DaylioTableRow } from './daylioTable';
import { arrangeDaylioText } from './daylioText';
import { RefusalError } from './refusal';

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

function parseRow({ rowNumber, getCell }: DaylioTableRow, dateOrder: DateOrder): DaylioRow {
  const row = {
    day: parseDaylioDate(getCell('full_date'), dateOrder, rowNumber),
    time: parseDaylioTime(getCell('time'), rowNumber),
    moodLabel: getCell('mood'),
    activities: getCell('activities')
      .split(ACTIVITY_SEPARATOR)
      .map((activity) => activity.trim())
      .filter((activity) => activity !== ''),
    title: getCell('note_title'),
    note: convertMarkupToText(getCell('note')),
  };
  if (row.moodLabel === '') throw new RefusalError({ cause: 'missingMood', rowNumber });
  if (countCharacters(arrangeDaylioText(row).body) > TEXT_LIMITS.entryBody) {
    throw new RefusalError({ cause: 'noteTooLong', rowNumber });
  }
  return row;
}

/** Returns the check-ins in file order. Throws a `RefusalError` for a file that it cannot read. */
export function parseDaylioCsv(text: string): DaylioRow[] {
  const tableRows = readDaylioTable(text);
  const dateOrder = detectDateOrder(tableRows.map((row) => row.getCell('full_date')));
  return tableRows.map((row) => parseRow(row, dateOrder));
}
