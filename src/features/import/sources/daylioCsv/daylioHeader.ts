import Papa from 'papaparse';

import { ImportFileError } from '../../importFileError';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_END_INDEX = 16_384;
const REQUIRED_COLUMNS = ['full_date', 'time', 'mood', 'activities', 'note'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'note_title'] as const;

export type DaylioColumn = (typeof COLUMNS)[number];

export interface DaylioHeader {
  delimiter: string;
  rowNumber: number;
  /** Up to the last column that has a name. */
  columnNames: string[];
}

function normalizeColumnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function checkColumns(columnNames: string[]): void {
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columnNames.includes(column));
  if (missingColumn === 'full_date' && columnNames.includes('year')) {
    throw new ImportFileError({ cause: 'oldDaylio' });
  }
  if (missingColumn) throw new ImportFileError({ cause: 'missingColumn', field: missingColumn });

  const field = COLUMNS.find(
    (column) => columnNames.indexOf(column) !== columnNames.lastIndexOf(column),
  );
  if (field) throw new ImportFileError({ cause: 'duplicateColumn', field });
}

/** The header decides the delimiter. A guess from the rows is misled by the | between activities. */
export function findDaylioHeader(text: string): DaylioHeader {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, MAX_HEADER_END_INDEX), { delimiter });
    for (const [rowIndex, cells] of data.entries()) {
      const names = cells.map(normalizeColumnName);
      const isHeader = names.includes('full_date') || names.includes('activities');
      if (!isHeader || names.length === 1) continue;
      const columnNames = names.slice(0, names.findLastIndex((name) => name !== '') + 1);
      checkColumns(columnNames);
      return { delimiter, rowNumber: rowIndex + 1, columnNames };
    }
  }
  throw new ImportFileError({ cause: 'wrongFile' });
}
